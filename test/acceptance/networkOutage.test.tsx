import {screen, waitFor} from '@testing-library/react-native';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/time';
import {probeConnection} from '../../src/store/connection/connection.thunks';
import {pressTab, renderSignedInApp} from '../support/renderApp';
import {createTestDepot} from '../support/testDepot';

const STEP_MS = 10 * SECOND_MS;
const OFFLINE_BANNER = /^Offline – as of/;

it('check 10: the user is still signed in after the network drops for 2 minutes', async () => {
  const user = await (await createTestDepot()).addUser();
  const phone = await renderSignedInApp(user);
  await pressTab('Settings');

  phone.network.setFaultRule(() => 'reset');
  phone.network.resetConnections();
  for (let elapsedMs = 0; elapsedMs < 2 * MINUTE_MS; elapsedMs += STEP_MS) {
    phone.device.services.clock.advanceTime(STEP_MS);
    await phone.dispatch(probeConnection());
  }
  await screen.findByText(OFFLINE_BANNER);
  phone.reconnect();

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  expect(screen.getByText(user.email)).toBeVisible();
});
