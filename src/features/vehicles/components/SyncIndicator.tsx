import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';
import {SPACING} from '../../../theme';

interface SyncIndicatorProps {
  vehicleId: string;
}

/** Renders nothing unless a state change of the vehicle is waiting to sync. */
export function SyncIndicator({vehicleId}: SyncIndicatorProps) {
  const {t} = useTranslation();
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, vehicleId),
  );
  return isWaitingToSync ? (
    <View style={styles.row}>
      <Icon name="cloud-upload-outline" size={14} color="textSecondary" />
      <AppText
        variant="label"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t('common.waitingToSync')}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
