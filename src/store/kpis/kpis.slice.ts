import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DepotKpis} from '../../domain/kpis';

interface KpisState {
  kpis: DepotKpis | null;
  /** Server time at which `kpis` arrived. */
  receivedAt: number | null;
  /** The latest request for this depot and user. Other replies are dropped. */
  requestId: string | null;
  hasFailed: boolean;
}

const initialState: KpisState = {
  kpis: null,
  receivedAt: null,
  requestId: null,
  hasFailed: false,
};

export const kpisSlice = createSlice({
  name: 'kpis',
  initialState,
  reducers: {
    kpisRequested(state, action: PayloadAction<string>) {
      state.requestId = action.payload;
      state.hasFailed = false;
    },
    kpisReceived(
      state,
      action: PayloadAction<{kpis: DepotKpis; receivedAt: number}>,
    ) {
      Object.assign(state, action.payload);
    },
    kpisRequestFailed(state) {
      state.hasFailed = true;
    },
  },
  selectors: {
    selectKpis: state => state.kpis,
    selectKpisReceivedAt: state => state.receivedAt,
    selectKpisRequestId: state => state.requestId,
    selectHasKpisRequestFailed: state => state.hasFailed,
  },
});

export const {kpisRequested, kpisReceived, kpisRequestFailed} =
  kpisSlice.actions;
export const {
  selectKpis,
  selectKpisReceivedAt,
  selectKpisRequestId,
  selectHasKpisRequestFailed,
} = kpisSlice.selectors;
