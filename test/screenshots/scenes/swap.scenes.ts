import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {DOUBLE_TAP_INTERVAL_MS} from '../../../src/shared/hooks/useDoubleTapGuard';
import {createScanSteps} from '../../browser/scanScreens';
import {scene} from '../../browser/scenario';
import {findVehicleDocument} from '../../browser/vehicleScreens';

async function reassignScooterSwap(phone, assigneeId: string | null) {
  const vehicle = await findVehicleDocument(phone, SHOWCASE_CODES.scooter);
  const {docs} = await phone.admin.firestore
    .collection('tasks')
    .where('vehicleId', '==', vehicle.id)
    .where('category', '==', 'battery_swap')
    .get();
  await docs[0].ref.update({assigneeId, status: 'open', updatedAt: new Date()});
}

scene('three taps', {device: {areVehiclesInRange: false}}, async phone => {
  const {capture, setDevice} = phone;
  const {clickButton, startSwap, waitForText} = createScanSteps(phone);
  await startSwap(SHOWCASE_CODES.scooter);
  await waitForText('swap.openManually');
  await capture('swap-opening');

  await setDevice({areVehiclesInRange: true});
  await waitForText('swap.bay.open');
  await capture('swap-bay-open');

  await setDevice({areVehiclesInRange: false, network: 'offline'});
  await clickButton('common.done');
  await capture('swap-locking');

  await setDevice({areVehiclesInRange: true});
  await waitForText('swap.summary.title');
  await capture('swap-completed');
});

scene('by hand', {device: {radioStatus: 'off'}}, async phone => {
  const {advanceTime, capture, setDevice} = phone;
  const {clickButton, startSwap, waitForText} = createScanSteps(phone);
  await startSwap(SHOWCASE_CODES.moped);
  await waitForText('swap.manualHint.open');
  await capture('swap-open-failed');

  await setDevice({radioStatus: 'on', areVehiclesInRange: false});
  await clickButton('common.retry');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await clickButton('swap.openManually');
  await capture('swap-bay-unconfirmed');

  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await clickButton('common.done');
  await waitForText('swap.manualHint.lock');
  await capture('swap-lock-failed');

  await clickButton('swap.finishManually');
  await waitForText('swap.summary.lockUnconfirmed');
  await capture('swap-completed-by-hand');
});

scene('bay left open', {}, async phone => {
  const {clickButton, startSwap, waitForText} = createScanSteps(phone);
  await startSwap(SHOWCASE_CODES.ebike);
  await waitForText('swap.bay.open');
  await phone.capture('swap-ebike');

  await phone.setDevice({areLocksJammed: true});
  await clickButton('common.done');
  await waitForText('lock.failures.bayOpen.message');
  await phone.capture('swap-bay-left-open');
});

scene('last swap', {}, async phone => {
  const {clickButton, startSwap, waitForText} = createScanSteps(phone);
  const {docs} = await phone.admin.firestore
    .collection('tasks')
    .where('category', '==', 'battery_swap')
    .where('status', 'in', ['open', 'in_progress'])
    .get();
  await Promise.all(docs.map(({ref}) => ref.update({assigneeId: 'colleague'})));
  await startSwap(SHOWCASE_CODES.available);
  await clickButton('common.done');
  await waitForText('swap.next.none');
  await phone.capture('swap-completed-last');
});

scene('rented', {}, async phone => {
  const {startSwap, waitForText} = createScanSteps(phone);
  await startSwap(SHOWCASE_CODES.rented);
  await waitForText('swap.rented.title');
  await phone.capture('swap-rented');
});

scene('reassigned', {}, async phone => {
  const {capture} = phone;
  const {clickButton, startSwap, waitForText} = createScanSteps(phone);
  await startSwap(SHOWCASE_CODES.scooter);
  await waitForText('swap.bay.open');
  await reassignScooterSwap(phone, 'colleague');
  await waitForText('swap.revoked.title');
  await capture('swap-revoked');

  await clickButton('common.close');
  await startSwap(SHOWCASE_CODES.scooter);
  await waitForText('swap.assigned.message');
  await capture('swap-assigned-to-colleague');

  await reassignScooterSwap(phone, null);
  await waitForText('swap.notStarted.title');
  await capture('swap-not-started');
});
