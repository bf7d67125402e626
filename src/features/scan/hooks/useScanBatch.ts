import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BULK_VEHICLE_COUNT} from '../../../domain/limits';
import type {Vehicle} from '../../../domain/vehicle';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useToast} from '../../../shared/toast/useToast';
import {
  batchCleared,
  batchVehicleRemoved,
  batchVehiclesAdded,
  selectBatchVehicleIds,
} from '../../../store/bulk/scanBatch.slice';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {useVehicles} from '../../bulk/hooks/useVehicles';

export type ScanBatch = ReturnType<typeof useScanBatch>;

/** Continuous mode, and the vehicles that it has collected. */
export function useScanBatch() {
  const {t} = useTranslation();
  const {haptics} = useDependencies();
  const {showToast} = useToast();
  const navigation = useRootNavigation();
  const store = useAppStore();
  const vehicleIds = useAppSelector(selectBatchVehicleIds);
  const vehicles = useVehicles(vehicleIds);
  const [isEnabled, setIsEnabled] = useState(vehicleIds.length > 0);
  const [notice, setNotice] = useState<string | null>(null);

  // An empty batch ends with the visit, so that the next visit can start a swap.
  useFocusEffect(
    useCallback(() => {
      return () => {
        setNotice(null);
        if (selectBatchVehicleIds(store.getState()).length === 0) {
          setIsEnabled(false);
        }
      };
    }, [store]),
  );

  function addVehicle({id, code}: Vehicle) {
    // Several frames can arrive before the next render.
    const currentIds = selectBatchVehicleIds(store.getState());
    if (currentIds.includes(id)) {
      setNotice(t('scan.batch.duplicate', {code}));
    } else if (currentIds.length >= MAX_BULK_VEHICLE_COUNT) {
      setNotice(t('scan.batch.notAdded', {code}));
      haptics.playFeedback('error');
    } else {
      store.dispatch(batchVehiclesAdded([id]));
      setNotice(t('scan.batch.added', {code}));
      haptics.playFeedback('success');
    }
  }

  function removeVehicle({id, code}: Vehicle) {
    store.dispatch(batchVehicleRemoved(id));
    setNotice(t('scan.batch.removed', {code}));
    haptics.playFeedback('selection');
  }

  function clearVehicles() {
    store.dispatch(batchCleared());
    setNotice(null);
    showToast({
      message: t('scan.batch.cleared'),
      action: {
        label: t('common.undo'),
        onPress: () => store.dispatch(batchVehiclesAdded(vehicleIds)),
      },
    });
  }

  return {
    isEnabled,
    setIsEnabled,
    vehicles,
    isFull: vehicleIds.length >= MAX_BULK_VEHICLE_COUNT,
    notice,
    addVehicle,
    removeVehicle,
    clearVehicles,
    openBulkAction: () => navigation.navigate('BulkAction', {vehicleIds}),
  };
}
