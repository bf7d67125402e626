import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {MAX_PHOTO_BYTE_COUNT, PHOTO_LONG_SIDE_PX} from '../../domain/limits';
import type {PhotoFiles} from './photoFiles.types';

const FILE_EXTENSION = '.jpg';
const JPEG_QUALITY_PERCENT = 80;

function getDirectoryPath(userId: string): string {
  return `${DocumentDirectoryPath}/photos/${userId}`;
}

function getPhotoPath(userId: string, photoId: string): string {
  return `${getDirectoryPath(userId)}/${photoId}${FILE_EXTENSION}`;
}

/** Applies the EXIF orientation, drops metadata and writes to the cache. */
function resizePhoto(sourceUri: string) {
  const rotationDegrees = 0;
  const outputDirectory = undefined;
  const shouldKeepMetadata = false;
  return ImageResizer.createResizedImage(
    sourceUri,
    PHOTO_LONG_SIDE_PX,
    PHOTO_LONG_SIDE_PX,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    rotationDegrees,
    outputDirectory,
    shouldKeepMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
}

export function createPhotoFiles(): PhotoFiles {
  return {
    async importPhoto(userId, photoId, sourceUri) {
      try {
        const resizedPhoto = await resizePhoto(sourceUri);
        await mkdir(getDirectoryPath(userId), {
          NSURLIsExcludedFromBackupKey: true,
        });
        await moveFile(resizedPhoto.path, getPhotoPath(userId, photoId));
        return 'imported';
      } catch {
        // The resizer has no error code for a full disk.
        const {freeSpace} = await getFSInfo();
        return freeSpace < MAX_PHOTO_BYTE_COUNT ? 'storageFull' : 'unreadable';
      }
    },

    getPhotoUri: (userId, photoId) => `file://${getPhotoPath(userId, photoId)}`,

    async readPhotoBase64(userId, photoId) {
      const photoPath = getPhotoPath(userId, photoId);
      return (await exists(photoPath)) ? readFile(photoPath, 'base64') : null;
    },

    async deletePhoto(userId, photoId) {
      const photoPath = getPhotoPath(userId, photoId);
      try {
        await unlink(photoPath);
      } catch (error) {
        if (await exists(photoPath)) {
          throw error;
        }
      }
    },

    async listPhotoIds(userId) {
      const directoryPath = getDirectoryPath(userId);
      if (!(await exists(directoryPath))) {
        return [];
      }
      const fileNames = await readdir(directoryPath);
      return fileNames.map(name => name.slice(0, -FILE_EXTENSION.length));
    },
  };
}
