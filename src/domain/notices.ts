import type {DamageReport} from './damageReport';
import type {Task} from './task';
import {compareUrgency} from './taskOrder';
import type {Actor} from './taskTransitions';
import {MINUTE_MS} from './time';

export const REMINDER_LEAD_MS = 15 * MINUTE_MS;

/** iOS discards an app's pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

export type NoticeEvent =
  | {kind: 'taskAssigned'; task: Task}
  | {
      kind: 'reportApproved' | 'reportRejected' | 'criticalDamage';
      report: DamageReport;
    };

/** The events of one kind in a batch. One notice names and opens `firstEvent`. */
export interface NoticeGroup {
  firstEvent: NoticeEvent;
  eventCount: number;
}

/** Two consecutive server snapshots of a collection, by document ID. */
export interface SnapshotChange<Document> {
  previous: Record<string, Document>;
  current: Record<string, Document>;
}

export interface Reminder {
  task: Task;
  dueAt: number;
  remindAt: number;
}

/** `ownCommandIds` are the IDs of the commands that this phone has sent. */
export function findTaskEvents(
  {previous, current}: SnapshotChange<Task>,
  userId: string,
  ownCommandIds: ReadonlySet<string>,
): NoticeEvent[] {
  function isSelfAssigned({id, status, createdBy, mutationIds}: Task): boolean {
    // The ID of the command that created a task is the task's ID.
    const lastMutationId = mutationIds.at(-1) ?? id;
    return (
      status === 'in_progress' ||
      ownCommandIds.has(lastMutationId) ||
      (lastMutationId === id && createdBy === userId)
    );
  }
  return Object.values(current)
    .filter(
      task =>
        task.assigneeId === userId &&
        previous[task.id]?.assigneeId !== userId &&
        !isSelfAssigned(task),
    )
    .sort(compareUrgency)
    .map(task => ({kind: 'taskAssigned', task}));
}

/** Returns an event when a colleague has reviewed a report by `userId`. */
export function findReviewEvents(
  report: DamageReport,
  userId: string,
): NoticeEvent[] {
  if (
    report.status === 'pending' ||
    report.reporterId !== userId ||
    report.reviewerId === userId
  ) {
    return [];
  }
  const isApproved = report.status === 'approved';
  return [{kind: isApproved ? 'reportApproved' : 'reportRejected', report}];
}

export function findReportEvents(
  {previous, current}: SnapshotChange<DamageReport>,
  user: Actor,
): NoticeEvent[] {
  return Object.values(current).flatMap((report): NoticeEvent[] => {
    const previousReport = previous[report.id];
    if (report.reporterId === user.id) {
      return report.status === previousReport?.status
        ? []
        : findReviewEvents(report, user.id);
    }
    const hasBecomeCritical =
      report.severity === 'critical' && previousReport?.severity !== 'critical';
    return hasBecomeCritical &&
      user.role === 'supervisor' &&
      report.reviewerId !== user.id
      ? [{kind: 'criticalDamage', report}]
      : [];
  });
}

/** Returns the pending reports by `userId` that left the snapshot, as a rejected one does. */
export function findRemovedReportIds(
  {previous, current}: SnapshotChange<DamageReport>,
  userId: string,
): string[] {
  return Object.values(previous)
    .filter(
      ({id, reporterId, status}) =>
        reporterId === userId && status === 'pending' && !current[id],
    )
    .map(report => report.id);
}

export function groupNoticeEvents(
  events: readonly NoticeEvent[],
): NoticeGroup[] {
  const groupsByKind = new Map<NoticeEvent['kind'], NoticeGroup>();
  for (const event of events) {
    const group = groupsByKind.get(event.kind);
    groupsByKind.set(event.kind, {
      firstEvent: group?.firstEvent ?? event,
      eventCount: (group?.eventCount ?? 0) + 1,
    });
  }
  return [...groupsByKind.values()];
}

/**
 * Returns the earliest future reminders for `tasks`: `REMINDER_LEAD_MS` before
 * the due time, or at the due time for a task that changed after that.
 */
export function planReminders(
  tasks: readonly Task[],
  nowMs: number,
): Reminder[] {
  return tasks
    .flatMap(task => {
      const {dueAt, createdAt, updatedAt} = task;
      if (dueAt === null) {
        return [];
      }
      const leadTimeAt = dueAt - REMINDER_LEAD_MS;
      const isChangedLate = Math.max(createdAt, updatedAt) >= leadTimeAt;
      return {task, dueAt, remindAt: isChangedLate ? dueAt : leadTimeAt};
    })
    .filter(({remindAt}) => remindAt > nowMs)
    .sort((first, second) => first.remindAt - second.remindAt)
    .slice(0, MAX_REMINDER_COUNT);
}
