import {getButton, getText, type Screen} from './controls';
import {openVehicleProfile} from './vehicleScreens';

export async function openDamageTab(screen: Screen, code: string) {
  await openVehicleProfile(screen, code);
  await screen.page
    .getByRole('tab', {name: screen.t('vehicles.tabs.damage')})
    .click();
}

export async function openReportForm(screen: Screen, code: string) {
  await openDamageTab(screen, code);
  await getButton(screen, 'damage.reportDamage').click();
}

/** Leaves the camera open. */
export async function takePhotos(screen: Screen, maxCount: number) {
  await getButton(screen, 'photos.camera').click();
  for (let photoCount = 1; photoCount <= maxCount; photoCount += 1) {
    await getButton(screen, 'photos.takePhoto').click();
    await getText(screen, 'photos.count', {photoCount, maxCount: 10}).waitFor();
  }
}

/** Drags a carousel towards its second photo, and releases it without a flick. */
export async function dragPhotos(screen: Screen, photoCount: number) {
  const {mouse} = screen.page;
  const photo = getButton(screen, 'photos.open', {position: 1, photoCount});
  await photo.hover();
  const y = ((await photo.boundingBox())?.y ?? 0) + 20;
  await mouse.move(320, y);
  await mouse.down();
  await mouse.move(40, y, {steps: 10});
  await mouse.move(30, y, {steps: 30});
  await mouse.up();
}

export function openReviewList({page, t}: Screen) {
  return page.getByRole('button', {name: t('damage.review.title')}).click();
}

/** Waits until the visible screen shows at least `photoCount` decoded photos. */
export async function waitForPhotos({page}: Screen, photoCount: number) {
  await page.waitForFunction(
    minCount =>
      Array.from(document.images).filter(
        image =>
          image.checkVisibility() && image.complete && image.naturalWidth > 0,
      ).length >= minCount,
    photoCount,
  );
}
