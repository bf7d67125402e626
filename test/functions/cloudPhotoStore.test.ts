import {generateKeyPairSync} from 'node:crypto';
import {cert, deleteApp, initializeApp} from 'firebase-admin/app';
import {getStorage} from 'firebase-admin/storage';
import {createCloudPhotoStore} from '../../functions/src/photos/cloudPhotoStore';
import {MINUTE_MS} from '../../src/domain/time';
import {BASE_TIME_MS} from '../support/builders';

// With a private key, the Cloud Storage client signs locally and sends no request.
const app = initializeApp({
  storageBucket: 'demo-bucket',
  credential: cert({
    projectId: 'demo-project',
    clientEmail: 'signer@operator.example',
    privateKey: generateKeyPairSync('rsa', {
      modulusLength: 2048,
    }).privateKey.export({type: 'pkcs8', format: 'pem'}),
  }),
});

beforeAll(() => jest.useFakeTimers({now: BASE_TIME_MS}));
afterAll(() => deleteApp(app));

describe('the Cloud Storage photo store', () => {
  it('signs an expiring URL for an object in the default bucket', async () => {
    const photoStore = createCloudPhotoStore(getStorage(app));

    const url = new URL(
      await photoStore.getSignedUrl(
        'photos/photo-1/digest.jpg',
        BASE_TIME_MS + MINUTE_MS,
      ),
    );

    expect(url.pathname).toBe('/demo-bucket/photos/photo-1/digest.jpg');
    expect(url.searchParams.get('X-Goog-Expires')).toBe('60');
  });
});
