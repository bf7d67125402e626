import type {LatLng} from '../../src/domain/geo';
import type {TestUserKey} from '../testUsers';
import type {DeviceSettings, ObservableSettings} from './device/deviceSettings';
import type {ReadableValue} from './useObservableValue';

export const CONTROLS_READY_EVENT = 'previewcontrolsready';

/** What the dev panel and the browser tests can do to the running app. */
export interface PreviewControls {
  settings: ObservableSettings;
  initialPosition: LatLng;
  signedInEmail: ReadableValue<string | null>;
  setDevice(changes: Partial<DeviceSettings>): void;
  /** Replaces the session and opens `branchId`, or the user's default branch. */
  signIn(userKey: TestUserKey, branchId?: string): Promise<void>;
  /** Shows a QR code that holds `text` to the scanner, if it is open. */
  scanCode(text: string): void;
  advanceTime(durationMs: number): void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

/** Outside an iframe, `window.parent` is the window itself. */
export function publishControls(controls: PreviewControls): void {
  window.parent.previewControls = controls;
  window.parent.dispatchEvent(new Event(CONTROLS_READY_EVENT));
}
