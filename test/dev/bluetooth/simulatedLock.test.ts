import {createSimulatedBluetooth} from '../../../dev/bluetooth/simulatedBluetooth';
import {
  decodeChallenge,
  encodeCommand,
  encodeCredential,
} from '../../../src/domain/lock/protocol';
import {ACTION_CODES, STATUS_CODES} from '../../../src/domain/lock/wireFormat';
import {buildLockCredential} from '../../support/lockCredential';

const BLE_ID = 'FW-SC-0001';
const OTHER_BLE_ID = 'FW-SC-0002';
const createLock = () => createSimulatedBluetooth().getLock(BLE_ID);

/** Performs the handshake with `lock` and returns the signed unlock frame. */
function prepareUnlock(lock, overrides = {}) {
  const {grant, ...context} = {
    ...buildLockCredential(BLE_ID),
    bleId: BLE_ID,
    vehicleNonce: decodeChallenge(lock.readFrame('challenge')),
    phoneNonce: new Uint8Array(8),
    ...overrides,
  };
  lock.writeFrame('credential', encodeCredential(grant, context.phoneNonce));
  return encodeCommand(context, 'unlock');
}

function sendCommand(lock, frame) {
  lock.writeFrame('command', frame);
  return lock.readFrame('response')[0];
}

describe('simulated lock', () => {
  const expiredCredential = buildLockCredential(BLE_ID, Date.now() - 1000);

  it('executes an authentic command', () => {
    const lock = createLock();

    const statusCode = sendCommand(lock, prepareUnlock(lock));

    expect(statusCode).toBe(STATUS_CODES.executed);
    expect(lock.state.isLocked).toBe(false);
  });

  it.each([
    ['the same exchange', () => {}],
    ['a later exchange', prepareUnlock],
  ])('rejects a command replayed in %s', (_description, beginExchange) => {
    const lock = createLock();
    const frame = prepareUnlock(lock);
    sendCommand(lock, frame);
    beginExchange(lock);

    expect(sendCommand(lock, frame)).toBe(STATUS_CODES.keyRejected);
    expect(lock.executedActions).toEqual(['unlock']);
  });

  it.each([
    ['an expired grant', expiredCredential, 'keyExpired'],
    [
      'an extended expiry',
      {sessionKey: expiredCredential.sessionKey},
      'keyRejected',
    ],
    ["another vehicle's key", buildLockCredential(OTHER_BLE_ID), 'keyRejected'],
    ["another vehicle's bleId", {bleId: OTHER_BLE_ID}, 'keyRejected'],
  ])('rejects a command with %s', (_description, overrides, expectedStatus) => {
    const lock = createLock();

    const statusCode = sendCommand(lock, prepareUnlock(lock, overrides));

    expect(statusCode).toBe(STATUS_CODES[expectedStatus]);
    expect(lock.executedActions).toEqual([]);
  });

  it('rejects a command whose action was altered', () => {
    const lock = createLock();
    const frame = prepareUnlock(lock);
    frame[0] = ACTION_CODES.open_battery;

    expect(sendCommand(lock, frame)).toBe(STATUS_CODES.keyRejected);
    expect(lock.executedActions).toEqual([]);
  });

  it('consumes the nonce on a rejected command', () => {
    const lock = createLock();
    const frame = prepareUnlock(lock);
    sendCommand(lock, new Uint8Array(frame.length));

    expect(sendCommand(lock, frame)).toBe(STATUS_CODES.keyRejected);
  });
});
