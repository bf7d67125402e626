import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Directory} from '../../services/firebase/backend.types';
import {depotOpened} from '../rootActions';

export interface DirectoryState extends Directory {
  isLoaded: boolean;
  activeBranchId: string | null;
  activeDepotId: string | null;
}

const initialState: DirectoryState = {
  branches: [],
  depots: [],
  operators: [],
  isLoaded: false,
  activeBranchId: null,
  activeDepotId: null,
};

function compareNames(first: {name: string}, second: {name: string}): number {
  return first.name.localeCompare(second.name);
}

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    directoryLoaded(state, {payload}: PayloadAction<Directory>) {
      state.branches = [...payload.branches].sort(compareNames);
      state.depots = [...payload.depots].sort(compareNames);
      state.operators = [...payload.operators].sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      );
      state.isLoaded = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(depotOpened, (state, {payload}) => {
      state.activeBranchId = payload.branchId;
      state.activeDepotId = payload.depotId;
    }),
});

export const {directoryLoaded} = directorySlice.actions;
