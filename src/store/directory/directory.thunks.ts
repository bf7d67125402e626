import {alertRaised} from '../alerts/alerts.slice';
import {handleListenerFailure} from '../connection/connection.thunks';
import {selectOnlineSession} from '../connection/connection.selectors';
import {saveMirror} from '../persistence/persistence.thunks';
import {readMirrorSlices} from '../persistence/readStoredData';
import {depotOpened} from '../rootActions';
import {selectOperator, selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {
  selectActiveBranch,
  selectActiveDepot,
  selectDepot,
  selectDepots,
} from './directory.selectors';
import {directoryLoaded} from './directory.slice';

function openDepot(
  branchId: string | null,
  depotId: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const storedSlices = await readMirrorSlices(services, userId, depotId);
    const {activeBranchId, activeDepotId} = getState().directory;
    const isAlreadyOpen =
      activeBranchId === branchId && activeDepotId === depotId;
    if (selectUserId(getState()) !== userId || isAlreadyOpen) {
      return;
    }
    if (
      activeDepotId !== null &&
      selectActiveDepot(getState())?.branchId !== activeBranchId
    ) {
      dispatch(alertRaised({kind: 'depotUnavailable'}));
    }
    dispatch(saveMirror());
    dispatch(depotOpened({branchId, depotId, storedSlices}));
  };
}

/** Opens the depot on its stored mirror, so switching works offline. */
export function switchDepot(depotId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const depot = selectDepot(getState(), depotId);
    if (depot) {
      await dispatch(openDepot(depot.branchId, depot.id));
    }
  };
}

/** Opens the branch's first depot by name. */
export function switchBranch(branchId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const depot = selectDepots(getState()).find(
      candidate => candidate.branchId === branchId,
    );
    return dispatch(openDepot(branchId, depot?.id ?? null));
  };
}

/** Opens a user's only branch, and leaves a branch or depot that was removed. */
export function reconcileActiveDepot(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const {branches, activeBranchId} = state.directory;
    const isAwaitingChoice = activeBranchId === null && branches.length > 1;
    if (
      isAwaitingChoice ||
      selectActiveDepot(state)?.branchId === activeBranchId
    ) {
      return;
    }
    const defaultBranchId = selectOperator(state)?.defaultBranchId;
    const branch =
      selectActiveBranch(state) ??
      branches.find(({id}) => id === defaultBranchId) ??
      branches[0];
    dispatch(branch ? switchBranch(branch.id) : openDepot(null, null));
  };
}

export function refreshDirectory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {backend}) => {
    const session = selectOnlineSession(getState());
    if (!session) {
      return;
    }
    const result = await backend.directory.fetchDirectory(
      session.operator.branchIds,
    );
    // A removed branch fails its listeners and ends the connection, so a success outlives it.
    if (
      result.status === 'ok' &&
      selectOperator(getState()) === session.operator
    ) {
      dispatch(directoryLoaded(result.value));
    } else if (
      result.status === 'failed' &&
      selectOnlineSession(getState()) === session
    ) {
      dispatch(handleListenerFailure(result.reason));
    }
  };
}
