import {shallowEqual} from 'react-redux';
import type {Vehicle} from '../../../domain/vehicle';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';

/** Returns the vehicles of `vehicleIds` that are in the active depot. */
export function useVehicles(vehicleIds: string[]): Vehicle[] {
  return useAppSelector(
    state => vehicleIds.flatMap(id => selectVehicle(state, id) ?? []),
    shallowEqual,
  );
}
