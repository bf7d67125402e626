import {selectKeySummary} from '../../src/store/lock/lock.slice';
import {runLockCommand} from '../../src/store/lock/runLockCommand';
import {createTestDepot} from './testDepot';
import {startSignedInPhone, type TestPhone} from './testPhone';

export function waitForKeys(phone: TestPhone) {
  return phone.waitForState(
    state => selectKeySummary(state).status === 'stored',
  );
}

export function sendLockCommand(phone: TestPhone, vehicle, action) {
  return phone.dispatch(
    runLockCommand({
      vehicleId: vehicle.id,
      action,
      controller: new AbortController(),
      onStep() {},
    }),
  );
}

/** A signed-in phone that holds the key of its depot's only vehicle. */
export async function createLockScenario(
  vehicleOverrides = {},
  startPhone = startSignedInPhone,
) {
  const depot = await createTestDepot();
  const user = await depot.addUser();
  const vehicle = await depot.addVehicle(vehicleOverrides);
  const phone = await startPhone(user);
  await waitForKeys(phone);
  const {bluetooth} = phone.device.services;
  const lock = bluetooth.getLock(vehicle.bleId);
  return {depot, user, vehicle, phone, bluetooth, lock};
}
