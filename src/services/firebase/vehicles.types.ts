import type {Vehicle} from '../../domain/vehicle';
import type {ApiResult} from './api.types';

export interface VehiclesApi {
  /** Returns the vehicles of `branchIds` whose `code` is one of `codes`. */
  fetchVehiclesByCode(
    branchIds: string[],
    codes: string[],
  ): Promise<ApiResult<Vehicle[]>>;
}
