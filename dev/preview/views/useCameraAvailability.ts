import {useEffect, useEffectEvent} from 'react';
import type {BrowserDevice} from '../device/createBrowserDevice';
import {useObservableValue} from '../useObservableValue';

/** Returns the `hasCamera` setting, and calls `onUnavailable` when it is false. */
export function useCameraAvailability(
  device: BrowserDevice,
  onUnavailable: () => void,
): boolean {
  const hasCamera = useObservableValue(device.settings.hasCamera);
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (!hasCamera) {
      reportUnavailable();
    }
  }, [hasCamera]);
  return hasCamera;
}
