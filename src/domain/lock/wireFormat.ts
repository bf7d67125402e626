import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import type {LockAction, VehicleRefusalReason} from './lockCommand';

// Every frame fits the 20-byte payload of the default ATT MTU.
export const PROTOCOL_VERSION = 1;
export const VEHICLE_NONCE_BYTE_COUNT = 16;
export const PHONE_NONCE_BYTE_COUNT = 8;
const MAC_BYTE_COUNT = 16;

export const ACTION_CODES: Record<LockAction, number> = {
  lock: 0x01,
  unlock: 0x02,
  ring: 0x03,
  open_battery: 0x04,
};

export type ResponseStatus = 'pending' | 'executed' | VehicleRefusalReason;

export const STATUS_CODES: Record<ResponseStatus, number> = {
  pending: 0x00,
  executed: 0x01,
  keyRejected: 0x02,
  keyExpired: 0x03,
  moving: 0x04,
  unsupportedAction: 0x05,
};

/** Separates the two MAC inputs, so a command cannot pass as a response. */
const DIRECTION_CODES = {command: 0x43, response: 0x52};

/** The values that bind a command and its response to one exchange. */
export interface ExchangeContext {
  sessionKey: Uint8Array;
  bleId: string;
  vehicleNonce: Uint8Array;
  phoneNonce: Uint8Array;
}

export function computeMac(
  context: ExchangeContext,
  direction: keyof typeof DIRECTION_CODES,
  body: Uint8Array,
): Uint8Array {
  const message = concatBytes(
    Uint8Array.of(PROTOCOL_VERSION, DIRECTION_CODES[direction]),
    context.vehicleNonce,
    context.phoneNonce,
    body,
    utf8ToBytes(context.bleId),
  );
  return hmac(sha256, context.sessionKey, message).slice(0, MAC_BYTE_COUNT);
}

/** Compares every byte, so the duration does not reveal the first mismatch. */
export function areMacsEqual(
  expected: Uint8Array,
  actual: Uint8Array,
): boolean {
  const mismatchCount = expected.reduce(
    (count, byte, index) => count + Number(byte !== actual[index]),
    0,
  );
  return mismatchCount === 0 && expected.length === actual.length;
}
