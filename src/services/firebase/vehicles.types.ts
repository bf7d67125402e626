import type {DepotScope} from '../../domain/organization';
import type {Vehicle} from '../../domain/vehicle';
import type {Unsubscribe} from '../service.types';
import type {ApiResult, Observer} from './api.types';

/** The platform's record that a vehicle was deleted or left the depot. */
export interface VehicleRemoval {
  vehicleId: string;
  removedAt: number;
}

export interface VehiclesApi {
  fetchVehicles(scope: DepotScope): Promise<ApiResult<Vehicle[]>>;
  /** Returns the vehicles of `branchIds` whose `code` is one of `codes`. */
  fetchVehiclesByCode(
    branchIds: string[],
    codes: string[],
  ): Promise<ApiResult<Vehicle[]>>;
  watchChangedVehicles(
    scope: DepotScope,
    cursorMs: number,
    observer: Observer<Vehicle[]>,
  ): Unsubscribe;
  watchRemovals(
    scope: DepotScope,
    cursorMs: number,
    observer: Observer<VehicleRemoval[]>,
  ): Unsubscribe;
}
