import {selectVehicles} from '../../../src/store/fleet/fleet.selectors';
import {selectSessionStatus} from '../../../src/store/session/session.slice';
import {signOut} from '../../../src/store/session/session.thunks';
import {readVehicleDocuments} from '../../support/admin';
import {
  enqueueDamageReport,
  enqueueStateChange,
} from '../../support/phoneActions';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let depot, user, vehicle, phone;

describe('after signing out with an unsent report', () => {
  beforeEach(async () => {
    depot = await createTestDepot();
    vehicle = await depot.addVehicle();
    user = await depot.addUser();
    phone = await startSignedInPhone(user);
    await phone.flushStorage();
    phone.disconnect();
    await enqueueDamageReport(phone, vehicle);
    await phone.dispatch(signOut());
    phone.reconnect();
  });

  it('the next sign-in of that user sends it', async () => {
    await phone.signIn(user);
    await phone.waitUntilSent();

    expect(
      await readVehicleDocuments('damageReports', vehicle.id),
    ).toMatchObject([{reporterId: user.id}]);
  });

  it('another user does not see it', async () => {
    await phone.signIn(await depot.addUser());

    expect(phone.getState().outbox).toEqual([]);
  });

  it('another user does not send it', async () => {
    await phone.signIn(await depot.addUser());

    await enqueueStateChange(phone, vehicle, 'in_transit');
    await phone.waitUntilSent();

    expect(
      phone.network.requestUrls.filter(url => url.includes('uploadPhoto')),
    ).toEqual([]);
  });

  it('the session of another user keeps its photo', async () => {
    await phone.signIn(await depot.addUser());

    await phone.dispatch(signOut());

    expect(
      await phone.device.services.photoFiles.listPhotoIds(user.id),
    ).toHaveLength(1);
  });

  it('a user of another branch gets no cached fleet', async () => {
    await phone.signIn(await (await createTestDepot()).addUser());

    expect(selectVehicles(phone.getState())).toEqual([]);
  });

  it('no mirror remains on disk', async () => {
    await phone.flushStorage();

    expect(
      (await phone.device.services.storage.getAllKeys()).filter(key =>
        key.includes('/mirrors/'),
      ),
    ).toEqual([]);
  });

  it('no credential or key remains in encrypted storage', () => {
    expect([...phone.device.services.secureStorage.entries.keys()]).toEqual([]);
  });

  it('a restart stays signed out', async () => {
    await phone.restart();

    expect(selectSessionStatus(phone.getState())).toBe('signedOut');
  });
});

describe('signing out after a report was sent', () => {
  it('erases the report and its photo', async () => {
    depot = await createTestDepot();
    vehicle = await depot.addVehicle();
    phone = await startSignedInPhone(await depot.addUser());
    const {photoFiles, storage} = phone.device.services;
    await enqueueDamageReport(phone, vehicle);
    await phone.waitUntilSent();

    await phone.dispatch(signOut());

    expect(await storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('/outbox/'),
    );
    expect(photoFiles.durableFiles.size).toBe(0);
  });
});
