import {MAX_ATTEMPT_COUNT} from '../../../src/domain/outbox';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {
  listenerRestartRequested,
  selectIsOffline,
} from '../../../src/store/connection/connection.slice';
import {probeConnection} from '../../../src/store/connection/connection.thunks';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {selectUnsentItems} from '../../../src/store/outbox/outbox.selectors';
import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {exhaustAttempts} from '../../support/exhaustAttempts';
import {UNAVAILABLE} from '../../support/networkProxy';
import {
  enqueueDamageReport,
  enqueueStateChange,
  enqueueTask,
} from '../../support/phoneActions';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let depot, vehicle, phone;

const countCommits = () =>
  phone.network.requestUrls.filter(url => url.includes(':commit')).length;
const readServerStateId = async () =>
  (await readServerDocument(`vehicles/${vehicle.id}`)).stateId;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({stateChangedAt: Date.now()});
  phone = await startSignedInPhone(await depot.addUser());
});

describe('a queued command', () => {
  it.each([
    ['stateChanges', () => enqueueStateChange(phone, vehicle, 'in_transit')],
    ['tasks', () => enqueueTask(phone, vehicle)],
  ])(
    'is written to %s once, without an alert, when its reply is lost',
    async (collectionName, enqueueCommand) => {
      phone.network.setFaultRule(
        url => url.includes(':commit') && countCommits() === 1 && 'lostReply',
      );

      await enqueueCommand();
      await phone.waitUntilSent();

      expect(
        await readVehicleDocuments(collectionName, vehicle.id),
      ).toHaveLength(1);
      expect(selectAlerts(phone.getState())).toEqual([]);
    },
  );

  it('field case 14: is sent without a tap after ten minutes offline', async () => {
    phone.disconnect();
    await enqueueDamageReport(phone, vehicle);
    phone.device.services.clock.advanceTime(10 * MINUTE_MS);

    phone.reconnect();
    await phone.waitUntilSent();

    expect(
      await readVehicleDocuments('damageReports', vehicle.id),
    ).toHaveLength(1);
  });

  it('does not count an attempt that fails because the network is down', async () => {
    phone.network.setFaultRule(() => 'reset');

    await enqueueStateChange(phone, vehicle, 'in_transit');
    await phone.waitForState(selectIsOffline);

    expect(phone.getState().outbox).toMatchObject([
      {delivery: {status: 'pending', attemptCount: 0}},
    ]);
  });

  it('is not delayed by a stalled photo upload', async () => {
    phone.network.setFaultRule(url => url.includes('uploadPhoto') && 'drop');
    await enqueueDamageReport(phone, vehicle);

    await enqueueStateChange(phone, vehicle, 'damaged');
    await phone.waitForState(state => selectUnsentItems(state).length === 1);

    expect(await readServerStateId()).toBe('damaged');
  });

  it('does not continue its uploads on a connection that was replaced', async () => {
    const {backend} = phone.getServices();
    const {callFunction} = backend;
    let uploadCount = 0;
    jest
      .spyOn(backend, 'callFunction')
      .mockImplementation(async (name, request) => {
        const isFirstUpload = name === 'uploadPhoto' && ++uploadCount === 1;
        const result = await callFunction(name, request);
        if (isFirstUpload) {
          phone.dispatch(listenerRestartRequested());
        }
        return result;
      });

    await enqueueDamageReport(phone, vehicle, 3);
    await phone.waitUntilSent();

    // Only the photo that was in flight is uploaded twice.
    expect(uploadCount).toBe(4);
  });

  it('is not refused by a captive portal that answers 403', async () => {
    phone.network.setFaultRule(() => ({
      statusCode: 403,
      status: 'PERMISSION_DENIED',
    }));
    await enqueueStateChange(phone, vehicle, 'in_transit');
    await phone.waitForState(selectIsOffline);

    phone.reconnect();
    await phone.waitUntilSent();

    expect(await readServerStateId()).toBe('in_transit');
  });
});

describe('a command that the server does not answer', () => {
  beforeEach(async () => {
    phone.network.setFaultRule(url => url.includes(':commit') && UNAVAILABLE);
    await enqueueStateChange(phone, vehicle, 'in_transit');
    await exhaustAttempts(phone);
    phone.network.setFaultRule(null);
  });

  it('is marked failed after five attempts', () => {
    expect(countCommits()).toBe(MAX_ATTEMPT_COUNT);
  });

  it('blocks only later commands on the same document', async () => {
    await enqueueStateChange(phone, vehicle, 'in_storage');
    await enqueueTask(phone, vehicle);

    await waitUntil(
      async () =>
        (await readVehicleDocuments('tasks', vehicle.id)).length === 1,
    );

    expect(await readServerStateId()).toBe('available');
  });

  it.each(['isLinkConnected', 'isForeground'])(
    'is sent again when %s becomes true',
    async deviceStateName => {
      phone.device[deviceStateName].set(false);
      phone.device[deviceStateName].set(true);
      await phone.waitUntilSent();

      expect(await readServerStateId()).toBe('in_transit');
    },
  );
});

describe.each([
  ['fast', HOUR_MS],
  ['slow', -HOUR_MS],
])('field case 11: a phone whose clock is 1 h %s', (_description, skewMs) => {
  describe.each([
    ['measured', () => phone.dispatch(probeConnection())],
    ['not yet measured', () => {}],
  ])('with the offset %s', (_offsetStatus, measureOffset) => {
    beforeEach(async () => {
      phone.device.services.clock.setSkew(skewMs);
      await measureOffset();
      await enqueueStateChange(phone, vehicle, 'in_transit');
      await phone.waitUntilSent();
    });

    it('has its change applied', async () => {
      expect(await readServerStateId()).toBe('in_transit');
    });

    it('shows a later change from a colleague', async () => {
      const colleaguePhone = await startSignedInPhone(await depot.addUser());

      await enqueueStateChange(colleaguePhone, vehicle, 'damaged');
      await phone.waitForState(
        state => selectVehicle(state, vehicle.id).stateId === 'damaged',
      );

      expect(await readServerStateId()).toBe('damaged');
    });
  });
});
