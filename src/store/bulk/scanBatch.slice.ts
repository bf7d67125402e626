import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_BULK_VEHICLE_COUNT} from '../../domain/limits';

interface ScanBatchState {
  /** The vehicles collected by continuous scanning, in scan order. */
  vehicleIds: string[];
}

const initialState: ScanBatchState = {vehicleIds: []};

export const scanBatchSlice = createSlice({
  name: 'scanBatch',
  initialState,
  reducers: {
    batchVehiclesAdded(state, action: PayloadAction<string[]>) {
      const vehicleIds = new Set([...state.vehicleIds, ...action.payload]);
      state.vehicleIds = [...vehicleIds].slice(0, MAX_BULK_VEHICLE_COUNT);
    },
    batchVehicleRemoved(state, action: PayloadAction<string>) {
      state.vehicleIds = state.vehicleIds.filter(id => id !== action.payload);
    },
    batchCleared: () => initialState,
  },
  selectors: {selectBatchVehicleIds: state => state.vehicleIds},
});

export const {batchVehiclesAdded, batchVehicleRemoved, batchCleared} =
  scanBatchSlice.actions;
export const {selectBatchVehicleIds} = scanBatchSlice.selectors;
