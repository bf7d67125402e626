import {SHOWCASE_CODES} from '../../dev/seed/showcaseVehicles';
import {HOUR_MS} from '../../src/domain/time';
import {journey} from '../browser/scenario';
import {
  findVehicleDocument,
  openVehicleProfile,
} from '../browser/vehicleScreens';
import {waitUntil} from '../support/waitUntil';

const EVENT_COUNT = 50;

journey('loads older pages while scrolling', {}, async context => {
  const {admin, page} = context;
  const vehicle = await findVehicleDocument(context, SHOWCASE_CODES.available);
  await Promise.all(
    Array.from({length: EVENT_COUNT}, (_, index) =>
      admin.firestore.collection('lockEvents').add({
        branchId: vehicle.get('branchId'),
        vehicleId: vehicle.id,
        action: index === 0 ? 'open_battery' : 'lock',
        channel: 'network',
        result: 'failed',
        at: new Date(Date.UTC(2025, 0, 1) + index * HOUR_MS),
      }),
    ),
  );
  await openVehicleProfile(context, SHOWCASE_CODES.available);
  await page.getByRole('button', {name: 'History'}).click();
  await page.getByText('Set to Available').hover();

  await waitUntil(async () => {
    await page.mouse.wheel(0, 600);
    return page.getByText('Battery bay did not open').isVisible();
  });
});
