import {selectOnlineSession} from '../../../src/store/connection/connection.selectors';
import {
  probeConnection,
  startNewProbe,
} from '../../../src/store/connection/connection.thunks';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {LISTENER_STALL_TIMEOUT_MS} from '../../../src/store/outbox/overlayRelease.listener';
import {advanceToProbeTimeout} from '../../support/advanceToProbeTimeout';
import {enqueueStateChange} from '../../support/phoneActions';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let vehicle, phone;

const selectBatteryPct = state => selectVehicle(state, vehicle.id).batteryPct;
const reportBatteryPct = batteryPct =>
  writeServerDocument(`vehicles/${vehicle.id}`, {batteryPct});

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
  it('is followed by live data once a probe succeeds, without waiting for a timer or the old stream', async () => {
    phone.dropPackets();
    await advanceToProbeTimeout(phone);
    await reportBatteryPct(35);
    jest
      .spyOn(phone.device.services.clock, 'startTimer')
      .mockReturnValue(() => {});

    // Every request passes again, except those of the stalled listener session.
    stallListeners();
    await phone.dispatch(startNewProbe());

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

describe('a listener that the SDK terminates', () => {
  it('sends a crash report', async () => {
    await phone.getServices().backend.dispose();

    expect(await waitUntil(() => phone.device.recordedErrors[0])).toMatchObject(
      {code: 'aborted'},
    );
  });
});
