import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Vehicle} from '../../domain/vehicle';
import type {VehicleRemoval} from '../../services/firebase/vehicles.types';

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
    vehiclesChanged(state, action: PayloadAction<Vehicle[]>) {
      for (const vehicle of action.payload) {
        getChunk(state.chunks, vehicle.id)[vehicle.id] = vehicle;
      }
    },
    vehiclesRemoved(state, action: PayloadAction<VehicleRemoval[]>) {
      for (const {vehicleId, removedAt} of action.payload) {
        const chunk = getChunk(state.chunks, vehicleId);
        if ((chunk[vehicleId]?.updatedAt ?? Infinity) <= removedAt) {
          delete chunk[vehicleId];
        }
      }
    },
    cursorAdvanced(
      state,
      action: PayloadAction<{cursorMs: number; subscribedAt: number}>,
    ) {
      Object.assign(state, action.payload);
    },
  },
});

export const {fleetLoaded, vehiclesChanged, vehiclesRemoved, cursorAdvanced} =
  fleetSlice.actions;
