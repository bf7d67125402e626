import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {deleteOrphanedPhotos} from '../../../src/store/persistence/orphanedPhotos';
import {
  DEVICE_SLICE_NAMES,
  MIRROR_SLICE_NAMES,
  USER_SLICE_NAMES,
} from '../../../src/store/persistence/storageLayout';
import {rootReducer} from '../../../src/store/rootReducer';
import {selectOperator} from '../../../src/store/session/session.slice';
import {getOpenTaskIds} from '../../support/taskFixtures';
import {startPhone} from '../../support/testPhone';
import {addSourcePhoto} from '../../support/testPhotos';
// Released phones hold this data. When a test fails, add a migration and leave the file as it is.
import storedValuesByKey from './storedDataV1.json';

const USER_PREFIX = 'v1/users/user-1/';
const SLICE_KEYS = [
  ...DEVICE_SLICE_NAMES.map(name => [name, `v1/device/${name}`]),
  ...USER_SLICE_NAMES.map(name => [name, `${USER_PREFIX}slices/${name}`]),
  ...['damage', 'fleet', 'tasks', ...MIRROR_SLICE_NAMES].map(name => [
    name,
    `${USER_PREFIX}mirrors/depot-1/${name}`,
  ]),
];

let phone;

beforeEach(async () => {
  const device = createFakeDevice();
  device.isLinkConnected.set(false);
  for (const [key, value] of Object.entries(storedValuesByKey)) {
    device.services.storage.entries.set(key, JSON.stringify(value));
  }
  phone = await startPhone({device});
});

describe('stored data of format version 1', () => {
  it('opens the session without an error', () => {
    expect(selectOperator(phone.getState())).toEqual(
      storedValuesByKey['v1/device/operator'],
    );
    expect(phone.device.recordedErrors).toEqual([]);
  });

  it.each(SLICE_KEYS)('restores every field of the %s slice', (name, key) => {
    const slice = phone.getState()[name];
    const initialSlice = rootReducer(undefined, {type: 'init'})[name];

    expect(slice).toMatchObject(storedValuesByKey[key]);
    expect(Object.keys(slice)).toEqual(
      expect.arrayContaining(Object.keys(initialSlice)),
    );
  });

  it('restores every command in order', () => {
    const expectedItems = Object.entries(storedValuesByKey)
      .filter(([key]) => key.includes('/outbox/'))
      .map(([, {command, uploadedPhotoCount}]) => ({
        command,
        uploadedPhotoCount,
      }));

    expect(phone.getState().outbox).toMatchObject(expectedItems);
  });

  it('restores each delivery status, with mirrored as acknowledged and saving as pending', () => {
    const statuses = phone
      .getState()
      .outbox.map(({command, delivery}) => [command.kind, delivery.status]);

    expect(statuses).toEqual([
      ['stateChange', 'acknowledged'],
      ['taskUpdate', 'acknowledged'],
      ['taskUpdate', 'pending'],
      ['damageReport', 'backoff'],
      ['taskCreate', 'failed'],
      ['taskUpdate', 'conflict'],
      ['taskUpdate', 'pending'],
      ['taskUpdate', 'pending'],
      ['damageReview', 'refused'],
      ['damageReview', 'pending'],
      ['lockEvent', 'pending'],
    ]);
  });

  it('shows the vehicle with its state change', () => {
    expect(selectVehicle(phone.getState(), 'vehicle-1')).toMatchObject({
      code: 'SC-1042',
      stateId: 'damaged',
    });
  });

  it('lists the tasks that the commands leave open', () => {
    expect(getOpenTaskIds(phone).sort()).toEqual(['command-5', 'task-2']);
  });

  it('restores the unresolved reports', () => {
    expect(Object.keys(phone.getState().damage.reportsById).sort()).toEqual([
      'report-1',
      'report-2',
    ]);
  });

  it('keeps the photos of its commands and drafts', async () => {
    const {photoFiles} = phone.device.services;
    const photoIds = ['photo-1', 'photo-2', 'photo-3', 'photo-4', 'photo-5'];
    for (const photoId of photoIds) {
      const sourceUri = await addSourcePhoto(phone.device, 'camera');
      await photoFiles.importPhoto('user-1', photoId, sourceUri);
    }

    await phone.dispatch(deleteOrphanedPhotos('user-1'));

    expect(await photoFiles.listPhotoIds('user-1')).toEqual(photoIds);
  });

  it('has every key that the app writes', async () => {
    await phone.flushStorage();

    const keys = await phone.device.services.storage.getAllKeys();
    expect(keys.sort()).toEqual(Object.keys(storedValuesByKey).sort());
  });
});
