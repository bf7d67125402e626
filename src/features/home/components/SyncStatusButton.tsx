import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {RADIUS, TOUCH_TARGET_SIZE, useTheme} from '../../../theme';
import {useSyncStatus} from '../../outbox/hooks/useSyncStatus';

export function SyncStatusButton() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useRootNavigation();
  const {label, icon, tone} = useSyncStatus();
  const isSynced = tone === 'primary';
  const backgroundColor = isSynced ? colors.headerTile : colors[`${tone}Tint`];

  return (
    <Touchable
      aria-label={`${t('outbox.title')}, ${label}`}
      onPress={() => navigation.navigate('Outbox')}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, {backgroundColor}]}>
        <Icon name={icon} size={16} color={isSynced ? 'accent' : tone} />
        <AppText variant="label" color={isSynced ? 'onHeader' : tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS.round,
  },
});
