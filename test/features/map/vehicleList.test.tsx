import {screen} from '@testing-library/react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {fleetChanged} from '../../../src/store/fleet/fleet.slice';
import {pressButton, pressControl} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {addSpacedVehicles, openMap} from './mapScreen';

let phone, vehicles;

beforeEach(async () => {
  const depot = await createTestDepot();
  vehicles = await addSpacedVehicles(depot, [
    {code: 'SC-0001'},
    {code: 'SC-0002'},
    {code: 'SC-0003'},
    {code: 'SC-0004', position: null},
  ]);
  phone = await openMap(depot);
  await pressButton('3 in view');
});

describe('vehicle list', () => {
  it('includes a vehicle without a position under "Whole depot"', async () => {
    await pressControl('radio', 'Whole depot · 4');

    expect(await screen.findByRole('button', {name: /^SC-0004/})).toBeVisible();
  });

  it('offers an action on the selected vehicles', async () => {
    await pressButton('Select');

    await pressButton('Select all');
    await pressControl('checkbox', /^SC-0002/);

    expect(
      await screen.findByRole('button', {name: 'Act on 2 vehicles'}),
    ).toBeEnabled();
  });

  it('marks the row of a vehicle that left the depot', async () => {
    phone.disconnect();

    phone.dispatch(fleetChanged({vehicles: [], removedIds: [vehicles[0].id]}));

    expect(await screen.findByText('No longer in this depot')).toBeVisible();
  });
});

describe('the preview of a listed vehicle', () => {
  beforeEach(async () => {
    await pressControl('radio', 'Whole depot · 4');
    await pressButton(/^SC-0004/);
    await screen.findByRole('button', {name: 'Open profile'});
  });

  it('replaces the list in the same native modal', () => {
    expect(screen.UNSAFE_getAllByType(RBSheet)).toHaveLength(1);
    expect(screen.queryByRole('button', {name: 'Select'})).toBeNull();
  });

  it('returns to the list and its scope from the profile', async () => {
    await pressButton('Open profile');

    await pressButton('Back');

    expect(
      await screen.findByRole('radio', {name: 'Whole depot · 4'}),
    ).toBeChecked();
  });

  it('returns to the list and its scope when closed', async () => {
    await pressButton('Hide preview');

    expect(
      await screen.findByRole('radio', {name: 'Whole depot · 4'}),
    ).toBeChecked();
  });
});
