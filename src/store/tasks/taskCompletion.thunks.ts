import type {InspectionResult} from '../../domain/task';
import {TASK_NOTE_SCHEMA} from '../../domain/taskSchema';
import type {AppThunk} from '../store.types';
import {
  completionDraftChanged,
  completionDraftRemoved,
  selectCompletionDraft,
  type CompletionDraft,
} from './taskDrafts.slice';
import {selectTask} from './tasks.selectors';
import {updateTask} from './tasks.thunks';

export function editCompletionDraft(
  taskId: string,
  changes: Partial<Pick<CompletionDraft, 'note' | 'photo'>>,
): AppThunk {
  return (dispatch, _getState, {clock}) => {
    dispatch(
      completionDraftChanged({
        taskId,
        changes: {...changes, editedAt: clock.getTimeMs()},
      }),
    );
  };
}

/** Completes the task with its draft note and photo, which then belong to the outbox item. */
export function completeTask(
  taskId: string,
  inspection: InspectionResult[] | null = null,
): AppThunk<Promise<'saved' | 'noteTooLong' | 'notSaved'>> {
  return async (dispatch, getState) => {
    const {note, photo} = selectCompletionDraft(getState(), taskId);
    if (TASK_NOTE_SCHEMA.validate(note).error) {
      return 'noteTooLong';
    }
    const isSaved = await dispatch(
      updateTask(taskId, {
        type: 'complete',
        note: note.trim(),
        photo,
        inspection,
        damageReportId: selectTask(getState(), taskId)?.damageReportId ?? null,
      }),
    );
    if (!isSaved) {
      return 'notSaved';
    }
    dispatch(completionDraftRemoved(taskId));
    return 'saved';
  };
}
