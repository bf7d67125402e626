import {
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';
import {parseOperator} from '../../domain/documents/organizationDocuments';
import type {Operator} from '../../domain/organization';
import type {
  AuthApi,
  RefreshRefusalReason,
  SignInFailureReason,
} from './backend.types';
import {eraseCredentials, REFRESH_TOKEN_KEY} from './credentialStorage';
import type {FirebaseClient} from './firebaseClient';
import {applyTimeout, getReadySdk, getStatusCode} from './request';
import {restoreSdkUser} from './restoreSdkUser';

const SIGN_IN_FAILURE_BY_CODE: Record<string, SignInFailureReason> = {
  'invalid-credential': 'invalidCredentials',
  'invalid-email': 'invalidCredentials',
  'wrong-password': 'invalidCredentials',
  'user-not-found': 'notOperator',
  'user-disabled': 'disabled',
  'too-many-requests': 'rateLimited',
};

const REFRESH_REFUSAL_BY_CODE: Record<string, RefreshRefusalReason> = {
  'user-disabled': 'disabled',
  'user-token-expired': 'expired',
  'invalid-refresh-token': 'expired',
  'user-not-found': 'expired',
};

async function readOperator(
  user: User,
  forceRefresh: boolean,
): Promise<Operator | null> {
  const {claims} = await user.getIdTokenResult(forceRefresh);
  return parseOperator(user.uid, {...claims, displayName: claims.name});
}

export function createAuthApi(client: FirebaseClient): AuthApi {
  const {clock, secureStorage} = client;

  async function signOut() {
    client.resetSdk();
    await eraseCredentials(secureStorage);
    // A request made during the erasure may have loaded the credentials again.
    client.resetSdk();
  }

  return {
    signOut,

    async signIn(email, password) {
      try {
        await signOut();
        const {auth} = await getReadySdk(client);
        const {user} = await applyTimeout(
          clock,
          signInWithEmailAndPassword(auth, email, password),
        );
        const operator = await readOperator(user, false);
        if (!operator) {
          await signOut();
          return {status: 'failed', reason: 'notOperator'};
        }
        await secureStorage.setItem(REFRESH_TOKEN_KEY, user.refreshToken);
        return {status: 'signedIn', operator};
      } catch (error) {
        // A request that timed out may still succeed; a discarded SDK stores no credentials.
        client.resetSdk();
        const reason =
          SIGN_IN_FAILURE_BY_CODE[getStatusCode(error)] ?? 'unavailable';
        return {status: 'failed', reason};
      }
    },

    async refreshSession() {
      try {
        const {auth} = await getReadySdk(client);
        const user = auth.currentUser ?? (await restoreSdkUser(client));
        const operator = await applyTimeout(clock, readOperator(user, true));
        return operator
          ? {status: 'refreshed', operator}
          : {status: 'refused', reason: 'notOperator'};
      } catch (error) {
        const reason = REFRESH_REFUSAL_BY_CODE[getStatusCode(error)];
        return reason ? {status: 'refused', reason} : {status: 'unavailable'};
      }
    },

    async sendPasswordReset(email) {
      try {
        await applyTimeout(
          clock,
          sendPasswordResetEmail(client.getSdk().auth, email),
        );
        return 'sent';
      } catch (error) {
        switch (getStatusCode(error)) {
          case 'user-not-found':
            return 'sent';
          case 'too-many-requests':
            return 'rateLimited';
          default:
            return 'unavailable';
        }
      }
    },
  };
}
