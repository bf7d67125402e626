import {shallowEqual} from 'react-redux';
import type {FleetChanges} from '../../domain/fleetChanges';
import type {Vehicle} from '../../domain/vehicle';
import {getMirroredVehicle, type FleetState} from './fleet.slice';

function isMirrored(fleet: FleetState, vehicle: Vehicle): boolean {
  const mirrored = getMirroredVehicle(fleet, vehicle.id);
  return (
    mirrored === vehicle ||
    (shallowEqual(mirrored?.position, vehicle.position) &&
      shallowEqual({...mirrored, position: vehicle.position}, vehicle))
  );
}

/** A vehicle that is delivered twice keeps its identity, so it is neither rendered nor stored again. */
export function omitMirroredChanges(
  fleet: FleetState,
  {vehicles, removedIds}: FleetChanges,
): FleetChanges {
  return {
    vehicles: vehicles.filter(vehicle => !isMirrored(fleet, vehicle)),
    removedIds: removedIds.filter(id => getMirroredVehicle(fleet, id)),
  };
}
