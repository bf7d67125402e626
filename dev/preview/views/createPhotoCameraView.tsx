import {useImperativeHandle} from 'react';
import type {PhotoCameraViewProps} from '../../../src/services/camera/camera.types';
import {createObservableValue} from '../../fakes/observableValue';
import type {BrowserDevice} from '../device/createBrowserDevice';
import {CAMERA_PHOTO_PATH} from '../previewConfig';
import {useObservableValue} from '../useObservableValue';
import {useCameraAvailability} from './useCameraAvailability';

const getPhotoUri = (index: number) => `${CAMERA_PHOTO_PATH}?index=${index}`;

/** The viewfinder shows a generated picture, and another after each capture. */
export function createPhotoCameraView(device: BrowserDevice) {
  const photoIndex = createObservableValue(0);

  return function PhotoCameraView({
    ref,
    isTorchOn,
    onUnavailable,
  }: PhotoCameraViewProps) {
    const hasCamera = useCameraAvailability(device, onUnavailable);
    const visibleUri = getPhotoUri(useObservableValue(photoIndex));

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (!hasCamera) {
          return {status: 'failed'};
        }
        const uri = getPhotoUri(photoIndex.get());
        photoIndex.set(photoIndex.get() + 1);
        return {status: 'captured', uri};
      },
    }));

    return (
      <div className="viewfinder" data-torch={isTorchOn}>
        {hasCamera && <img src={visibleUri} alt="" />}
      </div>
    );
  };
}
