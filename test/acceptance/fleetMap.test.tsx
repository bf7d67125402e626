import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {LIGHT_COLORS} from '../../src/theme';
import {expectMarkers, openMap} from '../features/map/mapScreen';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../support/renderApp';
import {createTestDepot} from '../support/testDepot';

function listBackgroundColors(element) {
  return element
    .findAll(node => node.type === 'View')
    .map(node => StyleSheet.flatten(node.props.style)?.backgroundColor);
}

it('check 1: the map shows only the vehicles of the chosen non-default branch', async () => {
  const defaultDepot = await createTestDepot({branchName: 'Chicago'});
  const otherDepot = await createTestDepot({branchName: 'Evanston'});
  await defaultDepot.addVehicle({code: 'SC-1001'});
  await otherDepot.addVehicle({code: 'EB-2001', type: 'ebike'});
  const user = await defaultDepot.addUser({
    branchIds: [defaultDepot.branchId, otherDepot.branchId],
    defaultBranchId: defaultDepot.branchId,
  });
  await renderApp();

  await enterText('Work email', user.email);
  await enterText('Password', user.password);
  await pressButton('Sign in');
  await pressControl('radio', /Evanston/);
  await pressButton('Continue');
  await pressTab('Map');

  await expectMarkers(['EB-2001']);
});

it("check 2: a technician's state change recolours the marker on a colleague's map", async () => {
  const depot = await createTestDepot();
  await depot.addVehicle({code: 'SC-1001', stateId: 'available'});
  await openMap(depot);
  const colleagueScreen = screen;
  const findColleagueMarker = name =>
    colleagueScreen.findByRole('button', {name});
  expect(
    listBackgroundColors(await findColleagueMarker(/^SC-1001.*Available/)),
  ).toContain(LIGHT_COLORS.functional);
  await openMap(depot);

  await pressButton(/^SC-1001/);
  await pressButton('Open profile');
  await pressControl('radio', 'Needs cleaning');

  const colors = listBackgroundColors(
    await findColleagueMarker(/^SC-1001.*Needs cleaning/),
  );
  expect(colors).toContain(LIGHT_COLORS.service);
  expect(colors).not.toContain(LIGHT_COLORS.functional);
});
