import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {MAX_BULK_VEHICLE_COUNT} from '../../../domain/limits';
import {Button, Callout, Chip, ListRow} from '../../../shared/components';
import {useDoubleTapGuard} from '../../../shared/hooks/useDoubleTapGuard';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {SPACING} from '../../../theme';
import type {ScanBatch} from '../hooks/useScanBatch';

interface BatchSummaryProps {
  batch: ScanBatch;
}

export function BatchSummary({batch}: BatchSummaryProps) {
  const {t} = useTranslation();
  // The next chip replaces a removed one, and a double tap must not remove both.
  const guardPress = useDoubleTapGuard();
  const removeVehicle = guardPress(batch.removeVehicle);
  const count = batch.vehicles.length;
  useAnnouncement(batch.notice);

  if (count === 0) {
    return (
      <ListRow
        icon="layers-outline"
        title={t('scan.batch.emptyTitle')}
        subtitle={t('scan.batch.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.summary}>
      <ListRow
        icon="layers"
        title={t('scan.batch.title', {count})}
        subtitle={batch.notice ?? t('scan.batch.keepScanning')}
        trailing={
          <Button
            label={t('scan.batch.clear')}
            variant="link"
            size="compact"
            onPress={batch.clearVehicles}
          />
        }
      />
      <FlatList
        horizontal
        data={[...batch.vehicles].reverse()}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.chips}
        renderItem={({item: vehicle}) => (
          <Chip
            label={vehicle.code}
            icon={VEHICLE_TYPE_ICONS[vehicle.type]}
            trailingIcon="close"
            accessibilityLabel={t('scan.batch.remove', {code: vehicle.code})}
            onPress={() => removeVehicle(vehicle)}
          />
        )}
      />
      {batch.isFull && (
        <Callout
          icon="alert-circle-outline"
          message={t('scan.batch.full', {maxCount: MAX_BULK_VEHICLE_COUNT})}
        />
      )}
      <Button
        label={t('map.list.actOnSelected', {count})}
        trailingIcon="arrow-forward"
        onPress={batch.openBulkAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.sm},
  list: {marginHorizontal: -SPACING.lg},
  chips: {gap: 6, paddingHorizontal: SPACING.lg},
});
