import type {ReactNativeAsyncStorage} from 'firebase/auth';
import type {SecureStorage} from '../secureStorage/secureStorage.types';

const SDK_ENTRIES_KEY = 'v1/auth/sdkEntries';
export const REFRESH_TOKEN_KEY = 'v1/auth/refreshToken';

/**
 * Gives the Auth SDK encrypted storage that it cannot delete from. The SDK
 * deletes its user after any server error at start-up, a 503 included, so only
 * `eraseCredentials` deletes. Writes are dropped once `isWritable` is false.
 */
export function createSdkStorage(
  secureStorage: SecureStorage,
  isWritable: () => boolean,
): ReactNativeAsyncStorage {
  async function readEntries(): Promise<Record<string, string>> {
    return JSON.parse((await secureStorage.getItem(SDK_ENTRIES_KEY)) ?? '{}');
  }

  return {
    getItem: async key => (await readEntries())[key] ?? null,
    async setItem(key, value) {
      const entries = await readEntries();
      if (isWritable() && entries[key] !== value) {
        await secureStorage.setItem(
          SDK_ENTRIES_KEY,
          JSON.stringify({...entries, [key]: value}),
        );
      }
    },
    removeItem: async () => {},
  };
}

export async function eraseCredentials(
  secureStorage: SecureStorage,
): Promise<void> {
  await secureStorage.removeItem(SDK_ENTRIES_KEY);
  await secureStorage.removeItem(REFRESH_TOKEN_KEY);
}
