import {screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS} from '../../../src/domain/time';
import {readLockKeys} from '../../../src/store/lock/lock.thunks';
import {checkPermission} from '../../../src/store/permissions/permissions.thunks';
import {createLockScenario} from '../../support/lockScenario';
import {
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';

async function renderSettings() {
  const scenario = await createLockScenario({}, renderSignedInApp);
  await pressTab('Settings');
  await screen.findByText('On and allowed');
  return scenario;
}

describe('Bluetooth settings', () => {
  it('follows the radio status', async () => {
    const {bluetooth} = await renderSettings();

    bluetooth.radioStatus.set('off');

    expect(
      await screen.findByText('Allowed, but turned off'),
    ).toBeOnTheScreen();
  });

  it('requests a missing permission', async () => {
    const {phone} = await renderSettings();
    const permissionStatus =
      phone.device.services.permissions.statuses.bluetooth;
    permissionStatus.set('requestable');
    await phone.dispatch(checkPermission('bluetooth'));

    await pressButton('Allow Bluetooth');

    expect(await screen.findByText('On and allowed')).toBeOnTheScreen();
  });

  it('refreshes the keys on request', async () => {
    const {phone} = await renderSettings();
    const previousKeys = await phone.dispatch(readLockKeys());

    await pressButton('Refresh keys');
    await screen.findByText('Keys refreshed');

    const keys = await phone.dispatch(readLockKeys());
    expect(keys.expiresAt).toBeGreaterThan(previousKeys.expiresAt);
  });

  it('shows that the keys expired after a day offline', async () => {
    const {phone} = await renderSettings();
    phone.disconnect();

    phone.device.services.clock.advanceTime(DAY_MS + HOUR_MS);

    expect(await screen.findByText(/^Expired /)).toBeOnTheScreen();
  });
});
