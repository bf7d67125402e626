import type {DocumentSnapshot, Transaction} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {readList, readString} from '../../../src/domain/documents/fields';
import {MAX_REPORT_PHOTO_COUNT} from '../../../src/domain/limits';
import {getReference} from '../common/documents';
import type {PhotoDetails} from './storePhoto';

/** Throws unless `snapshot` exists and equals `photo` in all `fieldNames`. */
export function assertFieldsMatch(
  snapshot: DocumentSnapshot,
  photo: PhotoDetails,
  fieldNames: (keyof PhotoDetails)[],
): void {
  const {path} = snapshot.ref;
  if (!snapshot.exists) {
    throw new HttpsError('not-found', `${path} does not exist`);
  }
  for (const fieldName of fieldNames) {
    if (snapshot.get(fieldName) !== photo[fieldName]) {
      throw new HttpsError(
        'permission-denied',
        `${fieldName} ${photo[fieldName]} does not match ${path}`,
      );
    }
  }
}

/**
 * A task's status and assignee are not checked: if they changed, the user must
 * get the conflict from the completion that follows. The rules accept a
 * `completionPhotoId` only from the photo's uploader.
 */
export async function assertSubjectInBranch(
  photo: PhotoDetails,
): Promise<void> {
  if (photo.ownerType === 'task') {
    const task = await getReference('tasks', photo.ownerId).get();
    assertFieldsMatch(task, photo, ['branchId', 'vehicleId']);
  } else {
    const vehicle = await getReference('vehicles', photo.vehicleId).get();
    assertFieldsMatch(vehicle, photo, ['branchId']);
  }
}

/**
 * Lists `photo` in the manifest that the rules read when its report is
 * created. The first upload reserves the report ID for its uploader.
 */
export async function addToReportManifest(
  transaction: Transaction,
  photo: PhotoDetails,
): Promise<void> {
  const {photoId, branchId, vehicleId, ownerId, uploaderId} = photo;
  const manifest = await transaction.get(
    getReference('photoManifests', ownerId),
  );
  if (manifest.exists) {
    assertFieldsMatch(manifest, photo, ['uploaderId', 'branchId', 'vehicleId']);
  }
  const report = await transaction.get(getReference('damageReports', ownerId));
  if (report.exists) {
    throw new HttpsError(
      'permission-denied',
      `Report ${ownerId} is submitted and accepts no further photo`,
    );
  }
  const photoIds = [...readList(manifest.get('photoIds'), readString), photoId];
  if (photoIds.length > MAX_REPORT_PHOTO_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `photoCount must be at most ${MAX_REPORT_PHOTO_COUNT}, received ${photoIds.length}`,
    );
  }
  transaction.set(manifest.ref, {branchId, vehicleId, uploaderId, photoIds});
}
