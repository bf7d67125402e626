import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {scene} from '../../browser/scenario';
import {
  findVehicleDocument,
  openVehiclePreview,
} from '../../browser/vehicleScreens';

const clickButton = (page, name) =>
  page.getByRole('button', {name}).last().click();
const clickChip = (page, name) =>
  page.getByRole('checkbox', {name}).last().click();
const buildCountPattern = (t, key) =>
  new RegExp(`^${t(key, {count: 99, value: 99}).replace('99', '\\d+')}`);

async function openMap({page, t}) {
  await page.getByRole('tab', {name: t('common.tabs.map')}).click();
  await page.getByLabel(t('map.search.label')).waitFor();
}

async function openLoadedMap({page, t}) {
  await openMap({page, t});
  await page.locator('button.map-marker').first().waitFor();
}

/** Adds an empty depot that sorts first by name, so the branch opens on it. */
async function addFirstDepot(admin) {
  const depots = admin.firestore.collection('depots');
  const {docs} = await depots.where('name', '==', 'River North').get();
  return depots.add({...docs[0].data(), name: 'Andersonville'});
}

scene('fleet', {}, async ({page, t, capture, setDevice}) => {
  await openLoadedMap({page, t});
  await capture('map');

  await clickButton(page, t('map.location.center'));
  await capture('map-street');

  await setDevice({network: 'offline'});
  await page
    .getByText(t('common.offlineAsOf', {time: ''}))
    .last()
    .waitFor();
  await capture('map-offline');
});

scene('list', {}, async ({page, t, capture}) => {
  await openLoadedMap({page, t});
  await clickButton(page, buildCountPattern(t, 'map.inViewCount'));
  await capture('map-list');

  await clickButton(page, t('map.list.select'));
  await clickButton(page, buildCountPattern(t, 'map.list.selectFirst'));
  await capture('map-list-selection-limit');

  await clickButton(page, t('common.cancel'));
  await clickButton(page, buildCountPattern(t, 'map.list.actOnAll'));
  await page.getByRole('radio', {name: t('bulk.task.tab')}).waitFor();
  await capture('bulk-task-batches');

  await page.getByRole('radio', {name: t('bulk.state.tab')}).click();
  await capture('bulk-state-over-limit');
});

scene('search and stack', {}, async ({page, t, capture}) => {
  await openLoadedMap({page, t});
  const searchField = page.getByLabel(t('map.search.label'));
  await searchField.fill('zz 9');
  await page.getByText(t('map.search.noMatchTitle')).waitFor();
  await capture('map-search-no-match');

  await searchField.fill('109');
  await page.getByText('SC-1090').waitFor();
  await capture('map-search');

  await searchField.fill(SHOWCASE_CODES.stacked);
  await clickButton(page, SHOWCASE_CODES.stacked);
  await page.getByRole('button', {name: t('vehicles.openProfile')}).waitFor();
  await capture('map-search-result');

  await page.keyboard.press('Escape');
  await clickButton(page, /^4\d \S+, /);
  await page.getByText(buildCountPattern(t, 'map.list.stackTitle')).waitFor();
  await capture('map-stack');

  await clickButton(page, 'SC-1507');
  await page.getByRole('progressbar').waitFor({state: 'hidden'});
  await capture('map-stack-preview');

  await clickButton(page, t('vehicles.hidePreview'));
  await clickButton(page, t('map.list.select'));
  await page.getByRole('checkbox', {name: 'SC-1506'}).click();
  await capture('map-stack-selection');
});

scene('no vehicle in view', {}, async ({page, t, capture}) => {
  await openLoadedMap({page, t});
  await openVehiclePreview({page, t}, SHOWCASE_CODES.distant);
  await clickButton(page, t('vehicles.hidePreview'));
  await clickChip(page, t('domain.stateCategory.functional'));
  await page.getByText(t('map.showVehicles')).waitFor();
  await capture('map-out-of-view');
});

scene('no positions', {user: null}, async context => {
  const {page, t, capture, signIn, admin} = context;
  const depot = await addFirstDepot(admin);
  const vehicle = await findVehicleDocument(
    context,
    SHOWCASE_CODES.withoutPosition,
  );
  await vehicle.ref.update({depotId: depot.id});
  await signIn('technician');
  await openMap({page, t});
  await page.getByText(t('map.status.noPositions.title')).waitFor();
  await capture('map-no-positions');

  await clickButton(page, t('map.list.scope.depot', {value: 1}));
  await page
    .getByRole('radio', {name: t('map.list.scope.inView', {value: 0})})
    .click();
  await capture('map-list-empty');
});

scene('filter', {}, async ({page, t, capture}) => {
  await openLoadedMap({page, t});
  await clickChip(page, t('map.filter.lowBattery', {percent: ''}));
  await capture('map-low-battery');

  await clickButton(page, t('map.filter.title'));
  await clickChip(page, t('domain.stateCategory.service'));
  await capture('map-filter');

  await clickChip(page, t('domain.stateCategory.service'));
  await clickChip(page, t('domain.stateCategory.location'));
  await clickChip(page, t('domain.vehicleType.car'));
  await clickButton(page, t('map.filter.show', {count: 0}));
  await capture('map-no-match');
});

scene(
  'loading',
  {user: null},
  async ({page, t, capture, signIn, delayRequests, setDevice}) => {
    await delayRequests(/"collectionId":"vehicles"/);
    await signIn('technician');
    await openMap({page, t});
    await page.getByText(t('map.status.loading')).waitFor();
    await capture('map-loading');

    await setDevice({network: 'offline'});
    await page.getByText(t('map.status.notLoaded.title')).waitFor();
    await capture('map-not-loaded');
  },
);

scene(
  'empty depot',
  {user: null},
  async ({page, t, capture, signIn, admin}) => {
    await addFirstDepot(admin);
    await signIn('technician');
    await openMap({page, t});
    await page.getByText(t('map.status.empty.title')).waitFor();
    await capture('map-empty');
  },
);

scene(
  'location denied',
  {device: {locationPermission: 'blocked'}},
  async ({page, t, capture}) => {
    await openLoadedMap({page, t});
    await clickButton(page, t('map.location.center'));
    await page.getByText(t('map.location.denied.message')).waitFor();
    await capture('map-location-denied');
  },
);
