import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {depotOpened} from '../rootActions';

/** Describes the active depot's keys. The keys stay in encrypted storage. */
export type KeySummary =
  {status: 'loading' | 'missing'} | {status: 'stored'; expiresAt: number};

interface LockSliceState {
  keySummary: KeySummary;
  /** True from a depot switch or a refused key until new keys are stored. */
  isKeyRefreshDue: boolean;
  isCommandRunning: boolean;
}

const initialState: LockSliceState = {
  keySummary: {status: 'loading'},
  isKeyRefreshDue: false,
  isCommandRunning: false,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    keysRestored(state, action: PayloadAction<KeySummary>) {
      if (state.keySummary.status === 'loading') {
        state.keySummary = action.payload;
      }
    },
    keysRefreshed(state, action: PayloadAction<KeySummary>) {
      state.keySummary = action.payload;
      state.isKeyRefreshDue = false;
    },
    keyRefused(state) {
      state.isKeyRefreshDue = true;
    },
    commandStarted(state) {
      state.isCommandRunning = true;
    },
    commandEnded(state) {
      state.isCommandRunning = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(depotOpened, state => {
      state.keySummary = {status: 'loading'};
      state.isKeyRefreshDue = true;
    }),
  selectors: {
    selectKeySummary: state => state.keySummary,
    selectIsKeyRefreshDue: state => state.isKeyRefreshDue,
    selectIsLockCommandRunning: state => state.isCommandRunning,
  },
});

export const {
  keysRestored,
  keysRefreshed,
  keyRefused,
  commandStarted,
  commandEnded,
} = lockSlice.actions;
export const {
  selectKeySummary,
  selectIsKeyRefreshDue,
  selectIsLockCommandRunning,
} = lockSlice.selectors;
