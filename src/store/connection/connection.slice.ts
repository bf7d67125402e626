import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionStarted} from '../rootActions';

interface ConnectionState {
  /** `online` means that the backend answered the latest probe. */
  status: 'connecting' | 'online' | 'offline';
  /** Listeners are attached again whenever this changes. */
  connectionId: number;
  isLinkConnected: boolean;
  isForeground: boolean;
}

const initialState: ConnectionState = {
  status: 'connecting',
  connectionId: 0,
  isLinkConnected: true,
  isForeground: true,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    probeSucceeded(
      state,
      _action: PayloadAction<{serverTimeMs: number; deviceTimeMs: number}>,
    ) {
      if (state.isLinkConnected && state.status !== 'online') {
        state.status = 'online';
        state.connectionId += 1;
      }
    },
    connectionLost(state) {
      state.status = 'offline';
    },
    listenerRestartRequested(state) {
      state.connectionId += 1;
    },
    linkChanged(state, {payload: isConnected}: PayloadAction<boolean>) {
      state.isLinkConnected = isConnected;
      if (!isConnected) {
        state.status = 'offline';
      }
    },
    foregroundChanged(state, {payload: isForeground}: PayloadAction<boolean>) {
      // The system suspends sockets in the background, so the status is stale.
      if (isForeground && !state.isForeground && state.status === 'online') {
        state.status = 'connecting';
      }
      state.isForeground = isForeground;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => {
      state.status = state.isLinkConnected ? 'connecting' : 'offline';
    }),
  selectors: {
    selectIsOnline: state => state.status === 'online',
    selectIsOffline: state => state.status === 'offline',
    selectIsForeground: state => state.isForeground,
  },
});

export const {
  probeSucceeded,
  connectionLost,
  listenerRestartRequested,
  linkChanged,
  foregroundChanged,
} = connectionSlice.actions;
export const {selectIsOnline, selectIsOffline, selectIsForeground} =
  connectionSlice.selectors;
