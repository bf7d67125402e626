import type {Gallery} from '../../src/services/gallery/gallery.types';
import type {PhotoFiles} from '../../src/services/photoFiles/photoFiles.types';
import type {ObservableValue} from './observableValue';

/**
 * `sourceFiles` maps the URI of a camera or gallery file to its base64
 * content. The gallery picks the ones whose URI starts with `gallery:`.
 */
export function createFakePhotos(isDiskFull: ObservableValue<boolean>) {
  const sourceFiles = new Map<string, string>();
  const durableFiles = new Map<string, string>();

  const gallery: Gallery = {
    async pickPhotos(maxPhotoCount) {
      const uris = [...sourceFiles.keys()]
        .filter(uri => uri.startsWith('gallery:'))
        .slice(0, maxPhotoCount);
      return uris.length > 0 ? {status: 'picked', uris} : {status: 'cancelled'};
    },
  };

  const photoFiles: PhotoFiles = {
    async importPhoto(userId, photoId, sourceUri) {
      const base64 = sourceFiles.get(sourceUri);
      if (base64 === undefined) {
        return 'unreadable';
      }
      if (isDiskFull.get()) {
        return 'storageFull';
      }
      durableFiles.set(`${userId}/${photoId}`, base64);
      return 'imported';
    },
    getPhotoUri: (userId, photoId) =>
      `data:image/jpeg;base64,${durableFiles.get(`${userId}/${photoId}`)}`,
    readPhotoBase64: async (userId, photoId) =>
      durableFiles.get(`${userId}/${photoId}`) ?? null,
    async deletePhoto(userId, photoId) {
      durableFiles.delete(`${userId}/${photoId}`);
    },
    listPhotoIds: async userId =>
      [...durableFiles.keys()]
        .filter(filePath => filePath.startsWith(`${userId}/`))
        .map(filePath => filePath.slice(userId.length + 1)),
  };

  return {gallery, photoFiles: {...photoFiles, sourceFiles, durableFiles}};
}
