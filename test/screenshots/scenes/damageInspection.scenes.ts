import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getButton, getText} from '../../browser/controls';
import {takePhotos} from '../../browser/damageScreens';
import type {Phone} from '../../browser/openPhone';
import {scene} from '../../browser/scenario';
import {findTaskDocument} from '../../browser/taskScreens';
import {
  openVehiclePreview,
  openVehicleProfile,
} from '../../browser/vehicleScreens';

const CODES_BY_TYPE = {
  scooter: SHOWCASE_CODES.scooterInspection,
  ebike: SHOWCASE_CODES.ebike,
  car: SHOWCASE_CODES.carInspection,
};

async function startInspection(phone: Phone, code: string) {
  await openVehiclePreview(phone, code);
  await getButton(phone, 'tasks.action.startInspection').click();
  await phone.page.getByRole('progressbar').waitFor();
  await phone.page.getByRole('checkbox').first().click();
}

for (const [type, code] of Object.entries(CODES_BY_TYPE)) {
  scene(type, {}, async phone => {
    await startInspection(phone, code);
    await phone.capture(`inspection-${type}`);
  });
}

scene('moped offline', {}, async phone => {
  const {page, t, capture} = phone;
  const name = t('damage.checklist.tyres.name');
  await startInspection(phone, SHOWCASE_CODES.mopedInspection);
  await phone.setDevice({network: 'offline'});
  await getButton(phone, 'damage.inspection.fail', {name}).click();
  await takePhotos(phone, 1);
  await getButton(phone, 'common.done').click();
  await getButton(phone, 'damage.form.submit').click();
  await getButton(phone, 'damage.inspection.openReport', {name}).waitFor();
  await phone.advanceTime(10_000);
  await capture('inspection-moped-failed-item');
  await page.getByRole('checkbox', {name}).click();
  await capture('inspection-override');
  await getButton(phone, 'common.cancel').click();
  const unansweredItems = page
    .getByRole('checkbox', {checked: false})
    .filter({hasNotText: name});
  while ((await unansweredItems.count()) > 0) {
    await unansweredItems.first().click();
  }
  await getButton(phone, 'photos.gallery').scrollIntoViewIfNeeded();
  await capture('inspection-moped-answered');
  await getButton(phone, 'damage.inspection.complete').click();
  await openVehicleProfile(phone, SHOWCASE_CODES.mopedInspection);
  await page.getByRole('tab', {name: t('vehicles.tabs.tasks')}).click();
  await getText(phone, 'domain.taskCategory.inspection').click();
  await getText(
    phone,
    'damage.checklist.battery.name',
  ).scrollIntoViewIfNeeded();
  await phone.advanceTime(10_000);
  await capture('inspection-result');
});

scene('cancelled', {}, async phone => {
  const code = SHOWCASE_CODES.scooterInspection;
  const {ref} = await findTaskDocument(phone, code);
  await startInspection(phone, code);
  await ref.update({status: 'cancelled'});
  await getText(phone, 'damage.inspection.unavailableTitle').waitFor();
  await phone.advanceTime(10_000);
  await phone.capture('inspection-unavailable');
});
