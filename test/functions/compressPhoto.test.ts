import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {compressPhoto} from '../../functions/src/photos/compressPhoto';
import {MAX_PHOTO_BYTE_COUNT} from '../../src/domain/limits';
import {createImage, getImageSize} from './support/images';

const JPEG_FRAME_HEADER_MARKER = Buffer.from([0xff, 0xc0]);

function createJpeg(width = 64, height = 48) {
  return createImage(width, height).jpeg().toBuffer();
}

async function findWhiteCorners(bytes) {
  const {data, info} = await sharp(bytes)
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  const levelsByCorner = {
    topLeft: data.at(0),
    topRight: data.at(info.width - 1),
    bottomLeft: data.at(-info.width),
    bottomRight: data.at(-1),
  };
  return Object.keys(levelsByCorner).filter(
    corner => levelsByCorner[corner] > 200,
  );
}

async function createTruncatedImage(format) {
  const raw = {width: 200, height: 200, channels: 3};
  const bytes = await sharp(
    randomBytes(raw.width * raw.height * raw.channels),
    {raw},
  )
    .toFormat(format)
    .toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

async function createJpegWithDeclaredSize(width, height) {
  const bytes = await createJpeg();
  const headerOffset = bytes.indexOf(JPEG_FRAME_HEADER_MARKER);
  bytes.writeUInt16BE(height, headerOffset + 5);
  bytes.writeUInt16BE(width, headerOffset + 7);
  return bytes;
}

describe('compressPhoto', () => {
  it.each([
    [
      [3200, 2400],
      [1600, 1200],
    ],
    [
      [1000, 2000],
      [800, 1600],
    ],
    [
      [640, 480],
      [640, 480],
    ],
  ])('resizes %j to %j', async (size, expectedSize) => {
    const photo = await compressPhoto(await createJpeg(...size));

    expect(await getImageSize(photo)).toEqual(expectedSize);
  });

  it.each([
    [1, 'topLeft', [64, 48]],
    [2, 'topRight', [64, 48]],
    [3, 'bottomRight', [64, 48]],
    [4, 'bottomLeft', [64, 48]],
    [5, 'topLeft', [48, 64]],
    [6, 'topRight', [48, 64]],
    [7, 'bottomRight', [48, 64]],
    [8, 'bottomLeft', [48, 64]],
  ])(
    'applies EXIF orientation %i, moving the first pixel to %s',
    async (orientation, expectedCorner, expectedSize) => {
      const marker = await createImage(16, 16, 'white').png().toBuffer();
      const bytes = await createImage(64, 48)
        .composite([{input: marker, top: 0, left: 0}])
        .withMetadata({orientation})
        .jpeg()
        .toBuffer();

      const photo = await compressPhoto(bytes);

      expect(await findWhiteCorners(photo)).toEqual([expectedCorner]);
      expect(await getImageSize(photo)).toEqual(expectedSize);
    },
  );

  it('strips the GPS position', async () => {
    const bytes = await createImage(64, 48)
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '41/1 53/1 0/1'}})
      .jpeg()
      .toBuffer();

    const photo = await compressPhoto(bytes);

    expect((await sharp(bytes).metadata()).exif).toBeDefined();
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
  });

  it.each(['png', 'webp'])(
    'converts a transparent %s to a white JPEG',
    async format => {
      const bytes = await createImage(64, 48, 'transparent')
        .toFormat(format)
        .toBuffer();

      const photo = await compressPhoto(bytes);

      expect((await sharp(photo).metadata()).format).toBe('jpeg');
      expect(await findWhiteCorners(photo)).toHaveLength(4);
    },
  );

  it.each([
    ['an empty file', () => Buffer.alloc(0), 'byteCount'],
    ['text', () => Buffer.from('not an image'), 'cannot be decoded'],
    [
      'an SVG',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
        ),
      'received svg',
    ],
    [
      'a truncated JPEG',
      () => createTruncatedImage('jpeg'),
      'cannot be decoded',
    ],
    ['a truncated PNG', () => createTruncatedImage('png'), 'cannot be decoded'],
    [
      'more than 10 MB',
      async () => Buffer.concat([await createJpeg()], MAX_PHOTO_BYTE_COUNT + 1),
      'byteCount',
    ],
    [
      'more than 100 megapixels',
      () => createJpegWithDeclaredSize(10_001, 10_000),
      'received 100010000',
    ],
  ])('rejects %s', async (_description, createBytes, expectedMessage) => {
    await expect(compressPhoto(await createBytes())).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(expectedMessage),
    });
  });
});
