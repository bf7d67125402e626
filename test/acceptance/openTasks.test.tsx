import {screen} from '@testing-library/react-native';
import {readServerDocument} from '../support/admin';
import {pressButton} from '../support/renderApp';
import {getTaskRowLabels, renderOpenTasks} from '../support/taskScreens';
import {createTestDepot} from '../support/testDepot';

it('check 4: a task that was just completed is absent from Open Tasks', async () => {
  const depot = await createTestDepot();
  const vehicle = await depot.addVehicle();
  const task = await depot.addTask(vehicle, {category: 'cleaning'});
  await depot.addTask(vehicle, {category: 'repair'});
  const phone = await renderOpenTasks(await depot.addUser());
  await pressButton(/^Cleaning, SC-1042/);

  await pressButton('Complete');
  await screen.findByRole('heading', {name: 'Open Tasks'});

  expect(getTaskRowLabels()).toEqual([expect.stringMatching(/^Repair/)]);
  await phone.waitUntilSent();
  expect((await readServerDocument(`tasks/${task.id}`)).status).toBe(
    'completed',
  );
});
