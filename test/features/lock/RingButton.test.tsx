import {screen} from '@testing-library/react-native';
import {createLockScenario} from '../../support/lockScenario';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {openVehiclePreview} from '../../support/vehicleScreens';

async function renderPreview() {
  const scenario = await createLockScenario(
    {code: 'SC-1042'},
    renderSignedInApp,
  );
  await openVehiclePreview('SC-1042');
  return scenario;
}

describe('Ring', () => {
  it('rings the vehicle offline', async () => {
    const {phone, lock} = await renderPreview();
    phone.disconnect();

    await pressButton('Ring');

    expect(await screen.findByText('SC-1042 is ringing')).toBeOnTheScreen();
    expect(lock.executedActions).toEqual(['ring']);
  });

  it('offers the Bluetooth settings when the radio is off', async () => {
    const {phone, bluetooth} = await renderPreview();
    bluetooth.radioStatus.set('off');

    await pressButton('Ring');
    await screen.findByText('SC-1042: Bluetooth is off.');
    await pressButton('Open Settings');

    expect(phone.device.services.permissions.openedSettingsPages).toEqual([
      'bluetooth',
    ]);
  });
});
