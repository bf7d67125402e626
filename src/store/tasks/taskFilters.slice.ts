import {createSlice} from '@reduxjs/toolkit';

export const taskFiltersSlice = createSlice({
  name: 'taskFilters',
  initialState: {},
  reducers: {},
});
