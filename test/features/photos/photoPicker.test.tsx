import {act, fireEvent, screen} from '@testing-library/react-native';
import {countPhotoFiles} from '../../support/damageDrafts';
import {openReportForm, pickGalleryPhotos} from '../../support/damageScreens';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {addSourcePhoto} from '../../support/testPhotos';
import {waitUntil} from '../../support/waitUntil';

let phone;

beforeEach(async () => {
  const depot = await createTestDepot();
  await depot.addVehicle({code: 'SC-1042'});
  phone = await renderSignedInApp(await depot.addUser());
  await openReportForm('SC-1042');
});

describe('the camera', () => {
  it('stays open for several shots', async () => {
    await pressButton('Camera');

    await pressButton('Take photo');
    await screen.findAllByText('1 of 10');
    await pressButton('Take photo');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', {name: 'Open photo 2 of 2'}),
    ).toBeOnTheScreen();
    expect(countPhotoFiles(phone)).toBe(2);
  });

  it('turns the torch on', async () => {
    await pressButton('Camera');

    await pressButton('Turn torch on');

    expect(screen.getByTestId('photo-camera')).toHaveProp('isTorchOn', true);
  });

  it('stops while the app is in the background', async () => {
    await pressButton('Camera');
    const camera = await screen.findByTestId('photo-camera');

    act(() => phone.device.isForeground.set(false));

    expect(camera).toHaveProp('isActive', false);
  });

  it('leaves the gallery when its permission is denied', async () => {
    const {statuses, promptResponse} = phone.device.services.permissions;
    statuses.camera.set('requestable');
    promptResponse.set('blocked');

    await pressButton('Camera');
    await screen.findByText(/^Camera access is off/);
    await pickGalleryPhotos(phone, 1);

    expect(
      screen.queryByRole('button', {name: 'Camera'}),
    ).not.toBeOnTheScreen();
    expect(countPhotoFiles(phone)).toBe(1);
  });

  it('closes with a message when it cannot start', async () => {
    await pressButton('Camera');

    fireEvent(await screen.findByTestId('photo-camera'), 'unavailable');

    expect(screen.getByText(/^The camera is not available/)).toBeOnTheScreen();
    expect(screen.queryByTestId('photo-camera')).not.toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  it('adds at most ten photos', async () => {
    await pickGalleryPhotos(phone, 12);

    expect(countPhotoFiles(phone)).toBe(10);
    expect(
      screen.queryByRole('button', {name: 'Gallery'}),
    ).not.toBeOnTheScreen();
  });

  it('reports an unreadable file and keeps the others', async () => {
    const uris = ['gallery:corrupt', await addSourcePhoto(phone.device)];
    phone.device.services.gallery.pickPhotos = async () => ({
      status: 'picked',
      uris,
    });

    await pressButton('Gallery');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
    expect(screen.getByText(/could not be read as a photo/)).toBeOnTheScreen();
  });

  it('disables other photo changes and Submit until the picker has copied its files', async () => {
    await pickGalleryPhotos(phone, 1);
    phone.device.services.gallery.pickPhotos = () => new Promise(() => {});

    await pressButton('Gallery');

    for (const name of ['Camera', 'Remove photo 1', 'Submit report']) {
      expect(screen.getByRole('button', {name})).toBeDisabled();
    }
  });

  it('reports a full disk', async () => {
    await addSourcePhoto(phone.device);
    phone.device.isDiskFull.set(true);

    await pressButton('Gallery');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});

describe('a picked photo', () => {
  it('is deleted from the disk when it is removed', async () => {
    await pickGalleryPhotos(phone, 2);

    await pressButton('Remove photo 1');
    await pressButton('Remove');
    await waitUntil(() => countPhotoFiles(phone) === 1);

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('is kept when its removal is declined', async () => {
    await pickGalleryPhotos(phone, 2);

    await pressButton('Remove photo 1');
    await pressButton('Keep photo');

    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  it('can be loaded again after the viewer fails to show it', async () => {
    await pickGalleryPhotos(phone, 1);
    await pressButton('Open photo 1 of 1');
    fireEvent(screen.getByLabelText('Photo 1'), 'error');

    await pressButton('Retry');

    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('opens in a viewer that steps through the photos', async () => {
    await pickGalleryPhotos(phone, 2);

    await pressButton('Open photo 1 of 2');
    await pressButton('Next photo');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next photo'})).toBeDisabled();
  });
});
