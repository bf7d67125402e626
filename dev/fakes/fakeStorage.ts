import type {SecureStorage} from '../../src/services/secureStorage/secureStorage.types';
import type {KeyValueStorage} from '../../src/services/storage/storage.types';
import type {ObservableValue} from './observableValue';

export function createFakeStorage(isDiskFull: ObservableValue<boolean>) {
  const entries = new Map<string, string>();
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(newEntries) {
      if (isDiskFull.get()) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      );
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
  return {...storage, entries};
}

export function createFakeSecureStorage() {
  const entries = new Map<string, string>();
  const storage: SecureStorage = {
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
  return {...storage, entries};
}
