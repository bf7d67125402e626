import type {TFunction} from 'i18next';
import type {DamageReport} from '../../domain/damageReport';
import type {HistoryEntry} from '../../domain/history';
import type {LockEvent} from '../../domain/lockEvent';
import {getStateCategory, type StateChange} from '../../domain/vehicleState';
import type {IconName} from '../../shared/components';
import {
  LOCK_ACTION_ICONS,
  STATE_ICONS,
  TASK_CATEGORY_ICONS,
} from '../../shared/icons';
import type {Tone} from '../../theme';

interface EntryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Null for the operator's platform. */
  authorId: string | null;
  details?: string[];
  /** Text that the author typed. */
  note?: string | null;
}

function describeStateChange(
  {fromStateId, toStateId, userId}: StateChange,
  t: TFunction,
): EntryDescription {
  return {
    icon: STATE_ICONS[toStateId],
    tone: getStateCategory(toStateId),
    title: t('history.stateChange', {state: t(`domain.state.${toStateId}`)}),
    authorId: userId,
    details: [
      t('history.previousState', {state: t(`domain.state.${fromStateId}`)}),
    ],
  };
}

function describeLockEvent(
  {action, channel, result, userId}: LockEvent,
  t: TFunction,
): EntryDescription {
  return {
    icon: LOCK_ACTION_ICONS[action],
    tone: result === 'ok' ? 'other' : 'problem',
    title: t(`history.${action}.${result}`),
    authorId: userId,
    details: [t(`history.channel.${channel}`)],
  };
}

function describeTaskEntry(
  {kind, task}: Extract<HistoryEntry, {task: unknown}>,
  t: TFunction,
): EntryDescription {
  const title = t(`history.${kind}`, {
    category: t(`domain.taskCategory.${task.category}`),
  });
  switch (kind) {
    case 'taskCreated':
      return {
        title,
        icon: TASK_CATEGORY_ICONS[task.category],
        tone: 'primary',
        authorId: task.createdBy,
        note: task.note,
      };
    case 'taskCompleted':
      return {
        title,
        icon: 'checkmark-done',
        tone: 'functional',
        authorId: task.assigneeId,
        note: task.completionNote,
      };
    case 'taskCancelled':
      return {title, icon: 'close', tone: 'other', authorId: task.cancelledBy};
  }
}

function describeDamage(
  {area, severity}: DamageReport,
  t: TFunction,
): string[] {
  const areaLabel = t(`domain.bodyArea.${area}`);
  return severity ? [areaLabel, t(`domain.severity.${severity}`)] : [areaLabel];
}

function describeReview(report: DamageReport, t: TFunction): EntryDescription {
  const isApproved = report.status === 'approved';
  return {
    icon: isApproved ? 'shield-checkmark' : 'close',
    tone: isApproved ? 'service' : 'other',
    title: t(isApproved ? 'history.damageApproved' : 'history.damageRejected'),
    authorId: report.reviewerId,
    details: describeDamage(report, t),
    note: report.rejectReason,
  };
}

export function describeEntry(
  entry: HistoryEntry,
  t: TFunction,
): EntryDescription {
  switch (entry.kind) {
    case 'stateChange':
      return describeStateChange(entry.stateChange, t);
    case 'lockEvent':
      return describeLockEvent(entry.lockEvent, t);
    case 'damageReported':
      return {
        icon: 'camera',
        tone: 'problem',
        title: t('history.damageReported'),
        authorId: entry.report.reporterId,
        details: describeDamage(entry.report, t),
        note: entry.report.notes,
      };
    case 'damageReviewed':
      return describeReview(entry.report, t);
    default:
      return describeTaskEntry(entry, t);
  }
}
