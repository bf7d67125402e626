import {screen} from '@testing-library/react-native';
import {RESCAN_DELAY_MS} from '../../../src/features/scan/createFrameFilter';
import {pressButton} from '../../support/renderApp';
import {scanCode, startSwap} from '../../support/scanScreens';
import {writeServerDocument} from '../../support/testDepot';
import {renderSwapScenario, VEHICLE_CODE} from './swapScenario';

describe('starting a swap', () => {
  it('claims the existing task and opens the bay', async () => {
    const {user, lock, readSyncedData} = await renderSwapScenario(
      {},
      ({depot, vehicle}) =>
        depot.addTask(vehicle, {category: 'battery_swap', note: 'By the rack'}),
    );

    await startSwap(VEHICLE_CODE);

    await screen.findByText('Battery bay open');
    expect(screen.getByText('By the rack')).toBeOnTheScreen();
    expect(lock.state.isBatteryBayOpen).toBe(true);
    expect((await readSyncedData()).tasks).toMatchObject([
      {status: 'in_progress', assigneeId: user.id},
    ]);
  });

  it('resumes the same task when it is opened again', async () => {
    const {phone, readSyncedData} = await renderSwapScenario();
    await startSwap(VEHICLE_CODE);
    await screen.findByText('Battery bay open');
    await pressButton('Close');
    phone.device.services.clock.advanceTime(RESCAN_DELAY_MS);

    await scanCode(VEHICLE_CODE);
    await pressButton('Continue swap');
    await pressButton('Done');

    await screen.findByText('Swap completed');
    expect((await readSyncedData()).tasks).toMatchObject([
      {status: 'completed'},
    ]);
  });

  it('explains a colleague’s task instead of duplicating it', async () => {
    const {lock, readSyncedData} = await renderSwapScenario(
      {},
      async ({depot, vehicle}) => {
        const colleague = await depot.addUser({displayName: 'Luis Herrera'});
        await depot.addTask(vehicle, {
          category: 'battery_swap',
          assigneeId: colleague.id,
        });
      },
    );

    await startSwap(VEHICLE_CODE);

    await screen.findByText('Assigned to Luis Herrera');
    expect((await readSyncedData()).tasks).toMatchObject([{status: 'open'}]);
    expect(lock.executedActions).toEqual([]);
  });

  it('does nothing to a rented vehicle until the user confirms', async () => {
    const {lock, readSyncedData} = await renderSwapScenario({
      rentalStatus: 'rented',
    });
    await startSwap(VEHICLE_CODE);
    await screen.findByText('This vehicle is rented');
    expect((await readSyncedData()).tasks).toEqual([]);
    expect(lock.executedActions).toEqual([]);

    await pressButton('Swap anyway');

    expect(await screen.findByText('Battery bay open')).toBeOnTheScreen();
  });

  it('keeps the bay closed until the task is saved', async () => {
    const {phone, lock} = await renderSwapScenario();
    phone.device.isDiskFull.set(true);
    await startSwap(VEHICLE_CODE);
    await screen.findByText('Swap not started');
    expect(lock.executedActions).toEqual([]);
    phone.device.isDiskFull.set(false);

    await pressButton('Start swap');

    expect(await screen.findByText('Battery bay open')).toBeOnTheScreen();
  });

  it('offers the lock when the task is cancelled during the swap', async () => {
    const {readSyncedData} = await renderSwapScenario();
    await startSwap(VEHICLE_CODE);
    await screen.findByText('Battery bay open');
    const [task] = (await readSyncedData()).tasks;

    await writeServerDocument(`tasks/${task.id}`, {status: 'cancelled'});

    await screen.findByText('This swap is no longer yours');
    expect(
      screen.getByRole('button', {name: 'Lock / Unlock'}),
    ).toBeOnTheScreen();
  });
});
