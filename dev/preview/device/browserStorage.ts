import type {SecureStorage} from '../../../src/services/secureStorage/secureStorage.types';
import type {KeyValueStorage} from '../../../src/services/storage/storage.types';
import type {ObservableValue} from '../../fakes/observableValue';
import {waitForRequest, type StoreName} from './tabDatabase';

export function createBrowserStorage(
  database: IDBDatabase,
  storeName: StoreName,
  isDiskFull?: ObservableValue<boolean>,
): KeyValueStorage {
  const openStore = (mode: IDBTransactionMode) =>
    database.transaction(storeName, mode).objectStore(storeName);

  function commitWrites(write: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const store = openStore('readwrite');
      store.transaction.oncomplete = () => resolve();
      store.transaction.onabort = () => reject(store.transaction.error);
      write(store);
      store.transaction.commit();
    });
  }

  return {
    async getAllKeys() {
      const keys = await waitForRequest(openStore('readonly').getAllKeys());
      return keys.map(String);
    },
    async getMany(keys) {
      const store = openStore('readonly');
      const values = await Promise.all(
        keys.map(key => waitForRequest<string | undefined>(store.get(key))),
      );
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(entries) {
      if (isDiskFull?.get()) {
        throw new Error(`Cannot write to ${storeName}: isDiskFull is true`);
      }
      await commitWrites(store =>
        Object.entries(entries).forEach(([key, value]) =>
          store.put(value, key),
        ),
      );
    },
    removeMany: keys =>
      commitWrites(store => keys.forEach(key => store.delete(key))),
  };
}

/** The values are not encrypted: the preview holds only emulator credentials. */
export function toSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async key => (await storage.getMany([key]))[key] ?? null,
    setItem: (key, value) => storage.setMany({[key]: value}),
    removeItem: key => storage.removeMany([key]),
  };
}
