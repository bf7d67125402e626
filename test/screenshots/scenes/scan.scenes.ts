import {MAIN_BRANCH_ID, SECOND_BRANCH_ID} from '../../../dev/seed/operators';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {MAX_BULK_VEHICLE_COUNT} from '../../../src/domain/limits';
import {MINUTE_MS} from '../../../src/domain/time';
import {createScanSteps} from '../../browser/scanScreens';
import {scene} from '../../browser/scenario';

async function readVehicleCodes(admin, branchId: string, count: number) {
  const {docs} = await admin.firestore
    .collection('vehicles')
    .where('branchId', '==', branchId)
    .limit(count)
    .get();
  return docs.map(snapshot => snapshot.get('code'));
}

scene('one vehicle', {}, async phone => {
  const {page, t, capture, scanCode} = phone;
  const {clickButton, clickControl, openScanner, scanVehicle, waitForText} =
    createScanSteps(phone);
  await openScanner();
  await capture('scan');

  await scanVehicle(SHOWCASE_CODES.scooter);
  await capture('scan-vehicle');

  await clickControl('radio', 'domain.state.in_transit');
  await waitForText('common.undo');
  await capture('scan-state-changed');

  await phone.advanceTime(MINUTE_MS);
  await clickButton('scan.scanAnother');
  await clickButton('scan.torchOn');
  await scanVehicle(SHOWCASE_CODES.car);
  await scanCode(SHOWCASE_CODES.moped);
  await capture('scan-car');

  await page.getByLabel(t('scan.entry.label'), {exact: true}).fill('04');
  await capture('scan-suggestions');
});

scene('lookup', {user: 'supervisor', branchId: MAIN_BRANCH_ID}, async phone => {
  const {admin, capture, scanCode} = phone;
  const {clickButton, openScanner, waitForText} = createScanSteps(phone);
  await openScanner();
  const releaseRequests = await phone.delayRequests('ZZ-404');
  await scanCode('ZZ-404');
  await waitForText('scan.lookup.loading.message');
  await capture('scan-looking');

  await releaseRequests();
  await waitForText('scan.lookup.unknown.title');
  await capture('scan-unknown');

  await scanCode('https://example.com/');
  await waitForText('scan.lookup.unreadable.title');
  await capture('scan-unreadable');

  await phone.failRequests('ZZ-500');
  await scanCode('ZZ-500');
  await waitForText('scan.lookup.failed.message');
  await capture('scan-lookup-failed');

  const [code] = await readVehicleCodes(admin, SECOND_BRANCH_ID, 1);
  await phone.setDevice({network: 'offline'});
  await scanCode(code);
  await waitForText('scan.lookup.offline.message');
  await capture('scan-offline');

  await phone.setDevice({network: 'online'});
  await waitForText('scan.lookup.switch', {depot: 'Hyde Park'});
  await capture('scan-other-branch');

  await phone.delayRequests(/:runQuery|Listen/);
  await clickButton('scan.lookup.switch', {depot: 'Hyde Park'});
  await waitForText('scan.loadingDepot.title');
  await capture('scan-loading-depot');

  await phone.setDevice({network: 'offline'});
  await clickButton('scan.scanAnother');
  await scanCode('SC-2001');
  await waitForText('scan.lookup.notLoaded.title', {code: 'SC-2001'});
  await capture('scan-depot-not-loaded');
});

scene(
  'camera problems',
  {device: {cameraPermission: 'requestable', promptResponse: 'requestable'}},
  async phone => {
    const {capture, setDevice} = phone;
    const {clickControl, waitForText} = createScanSteps(phone);
    await clickControl('tab', 'common.tabs.scan');
    await waitForText('scan.camera.requestable.title');
    await capture('scan-permission');

    await setDevice({cameraPermission: 'blocked'});
    await waitForText('scan.camera.blocked.title');
    await capture('scan-denied');

    await setDevice({hasCamera: false, cameraPermission: 'granted'});
    await waitForText('scan.camera.unavailable.title');
    await capture('scan-no-camera');
  },
);

scene('continuous', {}, async phone => {
  const {admin, capture, scanCode} = phone;
  const {scanBatch, waitForText} = createScanSteps(phone);
  await scanBatch([]);
  await capture('scan-batch-empty');

  const codes = await readVehicleCodes(
    admin,
    MAIN_BRANCH_ID,
    MAX_BULK_VEHICLE_COUNT + 1,
  );
  await scanCode(codes[0]);
  await waitForText('scan.batch.added', {code: codes[0]});
  for (const code of codes.slice(1)) {
    await scanCode(code);
  }
  await waitForText('scan.batch.notAdded', {code: codes.at(-1)});
  await capture('scan-batch-full');
});
