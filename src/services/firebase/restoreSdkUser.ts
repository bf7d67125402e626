import type {User} from 'firebase/auth';
import {REFRESH_TOKEN_KEY} from './credentialStorage';
import type {FirebaseClient} from './firebaseClient';
import {applyTimeout, getReadySdk, RequestError} from './request';

const GOOGLE_TOKEN_URL = 'https://securetoken.googleapis.com/v1/token';

const AUTH_CODE_BY_TOKEN_ERROR: Record<string, string> = {
  INVALID_REFRESH_TOKEN: 'invalid-refresh-token',
  TOKEN_EXPIRED: 'user-token-expired',
  USER_DISABLED: 'user-disabled',
  USER_NOT_FOUND: 'user-not-found',
};

async function verifyRefreshToken({
  secureStorage,
  settings,
}: FirebaseClient): Promise<void> {
  const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
  if (!refreshToken) {
    throw new RequestError('user-token-expired', 'No refresh token is stored');
  }
  const response = await fetch(
    `${settings.tokenUrl ?? GOOGLE_TOKEN_URL}?key=${settings.options.apiKey}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    },
  );
  if (!response.ok) {
    const {error} = await response.json();
    throw new RequestError(
      AUTH_CODE_BY_TOKEN_ERROR[error?.message] ?? 'unavailable',
      `The token endpoint returned status ${response.status}`,
    );
  }
}

/**
 * The SDK drops its user without saying whether the account was refused or the
 * server failed. This asks the token endpoint, and reloads the stored user when
 * the account is valid. It throws the Auth error code otherwise.
 */
export async function restoreSdkUser(client: FirebaseClient): Promise<User> {
  const sdkWithoutUser = client.getSdk();
  await applyTimeout(client.clock, verifyRefreshToken(client));
  if (client.getSdk() === sdkWithoutUser && !sdkWithoutUser.auth.currentUser) {
    client.resetSdk();
  }
  const {auth} = await getReadySdk(client);
  if (!auth.currentUser) {
    throw new RequestError(
      'unavailable',
      'auth.currentUser is null after a reload',
    );
  }
  return auth.currentUser;
}
