import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getButton, waitForText} from '../../browser/controls';
import {scene} from '../../browser/scenario';
import {getTaskRow, openTaskList} from '../../browser/taskScreens';

scene('filters and location', {}, async context => {
  const {page, t, capture, setDevice} = context;
  await openTaskList(context);
  await getTaskRow(context, 'battery_swap').waitFor();
  await capture('tasks-list');

  await page.getByLabel(t('tasks.list.categoryFilter')).click();
  await capture('tasks-list-categories');
  await page.getByLabel(t('domain.taskCategory.other'), {exact: true}).click();
  await page.getByRole('checkbox', {name: t('tasks.list.mine')}).click();
  await capture('tasks-list-no-match');

  await getButton(context, 'tasks.list.clearFilters').click();
  await setDevice({locationPermission: 'blocked'});
  await waitForText(context, t('tasks.location.denied'));
  await capture('tasks-list-location-denied');

  await setDevice({
    locationPermission: 'granted',
    locationStatus: 'servicesOff',
  });
  await waitForText(context, t('tasks.location.servicesOff'));
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 100_000);
  await waitForText(context, t('tasks.row.noPosition'));
  await page.mouse.wheel(0, 100_000);
  await capture('tasks-list-no-position');
});

scene('completion offline', {}, async context => {
  const {capture, setDevice} = context;
  await openTaskList(context);
  await getTaskRow(context, 'cleaning', SHOWCASE_CODES.car).click();
  await setDevice({network: 'offline'});
  await getButton(context, 'tasks.action.start').click();
  await getButton(context, 'common.back').click();
  await getTaskRow(context, 'battery_swap', SHOWCASE_CODES.scooter).click();
  await getButton(context, 'tasks.action.complete').click();
  await getButton(context, 'tasks.list.radar').waitFor();
  await capture('tasks-list-next-state');

  await getTaskRow(context, 'cleaning', SHOWCASE_CODES.car).click();
  await getButton(context, 'tasks.action.complete').click();
  await getButton(context, 'tasks.list.radar').waitFor();
  await capture('tasks-list-state-withheld');
});

scene('empty depot', {}, async context => {
  const {page, t, capture, setDevice} = context;
  await page.getByRole('button', {name: /River North/}).click();
  await setDevice({network: 'offline'});
  await page.getByRole('radio', {name: 'West Loop'}).click();
  await openTaskList(context);
  await waitForText(context, t('tasks.list.notLoadedTitle'));
  await capture('tasks-list-not-loaded');

  const releaseRequests = await context.delayRequests('Listen');
  await setDevice({network: 'online'});
  await page.getByRole('progressbar').waitFor();
  await capture('tasks-list-loading');

  releaseRequests();
  await waitForText(context, t('tasks.list.emptyMessage'));
  await capture('tasks-list-empty');

  await setDevice({network: 'offline'});
  await waitForText(context, t('tasks.list.emptyOfflineMessage'));
  await capture('tasks-list-empty-offline');
});
