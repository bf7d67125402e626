import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/renderApp';
import {addRental} from '../support/rentals';
import {createTestDepot} from '../support/testDepot';
import {openVehiclePreview} from '../support/vehicleScreens';

/** Holds the real request back until the returned function is called. */
function delayLastRental({history}) {
  const {fetchLastRental} = history;
  let releaseRequest;
  const released = new Promise(resolve => (releaseRequest = resolve));
  history.fetchLastRental = scope =>
    released.then(() => fetchLastRental(scope));
  return releaseRequest;
}

it('check 9: a last rental without photos shows a spinner, then "No photo"', async () => {
  const depot = await createTestDepot();
  await addRental(await depot.addVehicle({code: 'SC-1042'}));
  const phone = await renderSignedInApp(await depot.addUser());
  const releaseRequest = delayLastRental(phone.getServices().backend);

  await openVehiclePreview('SC-1042');

  expect(screen.getByLabelText('Loading photos')).toBeOnTheScreen();
  expect(screen.queryByText('No photo')).not.toBeOnTheScreen();

  releaseRequest();

  expect(await screen.findByText('No photo')).toBeOnTheScreen();
  expect(screen.getByText('Ended 15 Jan 2020, 08:52')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading photos')).not.toBeOnTheScreen();
});
