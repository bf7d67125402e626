import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TaskCategory} from '../../domain/task';

export interface TaskFilters {
  category: TaskCategory | null;
  isMineOnly: boolean;
}

const initialState: TaskFilters = {category: null, isMineOnly: false};

/** The filters of Open Tasks, which the radar also applies. */
export const taskFiltersSlice = createSlice({
  name: 'taskFilters',
  initialState,
  reducers: {
    taskFiltersChanged(state, action: PayloadAction<Partial<TaskFilters>>) {
      Object.assign(state, action.payload);
    },
    taskFiltersCleared: () => initialState,
  },
  selectors: {
    selectTaskFilters: state => state,
  },
});

export const {taskFiltersChanged, taskFiltersCleared} =
  taskFiltersSlice.actions;
export const {selectTaskFilters} = taskFiltersSlice.selectors;
