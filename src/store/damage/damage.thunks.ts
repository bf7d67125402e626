import {getCommandTarget} from '../../domain/command';
import {isSevere, type ReviewDecision} from '../../domain/damageReport';
import type {InspectionResult} from '../../domain/task';
import {selectActiveDepotId} from '../directory/directory.selectors';
import {selectVehicle} from '../fleet/fleet.selectors';
import {setVehicleStates} from '../fleet/fleet.thunks';
import {selectOutboxItem} from '../outbox/outbox.selectors';
import {enqueueCommands} from '../outbox/outbox.thunks';
import {saveUserData} from '../persistence/persistence.thunks';
import {deleteLocalPhotos} from '../photos/photos.thunks';
import type {AppThunk} from '../store.types';
import {selectTask} from '../tasks/tasks.selectors';
import {selectReportsById} from './damage.selectors';
import {
  damageDraftRemoved,
  inspectionRemoved,
  inspectionSaved,
  selectDamageDrafts,
  selectInspectionResults,
  type DamageDraft,
  type InspectionItemKey,
} from './damageDrafts.slice';

/** A null `answer` makes the item unanswered again. */
export function answerInspectionItem(
  {taskId, itemId}: InspectionItemKey,
  answer: Omit<InspectionResult, 'itemId'> | null,
): AppThunk {
  return (dispatch, getState, {clock}) => {
    const otherResults = selectInspectionResults(getState(), taskId).filter(
      result => result.itemId !== itemId,
    );
    const progress = {
      depotId: selectActiveDepotId(getState()),
      updatedAt: clock.getTimeMs(),
      results: answer ? [...otherResults, {itemId, ...answer}] : otherResults,
    };
    dispatch(inspectionSaved({taskId, progress}));
  };
}

/**
 * Answers are kept until the server closes their task, so that a conflicting
 * completion loses none. A mirror older than the answers may merely lack the task.
 */
export function removeClosedInspections(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    for (const [taskId, {depotId, updatedAt}] of Object.entries(
      state.damageDrafts.inspectionsByTaskId,
    )) {
      if (
        depotId === selectActiveDepotId(state) &&
        state.tasks.subscribedAt > updatedAt &&
        !selectTask(state, taskId)
      ) {
        dispatch(inspectionRemoved(taskId));
      }
    }
  };
}

/** Removes each draft whose report is in the outbox, and fails its checklist item. */
export function removeQueuedDrafts(): AppThunk {
  return (dispatch, getState) => {
    const queuedDrafts = selectDamageDrafts(getState()).filter(({reportId}) =>
      selectOutboxItem(getState(), reportId),
    );
    for (const {reportId, inspectionItem} of queuedDrafts) {
      if (inspectionItem) {
        dispatch(
          answerInspectionItem(inspectionItem, {
            result: 'failed',
            damageReportId: reportId,
          }),
        );
      }
      dispatch(damageDraftRemoved(reportId));
    }
  };
}

/** Resolves to false when the report was not saved; its draft then remains. */
export function submitDamageDraft({
  reportId,
  vehicleId,
  photos,
  area,
  severity,
  notes,
  setsDamagedState,
}: DamageDraft): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const vehicle = selectVehicle(getState(), vehicleId);
    if (!vehicle || !area) {
      return false;
    }
    // The state goes first: after a crash here, the draft can be submitted again.
    if (setsDamagedState && isSevere(severity)) {
      await dispatch(setVehicleStates([{vehicleId, stateId: 'damaged'}]));
      if (selectVehicle(getState(), vehicleId)?.stateId !== 'damaged') {
        return false;
      }
    }
    const isSaved = await dispatch(
      enqueueCommands([
        {
          id: reportId,
          kind: 'damageReport',
          target: getCommandTarget(vehicle),
          payload: {
            vehicleType: vehicle.type,
            area,
            severity,
            notes: notes.trim(),
            photos,
          },
        },
      ]),
    );
    if (isSaved) {
      dispatch(removeQueuedDrafts());
      await dispatch(saveUserData());
    }
    return isSaved;
  };
}

export function discardDamageDraft({
  reportId,
  photos,
}: DamageDraft): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(damageDraftRemoved(reportId));
    return dispatch(deleteLocalPhotos(photos));
  };
}

/** Resolves to false when the report is no longer pending, or the review was not saved. */
export function reviewDamageReport(
  reportId: string,
  decision: ReviewDecision,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const report = selectReportsById(getState())[reportId];
    if (report?.status !== 'pending') {
      return false;
    }
    const {branchId, depotId, vehicleId, vehicleCode} = report;
    return dispatch(
      enqueueCommands([
        {
          kind: 'damageReview',
          target: {branchId, depotId, vehicleId, vehicleCode},
          payload: {reportId, decision},
        },
      ]),
    );
  };
}
