import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  AppText,
  Button,
  Icon,
  IconButton,
  type IconName,
} from '../../../shared/components';
import {SPACING, useTheme} from '../../../theme';
import {usePhotoZoom} from '../hooks/usePhotoZoom';
import type {PhotoSource} from '../photos.types';
import {MediaModal} from './MediaModal';

const ZOOM_FACTOR = 2;

interface PhotoViewerProps {
  sources: PhotoSource[];
  initialIndex: number;
  onRetry?(): void;
  onClose(): void;
}

export function PhotoViewer({
  sources,
  initialIndex,
  onRetry,
  onClose,
}: PhotoViewerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [index, setIndex] = useState(initialIndex);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const zoom = usePhotoZoom(changePhoto);
  const uri = sources[index]?.uri;

  function changePhoto(indexOffset: number) {
    if (sources[index + indexOffset]) {
      zoom.resetZoom();
      setIndex(index + indexOffset);
    }
  }

  function retryDownload() {
    setFailedUri(null);
    onRetry?.();
  }

  function renderControl(
    name: 'previous' | 'zoomOut' | 'zoomIn' | 'next',
    icon: IconName,
    onPress: () => void,
    isDisabled = false,
  ) {
    return (
      <IconButton
        icon={icon}
        variant="onMedia"
        accessibilityLabel={t(`photos.${name}`)}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.control, {borderColor: colors.headerBorder}]}
      />
    );
  }

  return (
    <MediaModal
      title={t('photos.position', {
        position: index + 1,
        photoCount: Math.max(sources.length, index + 1),
      })}
      onClose={onClose}
      footer={
        <View style={styles.controls}>
          {renderControl(
            'previous',
            'chevron-back',
            () => changePhoto(-1),
            index === 0,
          )}
          {renderControl('zoomOut', {mdi: 'magnify-minus-outline'}, () =>
            zoom.multiplyScale(1 / ZOOM_FACTOR),
          )}
          {renderControl('zoomIn', {mdi: 'magnify-plus-outline'}, () =>
            zoom.multiplyScale(ZOOM_FACTOR),
          )}
          {renderControl(
            'next',
            'chevron-forward',
            () => changePhoto(1),
            index >= sources.length - 1,
          )}
        </View>
      }
    >
      {uri === failedUri ? (
        <View style={[styles.viewport, styles.error]}>
          <Icon
            name={{mdi: 'image-broken-variant'}}
            size={44}
            color="onMedia"
          />
          <AppText variant="heading" color="onMedia" align="center">
            {t('photos.downloadFailed')}
          </AppText>
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="accent"
            onPress={retryDownload}
            style={styles.retry}
          />
        </View>
      ) : (
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} style={styles.viewport}>
            {uri !== loadedUri && (
              <ActivityIndicator
                aria-label={t('photos.status.loading')}
                size="large"
                color={colors.onMedia}
              />
            )}
            {uri !== undefined && (
              <Animated.View
                style={[StyleSheet.absoluteFill, zoom.animatedStyle]}
              >
                <Image
                  key={uri}
                  accessible
                  accessibilityIgnoresInvertColors
                  aria-label={t('photos.photo', {position: index + 1})}
                  resizeMode="contain"
                  source={{uri}}
                  onLoad={() => setLoadedUri(uri)}
                  onError={() => setFailedUri(uri)}
                  style={StyleSheet.absoluteFill}
                />
              </Animated.View>
            )}
          </View>
        </GestureDetector>
      )}
    </MediaModal>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, justifyContent: 'center', padding: SPACING.lg},
  error: {alignItems: 'center', gap: SPACING.lg},
  retry: {minWidth: 180},
  controls: {flexDirection: 'row', gap: SPACING.sm},
  control: {flex: 1, height: 60},
});
