import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/renderApp';
import {createTestDepot} from '../support/testDepot';

it('check 3: 6 available vehicles of 10, with 1 retired, show 66.7% on Home', async () => {
  const depot = await createTestDepot();
  const stateIds = [
    ...Array(4).fill('available'),
    'in_rental',
    'low_battery_ok',
    'needs_swap',
    'damaged',
    'reserved_ops',
    'retired',
  ];
  await Promise.all(stateIds.map(stateId => depot.addVehicle({stateId})));

  await renderSignedInApp(await depot.addUser());

  expect(await screen.findByText('66.7%')).toBeVisible();
  expect(screen.getByText('6 of 9 vehicles')).toBeVisible();
});
