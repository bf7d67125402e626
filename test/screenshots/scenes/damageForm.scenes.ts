import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getButton, getText} from '../../browser/controls';
import {
  openReportForm,
  takePhotos,
  waitForPhotos,
} from '../../browser/damageScreens';
import {scene} from '../../browser/scenario';

scene('offline report', {}, async phone => {
  const {page, t, capture, setDevice} = phone;
  await openReportForm(phone, SHOWCASE_CODES.damagedScooter);
  await takePhotos(phone, 2);
  await getButton(phone, 'photos.torchOn').click();
  await capture('damage-camera');
  await getButton(phone, 'common.done').click();
  await getButton(phone, 'damage.marker.damaged', {
    area: t('domain.bodyArea.stem'),
  }).click();
  await waitForPhotos(phone, 3);
  await getText(phone, 'damage.status.pending').scrollIntoViewIfNeeded();
  await capture('damage-form-already-reported');
  await getButton(phone, 'domain.bodyArea.front_wheel').click();
  await page.getByRole('radio', {name: t('domain.severity.moderate')}).click();
  await page
    .getByRole('textbox', {name: t('damage.notes')})
    .fill('Mudguard cracked. It rubs the tyre.');
  await capture('damage-form-filled');
  await getButton(phone, 'photos.remove', {position: 1}).click();
  await capture('damage-form-remove-photo');
  await getButton(phone, 'photos.removal.keep').click();
  await getButton(phone, 'damage.draft.discard').click();
  await capture('damage-form-discard');
  await getButton(phone, 'damage.draft.keep').click();
  await getButton(phone, 'common.close').click();
  await capture('damage-tab-draft');
  await getText(phone, 'damage.draft.title').click();
  await setDevice({network: 'offline'});
  await getButton(phone, 'damage.form.submit').click();
  await getText(phone, 'common.waitingToSync').scrollIntoViewIfNeeded();
  await capture('damage-tab-waiting');
  await phone.advanceTime(10_000);
  await getText(phone, 'common.waitingToSync').click();
  await waitForPhotos(phone, 1);
  await capture('damage-report-waiting');
});

scene(
  'errors',
  {user: 'supervisor', device: {cameraPermission: 'blocked'}},
  async phone => {
    const {page, t, capture} = phone;
    await openReportForm(phone, SHOWCASE_CODES.available);
    await getButton(phone, 'damage.form.submit').click();
    await getText(phone, 'damage.form.photoRequired').waitFor();
    await capture('damage-form-errors-camera-denied');
    await phone.setDevice({cameraPermission: 'granted'});
    await phone.fillGallery(5);
    await getButton(phone, 'photos.gallery').click();
    await waitForPhotos(phone, 5);
    page.once('filechooser', chooser =>
      chooser.setFiles({
        name: 'corrupt.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('not a JPEG'),
      }),
    );
    await getButton(phone, 'photos.gallery').click();
    await getText(phone, 'photos.error.unreadable').waitFor();
    await getButton(phone, 'domain.bodyArea.stem').click();
    await capture('damage-form-unreadable-photo');
    await page
      .getByRole('radio', {name: t('domain.severity.critical')})
      .click();
    await page.getByRole('textbox', {name: t('damage.notes')}).click();
    await capture('damage-form-critical');
  },
);
