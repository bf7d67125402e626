import type {Ref} from 'react';

export type CaptureResult =
  {status: 'captured'; uri: string} | {status: 'failed'};

export interface PhotoCameraHandle {
  /** `uri` names a temporary file; pass it to `PhotoFiles.importPhoto`. */
  capturePhoto(): Promise<CaptureResult>;
}

/** A camera view fills its parent and requires the camera permission. */
interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the device has no camera or the session fails. */
  onUnavailable(): void;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface CodeScannerViewProps extends CameraViewProps {
  /** Called for every frame that contains a QR code, so `text` repeats. */
  onScan(text: string): void;
}
