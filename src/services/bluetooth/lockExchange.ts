import {randomBytes} from '@noble/hashes/utils.js';
import type {
  LockAction,
  LockOutcome,
  LockStep,
} from '../../domain/lock/lockCommand';
import {
  decodeChallenge,
  decodeResponse,
  encodeCommand,
  encodeCredential,
  isResponsePending,
} from '../../domain/lock/protocol';
import {
  PHONE_NONCE_BYTE_COUNT,
  type ExchangeContext,
} from '../../domain/lock/wireFormat';
import {SECOND_MS} from '../../domain/time';
import type {Clock} from '../clock/clock.types';
import type {BluetoothTransport, LockLink} from './bluetooth.types';
import {BluetoothError} from './bluetoothError';

/** Applies separately to the scan, the connection and the response. */
export const STEP_TIMEOUT_MS = 10 * SECOND_MS;
const RESPONSE_POLL_INTERVAL_MS = 100;

export interface LockCredential {
  grant: Uint8Array;
  sessionKey: Uint8Array;
}

export interface LockExchangeRequest {
  bleId: string;
  action: LockAction;
  credential: LockCredential;
  /** Ignored from the `confirming` step on: a sent command cannot be revoked. */
  signal: AbortSignal;
  onStep(step: LockStep): void;
}

function runWithTimeout<Value>(
  clock: Clock,
  operation: () => Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  if (signal?.aborted) {
    return Promise.reject(new BluetoothError('cancelled'));
  }
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(STEP_TIMEOUT_MS, () =>
      reject(new BluetoothError('noResponse')),
    );
    signal?.addEventListener('abort', () => {
      cancelTimer();
      reject(new BluetoothError('cancelled'));
    });
    operation().finally(cancelTimer).then(resolve, reject);
  });
}

async function performHandshake(
  link: LockLink,
  {bleId, credential}: LockExchangeRequest,
): Promise<ExchangeContext> {
  await link.connect();
  const vehicleNonce = decodeChallenge(await link.readFrame('challenge'));
  if (!vehicleNonce) {
    throw new BluetoothError('noResponse');
  }
  const phoneNonce = randomBytes(PHONE_NONCE_BYTE_COUNT);
  await link.writeFrame(
    'credential',
    encodeCredential(credential.grant, phoneNonce),
  );
  return {sessionKey: credential.sessionKey, bleId, vehicleNonce, phoneNonce};
}

async function sendCommand(
  link: LockLink,
  clock: Clock,
  context: ExchangeContext,
  action: LockAction,
): Promise<LockOutcome> {
  await link.writeFrame('command', encodeCommand(context, action));
  let response = await link.readFrame('response');
  while (isResponsePending(response)) {
    await new Promise<void>(resolve =>
      clock.startTimer(RESPONSE_POLL_INTERVAL_MS, resolve),
    );
    response = await link.readFrame('response');
  }
  return decodeResponse(context, action, response);
}

/** Finds the lock, sends it one signed command and verifies its response. */
export async function runLockExchange(
  {bluetooth, clock}: {bluetooth: BluetoothTransport; clock: Clock},
  request: LockExchangeRequest,
): Promise<LockOutcome> {
  const {bleId, action, signal, onStep} = request;
  const link = bluetooth.createLink(bleId);
  let isCommandSent = false;
  try {
    onStep('scanning');
    await runWithTimeout(clock, link.scan, signal);

    onStep('connecting');
    const context = await runWithTimeout(
      clock,
      () => performHandshake(link, request),
      signal,
    );

    onStep('confirming');
    isCommandSent = true;
    return await runWithTimeout(clock, () =>
      sendCommand(link, clock, context, action),
    );
  } catch (error) {
    if (!(error instanceof BluetoothError)) {
      throw error;
    }
    return error.reason === 'cancelled'
      ? {status: 'cancelled'}
      : {
          status: 'failed',
          reason: isCommandSent ? 'unconfirmed' : error.reason,
        };
  } finally {
    await link.close();
  }
}
