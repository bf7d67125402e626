import {FieldValue} from 'firebase-admin/firestore';
import {getApps} from 'firebase/app';
import {collection, getDocsFromCache, getFirestore} from 'firebase/firestore';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import {probeConnection} from '../../../src/store/connection/connection.thunks';
import {
  MAX_CURSOR_AGE_MS,
  MAX_CYCLE_DURATION_MS,
  MAX_LISTENER_RESULT_COUNT,
} from '../../../src/store/fleet/fleet.listener';
import {
  selectVehicle,
  selectVehicles,
} from '../../../src/store/fleet/fleet.selectors';
import {fleetChanged} from '../../../src/store/fleet/fleet.slice';
import {signIn as startSignIn} from '../../../src/store/session/session.thunks';
import {getAdmin} from '../../support/admin';
import {buildVehicle} from '../../support/builders';
import {
  createTestDepot,
  serializeVehicle,
  writeServerDocument,
} from '../../support/testDepot';
import {startPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let depot, vehicle, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  [vehicle] = await addVehicles(1, {updatedAt: getPastDate(DAY_MS)});
  phone = await startPhone();
});

const getPastDate = ageMs => new Date(Date.now() - ageMs);
const signIn = async () => phone.signIn(await depot.addUser());
const getVehicle = () => selectVehicle(phone.getState(), vehicle.id);
const getCursorMs = () => phone.getState().fleet.cursorMs;
const updateVehicle = fields =>
  writeServerDocument(`vehicles/${vehicle.id}`, fields);
const waitForBatteryChange = () =>
  phone.waitForState(
    () => getVehicle().batteryPct !== vehicle.batteryPct && getVehicle(),
  );
const waitForEmptyFleet = () =>
  phone.waitForState(state => selectVehicles(state).length === 0);

async function addVehicles(vehicleCount, fields = {}) {
  const {firestore} = getAdmin();
  const {branchId, depotId} = depot;
  const vehicles = Array.from({length: vehicleCount}, () =>
    buildVehicle({branchId, depotId}),
  );
  const batch = firestore.batch();
  for (const addedVehicle of vehicles) {
    batch.set(firestore.doc(`vehicles/${addedVehicle.id}`), {
      ...serializeVehicle(addedVehicle),
      updatedAt: FieldValue.serverTimestamp(),
      ...fields,
    });
  }
  await batch.commit();
  return vehicles;
}

/** Follows the platform contract in docs/data-model.md. */
async function removeVehicle(kind, time = FieldValue.serverTimestamp()) {
  const {firestore} = getAdmin();
  const reference = firestore.doc(`vehicles/${vehicle.id}`);
  const batch = firestore
    .batch()
    .create(firestore.collection('vehicleRemovals').doc(), {
      branchId: depot.branchId,
      depotId: depot.depotId,
      vehicleId: vehicle.id,
      removedAt: time,
    });
  if (kind === 'deleted') {
    batch.delete(reference);
  } else {
    batch.update(reference, {depotId: 'other-depot', updatedAt: time});
  }
  await batch.commit();
}

/** Runs `task` after the server has answered `methodName` and before the store has the answer. */
function interceptResponse(methodName, task) {
  const {vehicles} = phone.getServices().backend;
  const sendRequest = vehicles[methodName];
  jest
    .spyOn(vehicles, methodName)
    .mockImplementationOnce(async (...requestArguments) => {
      const result = await sendRequest(...requestArguments);
      await task();
      return result;
    });
}

async function runSyncCycle(startCycle) {
  const {subscribedAt} = phone.getState().fleet;
  await startCycle();
  await phone.waitForState(({fleet}) => fleet.subscribedAt > subscribedAt);
}

function advanceCursor() {
  return runSyncCycle(() =>
    phone.device.services.clock.advanceTime(MAX_CYCLE_DURATION_MS),
  );
}

/** The server's clock cannot be advanced, so the outage moves the cursor back instead. */
function startOutage(durationMs) {
  phone.disconnect();
  const cursorMs = getCursorMs() - durationMs;
  phone.dispatch(fleetChanged({vehicles: [], removedIds: [], cursorMs}));
}

const endOutage = () => runSyncCycle(phone.reconnect);

describe('the first load', () => {
  it('reads every page', async () => {
    await addVehicles(500, {updatedAt: getPastDate(DAY_MS)});

    await signIn();

    expect(selectVehicles(phone.getState())).toHaveLength(501);
  });

  it('requests no further page once it is abandoned', async () => {
    await addVehicles(500, {updatedAt: getPastDate(DAY_MS)});
    const {vehicles} = phone.getServices().backend;
    const {fetchVehicles} = vehicles;
    const fetchSpy = jest
      .spyOn(vehicles, 'fetchVehicles')
      .mockImplementation((...requestArguments) => {
        const response = fetchVehicles(...requestArguments);
        phone.device.isForeground.set(false);
        return response;
      });
    const {email, password} = await depot.addUser();

    await phone.dispatch(startSignIn(email, password));
    const response = await waitUntil(() => fetchSpy.mock.results[0]?.value);

    expect(response.status).toBe('failed');
  });

  it('keeps a change made after its page was read', async () => {
    interceptResponse('fetchVehicles', () => updateVehicle({batteryPct: 7}));

    await signIn();

    expect(await waitForBatteryChange()).toMatchObject({batteryPct: 7});
  });

  it('drops a vehicle deleted after its page was read', async () => {
    interceptResponse('fetchVehicles', () => removeVehicle('deleted'));

    await signIn();

    expect(await waitForEmptyFleet()).toBe(true);
  });
});

describe('a cursor advance', () => {
  beforeEach(signIn);

  it('delivers a change that the previous listener never received', async () => {
    phone.network.stallConnections();
    const cursorMs = getCursorMs();
    await updateVehicle({batteryPct: 7, updatedAt: new Date(cursorMs + 1)});

    phone.device.services.clock.advanceTime(MAX_CYCLE_DURATION_MS);
    await phone.waitForState(() => getCursorMs() > cursorMs);

    expect(getVehicle().batteryPct).toBe(7);
  });

  it('does not overwrite a live change with an older page', async () => {
    await updateVehicle({updatedAt: new Date(getCursorMs() + 1)});
    interceptResponse('fetchChanges', async () => {
      await updateVehicle({batteryPct: 7});
      await waitForBatteryChange();
    });

    await advanceCursor();

    expect(getVehicle().batteryPct).toBe(7);
  });

  it('keeps the identity of a vehicle that it reads again', async () => {
    await updateVehicle({batteryPct: 7});
    const mirroredVehicle = await waitForBatteryChange();

    await advanceCursor();

    expect(getVehicle()).toBe(mirroredVehicle);
  });

  it('takes its time from the server, not from the phone', async () => {
    phone.device.services.clock.setSkew(HOUR_MS);

    await advanceCursor();

    expect(getCursorMs()).toBeLessThan(Date.now());
  });

  it('happens at the next probe once the listener result is large', async () => {
    const cursorMs = getCursorMs();
    const [{id}] = await addVehicles(MAX_LISTENER_RESULT_COUNT + 1);
    await phone.waitForState(state => selectVehicle(state, id));

    await runSyncCycle(() => phone.dispatch(probeConnection()));

    expect(getCursorMs()).toBeGreaterThan(cursorMs);
  });
});

describe('an outage', () => {
  beforeEach(signIn);

  it('is followed by every page of changes', async () => {
    startOutage(HOUR_MS);
    await updateVehicle({batteryPct: 7, updatedAt: getPastDate(MINUTE_MS)});
    await addVehicles(500, {updatedAt: getPastDate(30 * MINUTE_MS)});

    await endOutage();

    expect(selectVehicles(phone.getState())).toHaveLength(501);
    expect(getVehicle().batteryPct).toBe(7);
  });

  it.each(['deleted', 'moved'])(
    'ends without a vehicle that was %s meanwhile',
    async kind => {
      startOutage(HOUR_MS);
      await removeVehicle(kind, getPastDate(30 * MINUTE_MS));

      await endOutage();

      expect(getVehicle()).toBeUndefined();
    },
  );

  it('ends with a vehicle that left and returned meanwhile', async () => {
    startOutage(HOUR_MS);
    await removeVehicle('moved', getPastDate(30 * MINUTE_MS));
    await updateVehicle({depotId: depot.depotId});

    await endOutage();

    expect(getVehicle()).toBeDefined();
  });

  it('of many hours replaces the mirror, so it needs no removal record', async () => {
    startOutage(MAX_CURSOR_AGE_MS + MINUTE_MS);
    await getAdmin().firestore.doc(`vehicles/${vehicle.id}`).delete();

    await endOutage();

    expect(getVehicle()).toBeUndefined();
  });
});

describe('a future-dated vehicle', () => {
  beforeEach(async () => {
    await updateVehicle({updatedAt: getPastDate(-365 * DAY_MS)});
    await signIn();
    await advanceCursor();
  });

  it('hides no later change of another vehicle', async () => {
    const {id} = await depot.addVehicle();

    expect(
      await phone.waitForState(state => selectVehicle(state, id)),
    ).toMatchObject({id});
  });

  it('accepts its own next change', async () => {
    await updateVehicle({batteryPct: 7});

    expect(await waitForBatteryChange()).toMatchObject({batteryPct: 7});
  });

  it('can be deleted', async () => {
    await removeVehicle('deleted');

    expect(await waitForEmptyFleet()).toBe(true);
  });
});

describe('a live depot', () => {
  beforeEach(signIn);

  it.each(['deleted', 'moved'])('drops a vehicle that is %s', async kind => {
    await removeVehicle(kind);

    expect(await waitForEmptyFleet()).toBe(true);
  });

  it('shows a vehicle again when it returns', async () => {
    await removeVehicle('moved');
    await waitForEmptyFleet();

    await updateVehicle({depotId: depot.depotId});

    expect(await phone.waitForState(getVehicle)).toMatchObject({
      id: vehicle.id,
    });
  });

  it('leaves no vehicle in the SDK cache once the app is in the background', async () => {
    await updateVehicle({batteryPct: 7});
    await waitForBatteryChange();

    phone.device.isForeground.set(false);

    const listenerDb = getFirestore(getApps()[0]);
    const {size} = await getDocsFromCache(collection(listenerDb, 'vehicles'));
    expect(size).toBe(0);
  });

  it('stores only the chunk of a changed vehicle', async () => {
    await phone.flushStorage();
    const setMany = jest.spyOn(phone.device.services.storage, 'setMany');

    await updateVehicle({batteryPct: 7});
    await waitForBatteryChange();
    await phone.flushStorage();

    const keys = setMany.mock.calls.flatMap(([entries]) =>
      Object.keys(entries),
    );
    expect(keys.filter(key => key.includes('/vehicles/'))).toHaveLength(1);
  });
});
