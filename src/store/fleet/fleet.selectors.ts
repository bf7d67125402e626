import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {StateChangeCommand} from '../../domain/command';
import type {Vehicle} from '../../domain/vehicle';
import {concatVehicles} from '../../domain/vehicleGroup';
import {createOverlaySelector} from '../outbox/outbox.selectors';
import type {RootState} from '../store.types';
import {
  getChunkIndex,
  getMirroredVehicle,
  type VehicleChunk,
} from './fleet.slice';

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

const listMirroredVehicles = weakMapMemoize((chunk: VehicleChunk) =>
  Object.values(chunk),
);

const listOverlaidVehicles = weakMapMemoize(
  (chunk: VehicleChunk, changeByVehicleId: Map<string, StateChangeCommand>) =>
    listMirroredVehicles(chunk).map(vehicle =>
      overlayVehicle(vehicle, changeByVehicleId),
    ),
);

const selectOverlaidChunkIndexes = createSelector(
  [selectLatestChangeByVehicleId],
  changeByVehicleId =>
    new Set([...changeByVehicleId.keys()].map(getChunkIndex)),
);

/**
 * The fleet as arrays that keep their identity until one of their vehicles
 * changes, so that derived data can be memoized per chunk.
 */
export const selectVehicleChunks = createSelector(
  [
    (state: RootState) => state.fleet.chunks,
    selectLatestChangeByVehicleId,
    selectOverlaidChunkIndexes,
  ],
  (chunks, changeByVehicleId, overlaidChunkIndexes) =>
    chunks.map((chunk, chunkIndex) =>
      overlaidChunkIndexes.has(chunkIndex)
        ? listOverlaidVehicles(chunk, changeByVehicleId)
        : listMirroredVehicles(chunk),
    ),
);

export const selectVehicles = createSelector(
  [selectVehicleChunks],
  concatVehicles,
);
