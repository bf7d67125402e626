import {Linking} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {createPermissions} from '../../../src/services/permissions/permissions.service';
import {setPlatform} from '../setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('requestPermission', () => {
  it.each([
    ['bluetooth', 'android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ['bluetooth', 'android', 30, ['ACCESS_FINE_LOCATION']],
    ['bluetooth', 'ios', 17, ['BLUETOOTH']],
    ['camera', 'android', 36, ['CAMERA']],
    ['camera', 'ios', 17, ['CAMERA']],
    [
      'location',
      'android',
      36,
      ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
    ],
    ['location', 'ios', 17, ['LOCATION_WHEN_IN_USE']],
  ])('maps %s on %s %i to %j', async (name, os, version, expectedNames) => {
    setPlatform(os, version);
    requestMultiple.mockResolvedValue({});

    await createPermissions().requestPermission(name);

    expect(requestMultiple).toHaveBeenCalledWith(
      expectedNames.map(expectedName => `${os}.permission.${expectedName}`),
    );
  });

  it.each([
    ['camera', ['granted'], 'granted'],
    ['camera', ['denied'], 'requestable'],
    ['camera', ['blocked'], 'blocked'],
    ['bluetooth', ['unavailable'], 'granted'],
    ['bluetooth', ['granted', 'denied'], 'requestable'],
    ['bluetooth', ['denied', 'blocked'], 'blocked'],
    ['location', ['blocked', 'granted'], 'granted'],
  ])('reports %s with %j as %s', async (name, statuses, expectedStatus) => {
    requestMultiple.mockResolvedValue({...statuses});

    const status = await createPermissions().requestPermission(name);

    expect(status).toBe(expectedStatus);
  });

  it('requests notifications through their own API', async () => {
    requestNotifications.mockResolvedValue({status: 'blocked'});

    const status = await createPermissions().requestPermission('notifications');

    expect(status).toBe('blocked');
  });
});

describe('checkPermission', () => {
  it('checks notifications through their own API', async () => {
    checkNotifications.mockResolvedValue({status: 'denied'});

    const status = await createPermissions().checkPermission('notifications');

    expect(status).toBe('requestable');
  });

  it.each([
    ['android', 'denied', 'blocked'],
    ['android', 'granted', 'granted'],
    ['ios', 'denied', 'requestable'],
  ])(
    'after a blocked request on %s, reports %s as %s',
    async (os, nativeStatus, expectedStatus) => {
      setPlatform(os);
      const permissions = createPermissions();
      requestMultiple.mockResolvedValue({camera: 'blocked'});
      await permissions.requestPermission('camera');
      checkMultiple.mockResolvedValue({camera: nativeStatus});

      const status = await permissions.checkPermission('camera');

      expect(status).toBe(expectedStatus);
    },
  );
});

describe('openSettings', () => {
  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s page on Android', async (page, expectedAction) => {
    setPlatform('android');

    await createPermissions().openSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });

  it.each([
    ['android', 'app'],
    ['ios', 'bluetooth'],
  ])("opens the app's page on %s for %s", async (os, page) => {
    setPlatform(os);

    await createPermissions().openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
