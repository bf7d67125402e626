import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import {AppText, Card, Section} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {selectCompletionDraft} from '../../../store/tasks/taskDrafts.slice';
import {InspectionSummary} from '../../damage/components/InspectionSummary';
import {PhotoStrip} from '../../photos/components/PhotoStrip';

interface NoteSectionProps {
  title: string;
  note: string | null;
}

function NoteSection({title, note}: NoteSectionProps) {
  return note ? (
    <Section title={title}>
      <Card>
        <AppText selectable>{note}</AppText>
      </Card>
    </Section>
  ) : null;
}

interface CompletionResultProps {
  task: Task;
}

export function CompletionResult({task}: CompletionResultProps) {
  const {t} = useTranslation();
  // A draft remains when somebody else closed or took the task.
  const draft = useAppSelector(state => selectCompletionDraft(state, task.id));
  return (
    <>
      <NoteSection
        title={t('tasks.field.completionNote')}
        note={task.completionNote}
      />
      {task.completionPhotoId ? (
        <Section title={t('tasks.field.photo')}>
          <PhotoStrip photoIds={[task.completionPhotoId]} />
        </Section>
      ) : null}
      {task.inspection && <InspectionSummary results={task.inspection} />}
      <NoteSection
        title={t('tasks.field.unsentNote')}
        note={draft.note.trim()}
      />
    </>
  );
}
