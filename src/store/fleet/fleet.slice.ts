import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FleetChanges} from '../../domain/fleetChanges';
import type {Vehicle} from '../../domain/vehicle';

export const CHUNK_COUNT = 61;

export type VehicleChunk = Record<string, Vehicle>;

export interface FleetState {
  /** Vehicles by ID hash, so that a change copies and stores one small chunk. */
  chunks: VehicleChunk[];
  /** Server time up to which every change is in `chunks`; null before the first load. */
  cursorMs: number | null;
  /** Device time at which the listener that last delivered data subscribed. */
  subscribedAt: number;
}

export function getChunkIndex(vehicleId: string): number {
  let chunkIndex = 0;
  for (let index = 0; index < vehicleId.length; index++) {
    chunkIndex = (chunkIndex * 31 + vehicleId.charCodeAt(index)) % CHUNK_COUNT;
  }
  return chunkIndex;
}

function getChunk(chunks: VehicleChunk[], vehicleId: string): VehicleChunk {
  return chunks[getChunkIndex(vehicleId)] ?? {};
}

function buildChunks(vehicles: Vehicle[]): VehicleChunk[] {
  const chunks = Array.from({length: CHUNK_COUNT}, () => ({}));
  for (const vehicle of vehicles) {
    getChunk(chunks, vehicle.id)[vehicle.id] = vehicle;
  }
  return chunks;
}

export function getMirroredVehicle(
  fleet: FleetState,
  vehicleId: string,
): Vehicle | undefined {
  return getChunk(fleet.chunks, vehicleId)[vehicleId];
}

const initialState: FleetState = {
  chunks: buildChunks([]),
  cursorMs: null,
  subscribedAt: 0,
};

export const fleetSlice = createSlice({
  name: 'fleet',
  initialState,
  reducers: {
    fleetLoaded(
      state,
      {payload}: PayloadAction<{vehicles: Vehicle[]; cursorMs: number}>,
    ) {
      state.chunks = buildChunks(payload.vehicles);
      state.cursorMs = payload.cursorMs;
    },
    fleetChanged(
      state,
      {payload}: PayloadAction<FleetChanges & {cursorMs?: number}>,
    ) {
      for (const vehicleId of payload.removedIds) {
        delete getChunk(state.chunks, vehicleId)[vehicleId];
      }
      for (const vehicle of payload.vehicles) {
        getChunk(state.chunks, vehicle.id)[vehicle.id] = vehicle;
      }
      state.cursorMs = payload.cursorMs ?? state.cursorMs;
    },
    fleetListenerConfirmed(
      state,
      {payload: subscribedAt}: PayloadAction<number>,
    ) {
      state.subscribedAt = subscribedAt;
    },
  },
});

export const {fleetLoaded, fleetChanged, fleetListenerConfirmed} =
  fleetSlice.actions;
