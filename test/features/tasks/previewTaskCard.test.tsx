import {screen} from '@testing-library/react-native';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {getOpenTaskIds} from '../../support/taskFixtures';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {openVehiclePreview} from '../../support/vehicleScreens';

let depot, vehicle;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle();
});

async function renderPreview() {
  const phone = await renderSignedInApp(await depot.addUser());
  await openVehiclePreview(vehicle.code);
  return phone;
}

describe('the task in the vehicle preview', () => {
  it('completes only the most urgent task for a double tap', async () => {
    await depot.addTask(vehicle, {category: 'cleaning', priority: 'high'});
    const nextTask = await depot.addTask(vehicle, {category: 'repair'});
    const phone = await renderPreview();
    // Without timers, the double-tap interval cannot end on a slow machine.
    jest
      .spyOn(phone.device.services.clock, 'startTimer')
      .mockReturnValue(() => {});

    await pressButton('Complete');
    await screen.findByText('Cleaning completed.');
    await pressButton('Complete');

    expect(getOpenTaskIds(phone)).toEqual([nextTask.id]);
  });

  it('shows a conflict instead of offering Complete again', async () => {
    const task = await depot.addTask(vehicle);
    const phone = await renderPreview();
    phone.disconnect();
    await pressButton('Complete');
    await writeServerDocument(`tasks/${task.id}`, {priority: 'high'});

    phone.reconnect();

    expect(await screen.findByText('High · Conflict')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Complete'})).toBeNull();
  });

  it('names the colleague who has it instead of offering Complete', async () => {
    const colleague = await depot.addUser({displayName: 'Luis Herrera'});
    await depot.addTask(vehicle, {assigneeId: colleague.id});

    await renderPreview();

    expect(screen.getByText('Open · Luis Herrera')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Complete'})).toBeNull();
  });
});
