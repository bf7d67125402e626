import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {base64} from '@scure/base';
import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {
  deriveBleKeys,
  deriveVehicleSecret,
} from '../../../src/domain/lock/keyDerivation';
import {
  decodeChallenge,
  decodeResponse,
  encodeCommand,
  encodeCredential,
} from '../../../src/domain/lock/protocol';
import {DAY_MS} from '../../../src/domain/time';

function readDocumentedVectors() {
  const markdown = readFileSync('docs/bluetooth-protocol.md', 'utf8');
  const [, section] = markdown.split('## Test vectors');
  const rows = section.matchAll(/^\| `(.+?)` +\| `(.+?)`/gm);
  return Object.fromEntries([...rows].map(([, name, value]) => [name, value]));
}

const vectors = readDocumentedVectors();
const getBytes = name => hexToBytes(vectors[name]);
const context = {
  sessionKey: getBytes('sessionKey'),
  bleId: vectors.bleId,
  vehicleNonce: getBytes('vehicleNonce'),
  phoneNonce: getBytes('phoneNonce'),
};
const ACTIONS = ['lock', 'unlock', 'ring', 'open_battery'];
const UNCONFIRMED = {status: 'failed', reason: 'unconfirmed'};

describe('documented test vectors', () => {
  it('derives the vehicle secret', () => {
    const secret = deriveVehicleSecret(vectors.masterSecret, vectors.bleKeyRef);

    expect(bytesToHex(secret)).toBe(vectors.vehicleSecret);
  });

  it('issues the grant and the session key for 24 hours', () => {
    const expiresAt = Number(vectors.expirySeconds) * 1000;

    const keys = deriveBleKeys({
      masterSecret: vectors.masterSecret,
      userId: vectors.userId,
      issuedAt: expiresAt - DAY_MS,
      keyRefs: [vectors.bleKeyRef],
    });

    expect(keys).toEqual({
      grant: base64.encode(getBytes('grant')),
      issuedAt: expiresAt - DAY_MS,
      expiresAt,
      keysByRef: {[vectors.bleKeyRef]: base64.encode(context.sessionKey)},
    });
  });

  it('decodes the challenge', () => {
    expect(decodeChallenge(getBytes('challenge'))).toEqual(
      context.vehicleNonce,
    );
  });

  it('encodes the credential', () => {
    const frame = encodeCredential(getBytes('grant'), context.phoneNonce);

    expect(bytesToHex(frame)).toBe(vectors.credential);
  });

  it.each(ACTIONS)('encodes the %s command', action => {
    const frame = encodeCommand(context, action);

    expect(bytesToHex(frame)).toBe(vectors[`command.${action}`]);
  });

  it.each(ACTIONS)('accepts the response to %s', action => {
    const frame = getBytes(`response.${action}`);

    expect(decodeResponse(context, action, frame)).toEqual({
      status: 'confirmed',
    });
  });

  it('decodes the refusal of a moving vehicle', () => {
    const frame = getBytes('response.lock.moving');

    expect(decodeResponse(context, 'lock', frame)).toEqual({
      status: 'failed',
      reason: 'moving',
    });
  });
});

describe('decodeChallenge', () => {
  it.each([
    ['an unknown version', `02${vectors.vehicleNonce}`],
    ['a truncated nonce', vectors.challenge.slice(0, -2)],
    ['an empty frame', ''],
  ])('rejects %s', (_description, frame) => {
    expect(decodeChallenge(hexToBytes(frame))).toBeNull();
  });
});

describe('decodeResponse', () => {
  const response = getBytes('response.lock');

  it.each([
    ['phoneNonce', new Uint8Array(8)],
    ['vehicleNonce', new Uint8Array(16)],
    ['sessionKey', new Uint8Array(16)],
    ['bleId', 'FW-SC-0002'],
  ])('rejects a response signed for another %s', (field, value) => {
    const otherContext = {...context, [field]: value};

    expect(decodeResponse(otherContext, 'lock', response)).toEqual(UNCONFIRMED);
  });

  it('rejects the response to another action', () => {
    const ringResponse = getBytes('response.ring');

    expect(decodeResponse(context, 'lock', ringResponse)).toEqual(UNCONFIRMED);
  });

  it.each([0, 1, 3, 18])('rejects a response cut to %i bytes', byteCount => {
    const frame = response.slice(0, byteCount);

    expect(decodeResponse(context, 'lock', frame)).toEqual(UNCONFIRMED);
  });

  it('never confirms a response with an altered byte', () => {
    const indexes = fc.nat({max: response.length - 1});
    const increments = fc.integer({min: 1, max: 255});

    fc.assert(
      fc.property(indexes, increments, (index, increment) => {
        const frame = response.slice();
        frame[index] += increment;

        expect(decodeResponse(context, 'lock', frame).status).toBe('failed');
      }),
      {seed: 1},
    );
  });
});
