import {createSlice} from '@reduxjs/toolkit';
import type {LocalPhoto} from '../../domain/photo';

export const taskDraftsSlice = createSlice({
  name: 'taskDrafts',
  initialState: {},
  reducers: {},
  selectors: {selectTaskDraftPhotos: (): LocalPhoto[] => []},
});

export const {selectTaskDraftPhotos} = taskDraftsSlice.selectors;
