import {PHOTO_LONG_SIDE_PX} from '../../../src/domain/limits';
import type {PhotoFiles} from '../../../src/services/photoFiles/photoFiles.types';
import type {KeyValueStorage} from '../../../src/services/storage/storage.types';
import type {FakeDevice} from '../../fakes/createFakeDevice';

const JPEG_QUALITY = 0.8;

/** Resolves to base64. The browser applies the EXIF orientation when it decodes. */
async function resizeToJpeg(sourceUri: string): Promise<string> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const longSidePx = Math.max(image.width, image.height);
  const scale = Math.min(1, PHOTO_LONG_SIDE_PX / longSidePx);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^.*?,/, '');
}

/** `getPhotoUri` is synchronous, so `memoryFiles` mirrors `storage`. */
export async function createBrowserPhotoFiles(
  memoryFiles: FakeDevice['services']['photoFiles'],
  storage: KeyValueStorage,
): Promise<PhotoFiles> {
  const storedFiles = await storage.getMany(await storage.getAllKeys());
  for (const [filePath, base64] of Object.entries(storedFiles)) {
    memoryFiles.durableFiles.set(filePath, base64 ?? '');
  }

  return {
    ...memoryFiles,
    async importPhoto(userId, photoId, sourceUri) {
      const filePath = `${userId}/${photoId}`;
      const base64 = await resizeToJpeg(sourceUri).catch(() => null);
      if (base64 === null) {
        return 'unreadable';
      }
      try {
        await storage.setMany({[filePath]: base64});
      } catch {
        return 'storageFull';
      }
      memoryFiles.durableFiles.set(filePath, base64);
      return 'imported';
    },
    async deletePhoto(userId, photoId) {
      await storage.removeMany([`${userId}/${photoId}`]);
      await memoryFiles.deletePhoto(userId, photoId);
    },
  };
}
