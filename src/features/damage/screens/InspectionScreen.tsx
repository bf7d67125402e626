import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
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
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {CompletionFields} from '../../tasks/components/CompletionFields';
import {ChecklistRow} from '../components/ChecklistRow';
import {useInspection} from '../hooks/useInspection';

export function InspectionScreen({
  navigation,
  route,
}: RootScreenProps<'Inspection'>) {
  const {t} = useTranslation();
  const styles = useStyles();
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
        >
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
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
          <View style={styles.progress}>
            <ProgressBar
              accessibilityLabel={progress}
              value={answeredCount}
              maxValue={rows.length}
            />
          </View>
        </ScreenHeader>
      }
      banner={<OfflineBanner />}
      footer={
        remainingCount > 0 ? (
          <View style={styles.remaining}>
            <AppText variant="heading" color="textSecondary" align="center">
              {t('damage.inspection.remaining', {count: remainingCount})}
            </AppText>
          </View>
        ) : (
          <Button
            label={t('damage.inspection.complete')}
            icon="checkmark"
            isDisabled={isImporting}
            isLoading={inspection.isCompleting}
            onPress={inspection.completeInspection}
          />
        )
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

const useStyles = createStyles(colors => ({
  progress: {paddingVertical: SPACING.xs},
  remaining: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
