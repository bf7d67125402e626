import {fireEvent, screen} from '@testing-library/react-native';
import {selectIsOffline} from '../../src/store/connection/connection.slice';
import {readServerDocument, readVehicleDocuments} from '../support/admin';
import {waitForKeys} from '../support/lockScenario';
import {
  pressButton,
  pressControl,
  pressTab,
  renderSignedInApp,
} from '../support/renderApp';
import {scanBatch, scanCode} from '../support/scanScreens';
import {selectOption} from '../support/selectOption';
import {createTestDepot} from '../support/testDepot';

const pressSpy = jest.spyOn(fireEvent, 'press');
const getTapCount = () => pressSpy.mock.calls.length;

/** Renders Home in airplane mode, and counts every press from then on. */
async function renderOfflineApp(user) {
  const phone = await renderSignedInApp(user);
  await waitForKeys(phone);
  phone.disconnect();
  await phone.waitForState(selectIsOffline);
  await screen.findByRole('tab', {name: 'Home', selected: true});
  pressSpy.mockClear();
  return phone;
}

async function syncPhone(phone) {
  phone.reconnect();
  await phone.waitUntilSent();
}

function readServerStateIds(vehicles) {
  return Promise.all(
    vehicles.map(
      async ({id}) => (await readServerDocument(`vehicles/${id}`)).stateId,
    ),
  );
}

async function renderStackedScooters() {
  const depot = await createTestDepot();
  const scooters = await Promise.all(
    Array.from({length: 10}, (_, index) =>
      depot.addVehicle({code: `SC-150${index}`}),
    ),
  );
  return {scooters, phone: await renderOfflineApp(await depot.addUser())};
}

async function selectFromCluster() {
  await pressTab('Map');
  await pressButton(/^10 vehicles/);
  await pressButton('Act on all 10');
}

async function selectByScanning(scooters) {
  await scanBatch(scooters.map(({code}) => code));
  await pressButton('Act on 10 vehicles');
}

describe('tap counts from Home, offline', () => {
  it.each(['scooter', 'ebike', 'moped'])(
    'swaps a battery in 3 taps: %s',
    async type => {
      const depot = await createTestDepot();
      const user = await depot.addUser();
      const vehicle = await depot.addVehicle({
        type,
        stateId: 'needs_swap',
        batteryPct: 9,
      });
      const phone = await renderOfflineApp(user);

      await pressTab('Scan');
      await scanCode(`https://ride.example/v/${vehicle.code}`);
      await pressButton('Start swap');
      await pressButton('Done');
      await screen.findByText('Swap completed');
      await syncPhone(phone);

      const lock = phone.device.services.bluetooth.getLock(vehicle.bleId);
      const lockEvents = await readVehicleDocuments('lockEvents', vehicle.id);
      expect(getTapCount()).toBe(3);
      expect(lock.executedActions).toEqual(['open_battery', 'lock']);
      expect(await readServerStateIds([vehicle])).toEqual(['available']);
      expect(await readVehicleDocuments('tasks', vehicle.id)).toMatchObject([
        {category: 'battery_swap', status: 'completed', assigneeId: user.id},
      ]);
      expect(
        lockEvents.map(({action, result}) => `${action} ${result}`).sort(),
      ).toEqual(['lock ok', 'open_battery ok']);
    },
  );

  it.each([
    ['from their cluster', selectFromCluster],
    ['by continuous scanning', selectByScanning],
  ])(
    'sets the state of ten stacked scooters in at most 5 taps %s',
    async (_method, selectScooters) => {
      const {scooters, phone} = await renderStackedScooters();

      await selectScooters(scooters);
      await pressControl('radio', 'In transit');
      await screen.findByText('10 vehicles set to In transit.');
      await syncPhone(phone);

      expect(getTapCount()).toBeLessThanOrEqual(5);
      expect(await readServerStateIds(scooters)).toEqual(
        Array(10).fill('in_transit'),
      );
    },
  );

  it('undoes the change of all ten scooters in one tap', async () => {
    const {scooters, phone} = await renderStackedScooters();
    await selectFromCluster();
    await pressControl('radio', 'In transit');

    await pressButton('Undo');
    await screen.findByText('10 vehicles are back to their previous states.');
    await syncPhone(phone);

    expect(await readServerStateIds(scooters)).toEqual(
      Array(10).fill('available'),
    );
    expect(
      await readVehicleDocuments('stateChanges', scooters[0].id),
    ).toHaveLength(2);
  });

  it('creates and assigns swaps for every vehicle under 20% in at most 10 taps', async () => {
    const depot = await createTestDepot();
    const technician = await depot.addUser({displayName: 'Maya Okafor'});
    const vehicles = await Promise.all([
      depot.addVehicle({code: 'SC-1', batteryPct: 19}),
      depot.addVehicle({
        code: 'EB-2',
        batteryPct: 0,
        type: 'ebike',
        position: null,
      }),
      depot.addVehicle({code: 'MP-3', batteryPct: 7, type: 'moped'}),
      depot.addVehicle({code: 'SC-4', batteryPct: 5}),
      depot.addVehicle({code: 'CR-5', batteryPct: 5, type: 'car'}),
      depot.addVehicle({code: 'SC-6', batteryPct: 20}),
    ]);
    const existingTask = await depot.addTask(vehicles[3], {
      category: 'battery_swap',
    });
    const phone = await renderOfflineApp(
      await depot.addUser({role: 'supervisor'}),
    );

    await pressTab('Map');
    await pressControl('checkbox', /^Under 20%/);
    await pressButton('5 matching');
    await pressButton('Act on all 5');
    await pressControl('radio', 'Create task');
    await pressControl('radio', 'Battery swap');
    await selectOption('Assignee', 'Maya Okafor');
    await pressButton('Create 3 tasks');
    await screen.findByText(
      '3 tasks assigned to Maya Okafor. 2 vehicles skipped.',
    );
    await syncPhone(phone);

    const newTask = {
      category: 'battery_swap',
      status: 'open',
      assigneeId: technician.id,
    };
    expect(getTapCount()).toBeLessThanOrEqual(10);
    expect(
      await Promise.all(
        vehicles.map(({id}) => readVehicleDocuments('tasks', id)),
      ),
    ).toMatchObject([
      [newTask],
      [newTask],
      [newTask],
      [{id: existingTask.id}],
      [],
      [],
    ]);
  });
});
