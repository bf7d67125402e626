import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {
  ConfirmDialog,
  FieldError,
  Grid,
  Icon,
  Touchable,
} from '../../../shared/components';
import {
  createStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../../theme';
import {ActionCallout} from '../../tasks/components/ActionCallout';
import {usePhotoPicker, type PhotoPickerProps} from '../hooks/usePhotoPicker';
import {AddPhotoTile} from './AddPhotoTile';
import {CameraModal} from './CameraModal';
import {PhotoButton} from './PhotoButton';
import {PhotoViewer} from './PhotoViewer';

export function PhotoPicker(props: PhotoPickerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const picker = usePhotoPicker(props);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [removalId, setRemovalId] = useState<string | null>(null);
  const {sources, isBusy} = picker;
  const canAddPhoto = sources.length < props.maxCount;
  const addTileCount = picker.isCameraDenied ? 1 : 2;

  function confirmRemoval(photoId: string) {
    setRemovalId(null);
    picker.removePhoto(photoId);
  }

  return (
    <View style={styles.picker}>
      <Grid columnCount={sources.length > 0 || isBusy ? 4 : addTileCount}>
        {sources.map((source, index) => (
          <View key={source.id}>
            <PhotoButton
              uri={source.thumbnailUri}
              index={index}
              photoCount={sources.length}
              onPress={setViewerIndex}
            />
            <Touchable
              aria-label={t('photos.remove', {position: index + 1})}
              disabled={isBusy}
              onPress={() => setRemovalId(source.id)}
              style={styles.removeButton}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={16} color="onMedia" />
              </View>
            </Touchable>
          </View>
        ))}
        {canAddPhoto && isBusy && (
          <ActivityIndicator
            aria-label={t('photos.saving')}
            color={colors.primary}
            style={styles.progressTile}
          />
        )}
        {canAddPhoto && !picker.isCameraDenied && (
          <AddPhotoTile
            icon="camera-outline"
            label={t('photos.camera')}
            isDisabled={isBusy}
            onPress={picker.openCamera}
          />
        )}
        {canAddPhoto && (
          <AddPhotoTile
            icon="images-outline"
            label={t('photos.gallery')}
            isDisabled={isBusy}
            onPress={picker.pickFromGallery}
          />
        )}
      </Grid>
      {canAddPhoto && picker.isCameraDenied && (
        <ActionCallout
          icon={{mdi: 'camera-off-outline'}}
          tone="other"
          message={t('photos.cameraDenied')}
          actionLabel={t('photos.allowCamera')}
          onAction={picker.allowCamera}
        />
      )}
      {picker.isCameraOpen ? (
        <CameraModal
          sources={sources}
          maxCount={props.maxCount}
          isBusy={isBusy}
          errorMessage={picker.errorMessage}
          onCapture={picker.capturePhoto}
          onUnavailable={picker.handleCameraUnavailable}
          onClose={picker.closeCamera}
        />
      ) : (
        <FieldError message={picker.errorMessage} />
      )}
      {removalId !== null && (
        <ConfirmDialog
          isVisible
          isDestructive
          icon="trash-outline"
          title={t('photos.removal.title')}
          message={t('photos.removal.message')}
          confirmLabel={t('photos.removal.confirm')}
          cancelLabel={t('photos.removal.keep')}
          onConfirm={() => confirmRemoval(removalId)}
          onCancel={() => setRemovalId(null)}
        />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          sources={sources}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  picker: {gap: SPACING.sm},
  removeButton: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.mediaOverlay,
  },
  progressTile: {
    aspectRatio: 1,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
}));
