import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Command, RefusalReason} from '../../domain/command';

export type CommandAlertCause =
  RefusalReason | 'superseded' | 'conflict' | 'failed';

/** An event that the user must be told about, whichever screen is open. */
export type Alert =
  | {kind: 'commandNotApplied'; command: Command; cause: CommandAlertCause}
  | {kind: 'saveFailed' | 'depotUnavailable' | 'roleChanged'};

const initialState: Alert[] = [];

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertRaised(alerts, action: PayloadAction<Alert>) {
      alerts.push(action.payload);
    },
    alertsPresented: (alerts, {payload: alertCount}: PayloadAction<number>) =>
      alerts.slice(alertCount),
  },
  selectors: {selectAlerts: alerts => alerts},
});

export const {alertRaised, alertsPresented} = alertsSlice.actions;
export const {selectAlerts} = alertsSlice.selectors;
