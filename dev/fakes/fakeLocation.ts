import type {LatLng} from '../../src/domain/geo';
import type {
  LocationProvider,
  LocationUpdate,
} from '../../src/services/location/location.types';
import {createObservableValue} from './observableValue';

const DEFAULT_ACCURACY_METERS = 6;

export function createFakeLocation() {
  const update = createObservableValue<LocationUpdate>({status: 'searching'});
  const provider: LocationProvider = {
    watchLocation(listener) {
      listener(update.get());
      return update.subscribe(listener);
    },
  };
  return {
    ...provider,
    update,
    setPosition(position: LatLng, accuracyMeters = DEFAULT_ACCURACY_METERS) {
      update.set({status: 'available', fix: {position, accuracyMeters}});
    },
  };
}
