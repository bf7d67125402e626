import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {
  CodeScannerView,
  PhotoCameraView,
} from '../../../src/services/camera/camera.service';

const mockPhotoOutput = {capturePhotoToFile: jest.fn()};

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: () => mockPhotoOutput,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderCamera(CameraView, overrides = {}) {
  const controller = {setTorchMode: jest.fn(async () => {})};
  const props = {
    isActive: true,
    isTorchOn: false,
    onUnavailable: jest.fn(),
    ...overrides,
  };
  render(<CameraView {...props} />, {createNodeMock: () => ({controller})});
  return {...props, controller};
}

describe('PhotoCameraView', () => {
  it('returns a captured photo as a file URI', async () => {
    mockPhotoOutput.capturePhotoToFile.mockResolvedValue({filePath: '/a.jpg'});
    const {ref} = renderCamera(PhotoCameraView, {ref: createRef()});

    const result = await ref.current.capturePhoto();

    expect(result).toEqual({status: 'captured', uri: 'file:///a.jpg'});
  });

  it('reports a rejected capture as failed', async () => {
    mockPhotoOutput.capturePhotoToFile.mockRejectedValue(new Error('Closed'));
    const {ref} = renderCamera(PhotoCameraView, {ref: createRef()});

    expect(await ref.current.capturePhoto()).toEqual({status: 'failed'});
  });

  it('reports a session error as unavailable', () => {
    const {onUnavailable} = renderCamera(PhotoCameraView);

    fireEvent(screen.root, 'error', new Error('No back camera'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('applies the torch each time the session starts', () => {
    const {controller} = renderCamera(PhotoCameraView, {isTorchOn: true});

    fireEvent(screen.root, 'started');
    fireEvent(screen.root, 'stopped');
    fireEvent(screen.root, 'started');

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('stays available when the torch fails', async () => {
    const {controller, onUnavailable} = renderCamera(PhotoCameraView, {
      isTorchOn: true,
    });
    controller.setTorchMode.mockRejectedValue(new Error('No flash unit'));

    await act(async () => fireEvent(screen.root, 'started'));

    expect(controller.setTorchMode).toHaveBeenCalled();
    expect(onUnavailable).not.toHaveBeenCalled();
  });
});

describe('CodeScannerView', () => {
  it.each([
    [[], []],
    [[{}], []],
    [[{}, {rawValue: 'SC-1'}, {rawValue: 'SC-2'}], ['SC-1']],
  ])('reports the barcodes %j as %j', (barcodes, expectedTexts) => {
    const {onScan} = renderCamera(CodeScannerView, {onScan: jest.fn()});
    const [{onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;

    onBarcodeScanned(barcodes);

    expect(onScan.mock.calls.flat()).toEqual(expectedTexts);
  });
});
