import {fireEvent, screen} from '@testing-library/react-native';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {selectOpenTasks} from '../../../src/store/tasks/tasks.selectors';
import {getAdmin, readServerDocument} from '../../support/admin';
import {enqueueStateChange} from '../../support/phoneActions';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {scanBatch} from '../../support/scanScreens';
import {createTestDepot} from '../../support/testDepot';
import {pressState} from '../../support/vehicleScreens';

const RENTED = {stateId: 'in_rental', rentalStatus: 'rented'};

/** Opens the bulk screen on the vehicles V-1, V-2 and so on. */
async function renderBulkAction(
  overridesList: object[],
  firstVehicleTask?: object,
) {
  const depot = await createTestDepot();
  const vehicles = await Promise.all(
    overridesList.map((overrides, index) =>
      depot.addVehicle({code: `V-${index + 1}`, ...overrides}),
    ),
  );
  if (firstVehicleTask) {
    await depot.addTask(vehicles[0], firstVehicleTask);
  }
  const phone = await renderSignedInApp(await depot.addUser());
  await scanBatch(vehicles.map(({code}) => code));
  await pressButton(/^Act on/);
  const getStateIds = () =>
    vehicles.map(({id}) => selectVehicle(phone.getState(), id).stateId);
  return {phone, vehicles, getStateIds};
}

async function chooseCategory(label: string) {
  await pressControl('radio', 'Create task');
  await pressControl('radio', label);
}

describe('a bulk state change', () => {
  it('leaves rented vehicles out by default', async () => {
    const {getStateIds} = await renderBulkAction([{type: 'car'}, RENTED]);

    await pressState('In transit');

    await screen.findByText(
      '1 vehicle set to In transit. 1 rented vehicle left out.',
    );
    expect(getStateIds()).toEqual(['in_transit', 'in_rental']);
  });

  it('includes rented vehicles on request', async () => {
    const {getStateIds} = await renderBulkAction([RENTED]);
    await screen.findByText('This vehicle is rented');

    await pressControl('switch', 'Include 1 rented vehicle');
    await pressState('In transit');

    await screen.findByText('1 vehicle set to In transit.');
    expect(getStateIds()).toEqual(['in_transit']);
  });

  it('ignores a second tap on a neighbouring state', async () => {
    const {getStateIds} = await renderBulkAction([{}, {}]);
    const neighbour = await screen.findByRole('radio', {name: 'In storage'});

    await pressState('In transit');
    fireEvent.press(neighbour);

    await screen.findByText('2 vehicles set to In transit.');
    expect(getStateIds()).toEqual(['in_transit', 'in_transit']);
  });

  it('restores each previous state and the scanned list with one Undo', async () => {
    const {getStateIds} = await renderBulkAction([{}, {stateId: 'damaged'}]);
    await pressState('In transit');
    await screen.findByText('No vehicles yet');

    await pressButton('Undo');

    await screen.findByText('2 vehicles scanned');
    expect(getStateIds()).toEqual(['available', 'damaged']);
  });

  it('does not undo a vehicle whose state has changed since', async () => {
    const {phone, vehicles, getStateIds} = await renderBulkAction([{}, {}]);
    await pressState('In transit');
    await enqueueStateChange(phone, vehicles[1], 'stolen');

    await pressButton('Undo');

    await screen.findByText('Not undone for 1 vehicle that has changed since.');
    expect(getStateIds()).toEqual(['available', 'stolen']);
  });

  it('can be repeated after a failed save', async () => {
    const {phone} = await renderBulkAction([{}]);
    phone.device.isDiskFull.set(true);
    await pressState('In transit');
    await screen.findByText(/storage is full/);
    phone.device.isDiskFull.set(false);

    await pressState('In transit');

    expect(
      await screen.findByText('1 vehicle set to In transit.'),
    ).toBeOnTheScreen();
  });

  it('names the vehicles of a partial failure', async () => {
    const {phone, vehicles} = await renderBulkAction([{}, {}]);
    phone.disconnect();
    await pressState('In transit');
    await getAdmin().firestore.doc(`vehicles/${vehicles[1].id}`).delete();

    phone.reconnect();

    await screen.findByText(/^V-2: not saved/);
    await phone.waitUntilSent();
    expect(
      await readServerDocument(`vehicles/${vehicles[0].id}`),
    ).toMatchObject({stateId: 'in_transit'});
  });
});

describe('bulk task creation', () => {
  it('names the vehicles that it skips, and why', async () => {
    await renderBulkAction([{}, {type: 'car'}], {category: 'battery_swap'});

    await chooseCategory('Battery swap');

    await screen.findByText('Skipping 1 that already has this task: V-1');
    expect(
      screen.getByText('Skipping 1 without a swappable battery: V-2'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'No tasks to create'}),
    ).toBeDisabled();
  });

  it('creates one task per vehicle on a double tap', async () => {
    const {phone} = await renderBulkAction([{}, {type: 'car'}]);
    await chooseCategory('Cleaning');
    await enterText('Note', 'After the storm');
    const button = await screen.findByRole('button', {name: 'Create 2 tasks'});

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('No vehicles yet');
    const expectedTask = {
      category: 'cleaning',
      assigneeId: null,
      note: 'After the storm',
    };
    expect(selectOpenTasks(phone.getState())).toMatchObject([
      expectedTask,
      expectedTask,
    ]);
  });

  it('asks before discarding a typed note, and keeps the scanned list', async () => {
    await renderBulkAction([{}]);
    await chooseCategory('Cleaning');
    await enterText('Note', 'After the storm');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('1 vehicle scanned')).toBeOnTheScreen();
  });
});

describe('a list of more than 200 vehicles', () => {
  let phone;

  beforeEach(async () => {
    const depot = await createTestDepot();
    await Promise.all(Array.from({length: 202}, () => depot.addVehicle()));
    phone = await renderSignedInApp(await depot.addUser());
    phone.disconnect();
    await pressTab('Map');
    await pressButton('202 in view');
    await pressButton('Act on all 202');
  });

  it('offers the remaining tasks after the first batch', async () => {
    await pressControl('radio', 'Cleaning');

    await pressButton('Create 200 of 202 tasks');

    await screen.findByRole('button', {name: 'Create 2 tasks'});
    expect(selectOpenTasks(phone.getState())).toHaveLength(200);
  });

  it('explains why it offers no state', async () => {
    await pressControl('radio', 'Set state');

    expect(
      await screen.findByText('Too many for one state change'),
    ).toBeVisible();
  });
});
