import {getDistanceMeters, type LatLng} from './geo';
import type {Task, TaskPriority} from './task';

const RANK_BY_PRIORITY: Record<TaskPriority, number> = {
  high: 0,
  normal: 1,
  low: 2,
};
const NO_DUE_TIME_MS = Number.MAX_SAFE_INTEGER;

export interface LocatedTask {
  task: Task;
  /** The position of the task's vehicle. */
  position: LatLng | null;
}

export interface RankedTask extends LocatedTask {
  distanceMeters: number | null;
}

/** Highest priority first, then earliest due time, then oldest. */
export function compareUrgency(first: Task, second: Task): number {
  return (
    RANK_BY_PRIORITY[first.priority] - RANK_BY_PRIORITY[second.priority] ||
    (first.dueAt ?? NO_DUE_TIME_MS) - (second.dueAt ?? NO_DUE_TIME_MS) ||
    first.createdAt - second.createdAt ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Sorts by distance from `origin`, and by urgency when distances are equal or
 * `origin` is null. Tasks without a position are last.
 */
export function sortTasks(
  locatedTasks: readonly LocatedTask[],
  origin: LatLng | null,
): RankedTask[] {
  return locatedTasks
    .map(({task, position}) => ({
      task,
      position,
      distanceMeters: origin && position && getDistanceMeters(origin, position),
    }))
    .sort(
      (first, second) =>
        (first.position ? 0 : 1) - (second.position ? 0 : 1) ||
        (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0) ||
        compareUrgency(first.task, second.task),
    );
}

/** Sorts one vehicle's tasks: those of `userId`, unassigned ones, then colleagues'. */
export function sortTasksForUser(
  tasks: readonly Task[],
  userId: string | null,
): Task[] {
  function getOwnerRank({assigneeId, status}: Task): number {
    if (assigneeId === userId) {
      return status === 'in_progress' ? 0 : 1;
    }
    return assigneeId === null ? 2 : 3;
  }
  return [...tasks].sort(
    (first, second) =>
      getOwnerRank(first) - getOwnerRank(second) ||
      compareUrgency(first, second),
  );
}

/** Returns `taskIds` in the order of `frozenIds`, followed by the IDs that are new. */
export function applyFrozenOrder(
  taskIds: readonly string[],
  frozenIds: readonly string[],
): string[] {
  const currentIds = new Set(taskIds);
  const retainedIds = frozenIds.filter(id => currentIds.has(id));
  return [...new Set([...retainedIds, ...taskIds])];
}
