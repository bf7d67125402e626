import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getButton, waitForText} from '../../browser/controls';
import {scene} from '../../browser/scenario';
import {openVehicleTasks, selectCategory} from '../../browser/taskScreens';
import {findVehicleDocument} from '../../browser/vehicleScreens';

scene('supervisor', {user: 'supervisor'}, async context => {
  const {page, t, capture} = context;
  await openVehicleTasks(context, SHOWCASE_CODES.scooter);
  await getButton(context, 'tasks.form.title').click();
  await getButton(context, 'tasks.form.submit').click();
  await waitForText(context, t('tasks.form.categoryRequired'));
  await capture('tasks-new-invalid');

  await selectCategory(context, 'battery_swap');
  await getButton(context, 'tasks.form.viewDuplicate').waitFor();
  await capture('tasks-new-duplicate');

  await selectCategory(context, 'maintenance');
  await page.getByRole('checkbox', {name: t('tasks.form.pickTime')}).click();
  await page.getByRole('button', {name: 'OK', exact: true}).click();
  await page.getByLabel(t('tasks.field.assignee')).click();
  await page.getByLabel('Luis Herrera', {exact: true}).click();
  await page
    .getByRole('textbox', {name: t('tasks.field.note')})
    .fill('The stem wobbles. Bring a 5 mm hex key.');
  await capture('tasks-new');
});

scene('vehicle without tasks', {}, async context => {
  const vehicle = await findVehicleDocument(context, SHOWCASE_CODES.available);
  const {docs} = await context.admin.firestore
    .collection('tasks')
    .where('vehicleId', '==', vehicle.id)
    .get();
  await Promise.all(docs.map(({ref}) => ref.delete()));

  await openVehicleTasks(context, SHOWCASE_CODES.available);
  await waitForText(context, context.t('tasks.vehicle.emptyMessage'));
  await context.capture('tasks-tab-empty');
});
