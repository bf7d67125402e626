import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {waitForKeys} from '../../support/lockScenario';
import {renderSignedInApp} from '../../support/renderApp';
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
  const {bluetooth} = phone.device.services;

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
    readSyncedData,
  };
}
