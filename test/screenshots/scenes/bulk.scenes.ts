import {MAIN_BRANCH_ID} from '../../../dev/seed/operators';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {createScanSteps} from '../../browser/scanScreens';
import {scene} from '../../browser/scenario';
import {findVehicleDocument} from '../../browser/vehicleScreens';

const {available, car, ebike, moped, rented, scooter} = SHOWCASE_CODES;
const CODES = [scooter, ebike, moped, car, rented, available];

scene(
  'mixed vehicles',
  {user: 'supervisor', branchId: MAIN_BRANCH_ID},
  async phone => {
    const {page, t, capture} = phone;
    const {clickButton, clickControl, scanBatch, waitForText} =
      createScanSteps(phone);
    await scanBatch(CODES);
    await capture('bulk-scanned');

    await clickButton('map.list.actOnSelected', {count: CODES.length});
    await capture('bulk-state');

    await clickControl('radio', 'bulk.task.tab');
    await clickControl('radio', 'domain.taskCategory.battery_swap');
    await capture('bulk-task');

    await page
      .getByRole('textbox', {name: t('tasks.field.note')})
      .fill('Van 2');
    await clickButton('common.close');
    await capture('bulk-discard-note');

    await clickButton('bulk.discard.cancel');
    await clickControl('radio', 'bulk.state.tab');
    await clickControl('radio', 'domain.state.in_transit');
    await waitForText('common.undo');
    await capture('bulk-undo');
  },
);

scene('only rented vehicles', {}, async phone => {
  const {clickButton, scanBatch} = createScanSteps(phone);
  await scanBatch([rented]);
  await phone.setDevice({network: 'offline'});
  await clickButton('map.list.actOnSelected', {count: 1});
  await phone.capture('bulk-all-rented');
});

scene('partial failure', {}, async phone => {
  const {clickButton, clickControl, scanBatch} = createScanSteps(phone);
  await scanBatch([scooter, ebike, available]);
  await clickButton('map.list.actOnSelected', {count: 3});
  await phone.setDevice({network: 'offline'});
  await (await findVehicleDocument(phone, available)).ref.delete();
  await clickControl('radio', 'domain.state.in_transit');

  await phone.setDevice({network: 'online'});
  await phone.page.getByText(new RegExp(`^${available}\\s?:`)).waitFor();
  await phone.capture('bulk-partial-failure');
});

scene('no eligible vehicle', {}, async phone => {
  const {clickButton, clickControl, scanBatch, waitForText} =
    createScanSteps(phone);
  await scanBatch([scooter, available]);
  await clickButton('map.list.actOnSelected', {count: 2});
  await clickControl('radio', 'bulk.task.tab');
  await clickControl('radio', 'domain.taskCategory.battery_swap');
  const removedVehicle = await findVehicleDocument(phone, available);
  await removedVehicle.ref.delete();
  await phone.admin.firestore.collection('vehicleRemovals').add({
    branchId: MAIN_BRANCH_ID,
    depotId: removedVehicle.get('depotId'),
    vehicleId: removedVehicle.id,
    removedAt: new Date(),
  });
  await waitForText('bulk.missing', {count: 1});
  await phone.capture('bulk-no-eligible-vehicle');
});
