import {useTranslation} from 'react-i18next';
import {isTaskOpen, type Task, type TaskStatus} from '../../../domain/task';
import type {IconName} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';
import {selectUserId} from '../../../store/session/session.slice';
import {selectHasTaskConflict} from '../../../store/tasks/tasks.selectors';
import type {Tone} from '../../../theme';

interface BadgeStyle {
  icon: IconName;
  tone: Tone;
}

export interface TaskBadge extends BadgeStyle {
  label: string;
}

const STYLE_BY_STATUS: Record<Exclude<TaskStatus, 'open'>, BadgeStyle> = {
  in_progress: {icon: 'play', tone: 'location'},
  completed: {icon: 'checkmark', tone: 'functional'},
  cancelled: {icon: 'close', tone: 'other'},
};

const STYLE_BY_PRIORITY: Record<'high' | 'low', BadgeStyle> = {
  high: {icon: 'arrow-up', tone: 'problem'},
  low: {icon: 'arrow-down', tone: 'other'},
};

/** The assignee and the badges of `task`. Default values have no badge. */
export function useTaskLabels(task: Task, nowMs: number) {
  const {t} = useTranslation();
  const {formatDuration, formatShortDateTime} = useFormat();
  const getOperatorName = useOperatorName();
  const userId = useAppSelector(selectUserId);
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, task.id),
  );
  const hasConflict = useAppSelector(state =>
    selectHasTaskConflict(state, task.id),
  );
  const {assigneeId, dueAt, priority, release, status} = task;
  const isOpen = isTaskOpen(task);
  const badges: TaskBadge[] = [];

  if (status !== 'open') {
    badges.push({
      label: t(`domain.taskStatus.${status}`),
      ...STYLE_BY_STATUS[status],
    });
  }
  if (isOpen && priority !== 'normal') {
    badges.push({
      label: t(`domain.taskPriority.${priority}`),
      ...STYLE_BY_PRIORITY[priority],
    });
  }
  if (isOpen && dueAt !== null) {
    const isOverdue = dueAt < nowMs;
    badges.push({
      label: isOverdue
        ? t('tasks.row.overdue', {duration: formatDuration(nowMs - dueAt)})
        : t('tasks.row.due', {time: formatShortDateTime(dueAt, nowMs)}),
      icon: 'time-outline',
      tone: isOverdue ? 'service' : 'other',
    });
  }
  if (status === 'open' && release) {
    badges.push({
      label: t(`domain.releaseReason.${release.reason}`),
      icon: 'return-up-back',
      tone: 'service',
    });
  }
  if (hasConflict) {
    badges.push({
      label: t('outbox.badge.conflict'),
      icon: 'git-compare-outline',
      tone: 'service',
    });
  } else if (isWaitingToSync) {
    badges.push({
      label: t('common.waitingToSync'),
      icon: 'cloud-upload-outline',
      tone: 'other',
    });
  }

  function getAssigneeLabel(): string {
    if (assigneeId === null) {
      return t('tasks.row.unassigned');
    }
    return assigneeId === userId
      ? t('tasks.row.yours')
      : getOperatorName(assigneeId);
  }

  return {
    categoryLabel: t(`domain.taskCategory.${task.category}`),
    assigneeLabel: getAssigneeLabel(),
    badges,
  };
}
