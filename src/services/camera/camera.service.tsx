import {useImperativeHandle} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import {BackCamera} from './BackCamera';
import type {CodeScannerViewProps, PhotoCameraViewProps} from './camera.types';

/** A new array identity would reconfigure the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function PhotoCameraView({ref, ...cameraProps}: PhotoCameraViewProps) {
  // iOS defaults to HEIC.
  const output = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      try {
        const {filePath} = await output.capturePhotoToFile(
          {flashMode: 'off'},
          {},
        );
        return {status: 'captured', uri: `file://${filePath}`};
      } catch {
        return {status: 'failed'};
      }
    },
  }));

  return <BackCamera {...cameraProps} output={output} />;
}

export function CodeScannerView({
  onScan,
  ...cameraProps
}: CodeScannerViewProps) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    // An error concerns one frame; scanning continues with the next.
    onError() {},
  });

  return <BackCamera {...cameraProps} output={output} />;
}
