import type {LockEvent} from '../../../src/domain/lockEvent';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import type {StateId} from '../../../src/domain/vehicleState';
import {getTechnicianIds} from '../operators';
import type {VehicleContext} from '../seed.types';

const STATE_DURATION_MS = 20 * HOUR_MS;

export function addLockEvent(
  {data, faker, scope}: VehicleContext,
  event: Omit<LockEvent, 'id' | 'vehicleId'>,
): void {
  data.documents.set(`lockEvents/${faker.string.uuid()}`, {
    ...scope,
    ...event,
    at: new Date(event.at),
  });
}

/** Adds the Bluetooth commands of a service visit that ended at `endedAt`. */
function addServiceLockEvents(
  context: VehicleContext,
  userId: string,
  endedAt: number,
): void {
  const event = {
    userId,
    channel: 'bluetooth',
    action: 'unlock',
    result: 'ok',
  } as const;
  addLockEvent(context, {
    ...event,
    result: 'failed',
    at: endedAt - 13 * MINUTE_MS,
  });
  addLockEvent(context, {...event, at: endedAt - 12 * MINUTE_MS});
  addLockEvent(context, {...event, action: 'lock', at: endedAt - MINUTE_MS});
}

function generatePreviousStateIds({faker, vehicle}: VehicleContext): StateId[] {
  switch (vehicle.stateId) {
    case 'available':
      return [
        faker.helpers.arrayElement(['charging', 'in_transit', 'in_inspection']),
      ];
    case 'new_unregistered':
      return ['in_storage'];
    default:
      return ['available'];
  }
}

/**
 * Adds the state changes up to the one at `stateChangedAt`, and returns the
 * author of that one.
 */
export function addStateChanges(
  context: VehicleContext,
  stateChangedAt: number,
): string | null {
  const {data, faker, scope, vehicle} = context;
  const previousStateIds =
    vehicle.previousStateIds ?? generatePreviousStateIds(context);
  const authorIds: (string | null)[] = [];
  let toStateId = vehicle.stateId;
  let at = stateChangedAt;
  for (const fromStateId of previousStateIds) {
    const userId =
      toStateId === 'in_rental'
        ? null
        : faker.helpers.arrayElement(getTechnicianIds(scope.branchId));
    data.documents.set(`stateChanges/${faker.string.uuid()}`, {
      ...scope,
      fromStateId,
      toStateId,
      userId,
      at: new Date(at),
      source: fromStateId === 'in_workshop' ? 'offline_sync' : 'online',
    });
    if (userId && fromStateId === 'needs_cleaning') {
      addServiceLockEvents(context, userId, at);
    }
    authorIds.push(userId);
    toStateId = fromStateId;
    at -= STATE_DURATION_MS;
  }
  return authorIds[0] ?? null;
}
