import {createSlice} from '@reduxjs/toolkit';

export const mapFiltersSlice = createSlice({
  name: 'mapFilters',
  initialState: {},
  reducers: {},
});
