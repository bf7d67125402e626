import {FieldValue} from 'firebase-admin/firestore';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {scene, type ScenarioContext} from '../../browser/scenario';
import {
  findVehicleDocument,
  getStateOption,
  openVehiclePreview,
  openVehicleProfile,
} from '../../browser/vehicleScreens';

async function openLoadedPreview(context: ScenarioContext, code: string) {
  await openVehiclePreview(context, code);
  await context.page
    .getByRole('progressbar')
    .first()
    .waitFor({state: 'hidden'});
}

scene('every type', {}, async context => {
  const {page, t, capture} = context;
  for (const type of ['scooter', 'ebike', 'moped', 'car'] as const) {
    await openLoadedPreview(context, SHOWCASE_CODES[type]);
    await capture(`vehicle-preview-${type}`);

    await page.getByRole('button', {name: t('vehicles.openProfile')}).click();
    await page.getByRole('tab', {name: t('vehicles.tabs.state')}).waitFor();
    await capture(`vehicle-profile-${type}`);
    await page.getByRole('button', {name: t('common.back')}).click();
  }
});

scene('unusual telemetry', {}, async context => {
  const codeByName = {
    rented: SHOWCASE_CODES.rented,
    'no-battery-reading': SHOWCASE_CODES.withoutBatteryReading,
    'no-position': SHOWCASE_CODES.withoutPosition,
    'stale-position': SHOWCASE_CODES.withStalePosition,
  };
  for (const [name, code] of Object.entries(codeByName)) {
    await openLoadedPreview(context, code);
    await context.capture(`vehicle-preview-${name}`);
    await context.page
      .getByRole('button', {name: context.t('vehicles.hidePreview')})
      .click();
  }
});

scene('offline changes', {}, async context => {
  const {page, t, capture, setDevice} = context;
  const undoButton = page.getByRole('button', {name: t('common.undo')});
  await openLoadedPreview(context, SHOWCASE_CODES.scooter);
  await setDevice({network: 'offline'});
  await capture('vehicle-preview-offline');

  await getStateOption(context, 'in_transit').click();
  await undoButton.waitFor();
  await capture('vehicle-preview-undo');

  await page.getByRole('button', {name: t('vehicles.openProfile')}).click();
  await getStateOption(context, 'in_maintenance').click();
  await undoButton.waitFor();
  await capture('vehicle-profile-undo');
});

scene('server changes', {}, async context => {
  const {admin, page, t, capture, failRequests} = context;
  const vehicle = await findVehicleDocument(context, SHOWCASE_CODES.available);
  await openVehicleProfile(context, SHOWCASE_CODES.available);

  await vehicle.ref.update({
    stateId: 'needs_cleaning',
    stateChangedAt: FieldValue.serverTimestamp(),
    stateChangedBy: 'colleague',
    updatedAt: FieldValue.serverTimestamp(),
  });
  await page.getByRole('alert').waitFor();
  await capture('vehicle-profile-colleague-change');

  await failRequests(':commit', 'denied');
  await getStateOption(context, 'available').click();
  await page.getByText(t('outbox.cause.denied')).waitFor();
  await capture('vehicle-profile-refused');

  await vehicle.ref.delete();
  await admin.firestore.collection('vehicleRemovals').add({
    branchId: vehicle.get('branchId'),
    depotId: vehicle.get('depotId'),
    vehicleId: vehicle.id,
    removedAt: FieldValue.serverTimestamp(),
  });
  await page.getByText(t('vehicles.notFound.title')).waitFor();
  await capture('vehicle-not-found');
});
