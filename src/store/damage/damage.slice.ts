import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DamageReport} from '../../domain/damageReport';

interface DamageState {
  /** The active branch's unresolved reports as the server last reported them. */
  reportsById: Record<string, DamageReport>;
  /** Device time at which their listener subscribed; 0 before the first load. */
  subscribedAt: number;
}

const initialState: DamageState = {reportsById: {}, subscribedAt: 0};

export const damageSlice = createSlice({
  name: 'damage',
  initialState,
  reducers: {
    unresolvedReportsReceived: (
      _state,
      {payload}: PayloadAction<{reports: DamageReport[]; subscribedAt: number}>,
    ) => ({
      reportsById: Object.fromEntries(
        payload.reports.map(report => [report.id, report]),
      ),
      subscribedAt: payload.subscribedAt,
    }),
  },
});

export const {unresolvedReportsReceived} = damageSlice.actions;
