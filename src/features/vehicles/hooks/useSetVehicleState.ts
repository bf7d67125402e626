import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import type {StateId} from '../../../domain/vehicleState';
import {useToast} from '../../../shared/toast/useToast';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {setVehicleStates} from '../../../store/fleet/fleet.thunks';
import {useAppStore} from '../../../store/hooks';

/** Returns a function that sets a vehicle's state and offers Undo in a toast. */
export function useSetVehicleState() {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const store = useAppStore();

  /** Resolves to false when `stateId` was already set or could not be saved. */
  async function saveState(vehicleId: string, stateId: StateId) {
    const previousStates = await store.dispatch(
      setVehicleStates([{vehicleId, stateId}]),
    );
    return previousStates.length > 0;
  }

  async function restoreState(previous: Vehicle, expectedStateId: StateId) {
    const {id, code, stateId} = previous;
    if (selectVehicle(store.getState(), id)?.stateId !== expectedStateId) {
      showToast({kind: 'error', message: t('vehicles.undoSuperseded', {code})});
    } else if (await saveState(id, stateId)) {
      const state = t(`domain.state.${stateId}`);
      showToast({message: t('vehicles.stateRestored', {code, state})});
    }
  }

  return async function setVehicleState(vehicleId: string, stateId: StateId) {
    const previous = selectVehicle(store.getState(), vehicleId);
    if (previous && (await saveState(vehicleId, stateId))) {
      showToast({
        message: t('vehicles.stateSet', {
          code: previous.code,
          state: t(`domain.state.${stateId}`),
        }),
        action: {
          label: t('common.undo'),
          onPress: () => restoreState(previous, stateId),
        },
      });
    }
  };
}
