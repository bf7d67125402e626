import {concatBytes} from '@noble/hashes/utils.js';
import {
  findMechanismFailure,
  type LockAction,
  type LockResult,
} from './lockCommand';
import {
  ACTION_CODES,
  areMacsEqual,
  computeMac,
  PROTOCOL_VERSION,
  STATUS_CODES,
  VEHICLE_NONCE_BYTE_COUNT,
  type ExchangeContext,
} from './wireFormat';

const RESPONSE_HEADER_BYTE_COUNT = 3;
const SIGNED_REFUSALS = ['keyExpired', 'moving', 'unsupportedAction'] as const;

/** Returns the vehicle's nonce, or null for an unknown version or length. */
export function decodeChallenge(frame: Uint8Array): Uint8Array | null {
  const nonce = frame.slice(1);
  const isValid =
    frame[0] === PROTOCOL_VERSION && nonce.length === VEHICLE_NONCE_BYTE_COUNT;
  return isValid ? nonce : null;
}

export function encodeCredential(
  grant: Uint8Array,
  phoneNonce: Uint8Array,
): Uint8Array {
  return concatBytes(grant, phoneNonce);
}

export function encodeCommand(
  context: ExchangeContext,
  action: LockAction,
): Uint8Array {
  const body = Uint8Array.of(ACTION_CODES[action]);
  return concatBytes(body, computeMac(context, 'command', body));
}

export function isResponsePending(frame: Uint8Array): boolean {
  return frame[0] === STATUS_CODES.pending;
}

/** Confirms `action` only when `frame` is authentic and reports its state. */
export function decodeResponse(
  context: ExchangeContext,
  action: LockAction,
  frame: Uint8Array,
): LockResult {
  const header = frame.subarray(0, RESPONSE_HEADER_BYTE_COUNT);
  const mac = frame.subarray(RESPONSE_HEADER_BYTE_COUNT);
  const [statusCode, lockedFlag, batteryBayFlag] = header;
  // A vehicle that rejects the key shares no key with which to sign.
  if (statusCode === STATUS_CODES.keyRejected) {
    return {status: 'failed', reason: 'keyRejected'};
  }

  const body = concatBytes(Uint8Array.of(ACTION_CODES[action]), header);
  if (!areMacsEqual(computeMac(context, 'response', body), mac)) {
    return {status: 'failed', reason: 'unconfirmed'};
  }
  if (statusCode !== STATUS_CODES.executed) {
    const refusal = SIGNED_REFUSALS.find(
      name => STATUS_CODES[name] === statusCode,
    );
    return {status: 'failed', reason: refusal ?? 'unconfirmed'};
  }

  const reason = findMechanismFailure(action, {
    isLocked: lockedFlag === 1,
    isBatteryBayOpen: batteryBayFlag === 1,
  });
  return reason ? {status: 'failed', reason} : {status: 'confirmed'};
}
