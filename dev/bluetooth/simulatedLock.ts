import {concatBytes, randomBytes} from '@noble/hashes/utils.js';
import type {LockCharacteristic} from '../../src/domain/lock/gattProfile';
import {getGrantExpiry, GRANT_BYTE_COUNT} from '../../src/domain/lock/grant';
import {deriveSessionKey} from '../../src/domain/lock/keyDerivation';
import type {LockAction, LockState} from '../../src/domain/lock/lockCommand';
import {
  ACTION_CODES,
  areMacsEqual,
  computeMac,
  PHONE_NONCE_BYTE_COUNT,
  PROTOCOL_VERSION,
  STATUS_CODES,
  VEHICLE_NONCE_BYTE_COUNT,
  type ResponseStatus,
} from '../../src/domain/lock/wireFormat';

const ACTIONS = Object.keys(ACTION_CODES) as LockAction[];
const CREDENTIAL_BYTE_COUNT = GRANT_BYTE_COUNT + PHONE_NONCE_BYTE_COUNT;
const PENDING_RESPONSE = Uint8Array.of(STATUS_CODES.pending);
const REJECTED_RESPONSE = Uint8Array.of(STATUS_CODES.keyRejected);

const STATE_CHANGES: Record<LockAction, Partial<LockState>> = {
  lock: {isLocked: true, isBatteryBayOpen: false},
  unlock: {isLocked: false},
  open_battery: {isBatteryBayOpen: true},
  ring: {},
};

interface LockHardware {
  bleId: string;
  vehicleSecret: Uint8Array;
  getTimeMs(): number;
  isMoving(): boolean;
  isJammed(): boolean;
  supportsAction(action: LockAction): boolean;
}

export type SimulatedLock = ReturnType<typeof createSimulatedLock>;

/** The firmware side of docs/bluetooth-protocol.md. It starts locked. */
export function createSimulatedLock(hardware: LockHardware) {
  const state: LockState = {isLocked: true, isBatteryBayOpen: false};
  const executedActions: LockAction[] = [];
  let unusedNonce: Uint8Array | null = null;
  let credential: Uint8Array | null = null;
  let response: Uint8Array = PENDING_RESPONSE;

  function issueChallenge(): Uint8Array {
    unusedNonce = randomBytes(VEHICLE_NONCE_BYTE_COUNT);
    credential = null;
    response = PENDING_RESPONSE;
    return concatBytes(Uint8Array.of(PROTOCOL_VERSION), unusedNonce);
  }

  function executeAction(
    action: LockAction | undefined,
    grant: Uint8Array,
  ): ResponseStatus {
    if (hardware.getTimeMs() >= getGrantExpiry(grant)) {
      return 'keyExpired';
    }
    if (!action || !hardware.supportsAction(action)) {
      return 'unsupportedAction';
    }
    if (
      hardware.isMoving() &&
      (action === 'lock' || action === 'open_battery')
    ) {
      return 'moving';
    }
    executedActions.push(action);
    if (!hardware.isJammed()) {
      Object.assign(state, STATE_CHANGES[action]);
    }
    return 'executed';
  }

  function handleCommand(frame: Uint8Array): Uint8Array {
    const vehicleNonce = unusedNonce;
    unusedNonce = null;
    if (!vehicleNonce || credential?.length !== CREDENTIAL_BYTE_COUNT) {
      return REJECTED_RESPONSE;
    }

    const grant = credential.subarray(0, GRANT_BYTE_COUNT);
    const context = {
      sessionKey: deriveSessionKey(hardware.vehicleSecret, grant),
      bleId: hardware.bleId,
      vehicleNonce,
      phoneNonce: credential.subarray(GRANT_BYTE_COUNT),
    };
    const body = frame.subarray(0, 1);
    if (
      !areMacsEqual(computeMac(context, 'command', body), frame.subarray(1))
    ) {
      return REJECTED_RESPONSE;
    }

    const action = ACTIONS.find(name => ACTION_CODES[name] === body[0]);
    const status = executeAction(action, grant);
    const header = Uint8Array.of(
      STATUS_CODES[status],
      Number(state.isLocked),
      Number(state.isBatteryBayOpen),
    );
    const mac = computeMac(context, 'response', concatBytes(body, header));
    return concatBytes(header, mac);
  }

  return {
    state,
    executedActions,
    readFrame: (characteristic: LockCharacteristic): Uint8Array =>
      characteristic === 'challenge' ? issueChallenge() : response,
    writeFrame(characteristic: LockCharacteristic, frame: Uint8Array): void {
      if (characteristic === 'credential') {
        credential = frame;
      } else {
        response = handleCommand(frame);
      }
    },
  };
}
