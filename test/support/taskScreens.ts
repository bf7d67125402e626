import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {DEPOT_CENTER} from './builders';
import {pressButton, pressTab, renderSignedInApp} from './renderApp';
import type {TestUser} from './testDepot';

/** Renders the Open Tasks tab of a phone at `DEPOT_CENTER`. */
export async function renderOpenTasks(
  user: TestUser,
  device = createFakeDevice(),
) {
  device.services.location.setPosition(DEPOT_CENTER);
  const phone = await renderSignedInApp(user, {device});
  await pressTab(/^Tasks/);
  await screen.findByRole('heading', {name: 'Open Tasks'});
  return phone;
}

/** Returns the accessibility labels of the task rows, in list order. */
export function getTaskRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/^[\w ]+, [A-Z]{2}-\d+, /)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(row => row.props.accessibilityLabel);
}

/** FlashList recycles its cells, so tree order is not list order. */
function getListIndex(element): number {
  return element.props.index ?? getListIndex(element.parent);
}

/** Opens the profile's Tasks tab through the Open Tasks row of a cleaning task. */
export async function openVehicleTasksTab() {
  await pressButton(/^Cleaning, SC-1042/);
  await pressButton(/^SC-1042, /);
  await screen.findByRole('tab', {name: 'State'});
  await pressTab(/^Tasks/);
}
