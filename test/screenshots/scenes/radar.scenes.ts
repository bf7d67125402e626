import {MAIN_BRANCH_ID} from '../../../dev/seed/operators';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {scene, type ScenarioContext} from '../../browser/scenario';
import {findVehicleDocument} from '../../browser/vehicleScreens';

const openRadar = ({page}: ScenarioContext) =>
  page.getByRole('button', {name: /^Radar/}).click();

const waitForTarget = ({page, t}: ScenarioContext) =>
  page.getByRole('button', {name: t('radar.go'), exact: true}).waitFor();

scene('tracking', {device: {headingDegrees: 320}}, async context => {
  const {page, t, capture, setDevice} = context;
  await openRadar(context);
  await waitForTarget(context);
  await capture('radar');

  const scooter = await findVehicleDocument(context, SHOWCASE_CODES.scooter);
  await setDevice({
    position: {lat: scooter.get('lat') - 0.00007, lng: scooter.get('lng')},
  });
  await page.getByText(t('radar.arrived')).waitFor();
  await capture('radar-arrived');
});

scene('filters', {device: {headingDegrees: null}}, async context => {
  const {page, t, admin, capture, setDevice} = context;
  await page.getByRole('tab', {name: t('common.tabs.tasks')}).click();
  await page.getByRole('checkbox', {name: t('tasks.list.mine')}).click();
  await openRadar(context);
  await waitForTarget(context);
  await setDevice({network: 'offline'});
  await capture('radar-north-up-filtered-offline');

  const vehicle = await findVehicleDocument(
    context,
    SHOWCASE_CODES.withoutPosition,
  );
  const {docs: tasks} = await admin.firestore
    .collection('tasks')
    .where('assigneeId', '==', 'technician')
    .where('status', 'in', ['open', 'in_progress'])
    .get();
  await Promise.all(tasks.map(({ref}) => ref.update({vehicleId: vehicle.id})));
  await setDevice({network: 'online'});
  await page.getByText(t('radar.idle.noPosition.title')).waitFor();
  await capture('radar-no-position');

  await Promise.all(
    tasks.map(({ref}) => ref.update({assigneeId: 'colleague'})),
  );
  await page.getByText(t('radar.idle.noMatch.message')).waitFor();
  await capture('radar-no-match');
});

scene(
  'location',
  {device: {locationPermission: 'requestable', locationStatus: 'searching'}},
  async context => {
    const {page, t, capture, setDevice} = context;
    await openRadar(context);
    await page.getByText(t('radar.idle.denied.title')).waitFor();
    await capture('radar-permission');

    await page.getByRole('button', {name: t('radar.allowLocation')}).click();
    await page.getByText(t('radar.idle.searching.title')).waitFor();
    await capture('radar-searching');

    await setDevice({locationStatus: 'servicesOff'});
    await page.getByText(t('radar.idle.servicesOff.title')).waitFor();
    await capture('radar-services-off');
  },
);

scene('empty depot', {user: null}, async context => {
  const {page, t, admin, capture, signIn, setDevice} = context;
  await admin.firestore
    .doc('depots/wicker-park')
    .set({branchId: MAIN_BRANCH_ID, name: 'Wicker Park', geofence: ''});
  await signIn('technician');
  await setDevice({network: 'offline'});
  await page.getByRole('button', {name: /River North/}).click();
  await page.getByRole('radio', {name: 'Wicker Park'}).click();
  await openRadar(context);
  await page.getByText(t('radar.idle.notLoaded.title')).waitFor();
  await capture('radar-not-loaded');

  const releaseRequests = await context.delayRequests('Listen');
  await setDevice({network: 'online'});
  await page.getByText(t('radar.idle.loading.title')).waitFor();
  await capture('radar-loading');

  releaseRequests();
  await page.getByText(t('radar.idle.noTasks.message')).waitFor();
  await capture('radar-no-tasks');
});
