import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {scene} from '../../browser/scenario';

const clickButton = (page, name) =>
  page.getByRole('button', {name}).last().click();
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
});

scene('filter', {}, async ({page, t, capture}) => {
  const clickChip = name => page.getByRole('checkbox', {name}).last().click();
  await openLoadedMap({page, t});
  await clickChip(t('map.filter.lowBattery', {percent: ''}));
  await capture('map-low-battery');

  await clickButton(page, t('map.filter.title'));
  await clickChip(t('domain.stateCategory.service'));
  await capture('map-filter');

  await clickChip(t('domain.stateCategory.service'));
  await clickChip(t('domain.stateCategory.location'));
  await clickChip(t('domain.vehicleType.car'));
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
    const depots = admin.firestore.collection('depots');
    const {docs} = await depots.where('name', '==', 'River North').get();
    // A branch opens on its first depot by name.
    await depots.add({...docs[0].data(), name: 'Andersonville'});
    await signIn('technician');
    await openMap({page, t});
    await page.getByText(t('map.status.empty.message')).waitFor();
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
