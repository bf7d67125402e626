import type {Command} from '../../domain/command';
import {buildReportFromCommand} from '../../domain/damageTransitions';
import {
  buildDamageReportedEntry,
  buildDamageReviewedEntry,
  buildLockEventEntry,
  buildStateChangeEntry,
  buildTaskClosedEntry,
  buildTaskCreatedEntry,
  type HistoryEntry,
} from '../../domain/history';
import {isOverlaid, isUnsent} from '../../domain/outbox';
import {isTaskOpen} from '../../domain/task';
import {buildTaskFromCommand} from '../../domain/taskTransitions';
import {selectReportsById} from '../../store/damage/damage.selectors';
import type {RootState} from '../../store/store.types';
import {selectTask} from '../../store/tasks/tasks.selectors';

export interface TimelineItem {
  entry: HistoryEntry;
  isWaitingToSync: boolean;
}

/** Timeline items made on this phone, by command ID. */
export type LocalItems = ReadonlyMap<string, TimelineItem>;

/** Returns null for a command that the server's history omits, such as starting a task. */
function buildCommandEntry(
  state: RootState,
  command: Command,
): HistoryEntry | null {
  const {id, userId, createdAt, target} = command;
  const event = {id, userId, vehicleId: target.vehicleId, at: createdAt};
  switch (command.kind) {
    case 'stateChange':
      return buildStateChangeEntry({...event, ...command.payload});
    case 'lockEvent':
      return buildLockEventEntry({
        ...event,
        ...command.payload,
        channel: 'bluetooth',
      });
    case 'taskCreate':
      return buildTaskCreatedEntry(buildTaskFromCommand(command));
    case 'taskUpdate': {
      const task = selectTask(state, command.payload.taskId);
      return task && !isTaskOpen(task) && task.mutationIds.at(-1) === id
        ? buildTaskClosedEntry({...task, updatedAt: createdAt})
        : null;
    }
    case 'damageReport':
      return buildDamageReportedEntry(buildReportFromCommand(command));
    case 'damageReview': {
      const report = selectReportsById(state)[command.payload.reportId];
      return report?.reviewId === id ? buildDamageReviewedEntry(report) : null;
    }
  }
}

/**
 * Returns the items for the outbox commands on `vehicleId`. An accepted command's
 * item outlives the command, because the pages that are already loaded lack it.
 */
export function updateLocalItems(
  previousItems: LocalItems,
  state: RootState,
  vehicleId: string,
): LocalItems {
  const items = new Map(
    [...previousItems].filter(([, item]) => !item.isWaitingToSync),
  );
  for (const outboxItem of state.outbox) {
    const {command} = outboxItem;
    const isWaitingToSync = isUnsent(outboxItem);
    const isRejected = isWaitingToSync && !isOverlaid(outboxItem);
    if (command.target.vehicleId !== vehicleId || isRejected) {
      continue;
    }
    const entry =
      previousItems.get(command.id)?.entry ?? buildCommandEntry(state, command);
    if (entry) {
      items.set(command.id, {entry, isWaitingToSync});
    }
  }
  return items;
}
