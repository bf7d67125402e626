import {Platform} from 'react-native';
import {hasGoogleMapsApiKey} from '../config/buildConfig';
import {createBluetoothTransport} from '../services/bluetooth/bluetooth.service';
import {
  CodeScannerView,
  PhotoCameraView,
} from '../services/camera/camera.service';
import {createSystemClock} from '../services/clock/clock.service';
import {createCompass} from '../services/compass/compass.service';
import {createCrashReporter} from '../services/crashReporter/crashReporter.service';
import {DateTimePicker} from '../services/dateTimePicker/dateTimePicker.service';
import type {AppDependencies} from '../services/dependencies.types';
import {createDirections} from '../services/directions/directions.service';
import {createGallery} from '../services/gallery/gallery.service';
import {createHaptics} from '../services/haptics/haptics.service';
import {createAppLifecycle} from '../services/lifecycle/lifecycle.service';
import {createDeviceLocale} from '../services/locale/locale.service';
import {createLocationProvider} from '../services/location/location.service';
import {MapMarker, MapView} from '../services/map/map.service';
import {MapUnavailableView} from '../services/map/MapUnavailableView';
import {createNetworkMonitor} from '../services/network/network.service';
import {createPermissions} from '../services/permissions/permissions.service';
import {createPhotoFiles} from '../services/photoFiles/photoFiles.service';
import {createPushGateway} from '../services/push/push.service';
import {createSecureStorage} from '../services/secureStorage/secureStorage.service';
import {createKeyValueStorage} from '../services/storage/storage.service';

/** Creates every native adapter. The entry point adds the backend. */
export function createDeviceDependencies(): Omit<AppDependencies, 'backend'> {
  const clock = createSystemClock();
  const isMapAvailable = Platform.OS === 'ios' || hasGoogleMapsApiKey();

  return {
    bluetooth: createBluetoothTransport(),
    clock,
    compass: createCompass(),
    crashReporter: createCrashReporter(),
    directions: createDirections(),
    gallery: createGallery(),
    haptics: createHaptics(),
    lifecycle: createAppLifecycle(),
    locale: createDeviceLocale(),
    location: createLocationProvider(clock),
    network: createNetworkMonitor(),
    permissions: createPermissions(),
    photoFiles: createPhotoFiles(),
    push: createPushGateway(clock),
    secureStorage: createSecureStorage(createKeyValueStorage('installation')),
    storage: createKeyValueStorage('fleetwright'),
    views: {
      CodeScannerView,
      DateTimePicker,
      MapMarker,
      MapView: isMapAvailable ? MapView : MapUnavailableView,
      PhotoCameraView,
    },
  };
}
