import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {DAY_MS} from '../../../src/domain/time';
import {getButton, getText} from '../../browser/controls';
import {openDamageTab, waitForPhotos} from '../../browser/damageScreens';
import {scene} from '../../browser/scenario';

const CODES_BY_TYPE = {
  scooter: SHOWCASE_CODES.damagedScooter,
  ebike: SHOWCASE_CODES.damagedEbike,
  moped: SHOWCASE_CODES.moped,
  car: SHOWCASE_CODES.car,
};

for (const [type, code] of Object.entries(CODES_BY_TYPE)) {
  scene(type, {}, async phone => {
    await openDamageTab(phone, code);
    await waitForPhotos(phone, 3);
    await phone.capture(`damage-tab-${type}`);
    await getButton(phone, 'damage.reportDamage').click();
    await phone.capture(`damage-form-${type}`);
  });
}

scene('no damage', {}, async phone => {
  const stopFailing = await phone.failRequests(/runQuery.*damageReports/);
  await openDamageTab(phone, SHOWCASE_CODES.available);
  await getButton(phone, 'common.retry').scrollIntoViewIfNeeded();
  await phone.capture('damage-tab-error');
  stopFailing();
  await getButton(phone, 'common.retry').click();
  await getText(phone, 'damage.tab.resolved').waitFor({state: 'hidden'});
  await phone.capture('damage-tab-empty');
});

scene('reports', {}, async phone => {
  const {page, t, capture} = phone;
  await openDamageTab(phone, SHOWCASE_CODES.car);
  await waitForPhotos(phone, 4);
  await getText(phone, 'damage.status.repaired').scrollIntoViewIfNeeded();
  await capture('damage-tab-statuses');
  for (const status of ['approved', 'rejected', 'repaired']) {
    await getText(phone, `damage.status.${status}`).click();
    await getText(phone, 'damage.detail.allDamage').waitFor();
    await waitForPhotos(phone, 1);
    await capture(`damage-report-${status}`);
    await getButton(phone, 'common.back').click();
  }
  await getText(phone, 'damage.status.pending').click();
  await getButton(phone, 'photos.open', {position: 1, photoCount: 2}).click();
  await waitForPhotos(phone, 3);
  await capture('damage-viewer');
  await page
    .getByLabel(t('photos.photo', {position: 1}), {exact: true})
    .first()
    .dblclick();
  await capture('damage-viewer-zoomed');
});

scene('without repair task', {}, async phone => {
  const {
    docs: [{ref: reportRef}],
  } = await phone.admin.firestore
    .collection('damageReports')
    .where('vehicleCode', '==', SHOWCASE_CODES.car)
    .where('status', '==', 'pending')
    .get();
  const reviewer = await phone.admin.auth.getUserByEmail('dana@example.com');
  await openDamageTab(phone, SHOWCASE_CODES.car);
  await getText(phone, 'damage.status.pending').click();
  await reportRef.update({
    status: 'approved',
    reviewerId: reviewer.uid,
    reviewedAt: new Date(),
  });
  await getButton(phone, 'damage.createRepairTask').waitFor();
  await waitForPhotos(phone, 1);
  await phone.capture('damage-report-without-task');
  await reportRef.delete();
  await getText(phone, 'damage.detail.notFoundTitle').waitFor();
  await phone.capture('damage-report-not-found');
});

scene('photo download error', {}, async phone => {
  await phone.failRequests('servePhoto');
  await openDamageTab(phone, SHOWCASE_CODES.car);
  await getText(phone, 'damage.status.pending').click();
  await getButton(phone, 'photos.open', {position: 1, photoCount: 2}).click();
  await getText(phone, 'photos.downloadFailed').waitFor();
  await phone.capture('damage-viewer-error');
});

scene('older reports', {}, async phone => {
  const reports = phone.admin.firestore.collection('damageReports');
  const {docs} = await reports
    .where('vehicleCode', '==', SHOWCASE_CODES.car)
    .where('isResolved', '==', true)
    .get();
  await Promise.all(
    Array.from({length: 20}, (_, index) =>
      reports.add({
        ...docs[index % docs.length].data(),
        createdAt: new Date(Date.now() - (30 + 9 * index) * DAY_MS),
      }),
    ),
  );
  await openDamageTab(phone, SHOWCASE_CODES.car);
  await waitForPhotos(phone, 22);
  await getButton(phone, 'damage.tab.showOlder').scrollIntoViewIfNeeded();
  await phone.capture('damage-tab-older');

  await phone.failRequests(':batchGet');
  await getText(phone, 'damage.status.repaired').click();
  await getText(phone, 'damage.detail.failedTitle').waitFor();
  await phone.capture('damage-report-failed');
  await phone.setDevice({network: 'offline'});
  await getText(phone, 'damage.detail.offlineTitle').waitFor();
  await phone.capture('damage-report-offline');
});
