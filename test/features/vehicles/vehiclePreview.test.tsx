import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../src/domain/time';
import {readVehicleDocuments} from '../../support/admin';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {
  findVehicleStatus,
  openVehiclePreview,
  pressState,
} from '../../support/vehicleScreens';

async function renderPreview(overrides = {}) {
  const depot = await createTestDepot();
  const vehicle = await depot.addVehicle({code: 'SC-1042', ...overrides});
  const phone = await renderSignedInApp(await depot.addUser());
  await openVehiclePreview(vehicle.code);
  return {depot, vehicle, phone};
}

const getStateLabels = () =>
  screen.getAllByRole('radio').map(({props}) => props.accessibilityLabel);

describe('the vehicle preview', () => {
  it('shows the type, state, battery, charge and rental status', async () => {
    await renderPreview({
      type: 'moped',
      stateId: 'needs_swap',
      batteryPct: 0,
      chargeStatus: 'charging',
      rentalStatus: 'reserved',
    });

    expect(screen.getByText(/^Moped · seen /)).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent('Needs swap');
    expect(screen.getByLabelText('Battery, 0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Charge, Charging')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rental, Reserved')).toBeOnTheScreen();
    expect(screen.queryByText(/It may have moved/)).toBeNull();
  });

  it('says that a car has no battery reading', async () => {
    await renderPreview({type: 'car', batteryPct: null});

    expect(screen.getByLabelText('Battery, No reading')).toBeOnTheScreen();
  });

  it('field case 6: says that the position is 6 h old although the vehicle was just updated', async () => {
    await renderPreview({lastSeenAt: Date.now() - 6 * HOUR_MS});

    expect(screen.getByText(/^Position is 6\sh old/)).toBeOnTheScreen();
  });

  it('explains a missing position and disables Navigate', async () => {
    await renderPreview({position: {lat: 0, lng: 0}});

    expect(
      screen.getByText('No position. This vehicle is not on the map.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Navigate'})).toBeDisabled();
  });

  it('sets a likely state with one tap', async () => {
    const {phone, vehicle} = await renderPreview({stateId: 'needs_swap'});

    await pressState('In transit');
    await findVehicleStatus('In transit');
    await phone.waitUntilSent();

    expect(
      await readVehicleDocuments('stateChanges', vehicle.id),
    ).toMatchObject([{fromStateId: 'needs_swap', toStateId: 'in_transit'}]);
  });

  it('keeps the positions of the likely states after a tap', async () => {
    await renderPreview({stateId: 'needs_swap'});

    await pressState('In transit');
    await findVehicleStatus('In transit');

    expect(getStateLabels()).toEqual(['Available', 'In transit', 'Damaged']);
    expect(screen.getByRole('radio', {name: 'In transit'})).toBeChecked();
  });

  it('closes and opens the Damage tab from the unrepaired damage warning', async () => {
    const {depot, vehicle} = await renderPreview();
    await depot.addDamageReport(vehicle);

    await pressButton('1 unrepaired damage report');

    expect(await screen.findByRole('tab', {name: 'Damage'})).toBeSelected();
    expect(
      screen.queryByText('Open profile', {includeHiddenElements: true}),
    ).toBeNull();
  });
});

describe('Navigate', () => {
  it('opens the maps app at the vehicle', async () => {
    const position = {lat: 41.9, lng: -87.63};
    const {phone} = await renderPreview({position});

    await pressButton('Navigate');

    expect(phone.device.openedDestinations.get()).toEqual([position]);
  });

  it('shows an error when the phone has no maps app', async () => {
    const {phone} = await renderPreview();
    jest
      .spyOn(phone.device.services.directions, 'openDirections')
      .mockResolvedValue('unavailable');

    await pressButton('Navigate');

    expect(
      await screen.findByRole('alert', {name: /^No maps app/}),
    ).toBeOnTheScreen();
  });
});
