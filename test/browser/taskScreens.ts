import type {Screen} from './controls';
import type {ScenarioContext} from './scenario';
import {findVehicleDocument, openVehicleProfile} from './vehicleScreens';

export function getTaskRow({page, t}: Screen, category: string, code = '') {
  const categoryLabel = t(`domain.taskCategory.${category}`);
  return page
    .getByRole('button', {name: new RegExp(`^${categoryLabel}, ${code}`)})
    .first();
}

export function openTaskList({page, t}: Screen) {
  return page.getByRole('tab', {name: t('common.tabs.tasks')}).click();
}

export async function openVehicleTasks({page, t}: Screen, code: string) {
  await openVehicleProfile({page, t}, code);
  await page.getByRole('tab', {name: t('vehicles.tabs.tasks')}).click();
}

export function selectCategory({page, t}: Screen, category: string) {
  return page
    .getByRole('radio', {
      name: t(`domain.taskCategory.${category}`),
      exact: true,
    })
    .click();
}

export async function findTaskDocument(
  context: ScenarioContext,
  code: string,
  status = 'open',
) {
  const vehicle = await findVehicleDocument(context, code);
  const {docs} = await context.admin.firestore
    .collection('tasks')
    .where('vehicleId', '==', vehicle.id)
    .where('status', '==', status)
    .get();
  return docs[0];
}
