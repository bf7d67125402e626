import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import {Section} from '../../../shared/components';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {editCompletionDraft} from '../../../store/tasks/taskCompletion.thunks';
import {selectCompletionDraft} from '../../../store/tasks/taskDrafts.slice';
import {PhotoPicker} from '../../photos/components/PhotoPicker';
import {NoteSection} from './NoteSection';

interface UnsentCompletionProps {
  task: Task;
}

/**
 * The draft that remains when somebody else closed or took `task`. A draft that
 * equals the task's completion was sent, and a crash prevented its removal.
 */
export function UnsentCompletion({task}: UnsentCompletionProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {note, photo} = useAppSelector(state =>
    selectCompletionDraft(state, task.id),
  );

  return (
    <>
      {note.trim() !== task.completionNote && (
        <NoteSection title={t('tasks.field.unsentNote')} note={note.trim()} />
      )}
      {photo && photo.id !== task.completionPhotoId && (
        <Section title={t('tasks.field.unsentPhoto')}>
          <PhotoPicker
            photos={[photo]}
            maxCount={1}
            onChange={() =>
              dispatch(editCompletionDraft(task.id, {photo: null}))
            }
          />
        </Section>
      )}
    </>
  );
}
