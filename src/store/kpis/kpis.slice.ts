import {createSlice} from '@reduxjs/toolkit';

export const kpisSlice = createSlice({
  name: 'kpis',
  initialState: {},
  reducers: {},
});
