import {getFirestore} from 'firebase-admin/firestore';
import Joi from 'joi';
import {assertBranchMember} from '../common/access';
import {defineCallable} from '../common/defineCallable';
import {getReference} from '../common/documents';
import {idSchema, timeSchema} from '../common/schemas';
import {
  addToReportManifest,
  assertFieldsMatch,
  assertSubjectInBranch,
} from './photoOwnership';
import type {PhotoStore} from './photoStore.types';
import type {PhotoDetails} from './storePhoto';

const uploadSchema = Joi.object({
  photoId: idSchema,
  branchId: idSchema,
  vehicleId: idSchema,
  ownerType: Joi.valid('damage', 'task'),
  ownerId: idSchema,
  takenAt: timeSchema,
  base64: Joi.string(),
});

/** Returns the storage path. A repeated `photoId` keeps its first content. */
async function storePhotoOnce(
  photoStore: PhotoStore,
  photo: PhotoDetails,
  bytes: Buffer,
): Promise<string> {
  // All functions share one bundle; a lazy import keeps sharp out of the others.
  const {storePhoto} = await import('./storePhoto');
  return getFirestore().runTransaction(async transaction => {
    const stored = await transaction.get(getReference('photos', photo.photoId));
    if (stored.exists) {
      assertFieldsMatch(stored, photo, ['uploaderId', 'ownerType', 'ownerId']);
      return stored.get('storagePath');
    }
    if (photo.ownerType === 'damage') {
      await addToReportManifest(transaction, photo);
    }
    const fields = await storePhoto(photoStore, photo, bytes);
    transaction.create(stored.ref, fields);
    return fields.storagePath;
  });
}

export function defineUploadPhoto(photoStore: PhotoStore) {
  return defineCallable<'uploadPhoto'>(
    uploadSchema,
    async ({base64, ...details}, caller) => {
      const photo = {...details, uploaderId: caller.id};
      assertBranchMember(caller, photo.branchId);
      await assertSubjectInBranch(photo);
      const bytes = Buffer.from(base64, 'base64');
      return {storagePath: await storePhotoOnce(photoStore, photo, bytes)};
    },
    {memory: '2GiB', concurrency: 4, timeoutSeconds: 120},
  );
}
