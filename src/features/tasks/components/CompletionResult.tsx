import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import {AppText, Card, Section} from '../../../shared/components';
import {InspectionSummary} from '../../damage/components/InspectionSummary';
import {PhotoStrip} from '../../photos/components/PhotoStrip';

interface CompletionResultProps {
  task: Task;
}

export function CompletionResult({task}: CompletionResultProps) {
  const {t} = useTranslation();
  return (
    <>
      {task.completionNote ? (
        <Section title={t('tasks.field.completionNote')}>
          <Card>
            <AppText selectable>{task.completionNote}</AppText>
          </Card>
        </Section>
      ) : null}
      {task.completionPhotoId ? (
        <Section title={t('tasks.field.photo')}>
          <PhotoStrip photoIds={[task.completionPhotoId]} />
        </Section>
      ) : null}
      {task.inspection && <InspectionSummary results={task.inspection} />}
    </>
  );
}
