import sharp from 'sharp';
import type {FakeDevice} from '../../dev/fakes/createFakeDevice';

let photoCount = 0;

/** Returns a small JPEG whose bytes differ from those of every earlier call. */
async function createJpegBase64(): Promise<string> {
  photoCount += 1;
  const create = {
    width: 16 + photoCount,
    height: 16,
    channels: 3,
    background: 'teal',
  };
  return (await sharp({create}).jpeg().toBuffer()).toString('base64');
}

/** Puts a photo in the device's gallery or camera cache, and returns its URI. */
export async function addSourcePhoto(
  device: FakeDevice,
  source: 'gallery' | 'camera' = 'gallery',
): Promise<string> {
  const uri = `${source}:${photoCount}`;
  device.services.photoFiles.sourceFiles.set(uri, await createJpegBase64());
  return uri;
}
