import {HttpsError} from 'firebase-functions/https';
import sharp from 'sharp';
import {
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_PIXEL_COUNT,
  PHOTO_LONG_SIDE_PX,
} from '../../../src/domain/limits';

const THUMBNAIL_LONG_SIDE_PX = 400;
const JPEG_QUALITY = 80;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

function refusePhoto(message: string): never {
  throw new HttpsError('invalid-argument', message);
}

function refuseUndecodablePhoto(error: Error): never {
  refusePhoto(`The photo cannot be decoded: ${error.message}`);
}

/** sharp writes no metadata by default. */
function encodeJpeg(bytes: Uint8Array, longSidePx: number): Promise<Buffer> {
  // The default, `warning`, also rejects intact JPEGs of some phone cameras.
  return sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize(longSidePx, longSidePx, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
}

/** Reads only the header, so that an oversized photo is never decoded. */
async function validatePhoto(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0 || bytes.length > MAX_PHOTO_BYTE_COUNT) {
    refusePhoto(
      `byteCount must be between 1 and ${MAX_PHOTO_BYTE_COUNT}, received ${bytes.length}`,
    );
  }
  const {format, width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(refuseUndecodablePhoto);
  if (!PHOTO_FORMATS.includes(format)) {
    refusePhoto(
      `format must be one of ${PHOTO_FORMATS.join(', ')}, received ${format}`,
    );
  }
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    refusePhoto(
      `pixelCount must be at most ${MAX_PHOTO_PIXEL_COUNT}, received ${width * height}`,
    );
  }
}

/**
 * Returns `bytes` as an upright JPEG without metadata, at most
 * `PHOTO_LONG_SIDE_PX` long. Rejects unusable input with `invalid-argument`.
 */
export async function compressPhoto(bytes: Uint8Array): Promise<Buffer> {
  await validatePhoto(bytes);
  return encodeJpeg(bytes, PHOTO_LONG_SIDE_PX).catch(refuseUndecodablePhoto);
}

export function createThumbnail(compressedPhoto: Buffer): Promise<Buffer> {
  return encodeJpeg(compressedPhoto, THUMBNAIL_LONG_SIDE_PX);
}
