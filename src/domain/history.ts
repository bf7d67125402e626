import type {DamageReport} from './damageReport';
import type {LockEvent} from './lockEvent';
import type {Task} from './task';
import type {StateChange} from './vehicleState';

/** One row of a vehicle's timeline. `id` is unique across the kinds. */
export type HistoryEntry = {id: string; at: number} & (
  | {kind: 'stateChange'; stateChange: StateChange}
  | {kind: 'taskCreated' | 'taskCompleted' | 'taskCancelled'; task: Task}
  | {kind: 'damageReported' | 'damageReviewed'; report: DamageReport}
  | {kind: 'lockEvent'; lockEvent: LockEvent}
);

export function buildStateChangeEntry(stateChange: StateChange): HistoryEntry {
  return {
    kind: 'stateChange',
    id: `stateChange/${stateChange.id}`,
    at: stateChange.at,
    stateChange,
  };
}

export function buildLockEventEntry(lockEvent: LockEvent): HistoryEntry {
  return {
    kind: 'lockEvent',
    id: `lockEvent/${lockEvent.id}`,
    at: lockEvent.at,
    lockEvent,
  };
}

export function buildTaskCreatedEntry(task: Task): HistoryEntry {
  return {
    kind: 'taskCreated',
    id: `taskCreated/${task.id}`,
    at: task.createdAt,
    task,
  };
}

/** `updatedAt` is the sync time, which for offline work is later than `completedAt`. */
export function buildTaskClosedEntry(task: Task): HistoryEntry {
  const kind = task.status === 'completed' ? 'taskCompleted' : 'taskCancelled';
  return {
    kind,
    id: `${kind}/${task.id}`,
    at: task.completedAt ?? task.updatedAt,
    task,
  };
}

export function buildDamageReportedEntry(report: DamageReport): HistoryEntry {
  return {
    kind: 'damageReported',
    id: `damageReported/${report.id}`,
    at: report.createdAt,
    report,
  };
}

export function buildDamageReviewedEntry(report: DamageReport): HistoryEntry {
  return {
    kind: 'damageReviewed',
    id: `damageReviewed/${report.id}`,
    at: report.reviewedAt ?? report.createdAt,
    report,
  };
}
