import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Operator} from '../../domain/organization';
import type {RefreshRefusalReason} from '../../services/firebase/backend.types';
import {sessionEnded, sessionStarted} from '../rootActions';

interface SessionState {
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  operator: Operator | null;
  signOutReason: RefreshRefusalReason | null;
}

const initialState: SessionState = {
  status: 'restoring',
  operator: null,
  signOutReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    claimsChanged(state, action: PayloadAction<Operator>) {
      state.operator = action.payload;
    },
    restoreFailed(state) {
      state.status = 'restoreFailed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, {payload}) => ({
        status: 'signedIn',
        operator: payload.operator,
        signOutReason: null,
      }))
      .addCase(sessionEnded, (_state, {payload}) => ({
        status: 'signedOut',
        operator: null,
        signOutReason: payload,
      })),
  selectors: {
    selectSessionStatus: state => state.status,
    selectOperator: state => state.operator,
    selectUserId: state => state.operator?.id ?? null,
    selectIsSupervisor: state => state.operator?.role === 'supervisor',
    selectSignOutReason: state => state.signOutReason,
  },
});

export const {claimsChanged, restoreFailed} = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectOperator,
  selectUserId,
  selectIsSupervisor,
  selectSignOutReason,
} = sessionSlice.selectors;
