import type {FleetChanges} from '../../domain/fleetChanges';
import type {DepotScope} from '../../domain/organization';
import type {Vehicle} from '../../domain/vehicle';
import type {Unsubscribe} from '../service.types';
import type {ApiResult, Observer} from './api.types';

export interface VehiclesApi {
  fetchVehicles(
    scope: DepotScope,
    signal: AbortSignal,
  ): Promise<ApiResult<Vehicle[]>>;
  /** Returns the vehicles of `branchIds` whose `code` is one of `codes`. */
  fetchVehiclesByCode(
    branchIds: string[],
    codes: string[],
  ): Promise<ApiResult<Vehicle[]>>;
  /** Returns the changes after server time `fromMs`, up to and including `toMs`. */
  fetchChanges(
    scope: DepotScope,
    fromMs: number,
    toMs: number,
    signal: AbortSignal,
  ): Promise<ApiResult<FleetChanges>>;
  /** Each result holds every change after server time `fromMs`. */
  watchChanges(
    scope: DepotScope,
    fromMs: number,
    observer: Observer<FleetChanges>,
  ): Unsubscribe;
}
