const TAB_ID_KEY = 'tabId';
const DATABASE_PREFIX = 'fleetwright/';
const LOCK_TIMEOUT_MS = 3000;
const STORE_NAMES = ['storage', 'secureStorage', 'photos'] as const;

export type StoreName = (typeof STORE_NAMES)[number];

export function waitForRequest<Result>(
  request: IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Holds a lock on `tabId` until the page unloads. False if another tab has it. */
function lockTabId(tabId: string): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request(tabId, {signal: AbortSignal.timeout(LOCK_TIMEOUT_MS)}, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/** A duplicated tab inherits the session storage, so it must take a new ID. */
async function claimTabId(): Promise<string> {
  let tabId = sessionStorage.getItem(TAB_ID_KEY) ?? crypto.randomUUID();
  while (!(await lockTabId(tabId))) {
    tabId = crypto.randomUUID();
  }
  sessionStorage.setItem(TAB_ID_KEY, tabId);
  return tabId;
}

/** Opens this tab's database, and deletes those of earlier environments. */
export async function openTabDatabase(
  environmentId: string,
): Promise<IDBDatabase> {
  const environmentPrefix = `${DATABASE_PREFIX}${environmentId}/`;
  for (const {name} of await indexedDB.databases()) {
    if (
      name?.startsWith(DATABASE_PREFIX) &&
      !name.startsWith(environmentPrefix)
    ) {
      indexedDB.deleteDatabase(name);
    }
  }
  const request = indexedDB.open(environmentPrefix + (await claimTabId()));
  request.onupgradeneeded = () =>
    STORE_NAMES.forEach(name => request.result.createObjectStore(name));
  return waitForRequest(request);
}
