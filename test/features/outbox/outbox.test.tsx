import {screen} from '@testing-library/react-native';
import {setVehicleStates} from '../../../src/store/fleet/fleet.thunks';
import {selectVehicles} from '../../../src/store/fleet/fleet.selectors';
import {updateTask} from '../../../src/store/tasks/tasks.thunks';
import {getAdmin, readServerDocument} from '../../support/admin';
import {exhaustAttempts} from '../../support/exhaustAttempts';
import {UNAVAILABLE} from '../../support/networkProxy';
import {enqueueStateChange, enqueueTask} from '../../support/phoneActions';
import {
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';

let depot, vehicle, task, phone;

const deleteVehicle = ({id}) =>
  getAdmin().firestore.doc(`vehicles/${id}`).delete();

async function sendConflictingStart(serverChanges) {
  phone.disconnect();
  await phone.dispatch(updateTask(task.id, {type: 'start'}));
  await writeServerDocument(`tasks/${task.id}`, serverChanges);
  phone.reconnect();
}

async function causeConflict(serverChanges) {
  await sendConflictingStart(serverChanges);
  await screen.findByText('Conflict');
}

async function causeBulkRefusal(refusedCodes) {
  const refusedVehicles = await Promise.all(
    refusedCodes.map(code => depot.addVehicle({code})),
  );
  const vehicles = [vehicle, ...refusedVehicles];
  await phone.waitForState(
    state => selectVehicles(state).length === vehicles.length,
  );
  phone.disconnect();
  await phone.dispatch(
    setVehicleStates(
      vehicles.map(({id}) => ({vehicleId: id, stateId: 'in_transit'})),
    ),
  );
  await Promise.all(refusedVehicles.map(deleteVehicle));
  phone.reconnect();
}

async function causeRefusal() {
  phone.disconnect();
  await enqueueTask(phone, vehicle, {note: 'Behind the blue gate'});
  await deleteVehicle(vehicle);
  phone.reconnect();
  await screen.findByText('Refused');
}

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({code: 'SC-1'});
  task = await depot.addTask(vehicle);
  phone = await renderSignedInApp(await depot.addUser());
  await pressTab('Settings');
  await pressButton(/^Outbox/);
});

describe('outbox screen', () => {
  it('says that there is nothing to send', async () => {
    expect(await screen.findByText('Nothing to send')).toBeVisible();
  });

  it('lists a change made offline', async () => {
    phone.disconnect();

    await enqueueStateChange(phone, vehicle, 'in_workshop');

    expect(await screen.findByText('Set to In workshop')).toBeVisible();
  });

  it('sends a failed item on Retry', async () => {
    phone.network.setFaultRule(url => url.includes(':commit') && UNAVAILABLE);
    await enqueueStateChange(phone, vehicle, 'in_workshop');
    await exhaustAttempts(phone);
    phone.network.setFaultRule(null);

    await pressButton('Retry');
    await phone.waitUntilSent();

    expect(await readServerDocument(`vehicles/${vehicle.id}`)).toMatchObject({
      stateId: 'in_workshop',
    });
  });

  it('applies a conflicting item on Reapply', async () => {
    await causeConflict({priority: 'high'});

    await pressButton('Reapply');
    await phone.waitUntilSent();

    expect(await readServerDocument(`tasks/${task.id}`)).toMatchObject({
      status: 'in_progress',
      priority: 'high',
    });
  });

  it('does not offer Reapply for a cancelled task', async () => {
    await causeConflict({status: 'cancelled'});

    expect(screen.queryByRole('button', {name: 'Reapply'})).toBeNull();
  });

  it('keeps the text of a refused item', async () => {
    await causeRefusal();

    expect(screen.getByText('Behind the blue gate')).toBeVisible();
  });

  it('discards an item with text after a confirmation', async () => {
    await causeRefusal();

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Nothing to send')).toBeVisible();
  });
});

describe('alerts', () => {
  it('says that an action was not saved on a full disk', async () => {
    phone.device.isDiskFull.set(true);

    await enqueueStateChange(phone, vehicle, 'in_workshop');

    expect(
      await screen.findByRole('alert', {
        name: /^Not saved: this phone’s storage is full/,
      }),
    ).toBeVisible();
  });

  it('names every refused vehicle of a bulk change in one toast', async () => {
    await causeBulkRefusal(['SC-2', 'SC-3']);

    expect(
      await screen.findByRole('alert', {name: /^SC-2, SC-3: not saved/}),
    ).toBeVisible();
  });

  it('lists the refused vehicles that do not fit in the toast', async () => {
    await causeBulkRefusal(['SC-2', 'SC-3', 'SC-4', 'SC-5', 'SC-6']);

    await pressButton('Review');

    expect(
      await screen.findAllByRole('button', {name: /^SC-\d, Set to In transit/}),
    ).toHaveLength(5);
  });

  it('offers no Review action while the outbox is open', async () => {
    await causeConflict({priority: 'high'});

    await screen.findByRole('alert', {name: /^SC-1: not saved/});

    expect(screen.queryByRole('button', {name: 'Review'})).toBeNull();
  });

  it('opens the outbox from the toast of a conflict', async () => {
    await pressButton('Back');
    await sendConflictingStart({priority: 'high'});

    await pressButton('Review');

    expect(await screen.findByText('Conflict')).toBeVisible();
  });
});
