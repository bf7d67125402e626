import {createHash} from 'node:crypto';
import type {PhotoOwnerType} from '../../../src/domain/photo';
import {compressPhoto, createThumbnail} from './compressPhoto';
import type {PhotoStore} from './photoStore.types';

export interface PhotoDetails {
  photoId: string;
  branchId: string;
  vehicleId: string;
  ownerType: PhotoOwnerType;
  ownerId: string;
  /** Null for a rental photo. */
  uploaderId: string | null;
  takenAt: number;
}

/**
 * Saves the compressed photo and its thumbnail, and returns the fields for the
 * caller to write to `photos/{photoId}`. The paths contain the digest, so a
 * stored file is never replaced by other content.
 */
export async function storePhoto(
  photoStore: PhotoStore,
  {photoId, takenAt, ...ownership}: PhotoDetails,
  bytes: Uint8Array,
) {
  const photo = await compressPhoto(bytes);
  const thumbnail = await createThumbnail(photo);
  const sha256 = createHash('sha256').update(photo).digest('hex');
  const storagePath = `photos/${photoId}/${sha256}.jpg`;
  const thumbnailPath = `photos/${photoId}/${sha256}-thumbnail.jpg`;
  await Promise.all([
    photoStore.saveFile(storagePath, photo),
    photoStore.saveFile(thumbnailPath, thumbnail),
  ]);
  return {
    ...ownership,
    takenAt: new Date(takenAt),
    storagePath,
    thumbnailPath,
    sha256,
  };
}
