import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {
  selectVehicle,
  selectVehicles,
} from '../../../src/store/fleet/fleet.selectors';
import {selectUnsentCount} from '../../../src/store/outbox/outbox.selectors';
import {selectSessionStatus} from '../../../src/store/session/session.slice';
import {restoreSession} from '../../../src/store/session/session.thunks';
import {getAdmin} from '../../support/admin';
import {enqueueStateChange, importTestPhoto} from '../../support/phoneActions';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let vehicle, phone;

beforeEach(async () => {
  const depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  phone = await startSignedInPhone(await depot.addUser());
  await phone.flushStorage();
  phone.disconnect();
});

describe('a full disk', () => {
  it('reverts the action', async () => {
    phone.device.isDiskFull.set(true);

    await enqueueStateChange(phone, vehicle, 'in_transit');

    expect(selectVehicle(phone.getState(), vehicle.id).stateId).toBe(
      'available',
    );
  });

  it('never sends the action, although the next save succeeds', async () => {
    jest
      .spyOn(phone.device.services.storage, 'setMany')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await Promise.all([
      enqueueStateChange(phone, vehicle, 'in_transit'),
      phone.flushStorage(),
    ]);
    await phone.flushStorage();
    await phone.restart();

    expect(phone.getState().outbox).toEqual([]);
  });

  it('does not prevent a later action once space is free', async () => {
    phone.device.isDiskFull.set(true);
    await enqueueStateChange(phone, vehicle, 'in_transit');
    phone.device.isDiskFull.set(false);

    await enqueueStateChange(phone, vehicle, 'in_storage');
    await phone.restart();

    expect(phone.getState().outbox).toMatchObject([
      {command: {payload: {toStateId: 'in_storage'}}},
    ]);
  });
});

describe.each([
  ['truncated', json => json.slice(0, -1)],
  ['null', () => 'null'],
])('a mirror whose entries are %s', (_description, corruptJson) => {
  beforeEach(async () => {
    await enqueueStateChange(phone, vehicle, 'in_transit');
    const {entries} = phone.device.services.storage;
    [...entries]
      .filter(([key]) => key.includes('/mirrors/'))
      .forEach(([key, json]) => entries.set(key, corruptJson(json)));
    await phone.restart();
  });

  it('leaves the outbox intact', () => {
    expect(selectUnsentCount(phone.getState())).toBe(1);
  });

  it('is loaded from the server again', async () => {
    phone.reconnect();
    await phone.waitUntilLive();

    expect(selectVehicles(phone.getState())).toMatchObject([{id: vehicle.id}]);
  });
});

describe('a restart', () => {
  it('keeps the outbox when storage is unreadable at first', async () => {
    await enqueueStateChange(phone, vehicle, 'in_transit');
    jest
      .spyOn(phone.device.services.storage, 'getMany')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await phone.restart();
    await phone.waitForState(
      state => selectSessionStatus(state) === 'restoreFailed',
    );

    await phone.dispatch(restoreSession());

    expect(selectUnsentCount(phone.getState())).toBe(1);
  });

  it('shows a delivered write although the mirror was not saved', async () => {
    phone.reconnect();
    await enqueueStateChange(phone, vehicle, 'in_transit');
    const {storage} = phone.device.services;
    const {setMany} = storage;
    jest
      .spyOn(storage, 'setMany')
      .mockImplementation(entries =>
        Object.keys(entries).some(key => key.includes('/mirrors/'))
          ? Promise.reject(new Error('SQLITE_FULL'))
          : setMany(entries),
      );
    await phone.waitForState(
      ({outbox}) => outbox[0].delivery.status === 'mirrored',
    );
    await phone.flushStorage();
    phone.disconnect();

    await phone.restart();

    expect(selectVehicle(phone.getState(), vehicle.id).stateId).toBe(
      'in_transit',
    );
  });

  it('keeps an alert that the user has not seen', async () => {
    await enqueueStateChange(phone, vehicle, 'in_transit');
    await getAdmin().firestore.doc(`vehicles/${vehicle.id}`).delete();
    phone.reconnect();
    await phone.waitUntilSent();

    await phone.restart();

    expect(selectAlerts(phone.getState())).toMatchObject([{cause: 'notFound'}]);
  });

  it('deletes a photo that no draft or outbox item refers to', async () => {
    await importTestPhoto(phone);

    await phone.restart();

    expect(
      await waitUntil(
        () => phone.device.services.photoFiles.durableFiles.size === 0,
      ),
    ).toBe(true);
  });
});
