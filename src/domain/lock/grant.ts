import {sha256} from '@noble/hashes/sha2.js';
import {createView, utf8ToBytes} from '@noble/hashes/utils.js';
import {SECOND_MS} from '../time';

const EXPIRY_BYTE_COUNT = 4;
const USER_TAG_BYTE_COUNT = 8;
export const GRANT_BYTE_COUNT = EXPIRY_BYTE_COUNT + USER_TAG_BYTE_COUNT;

/** Encodes `expiresAt` in epoch seconds, followed by a hash of `userId`. */
export function encodeGrant(userId: string, expiresAt: number): Uint8Array {
  const grant = new Uint8Array(GRANT_BYTE_COUNT);
  const userTag = sha256(utf8ToBytes(userId)).subarray(0, USER_TAG_BYTE_COUNT);
  createView(grant).setUint32(0, Math.floor(expiresAt / SECOND_MS));
  grant.set(userTag, EXPIRY_BYTE_COUNT);
  return grant;
}

export function getGrantExpiry(grant: Uint8Array): number {
  return createView(grant).getUint32(0) * SECOND_MS;
}
