import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from '../../support/renderApp';
import {openVehicleTasksTab, renderOpenTasks} from '../../support/taskScreens';
import {createTestDepot} from '../../support/testDepot';

let depot, vehicle, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  const user = await depot.addUser();
  vehicle = await depot.addVehicle();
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
  it('opens a closed task that it has listed, even offline', async () => {
    await openVehicleTasksTab();
    await findRow(/^Repair/);
    phone.disconnect();

    await pressButton(/^Repair, Sam Rivera, .*Completed$/);

    expect(await screen.findByText('Completed by')).toBeVisible();
    expect(screen.getByText('Replaced the fender')).toBeVisible();
  });

  it('loads the next page of closed tasks on request', async () => {
    await Promise.all(
      Array.from({length: 20}, () =>
        depot.addTask(vehicle, {category: 'search', status: 'cancelled'}),
      ),
    );
    await openVehicleTasksTab();

    await pressButton('Show earlier tasks');
    fireEvent.scroll(screen.getByText('Closed'), {
      nativeEvent: {contentOffset: {x: 0, y: 1600}},
    });

    expect(await findRow(/^Repair/)).toBeVisible();
  });

  it('shows a task completed offline as waiting to sync, then as completed', async () => {
    phone.disconnect();
    await openVehicleTasksTab();
    await pressButton(/^Cleaning, .*unassigned/);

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
