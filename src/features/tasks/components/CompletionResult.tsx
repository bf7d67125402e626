import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import {Section} from '../../../shared/components';
import {InspectionSummary} from '../../damage/components/InspectionSummary';
import {PhotoStrip} from '../../photos/components/PhotoStrip';
import {NoteSection} from './NoteSection';
import {UnsentCompletion} from './UnsentCompletion';

interface CompletionResultProps {
  task: Task;
}

export function CompletionResult({task}: CompletionResultProps) {
  const {t} = useTranslation();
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
      <UnsentCompletion task={task} />
    </>
  );
}
