import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isTaskOpen, type Task} from '../../../domain/task';
import type {Vehicle} from '../../../domain/vehicle';
import {AppText, Card, Icon, IconTile} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {TASK_CATEGORY_ICONS, VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {SPACING} from '../../../theme';
import {getTaskClosure} from '../getTaskClosure';
import {useTaskLabels} from '../hooks/useTaskLabels';
import {BadgeList} from './BadgeList';

interface TaskCardProps {
  task: Task;
  nowMs: number;
  /** Omit where the screen already names the vehicle. The note is shown instead. */
  vehicle?: Vehicle;
  distanceLabel?: string;
  onPress(taskId: string): void;
}

export function TaskCard({
  task,
  nowMs,
  vehicle,
  distanceLabel,
  onPress,
}: TaskCardProps) {
  const {t} = useTranslation();
  const {formatAge, formatDateTime, formatPercent} = useFormat();
  const getOperatorName = useOperatorName();
  const {categoryLabel, assigneeLabel, badges} = useTaskLabels(task, nowMs);
  const closure = getTaskClosure(task);
  const batteryPct = vehicle?.batteryPct ?? null;
  const details = [
    vehicle?.code,
    !vehicle &&
      !closure &&
      t('tasks.row.createdAge', {age: formatAge(task.createdAt, nowMs)}),
    batteryPct !== null && formatPercent(batteryPct),
    closure ? getOperatorName(closure.userId) : assigneeLabel,
    closure && formatDateTime(closure.at, nowMs),
  ].filter(Boolean);
  const note = vehicle ? '' : (task.completionNote ?? task.note);
  const accessibilityLabel = [
    categoryLabel,
    ...details,
    distanceLabel,
    ...badges.map(badge => badge.label),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(task.id)}
      style={styles.card}
    >
      <IconTile
        icon={TASK_CATEGORY_ICONS[task.category]}
        tone={isTaskOpen(task) ? 'primary' : 'other'}
      />
      <View style={styles.content}>
        <View>
          <View style={styles.line}>
            <AppText variant="heading" numberOfLines={1} style={styles.text}>
              {categoryLabel}
            </AppText>
            {distanceLabel ? (
              <AppText
                variant={vehicle?.position ? 'bodyStrong' : 'caption'}
                color={vehicle?.position ? 'text' : 'textSecondary'}
              >
                {distanceLabel}
              </AppText>
            ) : null}
          </View>
          <View style={styles.line}>
            {vehicle && (
              <Icon
                name={VEHICLE_TYPE_ICONS[vehicle.type]}
                size={16}
                color="textSecondary"
              />
            )}
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.text}
            >
              {details.join(' · ')}
            </AppText>
          </View>
        </View>
        {note !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {note}
          </AppText>
        )}
        <BadgeList badges={badges} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md},
  content: {flex: 1, justifyContent: 'center', gap: SPACING.sm},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
});
