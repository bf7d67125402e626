import {createHash} from 'node:crypto';
import {getConfiguredBasePort} from '../../dev/emulators/portAllocation';
import {getEmulatorDirectory} from '../../dev/emulators/writeEmulatorProject';
import {createDiskPhotoStore} from '../../dev/photos/diskPhotoStore';
import {DAY_MS, MINUTE_MS} from '../../src/domain/time';
import {
  BRANCH_ID,
  closeConnections,
  createSignedInClient,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {createImage, getImageSize} from './support/images';
import {prepareUpload} from './support/requests';
import {fetchSnapshot, storeDocument} from './support/storedDocuments';

let technician;
let photo;

function fetchPhotoUrls(photoIds, user = technician) {
  return user.callFunction('getPhotoUrls', {photoIds});
}

async function downloadFile(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

beforeAll(async () => {
  technician = await createSignedInClient('technician');
  const bytes = await createImage(2000, 1500).jpeg().toBuffer();
  const upload = await prepareUpload({base64: bytes.toString('base64')});
  await technician.callFunction('uploadPhoto', upload);
  photo = await fetchSnapshot('photos', upload.photoId);
});
afterAll(closeConnections);

describe('getPhotoUrls', () => {
  it.each([
    ['url', [1600, 1200]],
    ['thumbnailUrl', [400, 300]],
  ])(
    'returns a %s that loads an image of %j',
    async (urlName, expectedSize) => {
      const [urls] = await fetchPhotoUrls([photo.id]);

      expect(await getImageSize(await downloadFile(urls[urlName]))).toEqual(
        expectedSize,
      );
    },
  );

  it('serves the bytes whose SHA-256 is recorded', async () => {
    const [{url}] = await fetchPhotoUrls([photo.id]);

    const sha256 = createHash('sha256')
      .update(await downloadFile(url))
      .digest('hex');

    expect(sha256).toBe(photo.get('sha256'));
  });

  it('limits a URL to 15 minutes', async () => {
    const [{expiresAt}] = await fetchPhotoUrls([photo.id]);

    expect(expiresAt).toBeLessThanOrEqual(Date.now() + 15 * MINUTE_MS);
  });

  it('omits an unknown photo', async () => {
    expect(await fetchPhotoUrls(['missing', photo.id])).toMatchObject([
      {photoId: photo.id},
    ]);
  });

  it('omits a photo of another branch', async () => {
    const outsider = await createSignedInClient('supervisor', OTHER_BRANCH_ID);

    expect(await fetchPhotoUrls([photo.id], outsider)).toEqual([]);
  });

  it('uses the full image for a photo without a thumbnail', async () => {
    const photoId = await storeDocument('photos', {
      branchId: BRANCH_ID,
      storagePath: photo.get('storagePath'),
    });

    const [{url, thumbnailUrl}] = await fetchPhotoUrls([photoId]);

    expect(thumbnailUrl).toBe(url);
  });
});

describe('a disk photo store URL', () => {
  it('is denied after it expires', async () => {
    const photoStore = createDiskPhotoStore(
      getEmulatorDirectory(getConfiguredBasePort()),
    );

    const url = await photoStore.getSignedUrl(
      photo.get('storagePath'),
      Date.now() - 1,
    );

    expect((await fetch(url)).status).toBe(403);
  });

  it('is denied with an altered expiry', async () => {
    const [urls] = await fetchPhotoUrls([photo.id]);
    const url = new URL(urls.url);

    url.searchParams.set('expiresAt', urls.expiresAt + DAY_MS);

    expect((await fetch(url)).status).toBe(403);
  });
});
