import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_BULK_VEHICLE_COUNT} from '../../../domain/limits';
import {AppText, Button, Callout} from '../../../shared/components';
import {SPACING} from '../../../theme';

interface SelectionSummaryProps {
  selectedCount: number;
  vehicleCount: number;
  onSelectAll(): void;
  onSelectNone(): void;
}

export function SelectionSummary({
  selectedCount,
  vehicleCount,
  onSelectAll,
  onSelectNone,
}: SelectionSummaryProps) {
  const {t} = useTranslation();
  const limit = {value: MAX_BULK_VEHICLE_COUNT};
  const exceedsLimit = vehicleCount > MAX_BULK_VEHICLE_COUNT;
  const isFull =
    selectedCount === Math.min(vehicleCount, MAX_BULK_VEHICLE_COUNT);
  const selectAllLabel = exceedsLimit
    ? t('map.list.selectFirst', limit)
    : t('map.list.selectAll');

  return (
    <View>
      {exceedsLimit && isFull && (
        <Callout
          icon="information-circle-outline"
          message={t('map.list.selectionLimit', limit)}
        />
      )}
      <View style={styles.row}>
        <AppText variant="bodyStrong" aria-live="polite" style={styles.count}>
          {t('map.list.selectedCount', {count: selectedCount})}
        </AppText>
        <Button
          label={isFull ? t('map.list.clearSelection') : selectAllLabel}
          variant="link"
          size="compact"
          onPress={isFull ? onSelectNone : onSelectAll}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1},
  button: {marginRight: -SPACING.md},
});
