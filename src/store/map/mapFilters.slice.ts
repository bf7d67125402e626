import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {EMPTY_FILTER, type VehicleFilter} from '../../domain/vehicleFilter';

export const mapFiltersSlice = createSlice({
  name: 'mapFilters',
  initialState: EMPTY_FILTER,
  reducers: {
    mapFilterChanged(filter, action: PayloadAction<Partial<VehicleFilter>>) {
      Object.assign(filter, action.payload);
    },
    mapFilterReset: () => EMPTY_FILTER,
  },
  selectors: {selectMapFilter: filter => filter},
});

export const {mapFilterChanged, mapFilterReset} = mapFiltersSlice.actions;
export const {selectMapFilter} = mapFiltersSlice.selectors;
