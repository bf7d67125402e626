import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocationUpdate} from '../../services/location/location.types';

interface LocationState {
  update: LocationUpdate;
  /** Visible screens that use the location. GPS runs only while it is positive. */
  subscriberCount: number;
}

const initialState: LocationState = {
  update: {status: 'searching'},
  subscriberCount: 0,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationUpdated(state, action: PayloadAction<LocationUpdate>) {
      state.update = action.payload;
    },
    locationSubscribed(state) {
      state.subscriberCount += 1;
    },
    locationUnsubscribed(state) {
      state.subscriberCount -= 1;
    },
  },
  selectors: {selectLocation: state => state.update},
});

export const {locationUpdated, locationSubscribed, locationUnsubscribed} =
  locationSlice.actions;
export const {selectLocation} = locationSlice.selectors;
