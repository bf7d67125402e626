import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, CardList, ScreenFooter} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {SPACING} from '../../../theme';
import {useVehicleSelection} from '../hooks/useVehicleSelection';
import {SelectionSummary} from './SelectionSummary';
import {VehicleRow} from './VehicleRow';

interface VehicleListProps {
  vehicleIds: string[];
  /** Keep its identity stable, or every row renders again with the list. */
  onVehiclePress(vehicleId: string): void;
  /** Called before the bulk action screen opens. */
  onNavigate?(): void;
  emptyState?: ReactElement;
}

const getRowKey = (vehicleId: string) => vehicleId;

/** Fills its parent with rows, above the buttons that start a bulk action. */
export function VehicleList({
  vehicleIds,
  onVehiclePress,
  onNavigate,
  emptyState,
}: VehicleListProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {checkedIds, selectedIds, toggleVehicle, ...selection} =
    useVehicleSelection(vehicleIds);
  const targetIds = checkedIds ? selectedIds : vehicleIds;

  const renderRow = useCallback(
    ({item: vehicleId}: {item: string}) =>
      checkedIds ? (
        <VehicleRow
          vehicleId={vehicleId}
          selection={checkedIds.has(vehicleId) ? 'selected' : 'unselected'}
          onPress={toggleVehicle}
        />
      ) : (
        <VehicleRow vehicleId={vehicleId} onPress={onVehiclePress} />
      ),
    [checkedIds, onVehiclePress, toggleVehicle],
  );

  function openBulkAction() {
    onNavigate?.();
    selection.stopSelecting();
    navigation.navigate('BulkAction', {vehicleIds: targetIds});
  }

  return (
    <View style={styles.fill}>
      <CardList
        data={vehicleIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListEmptyComponent={emptyState}
      />
      {(checkedIds || vehicleIds.length > 1) && (
        <ScreenFooter>
          {checkedIds && (
            <SelectionSummary
              selectedCount={selectedIds.length}
              vehicleCount={vehicleIds.length}
              onSelectAll={selection.selectAll}
              onSelectNone={selection.selectNone}
            />
          )}
          <View style={styles.buttons}>
            <Button
              label={checkedIds ? t('common.cancel') : t('map.list.select')}
              variant="secondary"
              onPress={
                checkedIds ? selection.stopSelecting : selection.selectNone
              }
              style={styles.secondaryButton}
            />
            <Button
              label={
                checkedIds
                  ? t('map.list.actOnSelected', {count: targetIds.length})
                  : t('map.list.actOnAll', {value: targetIds.length})
              }
              isDisabled={targetIds.length === 0}
              onPress={openBulkAction}
              style={styles.fill}
            />
          </View>
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  secondaryButton: {minWidth: 104},
});
