import {createHmac} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {PhotoStore} from '../../functions/src/photos/photoStore.types';
import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getEmulatorPorts,
} from '../emulators/emulatorPorts';

const URL_SIGNING_KEY = 'fleetwright-emulator-photo-urls';

export function computeUrlSignature(
  storagePath: string,
  expiresAt: number,
): string {
  return createHmac('sha256', URL_SIGNING_KEY)
    .update(`${expiresAt}:${storagePath}`)
    .digest('hex');
}

/**
 * Replaces Cloud Storage, with `emulatorDirectory` as the bucket. That
 * directory is named after the base port. The URLs lead to `servePhoto`.
 */
export function createDiskPhotoStore(emulatorDirectory: string): PhotoStore {
  const ports = getEmulatorPorts(Number(path.basename(emulatorDirectory)));
  const endpoint = `http://${EMULATOR_HOST}:${ports.functions}/${EMULATOR_PROJECT_ID}/us-central1/servePhoto`;
  return {
    async saveFile(storagePath, bytes) {
      const filePath = path.join(emulatorDirectory, storagePath);
      await mkdir(path.dirname(filePath), {recursive: true});
      await writeFile(filePath, bytes);
    },
    async getSignedUrl(storagePath, expiresAt) {
      const query = new URLSearchParams({
        storagePath,
        expiresAt: String(expiresAt),
        signature: computeUrlSignature(storagePath, expiresAt),
      });
      return `${endpoint}?${query}`;
    },
  };
}
