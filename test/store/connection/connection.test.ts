import {REQUEST_TIMEOUT_MS} from '../../../src/services/firebase/request';
import {ONLINE_PROBE_INTERVAL_MS} from '../../../src/store/connection/connection.listener';
import {
  selectIsOffline,
  selectIsOnline,
} from '../../../src/store/connection/connection.slice';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {LISTENER_STALL_TIMEOUT_MS} from '../../../src/store/outbox/overlayRelease.listener';
import {enqueueStateChange} from '../../support/phoneActions';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let vehicle, phone;

const selectBatteryPct = state => selectVehicle(state, vehicle.id).batteryPct;
const reportBatteryPct = batteryPct =>
  writeServerDocument(`vehicles/${vehicle.id}`, {batteryPct});

async function advanceToProbeTimeout() {
  phone.network.requestUrls.length = 0;
  phone.device.services.clock.advanceTime(ONLINE_PROBE_INTERVAL_MS);
  await waitUntil(() =>
    phone.network.requestUrls.some(url => url.includes('getServerTime')),
  );
  phone.device.services.clock.advanceTime(REQUEST_TIMEOUT_MS);
}

beforeEach(async () => {
  const depot = await createTestDepot();
  vehicle = await depot.addVehicle({batteryPct: 80});
  phone = await startSignedInPhone(await depot.addUser());
});

describe('a network that passes nothing', () => {
  it('is detected by the next probe', async () => {
    phone.dropPackets();

    await advanceToProbeTimeout();

    expect(await phone.waitForState(selectIsOffline)).toBe(true);
  });

  it('is followed by live data once a probe succeeds', async () => {
    phone.dropPackets();
    await advanceToProbeTimeout();
    await phone.waitForState(selectIsOffline);
    await reportBatteryPct(35);

    phone.reconnect();

    expect(
      await phone.waitForState(state => selectBatteryPct(state) === 35),
    ).toBe(true);
  });
});

describe('stalled listeners', () => {
  it('are attached again when the app returns to the foreground', async () => {
    phone.device.isForeground.set(false);
    phone.network.stallConnections();
    await reportBatteryPct(35);

    phone.device.isForeground.set(true);

    expect(
      await phone.waitForState(state => selectBatteryPct(state) === 35),
    ).toBe(true);
  });

  it('are attached again when they do not deliver an acknowledged write', async () => {
    phone.network.stallConnections();
    await reportBatteryPct(35);
    await enqueueStateChange(phone, vehicle, 'in_transit');
    await phone.waitUntilSent();

    phone.device.services.clock.advanceTime(LISTENER_STALL_TIMEOUT_MS);

    expect(
      await phone.waitForState(state => selectBatteryPct(state) === 35),
    ).toBe(true);
  });
});
