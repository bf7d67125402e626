import {useState} from 'react';
import {usePhotoSources} from './usePhotoSources';

/** `viewerProps` is null while the full-screen viewer is closed. */
export function useViewablePhotos(photoIds: string[]) {
  const {status, sources, renewUrls} = usePhotoSources(photoIds);
  const [initialIndex, setInitialIndex] = useState<number | null>(null);

  return {
    status,
    sources,
    renewUrls,
    openViewer(index: number) {
      renewUrls();
      setInitialIndex(index);
    },
    viewerProps:
      initialIndex === null
        ? null
        : {
            sources,
            initialIndex,
            onRetry: renewUrls,
            onClose: () => setInitialIndex(null),
          },
  };
}
