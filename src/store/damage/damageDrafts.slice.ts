import {createSlice} from '@reduxjs/toolkit';
import type {LocalPhoto} from '../../domain/photo';

export const damageDraftsSlice = createSlice({
  name: 'damageDrafts',
  initialState: {},
  reducers: {},
  selectors: {selectDamageDraftPhotos: (): LocalPhoto[] => []},
});

export const {selectDamageDraftPhotos} = damageDraftsSlice.selectors;
