import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../src/domain/time';
import {VehicleSubsetScreen} from '../../../src/features/home/screens/VehicleSubsetScreen';
import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {addTaskAt, createLocatedDevice} from '../../support/radarScenario';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

async function renderMixedFleet() {
  const depot = await createTestDepot();
  const [, damagedVehicle] = await Promise.all([
    depot.addVehicle({code: 'SC-1', stateId: 'available', batteryPct: null}),
    depot.addVehicle({code: 'SC-2', stateId: 'damaged', batteryPct: 90}),
    depot.addVehicle({code: 'SC-3', stateId: 'needs_swap', batteryPct: 0}),
    depot.addVehicle({code: 'SC-4', stateId: 'retired', batteryPct: 50}),
  ]);
  await depot.addTask(damagedVehicle);
  await renderSignedInApp(await depot.addUser());
}

async function findListedCodes() {
  const codeTexts = await screen.findAllByText(/^SC-\d$/);
  return codeTexts.map(text => text.props.children);
}

describe('the vehicles behind a figure', () => {
  it.each([
    ['Fleet availability', ['SC-3', 'SC-2']],
    ['Average state of charge', ['SC-3', 'SC-4', 'SC-2', 'SC-1']],
    ['Vehicles with open tasks', ['SC-2']],
    ['Service', ['SC-3']],
  ])('%s lists %j', async (label, expectedCodes) => {
    await renderMixedFleet();

    await pressButton(new RegExp(`^${label}`));

    expect(await findListedCodes()).toEqual(expectedCodes);
  });

  it('switches to the available vehicles', async () => {
    await renderMixedFleet();
    await pressButton(/^Fleet availability/);

    await pressControl('checkbox', 'Available 1');

    expect(await findListedCodes()).toEqual(['SC-1']);
  });

  it('opens the preview of a listed vehicle', async () => {
    await renderMixedFleet();
    await pressButton(/^Problem/);

    await pressButton(/^SC-2/);

    expect(
      await screen.findByRole('button', {name: 'Open profile'}),
    ).toBeOnTheScreen();
  });

  it('says that a depot chosen offline has not loaded', async () => {
    const depot = await createTestDepot();
    const {depotId} = await createTestDepot({
      branchId: depot.branchId,
      name: 'West Loop',
    });
    const phone = await renderSignedInApp(await depot.addUser());
    phone.disconnect();
    await phone.dispatch(switchDepot(depotId));

    await pressButton(/^Fleet availability/);

    expect(
      await screen.findByText('This depot is not on your phone yet'),
    ).toBeVisible();
  });

  it('hides the preview when another screen opens above it', async () => {
    await renderMixedFleet();
    await pressButton(/^Problem/);
    await pressButton(/^SC-2/);
    await screen.findByText('Open profile');
    const {navigation} = screen.UNSAFE_getByType(VehicleSubsetScreen).props;

    navigation.navigate('Outbox');
    await screen.findByRole('heading', {name: 'Outbox'});

    expect(
      screen.queryByText('Open profile', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('says when a category has no vehicles', async () => {
    await renderMixedFleet();

    await pressButton('Location, 0 vehicles');

    expect(await screen.findByText('No vehicles here')).toBeVisible();
  });
});

describe('Home', () => {
  it.each([
    ['Map, 4 vehicles', 'Map'],
    ['Open Tasks, 1 open', 'Tasks'],
  ])('"%s" opens the %s tab', async (label, expectedTab) => {
    await renderMixedFleet();

    await pressButton(label);

    expect(await screen.findByRole('tab', {name: expectedTab})).toBeSelected();
  });

  it('opens the outbox from the sync status', async () => {
    await renderMixedFleet();

    await pressButton('Outbox, All synced');

    expect(await screen.findByRole('heading', {name: 'Outbox'})).toBeVisible();
  });

  it('shows the figures of the depot that the user picks', async () => {
    const depot = await createTestDepot();
    const otherDepot = await createTestDepot({
      branchId: depot.branchId,
      name: 'West Loop',
    });
    await otherDepot.addVehicle();
    await renderSignedInApp(await depot.addUser());

    await pressButton(/^Switch depot. River North/);
    await pressControl('radio', 'West Loop');

    expect(await screen.findByText('1 of 1 vehicle')).toBeVisible();
  });

  it.each([
    ['granted', '120 m away'],
    ['blocked', 'No location'],
  ])(
    'with location %s summarizes the radar as "%s"',
    async (status, expectedText) => {
      const depot = await createTestDepot();
      await addTaskAt(depot, {northMeters: 120});
      const device = createLocatedDevice();
      device.services.permissions.statuses.location.set(status);

      await renderSignedInApp(await depot.addUser(), {device});

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('leads a supervisor to the reports that wait for review', async () => {
    const depot = await createTestDepot();
    const vehicle = await depot.addVehicle();
    await depot.addDamageReport(vehicle, {createdAt: Date.now() - 3 * HOUR_MS});
    await depot.addDamageReport(vehicle, {createdAt: Date.now()});
    await depot.addDamageReport(vehicle, {status: 'approved'});
    await renderSignedInApp(await depot.addUser({role: 'supervisor'}));

    await pressButton('Damage review, 2 reports waiting · oldest 3 h');

    expect(
      await screen.findByRole('heading', {name: 'Damage review'}),
    ).toBeVisible();
  });

  it('offers a technician no damage review', async () => {
    await renderMixedFleet();

    await screen.findByText('Fleet by state');

    expect(screen.queryByText('Damage review')).toBeNull();
  });
});
