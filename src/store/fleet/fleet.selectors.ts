import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {StateChangeCommand} from '../../domain/command';
import type {Vehicle} from '../../domain/vehicle';
import {createOverlaySelector} from '../outbox/outbox.selectors';
import type {RootState} from '../store.types';
import {getMirroredVehicle} from './fleet.slice';

const selectLatestChangeByVehicleId = createSelector(
  [createOverlaySelector('stateChange')],
  commands =>
    new Map(commands.map(command => [command.target.vehicleId, command])),
);

const applyStateChange = weakMapMemoize(
  (vehicle: Vehicle, command: StateChangeCommand): Vehicle => ({
    ...vehicle,
    stateId: command.payload.toStateId,
    stateChangedAt: command.createdAt,
    stateChangedBy: command.userId,
  }),
);

function overlayVehicle(
  vehicle: Vehicle,
  changeByVehicleId: Map<string, StateChangeCommand>,
): Vehicle {
  const command = changeByVehicleId.get(vehicle.id);
  return command && command.createdAt > vehicle.stateChangedAt
    ? applyStateChange(vehicle, command)
    : vehicle;
}

export function selectIsFleetLoaded(state: RootState): boolean {
  return state.fleet.cursorMs !== null;
}

/** Keeps its identity until that vehicle changes. */
export function selectVehicle(
  state: RootState,
  vehicleId: string,
): Vehicle | undefined {
  const vehicle = getMirroredVehicle(state.fleet, vehicleId);
  return (
    vehicle && overlayVehicle(vehicle, selectLatestChangeByVehicleId(state))
  );
}

export const selectVehicles = createSelector(
  [(state: RootState) => state.fleet.chunks, selectLatestChangeByVehicleId],
  (chunks, changeByVehicleId) =>
    chunks
      .flatMap(chunk => Object.values(chunk))
      .map(vehicle => overlayVehicle(vehicle, changeByVehicleId)),
);
