import {useEffect, useEffectEvent} from 'react';
import type {CodeScannerViewProps} from '../../../src/services/camera/camera.types';
import type {BrowserDevice} from '../device/createBrowserDevice';
import {useCameraAvailability} from './useCameraAvailability';

/** Reports each value of `device.scannedCode` in two frames, as a camera repeats it. */
export function createCodeScannerView(device: BrowserDevice) {
  return function CodeScannerView({
    isActive,
    isTorchOn,
    onScan,
    onUnavailable,
  }: CodeScannerViewProps) {
    const hasCamera = useCameraAvailability(device, onUnavailable);
    const reportCode = useEffectEvent(onScan);

    useEffect(() => {
      if (!isActive || !hasCamera) {
        return;
      }
      let frameId = 0;
      const unsubscribe = device.scannedCode.subscribe(text => {
        frameId = requestAnimationFrame(() => reportCode(text));
        reportCode(text);
      });
      return () => {
        unsubscribe();
        cancelAnimationFrame(frameId);
      };
    }, [isActive, hasCamera]);

    return (
      <div className="viewfinder" data-torch={isTorchOn}>
        {hasCamera && <img src="/scanner-scene.svg" alt="" />}
      </div>
    );
  };
}
