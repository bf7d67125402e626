import type {DocumentSnapshot} from 'firebase-admin/firestore';
import Joi from 'joi';
import {readString} from '../../../src/domain/documents/fields';
import type {PhotoUrls} from '../../../src/domain/photo';
import {MINUTE_MS} from '../../../src/domain/time';
import {defineCallable} from '../common/defineCallable';
import {getReference} from '../common/documents';
import {idSchema} from '../common/schemas';
import type {PhotoStore} from './photoStore.types';

const URL_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_PHOTO_ID_COUNT = 100;

const requestSchema = Joi.object({
  photoIds: Joi.array().items(idSchema.optional()).max(MAX_PHOTO_ID_COUNT),
});

async function signPhotoUrls(
  photoStore: PhotoStore,
  photo: DocumentSnapshot,
): Promise<PhotoUrls | null> {
  const storagePath = readString(photo.get('storagePath'));
  if (!storagePath) {
    return null;
  }
  // The operator's platform may store a rental photo without a thumbnail.
  const thumbnailPath = readString(photo.get('thumbnailPath')) ?? storagePath;
  const expiresAt = Date.now() + URL_LIFETIME_MS;
  const [url, thumbnailUrl] = await Promise.all([
    photoStore.getSignedUrl(storagePath, expiresAt),
    photoStore.getSignedUrl(thumbnailPath, expiresAt),
  ]);
  return {photoId: photo.id, url, thumbnailUrl, expiresAt};
}

/** The response omits unknown photos and those of other branches. */
export function defineGetPhotoUrls(photoStore: PhotoStore) {
  return defineCallable<'getPhotoUrls'>(
    requestSchema,
    async ({photoIds}, caller) => {
      const photos = await Promise.all(
        photoIds.map(photoId => getReference('photos', photoId).get()),
      );
      const photoUrls = await Promise.all(
        photos
          .filter(photo => caller.branchIds.includes(photo.get('branchId')))
          .map(photo => signPhotoUrls(photoStore, photo)),
      );
      return photoUrls.filter(urls => urls !== null);
    },
  );
}
