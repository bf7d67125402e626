import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {LocalPhoto} from '../../../domain/photo';
import type {PhotoCameraHandle} from '../../../services/camera/camera.types';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import {
  requestPermission,
  requestPermissionOrOpenSettings,
} from '../../../store/permissions/permissions.thunks';
import {
  deleteLocalPhotos,
  importPhoto,
} from '../../../store/photos/photos.thunks';
import {useLocalPhotoSource} from './useLocalPhotoSource';

export interface PhotoPickerProps {
  photos: LocalPhoto[];
  maxCount: number;
  onChange(photos: LocalPhoto[]): void;
  /** A form submitted while `isBusy` would omit the photos being imported. */
  onBusyChange?(isBusy: boolean): void;
}

type PickerError =
  | 'unreadable'
  | 'storageFull'
  | 'galleryFailed'
  | 'captureFailed'
  | 'cameraUnavailable';

export function usePhotoPicker({
  photos,
  maxCount,
  onChange,
  onBusyChange,
}: PhotoPickerProps) {
  const {t} = useTranslation();
  const {gallery, haptics} = useDependencies();
  const dispatch = useAppDispatch();
  const getLocalSource = useLocalPhotoSource();
  const permission = useAppSelector(state =>
    selectPermissionStatus(state, 'camera'),
  );
  const [wasPromptDeclined, setWasPromptDeclined] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<PickerError | null>(null);
  // An import outlasts the render that started it. Null after unmounting.
  const latestOnChange = useRef<typeof onChange>(null);

  useEffect(() => {
    latestOnChange.current = onChange;
    return () => {
      latestOnChange.current = null;
    };
  }, [onChange]);

  async function runExclusively(operation: () => Promise<void>) {
    setError(null);
    setIsBusy(true);
    onBusyChange?.(true);
    try {
      await operation();
    } finally {
      setIsBusy(false);
      onBusyChange?.(false);
    }
  }

  async function importPhotos(uris: string[]) {
    let allPhotos = photos;
    for (const uri of uris.slice(0, maxCount - photos.length)) {
      const outcome = await dispatch(importPhoto(uri));
      if (outcome.status !== 'imported') {
        setError(outcome.status);
      } else if (latestOnChange.current) {
        allPhotos = [...allPhotos, outcome.photo];
        latestOnChange.current(allPhotos);
      } else {
        return dispatch(deleteLocalPhotos([outcome.photo]));
      }
    }
    if (allPhotos.length >= maxCount) {
      setIsCameraOpen(false);
    }
  }

  // The native picker closes before it has copied the files, which can take seconds.
  function pickFromGallery() {
    return runExclusively(async () => {
      const result = await gallery.pickPhotos(maxCount - photos.length);
      if (result.status === 'picked') {
        await importPhotos(result.uris);
      } else if (result.status === 'failed') {
        setError('galleryFailed');
      }
    });
  }

  function capturePhoto(camera: PhotoCameraHandle) {
    haptics.playFeedback('selection');
    return runExclusively(async () => {
      const result = await camera.capturePhoto();
      if (result.status === 'captured') {
        await importPhotos([result.uri]);
      } else {
        setError('captureFailed');
      }
    });
  }

  async function openCamera() {
    Keyboard.dismiss();
    const status = await dispatch(requestPermission('camera'));
    setError(null);
    setWasPromptDeclined(status !== 'granted');
    setIsCameraOpen(status === 'granted');
  }

  function removePhoto(photoId: string) {
    onChange(photos.filter(({id}) => id !== photoId));
    dispatch(deleteLocalPhotos(photos.filter(({id}) => id === photoId)));
  }

  return {
    sources: photos.map(({id}) => getLocalSource(id)),
    errorMessage: error && t(`photos.error.${error}`),
    isBusy,
    isCameraOpen,
    isCameraDenied:
      permission === 'blocked' ||
      (wasPromptDeclined && permission !== 'granted'),
    capturePhoto,
    openCamera,
    pickFromGallery,
    removePhoto,
    closeCamera: () => setIsCameraOpen(false),
    allowCamera: () => dispatch(requestPermissionOrOpenSettings('camera')),
    handleCameraUnavailable() {
      setIsCameraOpen(false);
      setError('cameraUnavailable');
    },
  };
}
