import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Task} from '../../../domain/task';
import {sortTasksForUser} from '../../../domain/taskOrder';
import {
  AppText,
  Button,
  Card,
  Icon,
  Touchable,
} from '../../../shared/components';
import {useDoubleTapGuard} from '../../../shared/hooks/useDoubleTapGuard';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import {useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import {selectVehicleOpenTasks} from '../../../store/tasks/tasks.selectors';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {useCompleteTask} from '../hooks/useCompleteTask';
import {useGuidedFlow} from '../hooks/useGuidedFlow';
import {useOpenTaskDetail} from '../hooks/useOpenTaskDetail';
import {useTaskLabels} from '../hooks/useTaskLabels';
import {useTaskPermissions} from '../hooks/useTaskPermissions';

interface PreviewTaskCardProps {
  vehicleId: string;
  /** Called before another screen opens, so that the sheet can close. */
  onNavigate(): void;
}

/** The vehicle's most relevant open task, with its main action. */
export function PreviewTaskCard({vehicleId, onNavigate}: PreviewTaskCardProps) {
  const userId = useAppSelector(selectUserId);
  const tasks = useAppSelector(state =>
    selectVehicleOpenTasks(state, vehicleId),
  );
  // The next task replaces a completed one, and a double tap must not complete both.
  const guardPress = useDoubleTapGuard();
  const completeTask = guardPress(useCompleteTask());
  const [task] = sortTasksForUser(tasks, userId);

  return task ? (
    <TaskSummary
      task={task}
      otherTaskCount={tasks.length - 1}
      onComplete={() => completeTask(task.id)}
      onNavigate={onNavigate}
    />
  ) : null;
}

interface TaskSummaryProps {
  task: Task;
  otherTaskCount: number;
  onComplete(): unknown;
  onNavigate(): void;
}

function TaskSummary({
  task,
  otherTaskCount,
  onComplete,
  onNavigate,
}: TaskSummaryProps) {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const {categoryLabel, assigneeLabel, badges} = useTaskLabels(task, nowMs);
  const {canComplete, hasConflict} = useTaskPermissions(task.id);
  const hasAction = canComplete && !hasConflict;
  const guidedFlow = useGuidedFlow(task);
  const openTaskDetail = useOpenTaskDetail();
  const subtitle = [
    badges.length === 0 && t('domain.taskStatus.open'),
    ...badges.map(badge => badge.label),
    (!canComplete || badges.length === 0) && assigneeLabel,
    otherTaskCount > 0 && t('tasks.row.moreTasks', {count: otherTaskCount}),
  ]
    .filter(Boolean)
    .join(' · ');

  function handleSummaryPress() {
    onNavigate();
    openTaskDetail(task.id);
  }

  function handleGuidedFlowPress() {
    onNavigate();
    guidedFlow?.openScreen();
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${categoryLabel}, ${subtitle}`}
        onPress={handleSummaryPress}
        style={styles.summary}
      >
        <Icon
          name={TASK_CATEGORY_ICONS[task.category]}
          size={24}
          color="primary"
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {categoryLabel}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {!hasAction && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </Touchable>
      {hasAction && (
        <Button
          variant="tonal"
          size="compact"
          label={guidedFlow?.shortLabel ?? t('tasks.action.complete')}
          accessibilityLabel={guidedFlow?.label}
          icon={guidedFlow ? 'play' : 'checkmark'}
          onPress={guidedFlow ? handleGuidedFlowPress : onComplete}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 6},
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.sm,
  },
  text: {flex: 1, paddingVertical: SPACING.xs},
  action: {maxWidth: '42%'},
});
