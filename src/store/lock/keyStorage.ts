import type {IssuedBleKeys} from '../../domain/callables';
import type {AppServices} from '../../services/dependencies.types';

type KeysByDepotId = Record<string, IssuedBleKeys>;
type KeyStorageServices = Pick<AppServices, 'secureStorage' | 'crashReporter'>;

/** Encrypted storage cannot list its entries, so each user has exactly one. */
function getEntryName(userId: string): string {
  return `v1/users/${userId}/lockKeys`;
}

/** An unreadable entry counts as empty, and the next refresh replaces it. */
export async function readKeys(
  {secureStorage, crashReporter}: KeyStorageServices,
  userId: string,
): Promise<KeysByDepotId> {
  try {
    const json = await secureStorage.getItem(getEntryName(userId));
    return json ? JSON.parse(json) : {};
  } catch {
    // The message of a parse error can quote key material.
    crashReporter.recordError(new Error('The lockKeys entry is unreadable'));
    return {};
  }
}

export function writeKeys(
  {secureStorage}: KeyStorageServices,
  userId: string,
  keysByDepotId: KeysByDepotId,
): Promise<void> {
  return secureStorage.setItem(
    getEntryName(userId),
    JSON.stringify(keysByDepotId),
  );
}

export function removeKeys(
  {secureStorage}: KeyStorageServices,
  userId: string,
): Promise<void> {
  return secureStorage.removeItem(getEntryName(userId));
}
