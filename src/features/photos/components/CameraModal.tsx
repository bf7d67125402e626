import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PhotoCameraHandle} from '../../../services/camera/camera.types';
import {
  Button,
  Callout,
  IconButton,
  Touchable,
} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {selectIsForeground} from '../../../store/connection/connection.slice';
import {useAppSelector} from '../../../store/hooks';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import type {PhotoSource} from '../photos.types';
import {MediaModal} from './MediaModal';
import {PhotoImage} from './PhotoImage';

interface CameraModalProps {
  sources: PhotoSource[];
  maxCount: number;
  isBusy: boolean;
  errorMessage: string | null;
  onCapture(camera: PhotoCameraHandle): Promise<void>;
  onUnavailable(): void;
  onClose(): void;
}

export function CameraModal({
  sources,
  maxCount,
  isBusy,
  errorMessage,
  onCapture,
  onUnavailable,
  onClose,
}: CameraModalProps) {
  const {t} = useTranslation();
  const {PhotoCameraView} = useDependencies().views;
  const styles = useStyles();
  const isForeground = useAppSelector(selectIsForeground);
  const camera = useRef<PhotoCameraHandle>(null);
  const lastCapture = useRef<Promise<void>>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSource = sources.at(-1);

  function capturePhoto() {
    lastCapture.current = camera.current && onCapture(camera.current);
    return lastCapture.current;
  }

  // Unmounting the camera would abort a capture in progress.
  async function closeAfterCapture() {
    await lastCapture.current;
    onClose();
  }

  return (
    <MediaModal
      title={t('photos.count', {photoCount: sources.length, maxCount})}
      onClose={closeAfterCapture}
      headerAction={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'accent' : 'onMedia'}
          accessibilityLabel={t(
            isTorchOn ? 'photos.torchOff' : 'photos.torchOn',
          )}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <>
          {errorMessage ? (
            <Callout
              icon="alert-circle"
              tone="problem"
              message={errorMessage}
            />
          ) : null}
          <View style={styles.controls}>
            <View style={styles.side}>
              {lastSource && (
                <PhotoImage
                  uri={lastSource.thumbnailUri}
                  style={styles.lastPhoto}
                />
              )}
            </View>
            <Touchable
              aria-label={t('photos.takePhoto')}
              disabled={isBusy}
              onPress={capturePhoto}
              style={styles.shutter}
            >
              <View style={styles.shutterDisc} />
            </Touchable>
            <View style={styles.side}>
              <Button
                label={t('common.done')}
                variant={lastSource ? 'accent' : 'onMedia'}
                onPress={closeAfterCapture}
              />
            </View>
          </View>
        </>
      }
    >
      <View style={styles.viewfinder}>
        <PhotoCameraView
          ref={camera}
          isActive={isForeground}
          isTorchOn={isTorchOn}
          onUnavailable={onUnavailable}
        />
      </View>
    </MediaModal>
  );
}

const useStyles = createStyles(colors => ({
  // Fits between the controls at the photo's own aspect ratio, so that the preview is not cropped.
  viewfinder: {
    height: '62%',
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    marginVertical: 'auto',
  },
  controls: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xl},
  side: {flex: 1},
  lastPhoto: {
    width: 56,
    height: 56,
    borderWidth: 2,
    borderColor: colors.onMedia,
  },
  shutter: {
    width: 84,
    height: 84,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaOverlay,
  },
  shutterDisc: {
    flex: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onMedia,
  },
}));
