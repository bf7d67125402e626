import {isRecord, readString} from '../../domain/documents/fields';
import {SECOND_MS} from '../../domain/time';
import type {Clock} from '../clock/clock.types';
import type {ApiFailureReason, ApiResult} from './api.types';
import type {FirebaseClient, FirebaseSdk} from './firebaseClient';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const REASON_BY_STATUS_CODE: Record<string, ApiFailureReason> = {
  unauthenticated: 'unauthenticated',
  'permission-denied': 'denied',
  'not-found': 'notFound',
  'invalid-argument': 'invalid',
};

/** An error with a Firebase status `code`, for conditions that we detect. */
export class RequestError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns the Firebase error code without its `auth/` or `functions/` prefix. */
export function getStatusCode(error: unknown): string {
  const code = isRecord(error) ? readString(error.code) : null;
  return code?.split('/').at(-1) ?? 'unknown';
}

/** An unrecognised error is `unavailable`, so that a write is kept and retried. */
export function getFailureReason(error: unknown): ApiFailureReason {
  return REASON_BY_STATUS_CODE[getStatusCode(error)] ?? 'unavailable';
}

export function applyTimeout<Value>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () =>
      reject(
        new RequestError(
          'deadline-exceeded',
          `No response within timeoutMs ${timeoutMs}`,
        ),
      ),
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}

/**
 * Waits for Auth to load the stored user. That blocks for 60 s when packets
 * are dropped, so a stalled instance is discarded and the next call starts over.
 */
export async function getReadySdk(
  client: FirebaseClient,
): Promise<FirebaseSdk> {
  const sdk = client.getSdk();
  try {
    await applyTimeout(client.clock, sdk.auth.authStateReady());
    return sdk;
  } catch (error) {
    if (client.getSdk() === sdk) {
      client.resetSdk();
    }
    throw error;
  }
}

async function runAuthenticated<Value>(
  sdk: FirebaseSdk,
  request: (sdk: FirebaseSdk) => Promise<Value>,
): Promise<Value> {
  const user = sdk.auth.currentUser;
  if (!user) {
    // Firestore would answer `permission-denied`, which reads as a refusal.
    throw new RequestError('unauthenticated', 'auth.currentUser is null');
  }
  try {
    return await request(sdk);
  } catch (error) {
    if (sdk.auth.currentUser && getFailureReason(error) !== 'unauthenticated') {
      throw error;
    }
    await user.getIdToken(true).catch(refreshError => {
      throw new RequestError(
        'unauthenticated',
        `Token refresh failed with ${getStatusCode(refreshError)}`,
      );
    });
    return request(sdk);
  }
}

/** Runs `request` under a timeout. A 401 refreshes the token and retries once. */
export async function runRequest<Value>(
  client: FirebaseClient,
  request: (sdk: FirebaseSdk) => Promise<Value>,
  timeoutMs?: number,
): Promise<ApiResult<Value>> {
  try {
    const sdk = await getReadySdk(client);
    const value = await applyTimeout(
      client.clock,
      runAuthenticated(sdk, request),
      timeoutMs,
    );
    return {status: 'ok', value};
  } catch (error) {
    return {status: 'failed', reason: getFailureReason(error)};
  }
}
