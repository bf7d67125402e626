import type {Screen} from './controls';
import type {ScenarioContext} from './scenario';

export async function openVehiclePreview({page, t}: Screen, code: string) {
  await page.getByRole('tab', {name: t('common.tabs.map')}).click();
  await page.getByRole('textbox', {name: t('map.search.label')}).fill(code);
  await page.getByRole('button', {name: t('map.search.clear')}).waitFor();
  await page.getByRole('button', {name: new RegExp(`^${code}`)}).click();
  await page.getByRole('button', {name: t('vehicles.openProfile')}).waitFor();
}

export async function openVehicleProfile({page, t}: Screen, code: string) {
  await openVehiclePreview({page, t}, code);
  await page.getByRole('button', {name: t('vehicles.openProfile')}).click();
  await page.getByRole('tab', {name: t('vehicles.tabs.state')}).waitFor();
}

export async function findVehicleDocument(
  {admin}: ScenarioContext,
  code: string,
) {
  const {docs} = await admin.firestore
    .collection('vehicles')
    .where('code', '==', code)
    .get();
  return docs[0];
}

export function getStateOption({page, t}: Screen, stateId: string) {
  return page.getByRole('radio', {
    name: t(`domain.state.${stateId}`),
    exact: true,
  });
}
