import type {LatLng} from '../../src/domain/geo';
import type {AppServices} from '../../src/services/dependencies.types';
import type {HapticKind} from '../../src/services/haptics/haptics.types';
import {createSimulatedBluetooth} from '../bluetooth/simulatedBluetooth';
import {createFakeClock} from './fakeClock';
import {createFakeLocation} from './fakeLocation';
import {createFakePermissions} from './fakePermissions';
import {createFakePhotos} from './fakePhotos';
import {createFakePushGateway} from './fakePushGateway';
import {createFakeSecureStorage, createFakeStorage} from './fakeStorage';
import {createObservableValue} from './observableValue';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** An in-memory phone. Its state outlives the app, as a real phone's does. */
export function createFakeDevice() {
  const clock = createFakeClock();
  const isDiskFull = createObservableValue(false);
  const isForeground = createObservableValue(true);
  const isLinkConnected = createObservableValue(true);
  const languageCodes = createObservableValue(['en']);
  const openedDestinations = createObservableValue<LatLng[]>([]);
  const playedHaptics: HapticKind[] = [];
  const recordedErrors: unknown[] = [];

  const services = {
    ...createFakePhotos(isDiskFull),
    bluetooth: createSimulatedBluetooth(),
    clock,
    crashReporter: {
      recordError(error) {
        recordedErrors.push(error);
      },
    },
    directions: {
      async openDirections(destination) {
        openedDestinations.set([...openedDestinations.get(), destination]);
        return 'opened';
      },
    },
    haptics: {
      playFeedback(kind) {
        playedHaptics.push(kind);
      },
    },
    lifecycle: {watchForeground: isForeground.subscribe},
    locale: {getLanguageCodes: languageCodes.get},
    location: createFakeLocation(),
    network: {
      watchLink(listener) {
        listener(isLinkConnected.get());
        return isLinkConnected.subscribe(listener);
      },
    },
    permissions: createFakePermissions(),
    push: createFakePushGateway(clock),
    secureStorage: createFakeSecureStorage(),
    storage: createFakeStorage(isDiskFull),
  } satisfies Omit<AppServices, 'backend'>;

  return {
    services,
    headingDegrees: createObservableValue<number | null>(0),
    isDiskFull,
    isForeground,
    isLinkConnected,
    languageCodes,
    openedDestinations,
    playedHaptics,
    recordedErrors,
  };
}
