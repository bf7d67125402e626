import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isTaskOpen, type Task} from '../../../domain/task';
import {AppText, Card, IconTile} from '../../../shared/components';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import {SPACING} from '../../../theme';
import {useTaskLabels} from '../hooks/useTaskLabels';
import {BadgeList} from './BadgeList';
import {TaskAttributes} from './TaskAttributes';

interface TaskOverviewProps {
  task: Task;
  nowMs: number;
  /** Shown at the bottom of the card. */
  children: ReactNode;
}

export function TaskOverview({task, nowMs, children}: TaskOverviewProps) {
  // `TaskAttributes` shows the release in full.
  const {categoryLabel, badges} = useTaskLabels(
    {...task, release: null},
    nowMs,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={TASK_CATEGORY_ICONS[task.category]}
          tone={isTaskOpen(task) ? 'primary' : 'other'}
          size={56}
        />
        <View style={styles.title}>
          <AppText role="heading" variant="title">
            {categoryLabel}
          </AppText>
          <BadgeList badges={badges} />
        </View>
      </View>
      {task.note !== '' && <AppText selectable>{task.note}</AppText>}
      <TaskAttributes task={task} nowMs={nowMs} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  header: {flexDirection: 'row', gap: SPACING.md},
  title: {flex: 1, justifyContent: 'center', gap: SPACING.xs},
});
