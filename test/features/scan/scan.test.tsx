import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {selectActiveDepotId} from '../../../src/store/directory/directory.selectors';
import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {
  enterText,
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {UNAVAILABLE} from '../../support/networkProxy';
import {scanCode} from '../../support/scanScreens';
import {createTestDepot} from '../../support/testDepot';

async function renderScanner() {
  const depot = await createTestDepot();
  const otherDepot = await createTestDepot({
    name: 'West Loop',
    branchId: depot.branchId,
  });
  await Promise.all([
    depot.addVehicle({code: 'SC-1042'}),
    depot.addVehicle({code: 'CR-0031', type: 'car'}),
    otherDepot.addVehicle({code: 'EB-2001', type: 'ebike'}),
  ]);
  const phone = await renderSignedInApp(await depot.addUser());
  await pressTab('Scan');
  return {phone, otherDepot};
}

const findVehicleHeading = (code: string) =>
  screen.findByRole('heading', {name: code});

describe('scanning one vehicle', () => {
  it('shows a vehicle once, with its actions, for repeated frames', async () => {
    const {phone} = await renderScanner();

    await scanCode('https://ride.example/v?code=sc_1042');

    await findVehicleHeading('SC-1042');
    for (const name of ['Start swap', 'Lock / Unlock', 'Open profile']) {
      expect(screen.getByRole('button', {name})).toBeOnTheScreen();
    }
    expect(screen.getByRole('radio', {name: 'Damaged'})).toBeOnTheScreen();
    expect(phone.device.playedHaptics).toEqual(['success']);
  });

  it('offers no swap for a car', async () => {
    await renderScanner();

    await scanCode('CR-0031');

    await findVehicleHeading('CR-0031');
    expect(screen.queryByRole('button', {name: 'Start swap'})).toBeNull();
  });

  it('offers a second vehicle in view instead of replacing the first', async () => {
    await renderScanner();
    await scanCode('SC-1042');

    await scanCode('CR-0031');

    expect(await findVehicleHeading('SC-1042')).toBeOnTheScreen();
    await pressButton('Show CR-0031');
    expect(await findVehicleHeading('CR-0031')).toBeOnTheScreen();
  });

  it('keeps the first vehicle when another code arrives before the next render', async () => {
    await renderScanner();
    const scanner = await screen.findByTestId('code-scanner');

    act(() => {
      fireEvent(scanner, 'scan', 'SC-1042');
      fireEvent(scanner, 'scan', 'https://example.com/');
    });

    expect(await findVehicleHeading('SC-1042')).toBeOnTheScreen();
  });

  it('ignores the camera while the user types a code', async () => {
    await renderScanner();
    const scanner = await screen.findByTestId('code-scanner');
    await enterText('Vehicle code', 'SC-10');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

    fireEvent(scanner, 'scan', 'CR-0031');

    expect(screen.getByLabelText('Vehicle code')).toHaveDisplayValue('SC-10');
  });

  it('starts a continuous scan with the vehicle that is shown', async () => {
    await renderScanner();
    await scanCode('SC-1042');

    await pressButton('Several');
    await scanCode('CR-0031');

    expect(await screen.findByText('2 vehicles scanned')).toBeOnTheScreen();
  });

  it('shows a vehicle that was scanned before its depot loaded', async () => {
    const {phone, otherDepot} = await renderScanner();
    phone.disconnect();
    await phone.dispatch(switchDepot(otherDepot.depotId));
    await scanCode('EB-2001');
    await screen.findByText('EB-2001 could not be checked');

    phone.reconnect();

    expect(await findVehicleHeading('EB-2001')).toBeOnTheScreen();
  });

  it.each([' sc 1042', '1042'])('finds the typed code %j', async text => {
    await renderScanner();

    await enterText('Vehicle code', text);
    fireEvent(screen.getByLabelText('Vehicle code'), 'submitEditing');

    expect(await findVehicleHeading('SC-1042')).toBeOnTheScreen();
  });

  it('suggests vehicles for part of a code', async () => {
    await renderScanner();

    await enterText('Vehicle code', '104');
    await pressButton(/^SC-1042, Scooter/);

    expect(await findVehicleHeading('SC-1042')).toBeOnTheScreen();
  });
});

describe('a code outside the active depot', () => {
  it('offers the switch, then shows the vehicle', async () => {
    const {phone, otherDepot} = await renderScanner();

    await scanCode('eb2001');
    await pressButton('Switch to West Loop');

    await findVehicleHeading('EB-2001');
    expect(selectActiveDepotId(phone.getState())).toBe(otherDepot.depotId);
  });

  it.each([
    ['zz-9', 'No vehicle in your depots has the code ZZ-9.'],
    ['1042', 'No vehicle in your depots has the code 1042.'],
    ['https://example.com/', 'Not a vehicle code'],
  ])('explains %s', async (text, expectedMessage) => {
    await renderScanner();

    await scanCode(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says offline that only this depot was checked, and looks further once online', async () => {
    const {phone} = await renderScanner();
    phone.disconnect();

    await scanCode('EB-2001');
    await screen.findByText(
      'You are offline, so only this depot could be checked.',
    );
    phone.reconnect();

    expect(
      await screen.findByText('EB-2001 belongs to West Loop'),
    ).toBeOnTheScreen();
  });

  it('can be looked up while another vehicle is shown', async () => {
    await renderScanner();
    await scanCode('SC-1042');

    await scanCode('EB-2001');
    await pressButton('Show EB-2001');

    expect(
      await screen.findByText('EB-2001 belongs to West Loop'),
    ).toBeOnTheScreen();
  });

  it('retries a failed lookup', async () => {
    const {phone} = await renderScanner();
    phone.network.setFaultRule(url => url.includes(':runQuery') && UNAVAILABLE);
    await scanCode('EB-2001');
    await screen.findByText('Your other depots could not be checked.');
    phone.network.setFaultRule(null);

    await pressButton('Retry');

    expect(
      await screen.findByText('EB-2001 belongs to West Loop'),
    ).toBeOnTheScreen();
  });
});
