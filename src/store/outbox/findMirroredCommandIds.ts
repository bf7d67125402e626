import type {Command} from '../../domain/command';
import {getDocumentId} from '../../domain/outbox';
import {DAY_MS} from '../../domain/time';
import {getMirroredVehicle} from '../fleet/fleet.slice';
import type {RootState} from '../store.types';

type MirrorState = Pick<
  RootState,
  'outbox' | 'fleet' | 'tasks' | 'damage' | 'directory'
>;

/**
 * A listener that subscribed after the acknowledgement has the write. An older
 * one has it when the document shows it, or has left the listener's query.
 */
function isCommandMirrored(
  {fleet, tasks, damage}: MirrorState,
  command: Command,
  acknowledgedAt: number,
  deviceTimeMs: number,
): boolean {
  // A subscription in the future predates a change of the device clock.
  const isNewSubscription = (subscribedAt: number) =>
    subscribedAt > acknowledgedAt && subscribedAt <= deviceTimeMs;
  const documentId = getDocumentId(command);
  switch (command.kind) {
    case 'stateChange': {
      const stateChangedAt =
        getMirroredVehicle(fleet, documentId)?.stateChangedAt ?? 0;
      return (
        isNewSubscription(fleet.subscribedAt) ||
        stateChangedAt >= command.createdAt
      );
    }
    case 'taskCreate':
      return (
        isNewSubscription(tasks.subscribedAt) || documentId in tasks.tasksById
      );
    case 'taskUpdate': {
      const task = tasks.tasksById[documentId];
      const {action} = command.payload;
      const isTaskMirrored =
        isNewSubscription(tasks.subscribedAt) ||
        !task ||
        task.mutationIds.includes(command.id);
      // A trigger marks the linked report as repaired after the task's own write.
      const reportId = action.type === 'complete' && action.damageReportId;
      const isRepairMirrored =
        !reportId ||
        isNewSubscription(damage.subscribedAt) ||
        damage.reportsById[reportId]?.status !== 'approved';
      return isTaskMirrored && isRepairMirrored;
    }
    case 'damageReport':
      return (
        isNewSubscription(damage.subscribedAt) ||
        documentId in damage.reportsById
      );
    case 'damageReview':
      return damage.reportsById[documentId]?.status !== 'pending';
    case 'lockEvent':
      return true;
  }
}

/** Returns the acknowledged commands that the mirror contains, in order per document. */
export function findMirroredCommandIds(
  state: MirrorState,
  deviceTimeMs: number,
): string[] {
  const commandIds: string[] = [];
  const blockedDocumentIds = new Set<string>();
  for (const {command, delivery} of state.outbox) {
    const documentId = getDocumentId(command);
    if (
      delivery.status !== 'acknowledged' ||
      blockedDocumentIds.has(documentId)
    ) {
      continue;
    }
    // Another depot's stored mirror lacks the write until that depot is opened online.
    const isMirrored =
      command.target.depotId === state.directory.activeDepotId
        ? isCommandMirrored(
            state,
            command,
            delivery.acknowledgedAt,
            deviceTimeMs,
          )
        : deviceTimeMs - delivery.acknowledgedAt > DAY_MS;
    if (isMirrored) {
      commandIds.push(command.id);
    } else {
      blockedDocumentIds.add(documentId);
    }
  }
  return commandIds;
}
