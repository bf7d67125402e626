import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {MINUTE_MS} from '../../../src/domain/time';
import {getButton, getText} from '../../browser/controls';
import {openReportForm} from '../../browser/damageScreens';
import {createScanSteps} from '../../browser/scanScreens';
import {scene} from '../../browser/scenario';
import {
  findVehicleDocument,
  openVehiclePreview,
} from '../../browser/vehicleScreens';
import {waitUntil} from '../../support/waitUntil';

function openSettings({page, t}) {
  return page.getByRole('tab', {name: t('common.tabs.settings')}).click();
}

/** Restarts the app, which closes any sheet and shows that the items are stored. */
async function openOutbox(context) {
  await context.page.reload();
  await openSettings(context);
  await context.page
    .getByRole('button', {name: context.t('outbox.title')})
    .last()
    .click();
}

async function setPreviewState(context, code, stateId) {
  await openVehiclePreview(context, code);
  await context.page
    .getByRole('radio', {name: context.t(`domain.state.${stateId}`)})
    .last()
    .click();
  await getButton(context, 'common.undo').waitFor();
}

scene(
  'screen',
  {user: 'supervisor', device: {cameraPermission: 'blocked'}},
  async context => {
    const {page, t, capture} = context;
    await openSettings(context);
    await capture('settings');

    await page
      .getByRole('button', {name: t('settings.depotPicker.title')})
      .last()
      .click();
    await capture('settings-depot-picker');

    await getButton(context, 'common.close').click();
    await getButton(
      context,
      'settings.signOut.action',
    ).scrollIntoViewIfNeeded();
    await capture('settings-permissions');

    await openOutbox(context);
    await capture('outbox-empty');
  },
);

scene('outbox', {}, async context => {
  const {
    page,
    t,
    admin,
    capture,
    setDevice,
    failRequests,
    fillGallery,
    advanceTime,
  } = context;
  await openReportForm(context, SHOWCASE_CODES.available);
  await advanceTime(MINUTE_MS);
  await fillGallery(2);
  await getButton(context, 'photos.gallery').click();
  await getText(context, 'photos.count', {
    photoCount: 2,
    maxCount: 10,
  }).waitFor();
  await setDevice({network: 'offline'});
  await page
    .getByRole('checkbox', {name: t('domain.bodyArea.handlebar')})
    .click();
  await page.getByRole('textbox').last().fill('Left grip is torn.');
  await getButton(context, 'damage.form.submit').click();
  await page.getByRole('alert').waitFor();
  await page.reload();
  await setPreviewState(context, SHOWCASE_CODES.car, 'available');
  await page
    .getByRole('button', {name: t('tasks.action.complete')})
    .last()
    .click();
  await openOutbox(context);
  await capture('outbox-offline');

  await getButton(context, 'common.back').click();
  await getButton(context, 'settings.signOut.action').click();
  await capture('settings-sign-out-unsent');

  await openOutbox(context);
  const car = await findVehicleDocument(context, SHOWCASE_CODES.car);
  const {docs} = await admin.firestore
    .collection('tasks')
    .where('vehicleId', '==', car.id)
    .where('status', '==', 'open')
    .get();
  await Promise.all(
    docs.map(({ref}) =>
      ref.update({assigneeId: 'technician', updatedAt: new Date()}),
    ),
  );
  const stopFailing = await failRequests('uploadPhoto');
  await setDevice({network: 'online'});
  await getText(context, 'outbox.badge.conflict').waitFor();
  await page.getByRole('alert').waitFor();
  await capture('outbox-conflict');

  await waitUntil(async () => {
    await advanceTime(200);
    return getText(context, 'outbox.badge.failed').isVisible();
  });
  await page.getByRole('alert').first().waitFor();
  await advanceTime(MINUTE_MS);
  await capture('outbox-failed');

  stopFailing();
  await failRequests('uploadPhoto', 'denied');
  await getButton(context, 'common.retry').click();
  await getText(context, 'outbox.badge.refused').waitFor();
  await capture('outbox-refused');

  await page
    .getByRole('button', {name: t('outbox.discard')})
    .first()
    .click();
  await capture('outbox-discard');
});

scene('refused bulk change', {}, async phone => {
  const {available, car, ebike, moped, scooter} = SHOWCASE_CODES;
  const codes = [available, car, ebike, moped, scooter];
  const {clickButton, clickControl, scanBatch, waitForText} =
    createScanSteps(phone);
  await scanBatch(codes);
  await clickButton('map.list.actOnSelected', {count: codes.length});
  await phone.failRequests(':commit', 'denied');
  await clickControl('radio', 'domain.state.in_storage');
  await waitForText('outbox.alert.review');
  await phone.capture('outbox-bulk-refusal');

  await clickButton('outbox.alert.review');
  await waitForText('outbox.unappliedCount', {count: codes.length});
  await phone.capture('outbox-unapplied-changes');
});
