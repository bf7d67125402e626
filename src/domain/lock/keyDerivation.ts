import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import type {IssuedBleKeys} from '../callables';
import {DAY_MS} from '../time';
import {encodeGrant} from './grant';

const KEY_LIFETIME_MS = DAY_MS;
const SESSION_KEY_BYTE_COUNT = 16;

interface BleKeyRequest {
  masterSecret: string;
  userId: string;
  /** Epoch milliseconds on the server's clock. */
  issuedAt: number;
  keyRefs: readonly string[];
}

/** The secret that is provisioned in a vehicle's lock. No phone receives it. */
export function deriveVehicleSecret(
  masterSecret: string,
  keyRef: string,
): Uint8Array {
  return hmac(sha256, utf8ToBytes(masterSecret), utf8ToBytes(keyRef));
}

export function deriveSessionKey(
  vehicleSecret: Uint8Array,
  grant: Uint8Array,
): Uint8Array {
  return hmac(sha256, vehicleSecret, grant).slice(0, SESSION_KEY_BYTE_COUNT);
}

export function deriveBleKeys({
  masterSecret,
  userId,
  issuedAt,
  keyRefs,
}: BleKeyRequest): IssuedBleKeys {
  const expiresAt = issuedAt + KEY_LIFETIME_MS;
  const grant = encodeGrant(userId, expiresAt);
  const keyEntries = keyRefs.map(keyRef => {
    const vehicleSecret = deriveVehicleSecret(masterSecret, keyRef);
    return [keyRef, base64.encode(deriveSessionKey(vehicleSecret, grant))];
  });
  return {
    grant: base64.encode(grant),
    issuedAt,
    expiresAt,
    keysByRef: Object.fromEntries(keyEntries),
  };
}
