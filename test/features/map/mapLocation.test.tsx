import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {pressButton} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {getMapView, offsetFromCenter, openMap} from './mapScreen';

const USER_POSITION = offsetFromCenter(5000);

let depot, device, location, permissions;

beforeEach(async () => {
  depot = await createTestDepot();
  await depot.addVehicle();
  device = createFakeDevice();
  ({location, permissions} = device.services);
});

const expectMapOnUser = () =>
  waitFor(() => expect(getMapView().props.region).toMatchObject(USER_POSITION));

describe('"Go to my location"', () => {
  it('asks for the permission, then centres on the user', async () => {
    permissions.statuses.location.set('requestable');
    location.setPosition(USER_POSITION);
    await openMap(depot, {device});

    await pressButton('Go to my location');

    await expectMapOnUser();
    expect(screen.getByLabelText('Your location')).toBeVisible();
  });

  it('waits for the first fix', async () => {
    await openMap(depot, {device});
    await pressButton('Go to my location');
    await screen.findByText('Looking for your location…');

    location.setPosition(USER_POSITION);

    await expectMapOnUser();
  });

  it('offers the app settings when the permission is blocked', async () => {
    permissions.statuses.location.set('blocked');
    await openMap(depot, {device});

    await pressButton('Go to my location');
    await pressButton('Open Settings');

    expect(permissions.openedSettingsPages).toEqual(['app']);
  });

  it('offers the location settings when location is off', async () => {
    location.update.set({status: 'servicesOff'});
    await openMap(depot, {device});

    await pressButton('Go to my location');
    await pressButton('Open Settings');

    expect(permissions.openedSettingsPages).toEqual(['location']);
  });
});

it('hides the radar button while the permission is blocked', async () => {
  permissions.statuses.location.set('blocked');

  await openMap(depot, {device});
  await screen.findByRole('button', {name: 'Go to my location'});

  expect(screen.queryByRole('button', {name: 'Open radar'})).toBeNull();
});
