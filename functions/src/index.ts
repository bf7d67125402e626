import {initializeApp} from 'firebase-admin/app';
import {HttpsError, onCall} from 'firebase-functions/https';

initializeApp();

export const getServerTime = onCall(request => {
  if (!request.auth) {
    throw new HttpsError(
      'unauthenticated',
      'The request has no valid ID token.',
    );
  }
  return {serverTimeMs: Date.now()};
});
