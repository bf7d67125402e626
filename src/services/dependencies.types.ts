import type {ComponentType} from 'react';
import type {BluetoothTransport} from './bluetooth/bluetooth.types';
import type {
  CodeScannerViewProps,
  PhotoCameraViewProps,
} from './camera/camera.types';
import type {Clock} from './clock/clock.types';
import type {Compass} from './compass/compass.types';
import type {CrashReporter} from './crashReporter/crashReporter.types';
import type {DateTimePickerProps} from './dateTimePicker/dateTimePicker.types';
import type {Directions} from './directions/directions.types';
import type {Backend} from './firebase/backend.types';
import type {Gallery} from './gallery/gallery.types';
import type {Haptics} from './haptics/haptics.types';
import type {AppLifecycle} from './lifecycle/lifecycle.types';
import type {DeviceLocale} from './locale/locale.types';
import type {LocationProvider} from './location/location.types';
import type {MapMarkerProps, MapViewProps} from './map/map.types';
import type {NetworkMonitor} from './network/network.types';
import type {Permissions} from './permissions/permissions.types';
import type {PhotoFiles} from './photoFiles/photoFiles.types';
import type {PushGateway} from './push/push.types';
import type {SecureStorage} from './secureStorage/secureStorage.types';
import type {KeyValueStorage} from './storage/storage.types';

/** Everything the store needs. Thunks receive it as their extra argument. */
export interface AppServices {
  backend: Backend;
  bluetooth: BluetoothTransport;
  clock: Clock;
  crashReporter: CrashReporter;
  directions: Directions;
  gallery: Gallery;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  location: LocationProvider;
  network: NetworkMonitor;
  permissions: Permissions;
  photoFiles: PhotoFiles;
  push: PushGateway;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
}

export interface NativeViews {
  CodeScannerView: ComponentType<CodeScannerViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapView: ComponentType<MapViewProps>;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
}

/** What an entry point passes to `App`. */
export interface AppDependencies extends AppServices {
  compass: Compass;
  views: NativeViews;
}
