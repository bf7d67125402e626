import {FieldValue} from 'firebase-admin/firestore';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {scene, type ScenarioContext} from '../../browser/scenario';
import {
  findVehicleDocument,
  getStateOption,
  openVehicleProfile,
} from '../../browser/vehicleScreens';

function openHistory({page, t}: ScenarioContext) {
  return page.getByRole('button', {name: t('history.title')}).click();
}

scene('timeline', {}, async context => {
  const {page, t, capture, delayRequests, failRequests} = context;
  await openVehicleProfile(context, SHOWCASE_CODES.scooter);
  const stopFailing = await failRequests('stateChanges', 'denied');
  await openHistory(context);
  await page.getByText(t('history.failedTitle')).waitFor();
  await capture('history-error');

  stopFailing();
  const releaseRequests = await delayRequests('stateChanges');
  await page.getByRole('button', {name: t('common.retry')}).click();
  await page.getByRole('progressbar').waitFor();
  await capture('history-loading');

  releaseRequests();
  await page
    .getByText(t('history.stateChange', {state: t('domain.state.needs_swap')}))
    .hover();
  await capture('history');

  await page.mouse.wheel(0, 700);
  await capture('history-scrolled');

  await page.getByText(t('history.end')).hover();
  await page.mouse.wheel(0, 700);
  await capture('history-end');
});

scene('offline', {}, async context => {
  const {page, t, capture, setDevice} = context;
  await openVehicleProfile(context, SHOWCASE_CODES.moped);
  await setDevice({network: 'offline'});
  await openHistory(context);
  await page.getByText(t('history.offlineTitle')).waitFor();
  await capture('history-offline');

  await page.getByRole('button', {name: t('common.back')}).click();
  await getStateOption(context, 'reserved_ops').click();
  await getStateOption(context, 'in_inspection').click();
  await openHistory(context);
  await page.getByText(t('history.earlierHistory')).waitFor();
  await capture('history-waiting-to-sync');
});

scene('empty', {}, async context => {
  const {admin, page, t, capture} = context;
  const vehicle = await findVehicleDocument(context, SHOWCASE_CODES.car);
  await admin.firestore.collection('vehicles').add({
    ...vehicle.data(),
    code: 'CR-9001',
    stateId: 'new_unregistered',
    updatedAt: FieldValue.serverTimestamp(),
  });
  await openVehicleProfile(context, 'CR-9001');
  await openHistory(context);
  await page.getByText(t('history.emptyTitle')).waitFor();
  await capture('history-empty');
});
