import EncryptedStorage from 'react-native-encrypted-storage';
import type {KeyValueStorage} from '../storage/storage.types';
import type {SecureStorage} from './secureStorage.types';

const INSTALL_MARKER_KEY = 'isInstalled';

/**
 * Keychain entries survive an uninstall and `markerStorage` does not, so a
 * missing marker means that any entry belongs to a previous installation.
 */
async function clearPreviousInstallation(markerStorage: KeyValueStorage) {
  const markers = await markerStorage.getMany([INSTALL_MARKER_KEY]);
  if (!markers[INSTALL_MARKER_KEY]) {
    await EncryptedStorage.clear();
    await markerStorage.setMany({[INSTALL_MARKER_KEY]: 'true'});
  }
}

export function createSecureStorage(
  markerStorage: KeyValueStorage,
): SecureStorage {
  let initialization: Promise<void> | null = null;

  function initializeStorage() {
    initialization ??= clearPreviousInstallation(markerStorage).catch(error => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  async function getItem(key: string) {
    await initializeStorage();
    // iOS resolves to undefined for a missing key.
    return (await EncryptedStorage.getItem(key)) ?? null;
  }

  return {
    getItem,
    async setItem(key, value) {
      await initializeStorage();
      await EncryptedStorage.setItem(key, value);
    },
    async removeItem(key) {
      // iOS rejects the removal of a missing key.
      if ((await getItem(key)) !== null) {
        await EncryptedStorage.removeItem(key);
      }
    },
  };
}
