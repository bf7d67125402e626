import {fireEvent, screen} from '@testing-library/react-native';
import {DEPOT_CENTER} from '../../support/builders';
import {pressButton} from '../../support/renderApp';
import {scanCode, startSwap} from '../../support/scanScreens';
import {renderSwapScenario, VEHICLE_CODE} from './swapScenario';

const FINISHED_DATA = {stateId: 'available', tasks: [{status: 'completed'}]};
const UNFINISHED_DATA = {
  stateId: 'needs_swap',
  tasks: [{status: 'in_progress'}],
};

async function renderOpenBay(vehicleOverrides?, addData?) {
  const scenario = await renderSwapScenario(vehicleOverrides, addData);
  await startSwap(VEHICLE_CODE);
  await screen.findByText('Battery bay open');
  return scenario;
}

describe('finishing a swap', () => {
  it('locks an unlocked vehicle once on a double tap', async () => {
    const {lock, readSyncedData} = await renderOpenBay();
    lock.state.isLocked = false;
    const button = screen.getByRole('button', {name: 'Done'});

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Locked');
    expect(lock.state.isLocked).toBe(true);
    expect(lock.executedActions).toEqual(['open_battery', 'lock']);
    expect(await readSyncedData()).toMatchObject(FINISHED_DATA);
  });

  it.each([
    ['the vehicle is marked Damaged', 'damaged', undefined],
    [
      'severe damage is not repaired',
      'needs_swap',
      ({depot, vehicle}) =>
        depot.addDamageReport(vehicle, {
          status: 'approved',
          severity: 'severe',
        }),
    ],
    [
      'a damage report awaits review',
      'needs_swap',
      ({depot, vehicle}) => depot.addDamageReport(vehicle),
    ],
    [
      'another task is open (Cleaning)',
      'needs_swap',
      ({depot, vehicle}) => depot.addTask(vehicle),
    ],
  ])('withholds Available because %s', async (reason, stateId, addData) => {
    const {readSyncedData} = await renderOpenBay({stateId}, addData);

    await pressButton('Done');

    await screen.findByText(`Not set to Available: ${reason}.`);
    expect((await readSyncedData()).stateId).toBe(stateId);
  });

  it('offers the next nearest swap and returns to the scanner', async () => {
    const {pressButtonLater} = await renderOpenBay({}, async ({depot}) => {
      for (const [code, lat] of [
        ['SC-3', 41.95],
        ['SC-2', 41.9],
      ]) {
        const vehicle = await depot.addVehicle({
          code,
          position: {...DEPOT_CENTER, lat},
        });
        await depot.addTask(vehicle, {category: 'battery_swap'});
      }
    });

    await pressButton('Done');
    await screen.findByRole('button', {name: /^Battery swap, SC-2/});
    await pressButtonLater('Scan next vehicle');
    await scanCode('SC-2');

    expect(
      await screen.findByRole('heading', {name: 'SC-2'}),
    ).toBeOnTheScreen();
  });
});

describe('a swap with a Bluetooth failure', () => {
  it('opens the bay on a retry', async () => {
    const {bluetooth} = await renderSwapScenario();
    bluetooth.radioStatus.set('off');
    await startSwap(VEHICLE_CODE);
    await screen.findByText('Bluetooth is off.');
    bluetooth.radioStatus.set('on');

    await pressButton('Retry');

    expect(await screen.findByText('Battery bay open')).toBeOnTheScreen();
  });

  it('stops searching when the user opens the bay by hand', async () => {
    const {bluetooth} = await renderSwapScenario();
    bluetooth.areVehiclesInRange.set(false);
    await startSwap(VEHICLE_CODE);

    await pressButton('Open by hand instead');

    expect(await screen.findByText('Bay not confirmed open')).toBeOnTheScreen();
  });

  it('is finished by hand without claiming that the vehicle is locked', async () => {
    const {bluetooth, readSyncedData} = await renderSwapScenario();
    bluetooth.droppedOperation.set('connect');
    await startSwap(VEHICLE_CODE);

    await pressButton('Finish by hand');

    await screen.findByText('Lock not confirmed');
    expect(screen.queryByText('Locked')).toBeNull();
    expect(await readSyncedData()).toMatchObject(FINISHED_DATA);
  });

  it('stays in progress after a failed lock until a retry succeeds', async () => {
    const {bluetooth, pressButtonLater, readSyncedData} = await renderOpenBay();
    bluetooth.droppedOperation.set('connect');
    await pressButton('Done');
    await screen.findByText(/^Check the lock and the battery bay/);
    expect(await readSyncedData()).toMatchObject(UNFINISHED_DATA);
    bluetooth.droppedOperation.set(null);

    await pressButtonLater('Retry');

    await screen.findByText('Locked');
    expect(await readSyncedData()).toMatchObject(FINISHED_DATA);
  });

  it('stays in progress while the vehicle reports an open bay', async () => {
    const {bluetooth, readSyncedData} = await renderOpenBay();
    bluetooth.areLocksJammed.set(true);

    await pressButton('Done');

    await screen.findByText('The battery bay is still open.');
    expect(await readSyncedData()).toMatchObject(UNFINISHED_DATA);
  });

  it('does not take a double tap on Done as Finish by hand', async () => {
    const {phone, bluetooth, readSyncedData} = await renderOpenBay();
    bluetooth.radioStatus.set('off');
    const doneButton = screen.getByRole('button', {name: 'Done'});
    // Keeps the double-tap interval running, however long the failure takes.
    jest
      .spyOn(phone.device.services.clock, 'startTimer')
      .mockReturnValueOnce(() => {});

    fireEvent.press(doneButton);
    await pressButton('Finish by hand');

    expect(await readSyncedData()).toMatchObject(UNFINISHED_DATA);
  });

  it('can still lock the vehicle after a finish by hand', async () => {
    const {bluetooth, pressButtonLater} = await renderOpenBay();
    bluetooth.droppedOperation.set('connect');
    await pressButton('Done');
    await pressButtonLater('Finish by hand');
    bluetooth.droppedOperation.set(null);

    await pressButton('Lock over Bluetooth');

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });
});
