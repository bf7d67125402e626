import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText, Button, Icon} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import type {CameraProblem} from '../hooks/useScannerCamera';

interface CameraProblemNoticeProps {
  problem: CameraProblem;
  onResolve(): unknown;
}

export function CameraProblemNotice({
  problem,
  onResolve,
}: CameraProblemNoticeProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.disc}>
        <Icon
          name={{
            mdi:
              problem === 'requestable' ? 'qrcode-scan' : 'camera-off-outline',
          }}
          size={36}
          color="accent"
        />
      </View>
      <AppText role="heading" variant="title" color="onHeader" align="center">
        {t(`scan.camera.${problem}.title`)}
      </AppText>
      <AppText color="onHeaderSecondary" align="center">
        {t(`scan.camera.${problem}.message`)}
      </AppText>
      <Button
        label={t(`scan.camera.${problem}.action`)}
        variant="accent"
        onPress={onResolve}
        style={styles.action}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.md,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerTile,
  },
  action: {minWidth: 180, marginTop: SPACING.md, paddingHorizontal: SPACING.xl},
}));
