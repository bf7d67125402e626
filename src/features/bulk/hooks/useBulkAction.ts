import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {MAX_BULK_VEHICLE_COUNT} from '../../../domain/limits';
import {
  batchCleared,
  batchVehiclesAdded,
  selectBatchVehicleIds,
} from '../../../store/bulk/scanBatch.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {useBulkState} from './useBulkState';
import {useBulkTasks} from './useBulkTasks';
import {useExitGuard} from './useExitGuard';
import {useVehicles} from './useVehicles';

export function useBulkAction(vehicleIds: string[]) {
  const dispatch = useAppDispatch();
  const vehicles = useVehicles(vehicleIds);
  const isScanBatch = useAppSelector(state =>
    shallowEqual(selectBatchVehicleIds(state), vehicleIds),
  );
  const [mode, setMode] = useState<'state' | 'task'>(
    vehicleIds.length > MAX_BULK_VEHICLE_COUNT ? 'task' : 'state',
  );
  const bulkState = useBulkState({
    vehicles,
    onApplied: finishAction,
    onUndone: restoreScanBatch,
  });
  const bulkTasks = useBulkTasks({vehicles, onApplied: finishAction});
  const exitGuard = useExitGuard(bulkTasks.form.values.note.trim() !== '');

  function finishAction(): void {
    if (isScanBatch) {
      dispatch(batchCleared());
    }
    exitGuard.closeScreen();
  }

  /** Lets the user correct a wrong state without scanning the vehicles again. */
  function restoreScanBatch() {
    if (isScanBatch) {
      dispatch(batchVehiclesAdded(vehicleIds));
    }
  }

  return {
    vehicles,
    missingCount: vehicleIds.length - vehicles.length,
    mode,
    setMode,
    bulkState,
    bulkTasks,
    exitGuard,
  };
}
