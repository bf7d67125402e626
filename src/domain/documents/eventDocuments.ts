import type {LockEventCommand, StateChangeCommand} from '../command';
import {LOGGED_LOCK_ACTIONS, type LockEvent} from '../lockEvent';
import type {Rental} from '../vehicle';
import type {StateChange} from '../vehicleState';
import {
  readEnum,
  readList,
  readString,
  readTime,
  type DocumentFields,
} from './fields';
import {readStateId} from './vehicleDocument';

export function parseStateChange(
  id: string,
  fields: DocumentFields,
): StateChange | null {
  const vehicleId = readString(fields.vehicleId);
  const at = readTime(fields.at);
  if (!vehicleId || at === null) {
    return null;
  }
  return {
    id,
    vehicleId,
    at,
    fromStateId: readStateId(fields.fromStateId),
    toStateId: readStateId(fields.toStateId),
    userId: readString(fields.userId),
    source: readEnum(fields.source, ['online', 'offline_sync']) ?? 'online',
  };
}

export function parseLockEvent(
  id: string,
  fields: DocumentFields,
): LockEvent | null {
  const vehicleId = readString(fields.vehicleId);
  const action = readEnum(fields.action, LOGGED_LOCK_ACTIONS);
  const channel = readEnum(fields.channel, ['network', 'bluetooth']);
  const result = readEnum(fields.result, ['ok', 'failed']);
  const at = readTime(fields.at);
  if (!vehicleId || !action || !channel || !result || at === null) {
    return null;
  }
  return {
    id,
    vehicleId,
    action,
    channel,
    result,
    at,
    userId: readString(fields.userId),
  };
}

export function parseRental(id: string, fields: DocumentFields): Rental | null {
  const vehicleId = readString(fields.vehicleId);
  const endedAt = readTime(fields.endedAt);
  if (!vehicleId || endedAt === null) {
    return null;
  }
  return {
    id,
    vehicleId,
    endedAt,
    photoIds: readList(fields.photoIds, readString),
  };
}

/** Serializes `command` as a `stateChanges` or `lockEvents` document. */
export function serializeEvent(
  command: StateChangeCommand | LockEventCommand,
): DocumentFields {
  const {branchId, depotId, vehicleId} = command.target;
  return {
    ...command.payload,
    branchId,
    depotId,
    vehicleId,
    userId: command.userId,
    at: new Date(command.createdAt),
  };
}
