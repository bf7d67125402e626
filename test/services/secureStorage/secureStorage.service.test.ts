import {createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createObservableValue} from '../../../dev/fakes/observableValue';
import {createSecureStorage} from '../../../src/services/secureStorage/secureStorage.service';

const mockKeychain = new Map();

// Reproduces the library's iOS behaviour for a missing key.
jest.mock('react-native-encrypted-storage', () => ({
  getItem: async key => mockKeychain.get(key),
  setItem: async (key, value) => mockKeychain.set(key, value),
  clear: async () => mockKeychain.clear(),
  async removeItem(key) {
    if (!mockKeychain.delete(key)) {
      throw new Error('errSecItemNotFound');
    }
  },
}));

function createMarkerStorage(isDiskFull = createObservableValue(false)) {
  return createFakeStorage(isDiskFull);
}

beforeEach(() => mockKeychain.clear());

describe('createSecureStorage', () => {
  it('erases the entries of a previous installation', async () => {
    mockKeychain.set('keys', 'stale');
    const storage = createSecureStorage(createMarkerStorage());

    expect(await storage.getItem('keys')).toBeNull();
  });

  it('keeps entries across a restart', async () => {
    const markerStorage = createMarkerStorage();
    await createSecureStorage(markerStorage).setItem('keys', 'current');

    const restartedStorage = createSecureStorage(markerStorage);

    expect(await restartedStorage.getItem('keys')).toBe('current');
  });

  it('removes an entry', async () => {
    const storage = createSecureStorage(createMarkerStorage());
    await storage.setItem('keys', 'current');

    await storage.removeItem('keys');

    expect(mockKeychain.size).toBe(0);
  });

  it('resolves the removal of a missing key', async () => {
    const storage = createSecureStorage(createMarkerStorage());

    await expect(storage.removeItem('keys')).resolves.toBeUndefined();
  });

  it('retries an initialization that failed on a full disk', async () => {
    const isDiskFull = createObservableValue(true);
    const storage = createSecureStorage(createMarkerStorage(isDiskFull));
    await expect(storage.setItem('keys', 'first')).rejects.toThrow();

    isDiskFull.set(false);
    await storage.setItem('keys', 'second');

    expect(await storage.getItem('keys')).toBe('second');
  });
});
