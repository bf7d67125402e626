import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getButton, getText} from '../../browser/controls';
import {dragPhotos, waitForPhotos} from '../../browser/damageScreens';
import {scene} from '../../browser/scenario';
import {
  findVehicleDocument,
  openVehiclePreview,
} from '../../browser/vehicleScreens';

scene('with photos', {}, async phone => {
  const stopFailing = await phone.failRequests('getPhotoUrls');
  await openVehiclePreview(phone, SHOWCASE_CODES.scooter);
  await getButton(phone, 'common.retry').waitFor();
  await phone.capture('rental-error');
  await phone.setDevice({network: 'offline'});
  await getText(phone, 'photos.status.offline').waitFor();
  await phone.capture('rental-offline');
  stopFailing();
  await phone.setDevice({network: 'online'});
  await waitForPhotos(phone, 2);
  await phone.capture('rental-photos');
  const {page, t} = phone;
  await dragPhotos(phone, 3);
  await phone.capture('rental-photos-swiped');
  await page.getByLabel(t('photos.open', {position: 2, photoCount: 3})).click();
  await page.getByRole('button', {name: t('photos.zoomIn')}).click();
  await page.getByLabel(t('photos.status.loading')).waitFor({state: 'hidden'});
  await phone.capture('rental-viewer');
});

scene('without photos', {}, async phone => {
  const releaseRequests = await phone.delayRequests('rentals');
  await openVehiclePreview(phone, SHOWCASE_CODES.withoutRentalPhotos);
  await phone.capture('rental-loading');
  releaseRequests();
  await getText(phone, 'photos.status.empty').waitFor();
  await phone.capture('rental-no-photo');
});

scene('never rented', {}, async phone => {
  const code = SHOWCASE_CODES.withoutRentalPhotos;
  const vehicle = await findVehicleDocument(phone, code);
  const {docs} = await phone.admin.firestore
    .collection('rentals')
    .where('vehicleId', '==', vehicle.id)
    .get();
  await Promise.all(docs.map(({ref}) => ref.delete()));
  await openVehiclePreview(phone, code);
  await getText(phone, 'photos.status.noRental').waitFor();
  await phone.capture('rental-none');
});
