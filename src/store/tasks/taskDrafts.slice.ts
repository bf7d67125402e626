import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalPhoto} from '../../domain/photo';
import type {TaskFormValues} from '../../domain/taskSchema';
import {DAY_MS} from '../../domain/time';
import {openTasksReceived} from './tasks.slice';

/** How long a completion draft outlives its last edit once its task is not in the mirror. */
export const COMPLETION_DRAFT_RETENTION_MS = 30 * DAY_MS;

export interface CompletionDraft {
  note: string;
  photo: LocalPhoto | null;
  /** Device clock. */
  editedAt: number;
}

interface TaskDraftsState {
  /** Keyed by the linked damage report's ID, or else by the vehicle's ID. */
  newTaskByKey: Record<string, TaskFormValues>;
  completionByTaskId: Record<string, CompletionDraft>;
}

const EMPTY_COMPLETION: CompletionDraft = {note: '', photo: null, editedAt: 0};

const initialState: TaskDraftsState = {
  newTaskByKey: {},
  completionByTaskId: {},
};

export const taskDraftsSlice = createSlice({
  name: 'taskDrafts',
  initialState,
  reducers: {
    newTaskDraftChanged(
      state,
      {payload}: PayloadAction<{draftKey: string; values: TaskFormValues}>,
    ) {
      state.newTaskByKey[payload.draftKey] = payload.values;
    },
    newTaskDraftRemoved(state, action: PayloadAction<string>) {
      delete state.newTaskByKey[action.payload];
    },
    completionDraftChanged(
      state,
      {
        payload: {taskId, changes},
      }: PayloadAction<{taskId: string; changes: Partial<CompletionDraft>}>,
    ) {
      state.completionByTaskId[taskId] = {
        ...(state.completionByTaskId[taskId] ?? EMPTY_COMPLETION),
        ...changes,
      };
    },
    completionDraftRemoved(state, action: PayloadAction<string>) {
      delete state.completionByTaskId[action.payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(openTasksReceived, (state, {payload}) => {
      for (const [taskId, {editedAt}] of Object.entries(
        state.completionByTaskId,
      )) {
        const isExpired =
          payload.subscribedAt - editedAt > COMPLETION_DRAFT_RETENTION_MS;
        if (isExpired && !payload.tasks.some(task => task.id === taskId)) {
          delete state.completionByTaskId[taskId];
        }
      }
    }),
  selectors: {
    selectNewTaskDraft: (state, draftKey: string) =>
      state.newTaskByKey[draftKey],
    selectCompletionDraft: (state, taskId: string) =>
      state.completionByTaskId[taskId] ?? EMPTY_COMPLETION,
    selectTaskDraftPhotos: (state): LocalPhoto[] =>
      Object.values(state.completionByTaskId).flatMap(
        draft => draft.photo ?? [],
      ),
  },
});

export const {
  newTaskDraftChanged,
  newTaskDraftRemoved,
  completionDraftChanged,
  completionDraftRemoved,
} = taskDraftsSlice.actions;
export const {
  selectNewTaskDraft,
  selectCompletionDraft,
  selectTaskDraftPhotos,
} = taskDraftsSlice.selectors;
