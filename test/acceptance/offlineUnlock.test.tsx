import {screen} from '@testing-library/react-native';
import {readVehicleDocuments} from '../support/admin';
import {createLockScenario} from '../support/lockScenario';
import {pressButton, renderSignedInApp} from '../support/renderApp';
import {openVehicleProfile} from '../support/vehicleScreens';

it('check 7: a cached key unlocks in airplane mode, and the event syncs once online', async () => {
  const {phone, user, vehicle, lock} = await createLockScenario(
    {code: 'SC-1042'},
    renderSignedInApp,
  );
  phone.disconnect();
  await openVehicleProfile('SC-1042');

  await pressButton('Lock / Unlock');
  await pressButton('Unlock');

  expect(await screen.findByText('SC-1042 unlocked')).toBeOnTheScreen();
  expect(lock.state.isLocked).toBe(false);
  expect(await readVehicleDocuments('lockEvents', vehicle.id)).toEqual([]);

  phone.reconnect();
  await phone.waitUntilSent();

  expect(await readVehicleDocuments('lockEvents', vehicle.id)).toMatchObject([
    {action: 'unlock', channel: 'bluetooth', result: 'ok', userId: user.id},
  ]);
});
