import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getCommonValue, planBulkState} from '../../../domain/bulk';
import type {Vehicle} from '../../../domain/vehicle';
import type {StateId} from '../../../domain/vehicleState';
import {useToast} from '../../../shared/toast/useToast';
import {undoBulkState} from '../../../store/bulk/bulk.thunks';
import {
  setVehicleStates,
  type StateAssignment,
} from '../../../store/fleet/fleet.thunks';
import {useAppDispatch} from '../../../store/hooks';

interface BulkStateOptions {
  vehicles: Vehicle[];
  onApplied(): void;
  onUndone(): void;
}

export type BulkState = ReturnType<typeof useBulkState>;

export function useBulkState({
  vehicles,
  onApplied,
  onUndone,
}: BulkStateOptions) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const [includesRented, setIncludesRented] = useState(false);
  // Stays set while the screen closes, so that a tap on a second tile does nothing.
  const isSubmitted = useRef(false);
  const {targets, rentedVehicles} = planBulkState(vehicles, includesRented);
  const commonStateId = getCommonValue(targets.map(({stateId}) => stateId));

  async function undoChange(
    previousStates: StateAssignment[],
    appliedStateId: StateId,
  ) {
    const {restoredCount, supersededCount} = await dispatch(
      undoBulkState(previousStates, appliedStateId),
    );
    if (restoredCount > 0) {
      showToast({message: t('bulk.state.restored', {count: restoredCount})});
      onUndone();
    }
    if (supersededCount > 0) {
      const message = t('bulk.state.superseded', {count: supersededCount});
      showToast({kind: 'info', message});
    }
  }

  async function applyState(stateId: StateId) {
    if (isSubmitted.current) {
      return;
    }
    const state = t(`domain.state.${stateId}`);
    if (stateId === commonStateId) {
      showToast({kind: 'info', message: t('bulk.state.unchanged', {state})});
      return;
    }
    isSubmitted.current = true;
    const previousStates = await dispatch(
      setVehicleStates(targets.map(({id}) => ({vehicleId: id, stateId}))),
    );
    if (previousStates.length === 0) {
      isSubmitted.current = false;
      return;
    }
    const excludedCount = vehicles.length - targets.length;
    const sentences = [
      t('bulk.state.applied', {count: previousStates.length, state}),
      excludedCount > 0 && t('bulk.state.excluded', {count: excludedCount}),
    ];
    showToast({
      message: sentences.filter(Boolean).join(' '),
      action: {
        label: t('common.undo'),
        onPress: () => undoChange(previousStates, stateId),
      },
    });
    onApplied();
  }

  return {
    targetCount: targets.length,
    commonStateId: commonStateId ?? null,
    rentedVehicles,
    includesRented,
    setIncludesRented,
    applyState,
  };
}
