import {isRecord, readString} from '../../domain/documents/fields';
import type {Operator} from '../../domain/organization';
import type {Delivery, OutboxItem} from '../../domain/outbox';
import type {StoredSlices} from '../rootActions';
import type {StoreServices} from '../store.types';
import {joinChunkedSlices} from './chunkedEntries';
import type {JsonEntries} from './jsonStorage';
import {pickEntries} from './pickEntries';
import {
  DEVICE_PREFIX,
  DEVICE_SLICE_NAMES,
  getMirrorPrefix,
  getOutboxPrefix,
  getUserSlicesPrefix,
  MIRROR_SLICE_NAMES,
  OPERATOR_ENTRY_NAME,
  USER_SLICE_NAMES,
} from './storageLayout';

export async function readDeviceData({jsonStorage}: StoreServices) {
  const entries = await jsonStorage.readEntries(DEVICE_PREFIX);
  return {
    operator: entries[OPERATOR_ENTRY_NAME] as Operator | undefined,
    storedSlices: pickEntries(entries, DEVICE_SLICE_NAMES),
  };
}

/** A slice that is missing or unreadable is undefined, and is loaded from the server again. */
export async function readMirrorSlices(
  {jsonStorage, crashReporter}: StoreServices,
  userId: string,
  depotId: string | null,
): Promise<StoredSlices> {
  let entries: JsonEntries = {};
  try {
    entries = depotId
      ? await jsonStorage.readEntries(getMirrorPrefix(userId, depotId))
      : {};
  } catch (error) {
    crashReporter.recordError(error);
  }
  return {
    ...pickEntries(entries, MIRROR_SLICE_NAMES),
    ...joinChunkedSlices(entries),
  };
}

function restoreDelivery(delivery: Delivery, deviceTimeMs: number): Delivery {
  switch (delivery.status) {
    case 'saving':
      return {status: 'pending', attemptCount: 0};
    case 'mirrored':
      // The app may have ended before the mirror that held the write was saved.
      return {status: 'acknowledged', acknowledgedAt: deviceTimeMs};
    default:
      return delivery;
  }
}

async function readOutboxItems(
  {clock, jsonStorage}: StoreServices,
  userId: string,
): Promise<OutboxItem[]> {
  const entries = await jsonStorage.readEntries(getOutboxPrefix(userId));
  const items = Object.values(entries).filter(Boolean) as OutboxItem[];
  return items
    .sort((first, second) => first.sequence - second.sequence)
    .map(item => ({
      ...item,
      delivery: restoreDelivery(item.delivery, clock.getTimeMs()),
    }));
}

export async function readUserSlices(
  services: StoreServices,
  userId: string,
): Promise<StoredSlices> {
  const entries = await services.jsonStorage.readEntries(
    getUserSlicesPrefix(userId),
  );
  const depotId = isRecord(entries.directory)
    ? readString(entries.directory.activeDepotId)
    : null;
  return {
    ...pickEntries(entries, USER_SLICE_NAMES),
    ...(await readMirrorSlices(services, userId, depotId)),
    outbox: await readOutboxItems(services, userId),
  };
}
