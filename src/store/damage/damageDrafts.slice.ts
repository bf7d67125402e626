import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Severity} from '../../domain/damageReport';
import type {LocalPhoto} from '../../domain/photo';
import type {InspectionResult} from '../../domain/task';
import type {BodyArea, ChecklistItemId} from '../../domain/vehicleTypes';

export interface InspectionItemKey {
  taskId: string;
  itemId: ChecklistItemId;
}

export interface DamageDraft {
  /** Becomes the command ID, so a draft creates at most one report. */
  reportId: string;
  vehicleId: string;
  /** The checklist item that fails when the report is submitted. */
  inspectionItem: InspectionItemKey | null;
  photos: LocalPhoto[];
  area: BodyArea | null;
  severity: Severity | null;
  notes: string;
  setsDamagedState: boolean;
}

interface InspectionProgress {
  depotId: string | null;
  /** Device time of the latest answer. */
  updatedAt: number;
  results: InspectionResult[];
}

interface DamageDraftsState {
  draftsById: Record<string, DamageDraft>;
  inspectionsByTaskId: Record<string, InspectionProgress>;
}

const NO_RESULTS: InspectionResult[] = [];
const initialState: DamageDraftsState = {
  draftsById: {},
  inspectionsByTaskId: {},
};

const selectDrafts = createSelector(
  [(state: DamageDraftsState) => state.draftsById],
  draftsById => Object.values(draftsById),
);

export const damageDraftsSlice = createSlice({
  name: 'damageDrafts',
  initialState,
  reducers: {
    damageDraftSaved(state, {payload}: PayloadAction<DamageDraft>) {
      state.draftsById[payload.reportId] = payload;
    },
    damageDraftRemoved(state, {payload: reportId}: PayloadAction<string>) {
      delete state.draftsById[reportId];
    },
    inspectionSaved(
      state,
      {payload}: PayloadAction<{taskId: string; progress: InspectionProgress}>,
    ) {
      state.inspectionsByTaskId[payload.taskId] = payload.progress;
    },
    inspectionRemoved(state, {payload: taskId}: PayloadAction<string>) {
      delete state.inspectionsByTaskId[taskId];
    },
  },
  selectors: {
    selectDamageDrafts: selectDrafts,
    selectDamageDraftPhotos: (state): LocalPhoto[] =>
      selectDrafts(state).flatMap(draft => draft.photos),
    /** A vehicle has one draft of its own and one for each checklist item. */
    selectDamageDraft: (state, vehicleId: string, item?: InspectionItemKey) =>
      selectDrafts(state).find(
        draft =>
          draft.vehicleId === vehicleId &&
          draft.inspectionItem?.taskId === item?.taskId &&
          draft.inspectionItem?.itemId === item?.itemId,
      ),
    selectInspectionResults: (state, taskId: string) =>
      state.inspectionsByTaskId[taskId]?.results ?? NO_RESULTS,
  },
});

export const {
  damageDraftRemoved,
  damageDraftSaved,
  inspectionRemoved,
  inspectionSaved,
} = damageDraftsSlice.actions;
export const {
  selectDamageDraft,
  selectDamageDraftPhotos,
  selectDamageDrafts,
  selectInspectionResults,
} = damageDraftsSlice.selectors;
