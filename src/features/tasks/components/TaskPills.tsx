import {StyleSheet, View} from 'react-native';
import type {Task} from '../../../domain/task';
import {Pill} from '../../../shared/components';
import {useTaskLabels, type TaskBadge} from '../hooks/useTaskLabels';

interface BadgeListProps {
  badges: TaskBadge[];
}

export function BadgeList({badges}: BadgeListProps) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {badges.map(badge => (
        <Pill key={badge.label} {...badge} />
      ))}
    </View>
  );
}

interface TaskPillsProps {
  task: Task;
  nowMs: number;
}

/** Status, priority, due time, release reason and sync status. */
export function TaskPills({task, nowMs}: TaskPillsProps) {
  const {badges} = useTaskLabels(task, nowMs);
  return <BadgeList badges={badges} />;
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
