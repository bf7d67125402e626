import type {Vehicle} from './vehicle';

/** What happened to a depot in one period. No ID is in both lists. */
export interface FleetChanges {
  /** The vehicles that changed and are in the depot now. */
  vehicles: Vehicle[];
  removedIds: string[];
}

/**
 * A vehicle that left and returned is in `vehicles`, which overrides its
 * removal. No timestamps are compared, so a future-dated one cannot mislead.
 */
export function buildFleetChanges(
  vehicles: Vehicle[],
  removedIds: string[],
): FleetChanges {
  if (removedIds.length === 0) {
    return {vehicles, removedIds};
  }
  const presentIds = new Set(vehicles.map(({id}) => id));
  return {vehicles, removedIds: removedIds.filter(id => !presentIds.has(id))};
}

/** Combines two consecutive periods; `later` overrides `earlier`. */
export function mergeFleetChanges(
  earlier: FleetChanges,
  later: FleetChanges,
): FleetChanges {
  const laterIds = new Set([
    ...later.vehicles.map(({id}) => id),
    ...later.removedIds,
  ]);
  return {
    vehicles: earlier.vehicles
      .filter(({id}) => !laterIds.has(id))
      .concat(later.vehicles),
    removedIds: earlier.removedIds
      .filter(id => !laterIds.has(id))
      .concat(later.removedIds),
  };
}
