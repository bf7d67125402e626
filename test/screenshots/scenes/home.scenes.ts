import {MAIN_BRANCH_ID} from '../../../dev/seed/operators';
import {scene, type ScenarioContext} from '../../browser/scenario';

const getButton = ({page}: ScenarioContext, label: string) =>
  page.getByRole('button', {name: new RegExp(`^${label}`)});

const waitForKpis = ({page, t}: ScenarioContext) =>
  page.getByText(t('home.breakdown.title')).waitFor();

scene('supervisor', {user: 'supervisor'}, async context => {
  const {page, t, capture} = context;
  await waitForKpis(context);
  await page.getByRole('button', {name: /^Radar.*\d/}).waitFor();
  await capture('home');

  for (const [name, label] of [
    ['availability', t('home.kpis.availability')],
    ['battery', t('home.kpis.battery')],
    ['problem', t('domain.stateCategory.problem')],
  ] as const) {
    await getButton(context, label).click();
    await getButton(context, t('map.list.select')).waitFor();
    await capture(`home-vehicles-${name}`);
    await getButton(context, t('common.back')).click();
  }
});

scene('loading, failed and offline', {user: null}, async context => {
  const {page, t, capture, signIn, setDevice} = context;
  const releaseRequests = await context.delayRequests('getDepotKpis');
  await signIn('technician');
  await getButton(context, t('home.kpis.availability')).waitFor();
  await capture('home-loading');

  releaseRequests();
  await waitForKpis(context);
  await context.failRequests('getDepotKpis');
  await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
  await page.getByRole('tab', {name: t('common.tabs.home')}).click();
  await getButton(context, t('common.retry')).waitFor();
  await capture('home-failed');

  await setDevice({network: 'offline'});
  await page.getByText(t('common.offline')).first().waitFor();
  await capture('home-offline');
});

scene('empty depot', {user: null}, async context => {
  const {page, t, admin, capture, signIn, setDevice} = context;
  await admin.firestore
    .doc('depots/wicker-park')
    .set({branchId: MAIN_BRANCH_ID, name: 'Wicker Park', geofence: ''});
  await signIn('technician');
  await waitForKpis(context);

  await setDevice({network: 'offline'});
  await page.getByRole('button', {name: /River North/}).click();
  await page.getByRole('radio', {name: 'Wicker Park'}).click();
  await page.getByText(t('common.loadsWhenOnline')).waitFor();
  await capture('home-not-loaded');

  await getButton(context, t('home.kpis.battery')).click();
  await page.getByText(t('map.status.notLoaded.title')).waitFor();
  await capture('home-vehicles-not-loaded');
  await getButton(context, t('common.back')).click();

  await setDevice({network: 'online'});
  await page.getByText(t('home.kpis.noVehicles')).waitFor();
  await capture('home-empty');

  await getButton(context, t('home.kpis.openTasks')).click();
  await page.getByText(t('map.list.emptyTitle')).waitFor();
  await capture('home-vehicles-empty');
});
