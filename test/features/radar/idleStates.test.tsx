import {screen} from '@testing-library/react-native';
import {taskFiltersChanged} from '../../../src/store/tasks/taskFilters.slice';
import {
  addTaskAt,
  createLocatedDevice,
  renderRadar,
} from '../../support/radarScenario';
import {pressButton} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

async function renderOneTarget(configureServices = _services => {}) {
  const depot = await createTestDepot();
  await addTaskAt(depot, {northMeters: 100});
  const device = createLocatedDevice();
  configureServices(device.services);
  return renderRadar(await depot.addUser(), device);
}

describe('radar without a target', () => {
  it('explains a blocked permission and opens the app’s settings', async () => {
    const {device} = await renderOneTarget(({permissions}) =>
      permissions.statuses.location.set('blocked'),
    );
    await screen.findByText('The radar needs your location');

    await pressButton('Open Settings');

    expect(device.services.permissions.openedSettingsPages).toEqual(['app']);
  });

  it('starts once the user allows location', async () => {
    await renderOneTarget(({permissions}) =>
      permissions.statuses.location.set('requestable'),
    );

    await pressButton('Allow location');

    expect(await screen.findByText('100 m')).toBeVisible();
  });

  it('opens the location settings when location services are off', async () => {
    const {device} = await renderOneTarget(({location}) =>
      location.update.set({status: 'servicesOff'}),
    );
    await screen.findByText('Location is switched off');

    await pressButton('Open Settings');

    expect(device.services.permissions.openedSettingsPages).toEqual([
      'location',
    ]);
  });

  it('waits for a fix', async () => {
    await renderOneTarget(({location}) =>
      location.update.set({status: 'searching'}),
    );

    expect(await screen.findByText('Finding your position…')).toBeVisible();
  });

  it('offers to clear filters that match nothing', async () => {
    const phone = await renderOneTarget();
    phone.dispatch(taskFiltersChanged({isMineOnly: true}));
    await screen.findByText('No task matches your filters');

    await pressButton('Clear filters');

    expect(await screen.findByText('100 m')).toBeVisible();
  });

  it('ignores completed and cancelled tasks', async () => {
    const depot = await createTestDepot();
    await addTaskAt(depot, {northMeters: 100, status: 'completed'});
    await addTaskAt(depot, {northMeters: 200, status: 'cancelled'});

    await renderRadar(await depot.addUser());

    expect(await screen.findByText('No open tasks.')).toBeVisible();
  });

  it('field case 1: does not point to a vehicle without a position', async () => {
    const depot = await createTestDepot();
    await depot.addTask(await depot.addVehicle({position: {lat: 0, lng: 0}}));
    await depot.addTask(await depot.addVehicle({position: null}));

    await renderRadar(await depot.addUser());

    expect(await screen.findByText('Nothing to point to')).toBeVisible();
  });
});
