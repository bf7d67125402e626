import {onRequest} from 'firebase-functions/https';
import {computeUrlSignature} from './diskPhotoStore';

/** Serves the signed URLs of the disk photo store. */
export function defineServePhoto(emulatorDirectory: string) {
  return onRequest(({query}, response) => {
    const storagePath = String(query.storagePath);
    const expiresAt = Number(query.expiresAt);
    const isAuthorized =
      expiresAt > Date.now() &&
      query.signature === computeUrlSignature(storagePath, expiresAt);
    if (isAuthorized) {
      response.sendFile(storagePath, {
        root: emulatorDirectory,
        maxAge: expiresAt - Date.now(),
      });
    } else {
      response.sendStatus(403);
    }
  });
}
