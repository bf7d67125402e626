import {FieldValue} from 'firebase-admin/firestore';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getButton, waitForText} from '../../browser/controls';
import type {Phone} from '../../browser/openPhone';
import {scene} from '../../browser/scenario';
import {
  findTaskDocument,
  getTaskRow,
  openVehicleTasks,
} from '../../browser/taskScreens';
import {openVehiclePreview} from '../../browser/vehicleScreens';

async function fillCompletion(context: Phone) {
  const {page, t} = context;
  await page
    .getByRole('textbox', {name: t('tasks.field.completionNote')})
    .fill('Swapped. The bay latch is stiff.');
  await context.fillGallery(1);
  await getButton(context, 'photos.gallery').click();
  await page
    .getByRole('button', {name: t('photos.remove', {position: 1})})
    .waitFor();
}

scene('own task', {}, async context => {
  const {t, capture, setDevice} = context;
  await openVehicleTasks(context, SHOWCASE_CODES.scooter);
  await getTaskRow(context, 'inspection').waitFor();
  await capture('tasks-tab');

  await getTaskRow(context, 'inspection').click();
  await waitForText(context, t('tasks.field.completedBy'));
  await capture('tasks-detail-inspected');
  await getButton(context, 'common.back').click();

  await getTaskRow(context, 'battery_swap').click();
  await capture('tasks-detail');
  await getButton(context, 'tasks.action.release').click();
  await capture('tasks-detail-release');
  await getButton(context, 'common.close').click();

  await fillCompletion(context);
  await capture('tasks-detail-draft');

  await setDevice({network: 'offline'});
  await getButton(context, 'tasks.action.complete').click();
  await waitForText(context, t('tasks.list.emptyTitle'));
  await capture('tasks-tab-offline');
  await getTaskRow(context, 'battery_swap').click();
  await context.advanceTime(5000);
  await capture('tasks-detail-completed');
});

scene('supervisor', {user: 'supervisor'}, async context => {
  const {page, capture} = context;
  await openVehicleTasks(context, SHOWCASE_CODES.moped);
  await getTaskRow(context, 'repair').click();
  await capture('tasks-detail-supervisor');

  await page
    .getByRole('button', {name: context.t('tasks.action.assign')})
    .click();
  await capture('tasks-detail-assign');
  await getButton(context, 'common.close').click();
  await getButton(context, 'tasks.action.cancel').click();
  await capture('tasks-detail-cancel');
});

scene('conflict', {}, async context => {
  const {t, capture, setDevice} = context;
  const code = SHOWCASE_CODES.withReleasedTask;
  const {ref} = await findTaskDocument(context, code);
  await openVehicleTasks(context, code);
  await getTaskRow(context, 'relocation').click();
  await capture('tasks-detail-released');

  await setDevice({network: 'offline'});
  await getButton(context, 'tasks.action.start').click();
  await ref.update({
    priority: 'normal',
    updatedAt: FieldValue.serverTimestamp(),
  });
  await setDevice({network: 'online'});
  await getButton(context, 'outbox.reapply').waitFor();
  await capture('tasks-detail-conflict');
  await getButton(context, 'outbox.discard').click();
  await context.advanceTime(10_000);

  await ref.update({status: 'in_progress', assigneeId: 'tomasz'});
  await waitForText(context, t('tasks.detail.started'));
  await capture('tasks-detail-read-only');

  const stopFailing = await context.failRequests(':batchGet');
  await ref.update({
    status: 'open',
    assigneeId: null,
    depotId: 'depot-west-loop',
    vehicleId: 'other-vehicle',
  });
  await waitForText(context, t('tasks.detail.failedTitle'));
  await capture('tasks-detail-failed');
  await setDevice({network: 'offline'});
  await waitForText(context, t('tasks.detail.offlineTitle'));
  await capture('tasks-detail-offline');

  await stopFailing();
  await setDevice({network: 'online'});
  await getButton(context, 'tasks.detail.switchDepot').waitFor();
  await capture('tasks-detail-other-depot');

  await getButton(context, 'tasks.detail.switchDepot').click();
  await getButton(context, 'tasks.action.complete').waitFor();
  await ref.delete();
  await waitForText(context, t('tasks.detail.notFoundTitle'));
  await capture('tasks-detail-not-found');
});

scene('cancelled with a draft', {}, async context => {
  const {page, t, capture} = context;
  const {ref} = await findTaskDocument(context, SHOWCASE_CODES.scooter);
  await context.failRequests(/runQuery.*"tasks"/);
  await openVehicleTasks(context, SHOWCASE_CODES.scooter);
  await getButton(context, 'common.retry').scrollIntoViewIfNeeded();
  await capture('tasks-tab-error');

  await getTaskRow(context, 'battery_swap').click();
  await fillCompletion(context);
  const {uid} = await context.admin.auth.getUserByEmail('dana@example.com');
  await ref.update({status: 'cancelled', cancelledBy: uid});
  await waitForText(context, t('tasks.field.cancelledBy'));
  await page.mouse.wheel(0, 1000);
  await capture('tasks-detail-cancelled');
});

scene('preview', {}, async context => {
  for (const name of ['ebike', 'car'] as const) {
    await openVehiclePreview(context, SHOWCASE_CODES[name]);
    await context.capture(`tasks-preview-${name}`);
    await context.page.keyboard.press('Escape');
  }
});
