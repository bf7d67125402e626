import {screen} from '@testing-library/react-native';
import {UNAVAILABLE} from '../../support/networkProxy';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {addRental} from '../../support/rentals';
import {createTestDepot} from '../../support/testDepot';
import {getAdmin} from '../../support/admin';
import {openVehiclePreview} from '../../support/vehicleScreens';

let vehicle, phone;

beforeEach(async () => {
  const depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  phone = await renderSignedInApp(await depot.addUser());
});

async function addRentalWithPhoto() {
  const photo = await getAdmin()
    .firestore.collection('photos')
    .add({branchId: vehicle.branchId, storagePath: 'photos/rental.jpg'});
  await addRental(vehicle, [photo.id]);
}

const findPhoto = () =>
  screen.findByRole('button', {name: 'Open photo 1 of 1'});

describe('the last rental', () => {
  it('says that a new vehicle has not been rented', async () => {
    await openVehiclePreview(vehicle.code);

    expect(await screen.findByText('Not rented yet')).toBeOnTheScreen();
  });

  it('loads its photos on reconnection', async () => {
    await addRentalWithPhoto();
    phone.disconnect();
    await openVehiclePreview(vehicle.code);
    await screen.findByText('Photos load when you are back online.');

    phone.reconnect();

    expect(await findPhoto()).toBeOnTheScreen();
  });

  it('offers a retry after a server error', async () => {
    await addRentalWithPhoto();
    phone.network.setFaultRule(
      url => url.includes('getPhotoUrls') && UNAVAILABLE,
    );
    await openVehiclePreview(vehicle.code);
    await screen.findByText('Photos could not be loaded.');

    phone.network.setFaultRule(null);
    await pressButton('Retry');

    expect(await findPhoto()).toBeOnTheScreen();
  });
});
