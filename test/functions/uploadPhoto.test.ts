import {randomUUID} from 'node:crypto';
import {
  MAX_PHOTO_BYTE_COUNT,
  MAX_REPORT_PHOTO_COUNT,
} from '../../src/domain/limits';
import {
  closeConnections,
  createSignedInClient,
  expectErrorCode,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {createImage} from './support/images';
import {prepareUpload} from './support/requests';
import {
  fetchSnapshot,
  storeReport,
  storeTask,
  storeVehicle,
} from './support/storedDocuments';

let technician;
let colleague;

function uploadPhoto(upload, uploader = technician) {
  return uploader.callFunction('uploadPhoto', upload);
}

async function fetchManifest({ownerId}) {
  return (await fetchSnapshot('photoManifests', ownerId)).data();
}

async function prepareTaskUpload(taskOverrides) {
  const {id, vehicleId} = await storeTask(taskOverrides);
  return prepareUpload({ownerType: 'task', ownerId: id, vehicleId});
}

beforeAll(async () => {
  technician = await createSignedInClient('technician');
  colleague = await createSignedInClient('technician');
});
afterAll(closeConnections);

describe('uploadPhoto', () => {
  it("records the photo and lists it in its report's manifest", async () => {
    const upload = await prepareUpload();
    const {photoId, branchId, vehicleId, ownerId} = upload;
    const ownership = {branchId, vehicleId, uploaderId: technician.id};

    const {storagePath} = await uploadPhoto(upload);

    expect((await fetchSnapshot('photos', photoId)).data()).toMatchObject({
      ...ownership,
      ownerType: 'damage',
      ownerId,
      storagePath,
    });
    expect(await fetchManifest(upload)).toEqual({
      ...ownership,
      photoIds: [photoId],
    });
  });

  it('keeps the first content of a repeated photoId', async () => {
    const upload = await prepareUpload();
    const firstResponse = await uploadPhoto(upload);
    const otherBytes = await createImage(8, 8, 'red').jpeg().toBuffer();

    const response = await uploadPhoto({
      ...upload,
      base64: otherBytes.toString('base64'),
    });

    expect(response).toEqual(firstResponse);
  });

  it('stores a photo once when a retry overlaps the first attempt', async () => {
    const upload = await prepareUpload();

    await Promise.all([uploadPhoto(upload), uploadPhoto(upload)]);

    expect((await fetchManifest(upload)).photoIds).toEqual([upload.photoId]);
  });

  it.each([
    ['photo ID', {ownerId: randomUUID()}],
    ['report ID', {photoId: randomUUID()}],
  ])("denies another user's %s", async (_description, overrides) => {
    const upload = await prepareUpload();
    await uploadPhoto(upload);

    await expectErrorCode(
      uploadPhoto({...upload, ...overrides}, colleague),
      'permission-denied',
    );
  });

  it('denies a new photo for a submitted report', async () => {
    const {id, vehicleId} = await storeReport({reporterId: technician.id});
    const upload = await prepareUpload({ownerId: id, vehicleId});

    await expectErrorCode(uploadPhoto(upload), 'permission-denied');
  });

  it('denies a vehicle of another branch', async () => {
    const vehicleId = await storeVehicle({branchId: OTHER_BRANCH_ID});

    await expectErrorCode(
      uploadPhoto(await prepareUpload({vehicleId})),
      'permission-denied',
    );
  });

  it('denies a task of another branch', async () => {
    const upload = await prepareTaskUpload({branchId: OTHER_BRANCH_ID});

    await expectErrorCode(uploadPhoto(upload), 'permission-denied');
  });

  it("accepts a photo for a task that a colleague completed, as the uploader's own", async () => {
    const upload = await prepareTaskUpload({
      status: 'completed',
      assigneeId: colleague.id,
    });

    await uploadPhoto(upload);

    expect(
      (await fetchSnapshot('photos', upload.photoId)).get('uploaderId'),
    ).toBe(technician.id);
  });

  it("rejects a report's eleventh photo", async () => {
    const upload = await prepareUpload();
    for (let index = 0; index < MAX_REPORT_PHOTO_COUNT; index++) {
      await uploadPhoto({...upload, photoId: randomUUID()});
    }

    await expectErrorCode(uploadPhoto(upload), 'invalid-argument');
  });

  it.each([
    ['a non-image', 'invalid-argument', {base64: btoa('not an image')}],
    [
      'more than 10 MB',
      'invalid-argument',
      {base64: Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1).toString('base64')},
    ],
    ['a rental as owner', 'invalid-argument', {ownerType: 'rental'}],
    ['a path as photoId', 'invalid-argument', {photoId: '../photo'}],
    ['a missing vehicle', 'not-found', {vehicleId: 'missing'}],
    ['a missing task', 'not-found', {ownerType: 'task'}],
  ])(
    'rejects %s with %s and lists no photo',
    async (_description, expectedCode, overrides) => {
      const upload = await prepareUpload(overrides);

      await expectErrorCode(uploadPhoto(upload), expectedCode);

      expect(await fetchManifest(upload)).toBeUndefined();
    },
  );
});
