import {screen} from '@testing-library/react-native';
import {
  openReportForm,
  pickGalleryPhotos,
  startReview,
} from '../support/damageScreens';
import {pressButton, pressTab, renderSignedInApp} from '../support/renderApp';
import {createTestDepot} from '../support/testDepot';

it('check 8: an offline report with 2 photos is 1 outbox item, and reaches a supervisor after reconnecting', async () => {
  const depot = await createTestDepot();
  await depot.addVehicle({code: 'SC-1042'});
  const phone = await renderSignedInApp(await depot.addUser());
  await openReportForm('SC-1042');
  phone.disconnect();

  await pickGalleryPhotos(phone, 2);
  await pressButton('Deck');
  await pressButton('Submit report');
  await pressButton('Back');
  await pressTab('Home');
  await pressButton(/1 to sync/);

  expect(await screen.findByText('1 change on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/0 of 2 photos sent/)).toBeOnTheScreen();

  phone.reconnect();
  await screen.findByText('Nothing to send');
  await renderSignedInApp(await depot.addUser({role: 'supervisor'}));
  await startReview();

  expect(
    await screen.findByRole('button', {name: 'Open photo 1 of 2'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('SC-1042 · Deck')).toBeOnTheScreen();
});
