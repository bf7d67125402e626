import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {CancelTimer, Clock} from '../clock/clock.types';
import type {LocationProvider, LocationUpdate} from './location.types';

const RESTART_DELAY_MS = 3000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // With a filter, a stationary phone gets no fix after the signal returns.
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 10_000,
};

/** Android uses one error code for "switched off" and for "no signal". */
const SERVICES_OFF_MESSAGES = [
  'Location not available (FusedLocationProvider/settings).',
  'No location provider available.',
];

function parsePositionEvent({coords}: GeolocationResponse): LocationUpdate {
  return {
    status: 'available',
    fix: {
      position: {lat: coords.latitude, lng: coords.longitude},
      accuracyMeters: coords.accuracy,
    },
  };
}

function parseErrorEvent(error: GeolocationError): LocationUpdate {
  if (error.code === error.PERMISSION_DENIED) {
    return {status: 'denied'};
  }
  return SERVICES_OFF_MESSAGES.includes(error.message)
    ? {status: 'servicesOff'}
    : {status: 'searching'};
}

export function createLocationProvider(clock: Clock): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The default provider uses GPS alone, which has no signal underground.
    locationProvider: 'playServices',
  });

  return {
    watchLocation(listener) {
      let watchId: number;
      let cancelRestart: CancelTimer | undefined;

      function startWatch() {
        watchId = Geolocation.watchPosition(
          event => listener(parsePositionEvent(event)),
          handleError,
          WATCH_OPTIONS,
        );
      }

      function handleError(error: GeolocationError) {
        const update = parseErrorEvent(error);
        // Android discards a watch that starts while location is switched off.
        if (update.status === 'servicesOff') {
          cancelRestart?.();
          cancelRestart = clock.startTimer(RESTART_DELAY_MS, () => {
            Geolocation.clearWatch(watchId);
            startWatch();
          });
        }
        listener(update);
      }

      listener({status: 'searching'});
      startWatch();
      return () => {
        cancelRestart?.();
        Geolocation.clearWatch(watchId);
      };
    },
  };
}
