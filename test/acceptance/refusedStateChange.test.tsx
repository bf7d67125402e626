import {screen} from '@testing-library/react-native';
import {readServerDocument, readVehicleDocuments} from '../support/admin';
import {renderSignedInApp} from '../support/renderApp';
import {createTestDepot, writeServerDocument} from '../support/testDepot';
import {
  findVehicleStatus,
  openVehicleProfile,
  pressState,
} from '../support/vehicleScreens';

it('check 11: a rejected state change reverts, and an error toast names the vehicle', async () => {
  const depot = await createTestDepot();
  const {branchId, depotId} = await createTestDepot({branchName: 'Evanston'});
  const vehicle = await depot.addVehicle({
    code: 'SC-1042',
    stateId: 'available',
  });
  const phone = await renderSignedInApp(await depot.addUser());
  await openVehicleProfile('SC-1042');
  phone.disconnect();
  await pressState('Needs cleaning');
  await findVehicleStatus('Needs cleaning');

  await writeServerDocument(`vehicles/${vehicle.id}`, {branchId, depotId});
  phone.reconnect();

  expect(
    await screen.findByRole('alert', {
      name: 'SC-1042: not saved. The server refused the change.',
    }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('alert')).toHaveLength(1);
  expect(screen.getByRole('radio', {name: 'Available'})).toBeChecked();
  expect(await readServerDocument(`vehicles/${vehicle.id}`)).toMatchObject({
    stateId: 'available',
  });
  expect(await readVehicleDocuments('stateChanges', vehicle.id)).toEqual([]);
});
