import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Directory} from '../../services/firebase/backend.types';
import {depotOpened} from '../rootActions';
import {claimsChanged} from '../session/session.slice';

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
    builder
      .addCase(depotOpened, (state, {payload}) => {
        state.activeBranchId = payload.branchId;
        state.activeDepotId = payload.depotId;
      })
      // The connection may end before the directory is loaded again.
      .addCase(claimsChanged, (state, {payload}) => {
        const isGranted = (branchId: string) =>
          payload.branchIds.includes(branchId);
        state.branches = state.branches.filter(({id}) => isGranted(id));
        state.depots = state.depots.filter(({branchId}) => isGranted(branchId));
        state.operators = state.operators.filter(({branchIds}) =>
          branchIds.some(isGranted),
        );
      }),
});

export const {directoryLoaded} = directorySlice.actions;
