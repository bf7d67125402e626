import {DOUBLE_TAP_INTERVAL_MS} from '../../../src/shared/hooks/useDoubleTapGuard';
import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {waitForKeys} from '../../support/lockScenario';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

export const VEHICLE_CODE = 'SC-1042';

/** Renders the app with one vehicle that needs a swap. `addData` runs before the sign-in. */
export async function renderSwapScenario(vehicleOverrides = {}, addData?) {
  const depot = await createTestDepot();
  const user = await depot.addUser();
  const vehicle = await depot.addVehicle({
    code: VEHICLE_CODE,
    stateId: 'needs_swap',
    ...vehicleOverrides,
  });
  await addData?.({depot, user, vehicle});
  const phone = await renderSignedInApp(user);
  await waitForKeys(phone);
  const {bluetooth, clock} = phone.device.services;

  /** Presses `name` once the previous press can no longer form a double tap. */
  async function pressButtonLater(name: string) {
    await new Promise<void>(resolve => {
      clock.startTimer(DOUBLE_TAP_INTERVAL_MS, resolve);
      clock.advanceTime(DOUBLE_TAP_INTERVAL_MS);
    });
    await pressButton(name);
  }

  async function readSyncedData() {
    await phone.waitUntilSent();
    const {stateId} = await readServerDocument(`vehicles/${vehicle.id}`);
    return {stateId, tasks: await readVehicleDocuments('tasks', vehicle.id)};
  }

  return {
    user,
    phone,
    bluetooth,
    lock: bluetooth.getLock(vehicle.bleId),
    pressButtonLater,
    readSyncedData,
  };
}
