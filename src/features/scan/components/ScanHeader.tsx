import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, FocusedStatusBar, Pill} from '../../../shared/components';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {selectActiveDepot} from '../../../store/directory/directory.selectors';
import {useAppSelector} from '../../../store/hooks';
import {createStyles, SPACING} from '../../../theme';

/** One row, so that a result and the viewfinder both fit on a small phone. */
export function ScanHeader() {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const depotName = useAppSelector(state => selectActiveDepot(state)?.name);
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <View style={[styles.header, {paddingTop: insets.top + SPACING.sm}]}>
      <FocusedStatusBar />
      <AppText role="heading" variant="title" color="onMedia">
        {t('common.tabs.scan')}
      </AppText>
      <AppText
        variant="captionStrong"
        color="onMedia"
        align="right"
        numberOfLines={2}
        style={styles.depot}
      >
        {depotName}
      </AppText>
      {isOffline && (
        <Pill
          label={t('common.offline')}
          icon="cloud-offline-outline"
          tone="service"
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: colors.mediaOverlay,
  },
  depot: {flex: 1},
}));
