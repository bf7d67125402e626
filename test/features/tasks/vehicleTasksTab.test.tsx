import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/renderApp';
import {openVehicleTasksTab, renderOpenTasks} from '../../support/taskScreens';
import {createTestDepot} from '../../support/testDepot';

let phone;

beforeEach(async () => {
  const depot = await createTestDepot();
  const user = await depot.addUser();
  const vehicle = await depot.addVehicle();
  await depot.addTask(vehicle, {category: 'cleaning'});
  await depot.addTask(vehicle, {
    category: 'repair',
    status: 'completed',
    assigneeId: user.id,
    completedAt: Date.now(),
    completionNote: 'Replaced the fender',
  });
  phone = await renderOpenTasks(user);
});

const findRow = name => screen.findByRole('button', {name});

describe('the profile’s Tasks tab', () => {
  it('opens a closed task with its completion note', async () => {
    await openVehicleTasksTab();

    await pressButton(/^Repair, Sam Rivera, .*Completed$/);

    expect(await screen.findByText('Completed by')).toBeVisible();
    expect(screen.getByText('Replaced the fender')).toBeVisible();
  });

  it('shows a task completed offline as waiting to sync, then as completed', async () => {
    phone.disconnect();
    await openVehicleTasksTab();
    await pressButton(/^Cleaning, unassigned/);

    await pressButton('Complete');
    expect(
      await findRow(/^Cleaning, .*Completed, Waiting to sync$/),
    ).toBeVisible();
    phone.reconnect();
    await phone.waitForState(state => state.outbox.length === 0);

    expect(await findRow(/^Cleaning, .*Completed$/)).toBeVisible();
    expect(await findRow(/^Repair, .*Completed$/)).toBeVisible();
  });
});
