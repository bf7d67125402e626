import type {Root} from 'react-dom/client';
import {App} from '../../App';
import type {AppDependencies} from '../../src/services/dependencies.types';
import {createEmulatorBackend} from '../createEmulatorBackend';
import {EMULATOR_HOST, getEmulatorPorts} from '../emulators/emulatorPorts';
import {createFakeCompass} from '../fakes/fakeCompass';
import {createPreviewControls} from './createPreviewControls';
import {createBrowserDevice} from './device/createBrowserDevice';
import {interceptNetwork} from './device/interceptNetwork';
import {PREVIEW_CONFIG_PATH, type PreviewConfig} from './previewConfig';
import {publishControls} from './previewControls';
import {SystemOverlay} from './system/SystemOverlay';
import {createCodeScannerView} from './views/createCodeScannerView';
import {createPhotoCameraView} from './views/createPhotoCameraView';
import {DateTimePicker} from './views/DateTimePicker';
import {MapMarker} from './views/map/MapMarker';
import {MapView} from './views/map/MapView';

/** Renders the app with browser stand-ins for the device. */
export async function renderPhone(root: Root): Promise<void> {
  const config: PreviewConfig = await (await fetch(PREVIEW_CONFIG_PATH)).json();
  const device = await createBrowserDevice(config);
  interceptNetwork(device.settings.network);

  const dependencies: AppDependencies = {
    ...device.services,
    backend: createEmulatorBackend(
      {host: EMULATOR_HOST, ports: getEmulatorPorts(config.basePort)},
      device.services,
    ),
    compass: createFakeCompass(device.settings.headingDegrees),
    views: {
      CodeScannerView: createCodeScannerView(device),
      DateTimePicker,
      MapMarker,
      MapView,
      PhotoCameraView: createPhotoCameraView(device),
    },
  };

  root.render(
    <>
      <App
        dependencies={dependencies}
        onStoreCreated={store =>
          publishControls(createPreviewControls(device, store))
        }
      />
      <SystemOverlay device={device} />
    </>,
  );
}
