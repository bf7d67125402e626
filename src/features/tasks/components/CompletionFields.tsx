import {useTranslation} from 'react-i18next';
import {NoteField, Section} from '../../../shared/components';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {editCompletionDraft} from '../../../store/tasks/taskCompletion.thunks';
import {selectCompletionDraft} from '../../../store/tasks/taskDrafts.slice';
import {PhotoPicker} from '../../photos/components/PhotoPicker';

interface CompletionFieldsProps {
  taskId: string;
  /** Reports whether a photo is being imported. */
  onBusyChange?(isBusy: boolean): void;
}

/** Edits the draft note and photo that completing the task attaches. */
export function CompletionFields({
  taskId,
  onBusyChange,
}: CompletionFieldsProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectCompletionDraft(state, taskId));

  return (
    <>
      <NoteField
        label={t('tasks.field.completionNote')}
        placeholder={t('tasks.detail.completionPlaceholder')}
        value={draft.note}
        onChangeText={note => dispatch(editCompletionDraft(taskId, {note}))}
      />
      <Section title={t('tasks.field.photo')} hint={t('common.optional')}>
        <PhotoPicker
          photos={draft.photo ? [draft.photo] : []}
          maxCount={1}
          onChange={([photo = null]) =>
            dispatch(editCompletionDraft(taskId, {photo}))
          }
          onBusyChange={onBusyChange}
        />
      </Section>
    </>
  );
}
