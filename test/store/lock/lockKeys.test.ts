import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import {selectIsOnline} from '../../../src/store/connection/connection.slice';
import {
  refreshDirectory,
  switchDepot,
} from '../../../src/store/directory/directory.thunks';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {readKeys, writeKeys} from '../../../src/store/lock/keyStorage';
import {KEY_CHECK_INTERVAL_MS} from '../../../src/store/lock/lock.listener';
import {
  readLockKeys,
  refreshLockKeys,
} from '../../../src/store/lock/lock.thunks';
import {signOut} from '../../../src/store/session/session.thunks';
import {getAdmin} from '../../support/admin';
import {
  createLockScenario,
  sendLockCommand,
  waitForKeys,
} from '../../support/lockScenario';
import {UNAVAILABLE} from '../../support/networkProxy';
import {createTestDepot} from '../../support/testDepot';
import {waitUntil} from '../../support/waitUntil';

const CONFIRMED = {status: 'confirmed'};
const readStoredKeys = phone => phone.dispatch(readLockKeys());
const failKeyRequests = url => url.includes('issueBleKeys') && UNAVAILABLE;

async function setKeyAge({phone, user, depot}, ageMs) {
  const keys = {...(await readStoredKeys(phone)), issuedAt: Date.now() - ageMs};
  await writeKeys(phone.device.services, user.id, {[depot.depotId]: keys});
  return keys;
}

function cycleConnection(phone) {
  phone.disconnect();
  phone.reconnect();
}

function cycleForeground(phone) {
  phone.device.isForeground.set(false);
  phone.device.isForeground.set(true);
}

describe('key storage', () => {
  it('keeps a key in encrypted storage and nowhere else', async () => {
    const {phone, vehicle} = await createLockScenario();
    const {secureStorage, storage} = phone.device.services;

    await sendLockCommand(phone, vehicle, 'unlock');
    await phone.flushStorage();

    const key = (await readStoredKeys(phone)).keysByRef[vehicle.bleKeyRef];
    expect([...secureStorage.entries.values()].join()).toContain(key);
    expect([...storage.entries.values()].join()).not.toContain(key);
    expect(JSON.stringify(phone.getState())).not.toContain(key);
  });

  it('unlocks after an offline restart', async () => {
    const {phone, vehicle} = await createLockScenario();
    await phone.flushStorage();
    phone.disconnect();

    await phone.restart();
    await waitForKeys(phone);

    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
  });

  it('keeps the keys of each opened depot for an offline switch', async () => {
    const {phone, depot, vehicle} = await createLockScenario();
    const otherDepot = await createTestDepot({branchId: depot.branchId});
    const otherVehicle = await otherDepot.addVehicle();
    await phone.dispatch(refreshDirectory());
    await phone.dispatch(switchDepot(otherDepot.depotId));
    await Promise.all([waitForKeys(phone), phone.waitUntilLive()]);
    phone.disconnect();

    const otherOutcome = await sendLockCommand(phone, otherVehicle, 'unlock');
    await phone.dispatch(switchDepot(depot.depotId));
    const outcome = await sendLockCommand(phone, vehicle, 'unlock');

    expect([otherOutcome, outcome]).toEqual([CONFIRMED, CONFIRMED]);
  });

  it('erases the keys at sign-out, including a refresh in flight', async () => {
    const {phone} = await createLockScenario();
    const {backend, secureStorage} = phone.getServices();
    const {callFunction} = backend;
    jest
      .spyOn(backend, 'callFunction')
      .mockImplementationOnce(async (...args) => {
        const result = await callFunction(...args);
        await phone.dispatch(signOut());
        return result;
      });

    await phone.dispatch(refreshLockKeys());

    expect([...secureStorage.entries.keys()].join()).not.toContain('lockKeys');
  });

  it('erases the keys of a deleted depot when no depot remains', async () => {
    const {phone, user, depot} = await createLockScenario();
    const readDepotIds = async () =>
      Object.keys(await readKeys(phone.device.services, user.id));
    await getAdmin().firestore.doc(`depots/${depot.depotId}`).delete();

    await phone.dispatch(refreshDirectory());
    await waitUntil(
      async () => !(await readDepotIds()).includes(depot.depotId),
    );

    expect(await readDepotIds()).toEqual([]);
  });

  it('gives the next user on the phone none of the keys', async () => {
    const {phone, depot, vehicle} = await createLockScenario();
    await phone.dispatch(signOut());
    phone.network.setFaultRule(failKeyRequests);
    await phone.signIn(await depot.addUser());

    const outcome = await sendLockCommand(phone, vehicle, 'unlock');

    expect(outcome).toEqual({status: 'failed', reason: 'noKey'});
  });

  it('replaces an unreadable entry', async () => {
    const {phone, user, vehicle} = await createLockScenario();
    const {entries} = phone.device.services.secureStorage;
    const entryName = `v1/users/${user.id}/lockKeys`;
    entries.set(entryName, entries.get(entryName).slice(0, -5));

    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
  });
});

describe('key refresh', () => {
  it.each([
    ['reconnecting', cycleConnection],
    ['returning to the foreground', cycleForeground],
  ])(
    'replaces keys older than an hour on %s',
    async (_description, trigger) => {
      const scenario = await createLockScenario();
      const {phone} = scenario;
      const {issuedAt} = await setKeyAge(scenario, HOUR_MS + MINUTE_MS);

      trigger(phone);
      await waitUntil(
        async () => (await readStoredKeys(phone)).issuedAt !== issuedAt,
      );

      expect((await readStoredKeys(phone)).issuedAt).toBeGreaterThan(
        issuedAt + HOUR_MS,
      );
    },
  );

  it('does not request keys that are younger than an hour', async () => {
    const scenario = await createLockScenario();
    const {phone} = scenario;
    await setKeyAge(scenario, 50 * MINUTE_MS);
    const callFunction = jest.spyOn(
      phone.getServices().backend,
      'callFunction',
    );

    cycleConnection(phone);
    await phone.waitForState(selectIsOnline);

    expect(callFunction).not.toHaveBeenCalledWith(
      'issueBleKeys',
      expect.anything(),
    );
  });

  it('fetches the key of an added vehicle before it is needed', async () => {
    const {phone, depot} = await createLockScenario();
    const vehicle = await depot.addVehicle();
    await phone.waitForState(state => selectVehicle(state, vehicle.id));

    phone.device.services.clock.advanceTime(KEY_CHECK_INTERVAL_MS);
    await waitUntil(
      async () => (await readStoredKeys(phone)).keysByRef[vehicle.bleKeyRef],
    );
    phone.disconnect();

    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
  });

  it('fetches a missing key during a command when online', async () => {
    const {phone, depot} = await createLockScenario();
    const vehicle = await depot.addVehicle();
    await phone.waitForState(state => selectVehicle(state, vehicle.id));

    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
  });

  it('replaces keys that a vehicle rejected offline, on reconnecting', async () => {
    const {phone, user, depot, vehicle} = await createLockScenario();
    const keys = {...(await readStoredKeys(phone)), grant: 'A'.repeat(16)};
    await writeKeys(phone.device.services, user.id, {[depot.depotId]: keys});
    phone.disconnect();
    const outcome = await sendLockCommand(phone, vehicle, 'unlock');

    phone.reconnect();
    await waitUntil(
      async () => (await readStoredKeys(phone)).grant !== keys.grant,
    );

    expect(outcome).toEqual({status: 'failed', reason: 'keyRejected'});
    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
  });

  it('keeps the stored keys when a refresh fails', async () => {
    const {phone, vehicle} = await createLockScenario();
    phone.network.setFaultRule(failKeyRequests);

    expect(await phone.dispatch(refreshLockKeys())).toBe(false);
    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
  });
});
