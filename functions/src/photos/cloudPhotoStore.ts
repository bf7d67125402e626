import type {Storage} from 'firebase-admin/storage';
import type {PhotoStore} from './photoStore.types';

/** Stores photos in the project's default Cloud Storage bucket. */
export function createCloudPhotoStore(storage: Storage): PhotoStore {
  return {
    saveFile(storagePath, bytes) {
      return storage
        .bucket()
        .file(storagePath)
        .save(bytes, {contentType: 'image/jpeg', resumable: false});
    },
    async getSignedUrl(storagePath, expiresAt) {
      const [url] = await storage
        .bucket()
        .file(storagePath)
        .getSignedUrl({version: 'v4', action: 'read', expires: expiresAt});
      return url;
    },
  };
}
