import {createSlice} from '@reduxjs/toolkit';
import {probeSucceeded} from './connection.slice';

interface ServerClockState {
  /** Server time minus device time. Latency only ever makes it smaller. */
  offsetMs: number;
  /** The server's time in its latest answer. */
  lastContactAt: number | null;
}

const initialState: ServerClockState = {offsetMs: 0, lastContactAt: null};

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(probeSucceeded, (_state, {payload}) => ({
      offsetMs: payload.serverTimeMs - payload.deviceTimeMs,
      lastContactAt: payload.serverTimeMs,
    })),
  selectors: {
    selectServerOffsetMs: state => state.offsetMs,
    selectLastContactAt: state => state.lastContactAt,
  },
});

export const {selectServerOffsetMs, selectLastContactAt} =
  serverClockSlice.selectors;
