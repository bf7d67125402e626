import {Grid} from '../../../shared/components';
import {useViewablePhotos} from '../hooks/useViewablePhotos';
import {PhotoButton} from './PhotoButton';
import {PhotoPlaceholder} from './PhotoPlaceholder';
import {PhotoViewer} from './PhotoViewer';

const PHOTO_HEIGHT = 96;

interface PhotoStripProps {
  photoIds: string[];
}

export function PhotoStrip({photoIds}: PhotoStripProps) {
  const {status, sources, renewUrls, openViewer, viewerProps} =
    useViewablePhotos(photoIds);

  return (
    <>
      {status === 'ok' ? (
        <Grid columnCount={3}>
          {sources.map((source, index) => (
            <PhotoButton
              key={source.id}
              uri={source.thumbnailUri}
              index={index}
              photoCount={sources.length}
              onPress={openViewer}
              style={{height: PHOTO_HEIGHT}}
            />
          ))}
        </Grid>
      ) : (
        <PhotoPlaceholder
          status={status}
          height={PHOTO_HEIGHT}
          onRetry={renewUrls}
        />
      )}
      {viewerProps && <PhotoViewer {...viewerProps} />}
    </>
  );
}
