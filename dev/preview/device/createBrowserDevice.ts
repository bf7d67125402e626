import type {LatLng} from '../../../src/domain/geo';
import type {AppServices} from '../../../src/services/dependencies.types';
import type {SettingsPage} from '../../../src/services/permissions/permissions.types';
import {createFakeDevice, type FakeDevice} from '../../fakes/createFakeDevice';
import {createObservableValue} from '../../fakes/observableValue';
import type {PreviewConfig} from '../previewConfig';
import {browserGallery} from './browserGallery';
import {createBrowserPhotoFiles} from './browserPhotoFiles';
import {createBrowserStorage, toSecureStorage} from './browserStorage';
import {
  createSettings,
  persistSettings,
  type ObservableSettings,
} from './deviceSettings';
import {openTabDatabase} from './tabDatabase';

/** Another app that a phone would switch to. */
export type ExternalApp =
  | {name: 'maps'; destination: LatLng; label: string}
  | {name: 'settings'; page: SettingsPage};

export type BrowserDevice = Awaited<ReturnType<typeof createBrowserDevice>>;

/** Derives the state of the fakes that depend on more than their own setting. */
function connectSettings(settings: ObservableSettings, device: FakeDevice) {
  const {location} = device.services;

  function publishLocation() {
    const status = settings.locationStatus.get();
    if (settings.locationPermission.get() !== 'granted') {
      location.update.set({status: 'denied'});
    } else if (status === 'available') {
      location.setPosition(
        settings.position.get(),
        settings.accuracyMeters.get(),
      );
    } else {
      location.update.set({status});
    }
  }

  publishLocation();
  settings.locationPermission.subscribe(publishLocation);
  settings.locationStatus.subscribe(publishLocation);
  settings.position.subscribe(publishLocation);
  settings.accuracyMeters.subscribe(publishLocation);
  settings.network.subscribe(mode => {
    const isConnected = mode !== 'offline';
    if (isConnected !== device.isLinkConnected.get()) {
      device.isLinkConnected.set(isConnected);
    }
  });
}

/** The fake device, with the parts that a browser tab can really provide. */
export async function createBrowserDevice(config: PreviewConfig) {
  const fakeDevice = createFakeDevice();
  const settings = createSettings(fakeDevice, config.userPosition);
  connectSettings(settings, fakeDevice);
  persistSettings(settings, `deviceSettings/${config.environmentId}`);
  // A phone sends an app to the background before the user can close it.
  addEventListener('beforeunload', () => fakeDevice.isForeground.set(false));

  const database = await openTabDatabase(config.environmentId);
  const {isDiskFull} = settings;
  const externalApp = createObservableValue<ExternalApp | null>(null);

  const services = {
    ...fakeDevice.services,
    directions: {
      async openDirections(destination, label) {
        externalApp.set({name: 'maps', destination, label});
        return 'opened';
      },
    },
    gallery: browserGallery,
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => tag.replace(/-.*/, '')),
    },
    crashReporter: {recordError: error => reportError(error)},
    permissions: {
      ...fakeDevice.services.permissions,
      openSettings: async page => externalApp.set({name: 'settings', page}),
    },
    photoFiles: await createBrowserPhotoFiles(
      fakeDevice.services.photoFiles,
      createBrowserStorage(database, 'photos', isDiskFull),
    ),
    secureStorage: toSecureStorage(
      createBrowserStorage(database, 'secureStorage'),
    ),
    storage: createBrowserStorage(database, 'storage', isDiskFull),
  } satisfies Omit<AppServices, 'backend'>;

  return {
    services,
    settings,
    externalApp,
    initialPosition: config.userPosition,
    isForeground: fakeDevice.isForeground,
    scannedCode: createObservableValue(''),
  };
}
