import {grantOperatorAccess} from '../../../scripts/admin/operatorAccess';
import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {DIRECTORY_REFRESH_INTERVAL_MS} from '../../../src/store/directory/directory.listener';
import {
  selectActiveDepotId,
  selectDepot,
} from '../../../src/store/directory/directory.selectors';
import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {selectVehicles} from '../../../src/store/fleet/fleet.selectors';
import {getAdmin} from '../../support/admin';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let activeDepot, inactiveDepot, user, phone;

async function listMirroredDepotIds() {
  await phone.flushStorage();
  const keys = await phone.device.services.storage.getAllKeys();
  return [
    ...new Set(keys.flatMap(key => key.match(/mirrors\/([^/]+)/)?.[1] ?? [])),
  ];
}

function waitForRemoval({depotId}) {
  return phone.waitForState(
    state =>
      !selectDepot(state, depotId) && selectActiveDepotId(state) !== depotId,
  );
}

async function deleteDepot(depot) {
  await getAdmin().firestore.doc(`depots/${depot.depotId}`).delete();
  phone.device.services.clock.advanceTime(DIRECTORY_REFRESH_INTERVAL_MS);
  await waitForRemoval(depot);
}

beforeEach(async () => {
  inactiveDepot = await createTestDepot({name: 'Airport'});
  activeDepot = await createTestDepot({
    name: 'Beach',
    branchId: inactiveDepot.branchId,
  });
  await activeDepot.addVehicle();
  user = await activeDepot.addUser();
  phone = await startSignedInPhone(user);
  await phone.dispatch(switchDepot(activeDepot.depotId));
  await phone.waitUntilLive();
  await phone.flushStorage();
});

describe('deleting the active depot', () => {
  beforeEach(() => deleteDepot(activeDepot));

  it('opens another depot and tells the user', () => {
    expect(selectActiveDepotId(phone.getState())).toBe(inactiveDepot.depotId);
    expect(selectAlerts(phone.getState())).toEqual([
      {kind: 'depotUnavailable'},
    ]);
  });

  it('erases its mirror', async () => {
    expect(await listMirroredDepotIds()).toEqual([inactiveDepot.depotId]);
  });
});

describe('deleting an inactive depot', () => {
  it('erases its mirror', async () => {
    await deleteDepot(inactiveDepot);

    expect(await listMirroredDepotIds()).toEqual([activeDepot.depotId]);
  });
});

describe('removing the branch while the directory cannot be loaded', () => {
  beforeEach(async () => {
    phone.network.setFaultRule(url => url.includes(':runQuery') && 'drop');
    await grantOperatorAccess(getAdmin(), {
      email: user.email,
      displayName: user.displayName,
      role: user.role,
      branchIds: [(await createTestDepot()).branchId],
    });
    await waitForRemoval(activeDepot);
  });

  it('closes its fleet', () => {
    expect(selectVehicles(phone.getState())).toEqual([]);
  });

  it('erases the mirrors of its depots', async () => {
    expect(await listMirroredDepotIds()).toEqual([]);
  });
});
