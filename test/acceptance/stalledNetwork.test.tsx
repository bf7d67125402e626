import {screen} from '@testing-library/react-native';
import {advanceToProbeTimeout} from '../support/advanceToProbeTimeout';
import {createLockScenario} from '../support/lockScenario';
import {pressButton, renderSignedInApp} from '../support/renderApp';
import {openVehicleProfile} from '../support/vehicleScreens';

describe('on a network that passes nothing', () => {
  let phone, lock;

  beforeEach(async () => {
    ({phone, lock} = await createLockScenario(
      {code: 'SC-1042'},
      renderSignedInApp,
    ));
    await openVehicleProfile('SC-1042');
    phone.dropPackets();
  });

  it('the offline banner appears after the next probe', async () => {
    await advanceToProbeTimeout(phone);

    expect(await screen.findByText(/^Offline – as of/)).toBeOnTheScreen();
  });

  it.each([
    ['before', () => {}],
    ['after', () => advanceToProbeTimeout(phone)],
  ])('a vehicle unlocks %s the app detects it', async (_order, advanceTime) => {
    await advanceTime();

    await pressButton('Lock / Unlock');
    await pressButton('Unlock');

    expect(await screen.findByText('SC-1042 unlocked')).toBeOnTheScreen();
    expect(lock.state.isLocked).toBe(false);
  });
});
