import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Callout,
  EmptyState,
  ProgressBar,
  Screen,
  ScreenHeader,
  Section,
} from '../../../shared/components';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {CompletionFields} from '../../tasks/components/CompletionFields';
import {ChecklistRow} from '../components/ChecklistRow';
import {useInspection} from '../hooks/useInspection';

export function InspectionScreen({route}: RootScreenProps<'Inspection'>) {
  const {t} = useTranslation();
  const {taskId} = route.params;
  const inspection = useInspection(taskId);
  const [isImporting, setIsImporting] = useState(false);
  const title = t('domain.taskCategory.inspection');

  if (!inspection) {
    return (
      <Screen header={<ScreenHeader leading="back" title={title} />}>
        <EmptyState
          illustration={{icon: TASK_CATEGORY_ICONS.inspection}}
          tone="other"
          title={t('damage.inspection.unavailableTitle')}
          message={t('damage.inspection.unavailableMessage')}
        />
      </Screen>
    );
  }

  const {vehicle, rows, answeredCount} = inspection;
  const remainingCount = rows.length - answeredCount;
  const progress = t('damage.inspection.progress', {
    answeredCount,
    itemCount: rows.length,
  });

  return (
    <Screen
      header={
        <ScreenHeader
          leading="back"
          title={title}
          subtitle={`${vehicle.code} · ${t(`domain.vehicleType.${vehicle.type}`)} · ${progress}`}
        >
          <ProgressBar
            accessibilityLabel={progress}
            value={answeredCount}
            maxValue={rows.length}
          />
        </ScreenHeader>
      }
      banner={<OfflineBanner />}
      footer={
        <Button
          label={
            remainingCount > 0
              ? t('damage.inspection.remaining', {count: remainingCount})
              : t('damage.inspection.complete')
          }
          isDisabled={remainingCount > 0 || isImporting}
          isLoading={inspection.isCompleting}
          onPress={inspection.completeInspection}
        />
      }
    >
      {inspection.taskNote ? (
        <Callout
          icon="chatbox-outline"
          tone="primary"
          message={inspection.taskNote}
        />
      ) : null}
      <Section variant="group" title={t('damage.inspection.instruction')}>
        {rows.map(row => (
          <ChecklistRow
            key={row.item.id}
            {...row}
            onPass={inspection.togglePassed}
            onDamagePress={inspection.openDamage}
          />
        ))}
      </Section>
      <CompletionFields taskId={taskId} onBusyChange={setIsImporting} />
    </Screen>
  );
}
