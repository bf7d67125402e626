import {REQUEST_TIMEOUT_MS} from '../../../src/services/firebase/request';
import {ONLINE_PROBE_INTERVAL_MS} from '../../../src/store/connection/connection.listener';
import {selectIsOffline} from '../../../src/store/connection/connection.slice';
import {selectOnlineSession} from '../../../src/store/connection/connection.selectors';
import {probeConnection} from '../../../src/store/connection/connection.thunks';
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

/** Drops the listeners' long poll, which the SDK then waits for. */
function stallListeners() {
  const sessionUrl = phone.network.requestUrls.findLast(url =>
    url.includes('SID='),
  );
  const [sessionParameter] = sessionUrl.match(/SID=[^&]+/);
  phone.network.setFaultRule(url => url.includes(sessionParameter) && 'drop');
  phone.network.stallConnections();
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

describe('concurrent probes', () => {
  it('share one request', async () => {
    phone.network.requestUrls.length = 0;

    await Promise.all([1, 2, 3].map(() => phone.dispatch(probeConnection())));

    expect(
      phone.network.requestUrls.filter(url => url.includes('getServerTime')),
    ).toHaveLength(1);
  });
});

describe('the online session', () => {
  it('keeps its identity while a second phone runs in the process', async () => {
    const session = selectOnlineSession(phone.getState());

    await startSignedInPhone(await (await createTestDepot()).addUser());
    await phone.dispatch(probeConnection());

    expect(selectOnlineSession(phone.getState())).toBe(session);
  });
});

describe('stalled listeners', () => {
  it('are attached again when the app returns to the foreground', async () => {
    phone.device.isForeground.set(false);
    stallListeners();
    await reportBatteryPct(35);

    phone.device.isForeground.set(true);

    expect(
      await phone.waitForState(state => selectBatteryPct(state) === 35),
    ).toBe(true);
  });

  it('are attached again when they do not deliver an acknowledged write', async () => {
    stallListeners();
    await reportBatteryPct(35);
    await enqueueStateChange(phone, vehicle, 'in_transit');
    await phone.waitUntilSent();

    const {connectionId} = phone.getState().connection;
    await waitUntil(() => {
      const isRestarted =
        phone.getState().connection.connectionId !== connectionId;
      return (
        isRestarted ||
        phone.device.services.clock.advanceTime(LISTENER_STALL_TIMEOUT_MS)
      );
    });

    expect(
      await phone.waitForState(state => selectBatteryPct(state) === 35),
    ).toBe(true);
  });
});
