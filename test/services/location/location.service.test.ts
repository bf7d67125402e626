import Geolocation from '@react-native-community/geolocation';
import {createSystemClock} from '../../../src/services/clock/clock.service';
import {createLocationProvider} from '../../../src/services/location/location.service';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const SERVICES_OFF_MESSAGE =
  'Location not available (FusedLocationProvider/settings).';

function startWatch() {
  const listener = jest.fn();
  const unsubscribe =
    createLocationProvider(createSystemClock()).watchLocation(listener);
  const [emitPosition, onError] = Geolocation.watchPosition.mock.lastCall;
  const emitError = (code, message) =>
    onError({code, message, PERMISSION_DENIED: 1});
  return {listener, unsubscribe, emitPosition, emitError};
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('watchLocation', () => {
  it('reports searching until the first event', () => {
    const {listener} = startWatch();

    expect(listener.mock.calls).toEqual([[{status: 'searching'}]]);
  });

  it('reports a fix', () => {
    const {listener, emitPosition} = startWatch();

    emitPosition({coords: {latitude: 41.88, longitude: -87.63, accuracy: 8}});

    expect(listener).toHaveBeenLastCalledWith({
      status: 'available',
      fix: {position: {lat: 41.88, lng: -87.63}, accuracyMeters: 8},
    });
  });

  it.each([
    [1, 'User denied access to location services.', 'denied'],
    [2, SERVICES_OFF_MESSAGE, 'servicesOff'],
    [2, 'No location provider available.', 'servicesOff'],
    [2, 'Location not available (FusedLocationProvider).', 'searching'],
    [3, 'Provider gps is temporarily unavailable.', 'searching'],
  ])('maps error %i "%s" to %s', (code, message, expectedStatus) => {
    const {listener, emitError} = startWatch();

    emitError(code, message);

    expect(listener).toHaveBeenNthCalledWith(2, {status: expectedStatus});
  });

  it('restarts a watch that failed because location is switched off', () => {
    const {emitError} = startWatch();
    emitError(2, SERVICES_OFF_MESSAGE);

    jest.runOnlyPendingTimers();

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('stops the watch and its restart timer on unsubscribe', () => {
    const {emitError, unsubscribe} = startWatch();
    emitError(2, SERVICES_OFF_MESSAGE);

    unsubscribe();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
    expect(jest.getTimerCount()).toBe(0);
  });
});
