import {act, fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../../src/domain/time';
import {STEP_TIMEOUT_MS} from '../../../src/services/bluetooth/lockExchange';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {selectIsLockCommandRunning} from '../../../src/store/lock/lock.slice';
import {eraseLockKeys} from '../../../src/store/lock/lock.thunks';
import {createLockScenario} from '../../support/lockScenario';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {writeServerDocument} from '../../support/testDepot';
import {openVehiclePreview} from '../../support/vehicleScreens';
import {waitUntil} from '../../support/waitUntil';

const NO_RESPONSE = 'Vehicle did not respond – try closer.';
const REFRESH_KEYS = 'Go online once to refresh keys.';

async function renderLockSheet(vehicleOverrides = {}) {
  const scenario = await createLockScenario(
    {code: 'SC-1042', ...vehicleOverrides},
    renderSignedInApp,
  );
  await openVehiclePreview('SC-1042');
  await pressButton('Lock / Unlock');
  return scenario;
}

describe('lock sheet', () => {
  it('shows the key expiry and offers no battery bay for a car', async () => {
    await renderLockSheet({type: 'car'});

    expect(
      await screen.findByText(/^Offline keys valid until/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Open battery bay')).toBeNull();
  });

  it('opens the battery bay', async () => {
    const {lock} = await renderLockSheet();

    await pressButton('Open battery bay');

    expect(
      await screen.findByText('SC-1042 battery bay open'),
    ).toBeOnTheScreen();
    expect(lock.state.isBatteryBayOpen).toBe(true);
  });

  it('sends one command for a double tap', async () => {
    const {phone, lock} = await renderLockSheet();
    phone.disconnect();
    const button = await screen.findByRole('button', {name: 'Unlock'});

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('SC-1042 unlocked');

    expect(lock.executedActions).toEqual(['unlock']);
    expect(phone.getState().outbox).toHaveLength(1);
  });

  it('locks a rented vehicle only after confirmation', async () => {
    const {phone, lock} = await renderLockSheet({rentalStatus: 'rented'});

    await pressButton('Lock');
    expect(selectIsLockCommandRunning(phone.getState())).toBe(false);
    await pressButton('Lock anyway');

    expect(await screen.findByText('SC-1042 locked')).toBeOnTheScreen();
    expect(lock.executedActions).toEqual(['lock']);
  });

  it('asks before a retry when the vehicle was rented in the meantime', async () => {
    const {phone, vehicle, bluetooth} = await renderLockSheet();
    bluetooth.droppedOperation.set('connect');
    await pressButton('Lock');
    await writeServerDocument(`vehicles/${vehicle.id}`, {
      rentalStatus: 'rented',
    });
    await phone.waitForState(
      state => selectVehicle(state, vehicle.id).rentalStatus === 'rented',
    );

    await pressButton('Retry');

    expect(
      await screen.findByText('This vehicle is rented.'),
    ).toBeOnTheScreen();
  });

  it('does not take a double tap on Retry as the confirmation', async () => {
    const {phone, bluetooth} = await renderLockSheet({rentalStatus: 'rented'});
    const createLink = jest.spyOn(bluetooth, 'createLink');
    bluetooth.areVehiclesInRange.set(false);
    await pressButton('Lock');
    await pressButton('Lock anyway');
    await waitUntil(() => createLink.mock.lastCall);
    phone.device.services.clock.advanceTime(STEP_TIMEOUT_MS);

    fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));
    fireEvent.press(screen.getByRole('button', {name: 'Lock anyway'}));

    expect(screen.getByText('This vehicle is rented.')).toBeOnTheScreen();
  });

  it('sends and logs nothing after Cancel', async () => {
    const {phone, bluetooth, lock} = await renderLockSheet();
    bluetooth.stalledOperation.set('connect');
    await pressButton('Unlock');
    await screen.findByText('Vehicle found');

    await pressButton('Cancel');
    bluetooth.stalledOperation.set(null);
    await phone.waitForState(state => !selectIsLockCommandRunning(state));

    expect(lock.executedActions).toEqual([]);
    expect(phone.getState().outbox).toEqual([]);
  });

  it('reports the result when Cancel comes after the command was sent', async () => {
    const {bluetooth} = await renderLockSheet();
    bluetooth.stalledOperation.set('response');
    await pressButton('Unlock');
    await screen.findByText('Waiting for the vehicle to confirm');

    await pressButton('Cancel');
    bluetooth.stalledOperation.set(null);

    expect(
      await screen.findByRole('alert', {name: 'SC-1042 unlocked'}),
    ).toBeOnTheScreen();
  });
});

describe('lock sheet failures', () => {
  it.each([
    [
      'of a moving moped (field case 9)',
      'areVehiclesMoving',
      true,
      'The vehicle is moving.',
    ],
    ['of an expired key', 'vehicleClockOffsetMs', DAY_MS, REFRESH_KEYS],
  ])('explains the refusal %s', async (_cause, control, value, message) => {
    const {bluetooth, lock} = await renderLockSheet({type: 'moped'});
    bluetooth[control].set(value);

    await pressButton('Lock');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(lock.executedActions).toEqual([]);
  });

  it('does not call the keys valid when the vehicle says they expired', async () => {
    const {bluetooth} = await renderLockSheet();
    bluetooth.vehicleClockOffsetMs.set(DAY_MS);

    await pressButton('Unlock');

    await screen.findByText(REFRESH_KEYS);
    expect(screen.queryByText(/^Offline keys valid/)).toBeNull();
  });

  it('ends the scan after its timeout', async () => {
    const {phone, bluetooth} = await renderLockSheet();
    const createLink = jest.spyOn(bluetooth, 'createLink');
    bluetooth.areVehiclesInRange.set(false);
    await pressButton('Unlock');
    await waitUntil(() => createLink.mock.lastCall);

    phone.device.services.clock.advanceTime(STEP_TIMEOUT_MS);

    expect(await screen.findByText(NO_RESPONSE)).toBeOnTheScreen();
  });

  it('shows no success when the link drops before the response', async () => {
    const {phone, bluetooth} = await renderLockSheet();
    bluetooth.droppedOperation.set('response');

    await pressButton('Unlock');

    expect(await screen.findByText(NO_RESPONSE)).toBeOnTheScreen();
    expect(
      screen.getByText(/Check the vehicle before you leave/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('SC-1042 unlocked')).toBeNull();
    expect(phone.device.playedHaptics).not.toContain('success');
  });

  it('asks to go online when no key is cached', async () => {
    const {phone, user} = await renderLockSheet();
    phone.disconnect();
    await phone.dispatch(eraseLockKeys(user.id));

    await pressButton('Unlock');

    expect(await screen.findByText(REFRESH_KEYS)).toBeOnTheScreen();
  });

  it('unlocks on Retry after Bluetooth is turned on', async () => {
    const {bluetooth} = await renderLockSheet();
    bluetooth.radioStatus.set('off');
    await pressButton('Unlock');
    await screen.findByText('Bluetooth is off.');

    bluetooth.radioStatus.set('on');
    await pressButton('Retry');

    expect(await screen.findByText('SC-1042 unlocked')).toBeOnTheScreen();
  });

  it('links to the app settings when the permission is blocked', async () => {
    const {phone} = await renderLockSheet();
    const {permissions} = phone.device.services;
    permissions.statuses.bluetooth.set('blocked');

    await pressButton('Unlock');
    await pressButton('Open Settings');

    expect(
      screen.getByText('Bluetooth access is not allowed.'),
    ).toBeOnTheScreen();
    expect(permissions.openedSettingsPages).toEqual(['app']);
  });
});
