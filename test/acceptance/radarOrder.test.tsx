import {screen} from '@testing-library/react-native';
import {addTaskAt, renderRadar} from '../support/radarScenario';
import {pressButton} from '../support/renderApp';
import {createTestDepot} from '../support/testDepot';

it('check 5: Radar shows the task 100 m away, and Next the one 500 m away', async () => {
  const depot = await createTestDepot();
  await addTaskAt(depot, {
    eastMeters: 500,
    category: 'repair',
    priority: 'high',
  });
  await addTaskAt(depot, {northMeters: 100, category: 'cleaning'});

  await renderRadar(await depot.addUser());

  expect(await screen.findByText('100 m')).toBeVisible();
  expect(screen.getByText('Cleaning')).toBeVisible();

  await pressButton('Next');

  expect(await screen.findByText('500 m')).toBeVisible();
  expect(screen.getByText('Repair')).toBeVisible();
});
