import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {offsetPosition} from '../../dev/seed/geometry';
import {DEPOT_CENTER} from './builders';
import {pressButton, renderSignedInApp} from './renderApp';
import type {TestDepot, TestUser} from './testDepot';

/** Returns the position at an offset from the user's initial position. */
export function buildPosition({northMeters = 0, eastMeters = 0}) {
  return offsetPosition(DEPOT_CENTER, eastMeters, northMeters);
}

export async function addTaskAt(
  depot: TestDepot,
  {code = 'SC-1042', northMeters = 0, eastMeters = 0, ...taskOverrides},
) {
  const position = buildPosition({northMeters, eastMeters});
  const vehicle = await depot.addVehicle({code, position});
  return {vehicle, task: await depot.addTask(vehicle, taskOverrides)};
}

export function createLocatedDevice() {
  const device = createFakeDevice();
  device.services.location.setPosition(DEPOT_CENTER);
  return device;
}

export async function renderRadar(
  user: TestUser,
  device = createLocatedDevice(),
) {
  const phone = await renderSignedInApp(user, {device});
  await pressButton(/^Radar/);
  await screen.findByRole('heading', {name: 'Radar'});
  return phone;
}
