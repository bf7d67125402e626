import type {Vehicle} from '../../../domain/vehicle';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';

/** Undefined while the depot loads, and once the vehicle has left it. */
export function useVehicle(vehicleId: string): Vehicle | undefined {
  return useAppSelector(state => selectVehicle(state, vehicleId));
}
