import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
} from 'react-native-reanimated-carousel';
import {SPACING} from '../../../theme';
import {useViewablePhotos} from '../hooks/useViewablePhotos';
import {MediaBadge} from './MediaBadge';
import {PhotoButton} from './PhotoButton';
import {PhotoPlaceholder} from './PhotoPlaceholder';
import {PhotoViewer} from './PhotoViewer';

/** Downloads only the visible full-size photo and its neighbours. */
const FULL_SIZE_WINDOW_SIZE = 3;
/** A flick moves about one full-size photo. */
const SNAP_MOMENTUM_SECONDS = 0.2;

interface PhotoCarouselProps {
  photoIds: string[];
  height: number;
  /** Omit to show one full-size photo at a time, with its position. */
  thumbnailWidth?: number;
}

/** Leaves vertical drags to the enclosing scroll view. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SPACING.md, SPACING.md]);
}

/** Extends through the parent's right padding of `SPACING.lg`. */
export function PhotoCarousel({
  photoIds,
  height,
  thumbnailWidth,
}: PhotoCarouselProps) {
  const {t} = useTranslation();
  const contentWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const {status, sources, renewUrls, openViewer, viewerProps} =
    useViewablePhotos(photoIds);
  const [currentIndex, setCurrentIndex] = useState(0);
  const isDragged = useRef(false);
  const photoWidth = thumbnailWidth ?? contentWidth;
  const itemSize = photoWidth + SPACING.sm;
  const width = thumbnailWidth ? contentWidth + SPACING.lg : itemSize;
  const photoCount = sources.length;

  /** Observes the start of a touch without claiming it. */
  function resetDrag() {
    isDragged.current = false;
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={resetDrag}>
      {status === 'ok' ? (
        <GestureHandlerRootView style={styles.carousel}>
          <Carousel
            data={sources}
            keyExtractor={source => source.id}
            itemSize={itemSize}
            overscrollEnabled={false}
            // The default mode reverts a drag that ends at rest, however long it was.
            snapMode="nearest"
            snapMomentum={SNAP_MOMENTUM_SECONDS}
            renderWindowSize={
              thumbnailWidth ? undefined : FULL_SIZE_WINDOW_SIZE
            }
            scrollEnabled={photoCount > 1}
            onConfigurePanGesture={configurePanGesture}
            onScrollStart={() => (isDragged.current = true)}
            onSnapToItem={setCurrentIndex}
            style={{width, height}}
            renderItem={({item, index}) => (
              <PhotoButton
                uri={thumbnailWidth ? item.thumbnailUri : item.uri}
                index={index}
                photoCount={photoCount}
                onPress={() => !isDragged.current && openViewer(index)}
                style={{width: photoWidth, height}}
              />
            )}
          />
        </GestureHandlerRootView>
      ) : (
        <PhotoPlaceholder status={status} height={height} onRetry={renewUrls} />
      )}
      {!thumbnailWidth && status === 'ok' && photoCount > 1 && (
        <MediaBadge
          label={t('photos.position', {position: currentIndex + 1, photoCount})}
          style={styles.position}
        />
      )}
      {viewerProps && <PhotoViewer {...viewerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: {marginRight: -SPACING.lg},
  position: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm},
});
