import {createSimulatedBluetooth} from '../../../dev/bluetooth/simulatedBluetooth';
import {STATUS_CODES} from '../../../src/domain/lock/wireFormat';
import {DAY_MS} from '../../../src/domain/time';
import {runLockExchange} from '../../../src/services/bluetooth/lockExchange';
import {createSystemClock} from '../../../src/services/clock/clock.service';
import {buildLockCredential} from '../../support/lockCredential';

const BLE_ID = 'FW-SC-0001';

function createExchange() {
  const bluetooth = createSimulatedBluetooth();
  const link = bluetooth.createLink(BLE_ID);
  const controller = new AbortController();
  const steps = [];
  const services = {
    bluetooth: {...bluetooth, createLink: () => link},
    clock: createSystemClock(),
  };
  const startExchange = action =>
    runLockExchange(services, {
      bleId: BLE_ID,
      action,
      credential: buildLockCredential(BLE_ID),
      signal: controller.signal,
      onStep: step => steps.push(step),
    });
  async function runExchange(action) {
    const outcome = startExchange(action);
    await jest.runAllTimersAsync();
    return outcome;
  }
  const lock = bluetooth.getLock(BLE_ID);
  return {bluetooth, link, lock, controller, steps, startExchange, runExchange};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runLockExchange', () => {
  it.each(['lock', 'unlock', 'ring', 'open_battery'])(
    'confirms %s after the lock executed it',
    async action => {
      const {lock, runExchange} = createExchange();

      expect(await runExchange(action)).toEqual({status: 'confirmed'});
      expect(lock.executedActions).toEqual([action]);
    },
  );

  it('reports each step in order', async () => {
    const {steps, runExchange} = createExchange();

    await runExchange('unlock');

    expect(steps).toEqual(['scanning', 'connecting', 'confirming']);
  });

  it.each([
    ['radioStatus', 'off', 'radioOff'],
    ['radioStatus', 'unauthorized', 'permissionDenied'],
    ['radioStatus', 'unsupported', 'radioUnsupported'],
    ['scanFailureReason', 'scanThrottled', 'scanThrottled'],
    ['unsupportedAction', 'open_battery', 'unsupportedAction'],
    ['areVehiclesMoving', true, 'moving'],
    ['areLocksJammed', true, 'jammed'],
    ['vehicleClockOffsetMs', DAY_MS, 'keyExpired'],
    ['droppedOperation', 'connect', 'noResponse'],
    ['droppedOperation', 'challenge', 'noResponse'],
    ['droppedOperation', 'credential', 'noResponse'],
    ['droppedOperation', 'command', 'unconfirmed'],
    ['droppedOperation', 'response', 'unconfirmed'],
    ['stalledOperation', 'connect', 'noResponse'],
    ['stalledOperation', 'response', 'unconfirmed'],
  ])(
    'with %s %s, fails as %s and closes the link',
    async (control, value, reason) => {
      const {bluetooth, link, runExchange} = createExchange();
      const closeLink = jest.spyOn(link, 'close');
      bluetooth[control].set(value);

      expect(await runExchange('open_battery')).toEqual({
        status: 'failed',
        reason,
      });
      expect(closeLink).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    [9_900, {status: 'confirmed'}, ['unlock']],
    [10_000, {status: 'failed', reason: 'noResponse'}, []],
  ])(
    'with a vehicle in range after %i ms, resolves to %j',
    async (delayMs, expectedOutcome, expectedActions) => {
      const {bluetooth, lock, runExchange} = createExchange();
      bluetooth.areVehiclesInRange.set(false);

      const outcome = runExchange('unlock');
      setTimeout(() => bluetooth.areVehiclesInRange.set(true), delayMs);

      expect(await outcome).toEqual(expectedOutcome);
      expect(lock.executedActions).toEqual(expectedActions);
    },
  );

  it('does not confirm a lock that leaves the battery bay open', async () => {
    const {bluetooth, lock, runExchange} = createExchange();
    lock.state.isBatteryBayOpen = true;
    bluetooth.areLocksJammed.set(true);

    expect(await runExchange('lock')).toEqual({
      status: 'failed',
      reason: 'bayOpen',
    });
  });

  it('reads the response again while it is pending', async () => {
    const {lock, runExchange} = createExchange();
    const {readFrame} = lock;
    jest
      .spyOn(lock, 'readFrame')
      .mockImplementationOnce(readFrame)
      .mockReturnValueOnce(Uint8Array.of(STATUS_CODES.pending));

    expect(await runExchange('unlock')).toEqual({status: 'confirmed'});
  });

  it.each([
    ['scan', 'cancelled', []],
    ['credential', 'cancelled', []],
    ['response', 'confirmed', ['unlock']],
  ])(
    'when aborted during %s, ends as %s',
    async (operation, status, expectedActions) => {
      const {bluetooth, lock, controller, startExchange} = createExchange();
      bluetooth.stalledOperation.set(operation);
      const outcome = startExchange('unlock');
      await jest.advanceTimersByTimeAsync(1000);

      controller.abort();
      bluetooth.stalledOperation.set(null);
      await jest.runAllTimersAsync();

      expect(await outcome).toEqual({status});
      expect(lock.executedActions).toEqual(expectedActions);
    },
  );
});
