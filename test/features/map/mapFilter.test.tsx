import {fireEvent, screen} from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {addSpacedVehicles, expectMarkers, openMap} from './mapScreen';

const ALL_MARKER_NAMES = ['CR-0001', 'EB-0001', 'SC-0001'];

let phone;

beforeEach(async () => {
  const depot = await createTestDepot();
  const [, ebike] = await addSpacedVehicles(depot, [
    {code: 'SC-0001', stateId: 'needs_swap', batteryPct: 19},
    {code: 'EB-0001', type: 'ebike', stateId: 'damaged', batteryPct: 20},
    {code: 'CR-0001', type: 'car', batteryPct: null},
    {code: 'SC-0002', batteryPct: 0, position: null},
  ]);
  await depot.addTask(ebike, {category: 'repair'});
  phone = await openMap(depot);
});

describe('map filter', () => {
  it('shows the union of the selected state categories', async () => {
    await pressControl('checkbox', 'Service 1');
    await pressControl('checkbox', 'Problem 1');

    await expectMarkers(['EB-0001', 'SC-0001']);
  });

  it('lists every vehicle under 20%, including one without a position', async () => {
    await pressControl('checkbox', 'Under 20%');
    await pressButton('2 matching');

    expect(await screen.findByRole('button', {name: /^SC-0002/})).toBeVisible();
    expect(screen.getByRole('button', {name: 'Act on all 2'})).toBeVisible();
  });

  it('updates the count as a vehicle type is chosen', async () => {
    await pressButton('Filters');

    await pressControl('checkbox', 'Car');
    await pressButton('Show 1 vehicle');

    await expectMarkers(['CR-0001']);
  });

  it('hides an unknown battery level once the slider leaves its full range', async () => {
    await pressButton('Filters');

    fireEvent(await screen.findByLabelText('max'), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(await screen.findByText('0% to 99%')).toBeVisible();
    await expectMarkers(['EB-0001', 'SC-0001']);
  });

  it('shows the vehicles with an open task of the chosen category', async () => {
    await pressButton('Filters');

    fireEvent(await screen.findByLabelText('Open task'), 'change', {
      value: 'repair',
    });

    await expectMarkers(['EB-0001']);
  });

  it('offers a reset when nothing matches', async () => {
    await pressControl('checkbox', 'Location 0');
    await screen.findByText('No vehicles match');

    await pressButton('Reset filters');

    await expectMarkers(ALL_MARKER_NAMES);
  });

  it('does not restrict the search', async () => {
    await pressControl('checkbox', 'Under 20%');

    await enterText('Search vehicle code', 'cr');

    expect(await screen.findByRole('button', {name: /^CR-0001/})).toBeVisible();
  });

  it('is reset when it hides the marker of an opened search result', async () => {
    await pressControl('checkbox', 'Under 20%');
    await enterText('Search vehicle code', 'cr');

    await pressButton(/^CR-0001/);

    await expectMarkers(['CR-0001']);
  });

  it('explains a map without markers when no match has a position', async () => {
    await pressControl('checkbox', 'Under 20%');
    await pressControl('checkbox', 'Functional 1');

    expect(await screen.findByText('No positions yet')).toBeVisible();
    expect(screen.getByRole('button', {name: '1 matching'})).toBeVisible();
  });

  it('survives a restart', async () => {
    await pressControl('checkbox', 'Under 20%');
    await phone.flushStorage();

    await phone.restart();
    await pressTab('Map');

    await expectMarkers(['SC-0001']);
  });
});
