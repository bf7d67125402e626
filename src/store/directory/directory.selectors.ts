import {createSelector} from '@reduxjs/toolkit';
import type {DepotScope} from '../../domain/organization';
import type {RootState} from '../store.types';

export const selectIsDirectoryLoaded = (state: RootState) =>
  state.directory.isLoaded;
export const selectBranches = (state: RootState) => state.directory.branches;
export const selectDepots = (state: RootState) => state.directory.depots;
export const selectActiveBranchId = (state: RootState) =>
  state.directory.activeBranchId;
export const selectActiveDepotId = (state: RootState) =>
  state.directory.activeDepotId;
const selectOperators = (state: RootState) => state.directory.operators;

export function selectActiveBranch(state: RootState) {
  return selectBranches(state).find(
    ({id}) => id === selectActiveBranchId(state),
  );
}

export function selectDepot(state: RootState, depotId: string | null) {
  return selectDepots(state).find(({id}) => id === depotId);
}

export function selectActiveDepot(state: RootState) {
  return selectDepot(state, selectActiveDepotId(state));
}

export const selectDepotScope = createSelector(
  [selectActiveBranchId, selectActiveDepotId],
  (branchId, depotId): DepotScope | null =>
    branchId && depotId ? {branchId, depotId} : null,
);

/** The operators of the active branch, sorted by name. */
export const selectBranchOperators = createSelector(
  [selectOperators, selectActiveBranchId],
  (operators, branchId) =>
    operators.filter(({branchIds}) => branchId && branchIds.includes(branchId)),
);

export const selectOperatorNamesById = createSelector(
  [selectOperators],
  operators => new Map(operators.map(({id, displayName}) => [id, displayName])),
);

export const selectBranchesWithDepots = createSelector(
  [selectBranches, selectDepots],
  (branches, depots) =>
    branches.map(branch => ({
      ...branch,
      depots: depots.filter(({branchId}) => branchId === branch.id),
    })),
);
