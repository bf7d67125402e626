import type {RootState, StoreListener} from '../store.types';
import {watchState} from '../watchState';
import {locationUpdated} from './location.slice';

function selectIsLocationInUse({connection, location}: RootState): boolean {
  return connection.isForeground && location.subscriberCount > 0;
}

export const startLocationUpdates: StoreListener = (store, {location}) =>
  watchState(
    store,
    state => state.permissions.location ?? null,
    permissionStatus => {
      const isGranted = permissionStatus === 'granted';
      store.dispatch(
        locationUpdated({status: isGranted ? 'searching' : 'denied'}),
      );
      return watchState(
        store,
        state => isGranted && selectIsLocationInUse(state),
        () =>
          location.watchLocation(update =>
            store.dispatch(locationUpdated(update)),
          ),
      );
    },
  );
