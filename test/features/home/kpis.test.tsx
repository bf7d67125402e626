import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {MINUTE_MS} from '../../../src/domain/time';
import {setVehicleStates} from '../../../src/store/fleet/fleet.thunks';
import {selectKpisRequestId} from '../../../src/store/kpis/kpis.slice';
import {UNAVAILABLE} from '../../support/networkProxy';
import {
  pressButton,
  pressTab,
  renderApp,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

const findButton = name => screen.findByRole('button', {name});

async function renderLoadedHome() {
  const depot = await createTestDepot();
  const vehicle = await depot.addVehicle();
  const phone = await renderSignedInApp(await depot.addUser());
  await screen.findByText('100.0%');
  return {depot, phone, vehicle};
}

async function renderHomeWithKpiFault(fault) {
  const depot = await createTestDepot();
  await depot.addVehicle();
  const phone = await renderApp();
  phone.network.setFaultRule(url => url.includes('getDepotKpis') && fault);
  await phone.signIn(await depot.addUser());
  return phone;
}

describe('Home KPIs', () => {
  it('field case 1: counts a vehicle without a position', async () => {
    const depot = await createTestDepot();
    await depot.addVehicle({stateId: 'damaged', batteryPct: 80});
    const vehicle = await depot.addVehicle({
      position: {lat: 0, lng: 0},
      batteryPct: 40,
    });
    await depot.addTask(vehicle);

    await renderSignedInApp(await depot.addUser());

    expect(
      await findButton('Fleet availability, 50.0%, 1 of 2 vehicles'),
    ).toBeVisible();
    expect(await findButton('Average state of charge, 60%')).toBeVisible();
    expect(await findButton('Vehicles with open tasks, 1')).toBeVisible();
  });

  it('shows dashes for an empty depot', async () => {
    await renderSignedInApp(await (await createTestDepot()).addUser());

    expect(
      await findButton('Fleet availability, –, No vehicles yet'),
    ).toBeVisible();
    expect(await findButton('Average state of charge, –')).toBeVisible();
    expect(await findButton('Vehicles with open tasks, –')).toBeVisible();
  });

  it('shows no availability when every vehicle is retired', async () => {
    const depot = await createTestDepot();
    await depot.addVehicle({stateId: 'retired'});

    await renderSignedInApp(await depot.addUser());

    expect(
      await findButton('Fleet availability, –, Every vehicle is retired'),
    ).toBeVisible();
  });

  it('shows a loading state until the server replies', async () => {
    await renderHomeWithKpiFault('drop');

    expect(await findButton('Fleet availability, Loading')).toBeVisible();
  });

  it('loads on Retry after a server error', async () => {
    const phone = await renderHomeWithKpiFault(UNAVAILABLE);
    await screen.findByText('Could not be loaded.');

    phone.network.setFaultRule(null);
    await pressButton('Retry');

    expect(await screen.findByText('100.0%')).toBeVisible();
    expect(screen.queryByText('Could not be loaded.')).toBeNull();
  });

  it('shows the stored values and their time after an offline restart', async () => {
    const {phone} = await renderLoadedHome();
    const [updateTime] = screen
      .getByText(/Updated/)
      .props.children.match(/\d\d:\d\d/);
    await phone.flushStorage();

    phone.disconnect();
    await phone.restart();

    expect(
      await screen.findByText(new RegExp(`^Offline – as of .*${updateTime}$`)),
    ).toBeVisible();
    expect(screen.getByText('100.0%')).toBeVisible();
  });
});

describe('Home KPI refresh', () => {
  it.each([
    [
      'a pull',
      () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
    ],
    ['a minute', phone => phone.device.services.clock.advanceTime(MINUTE_MS)],
    [
      'a return to Home',
      async () => {
        await pressTab('Settings');
        await pressTab('Home');
      },
    ],
    [
      'a reconnection',
      phone => {
        phone.disconnect();
        phone.reconnect();
      },
    ],
  ])('runs after %s', async (_name, triggerRefresh) => {
    const {depot, phone} = await renderLoadedHome();
    await depot.addVehicle({stateId: 'damaged'});

    await triggerRefresh(phone);

    expect(await screen.findByText('50.0%')).toBeVisible();
  });

  it('runs after the user’s own write is sent', async () => {
    const {phone, vehicle} = await renderLoadedHome();

    await phone.dispatch(
      setVehicleStates([{vehicleId: vehicle.id, stateId: 'damaged'}]),
    );

    expect(await screen.findByText('0.0%')).toBeVisible();
  });

  it('does not run while Home is hidden', async () => {
    const {phone, vehicle} = await renderLoadedHome();
    await pressTab('Settings');
    const requestId = selectKpisRequestId(phone.getState());

    phone.device.services.clock.advanceTime(MINUTE_MS);
    await phone.dispatch(
      setVehicleStates([{vehicleId: vehicle.id, stateId: 'damaged'}]),
    );
    await phone.waitUntilSent();

    expect(selectKpisRequestId(phone.getState())).toBe(requestId);
  });
});
