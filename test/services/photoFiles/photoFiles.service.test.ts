import {mkdir, rm, writeFile} from 'node:fs/promises';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {DocumentDirectoryPath, getFSInfo} from '@dr.pogodin/react-native-fs';
import {createPhotoFiles} from '../../../src/services/photoFiles/photoFiles.service';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const {existsSync, mkdtempSync, promises} = require('node:fs');
  return {
    DocumentDirectoryPath: mkdtempSync(
      `${require('node:os').tmpdir()}/photos-`,
    ),
    exists: async path => existsSync(path),
    getFSInfo: jest.fn(),
    mkdir: path => promises.mkdir(path, {recursive: true}),
    moveFile: promises.rename,
    readdir: promises.readdir,
    readFile: promises.readFile,
    unlink: promises.unlink,
  };
});

const SOURCE_URI = 'file:///cache/source.heic';
const photoFiles = createPhotoFiles();

async function importPhoto(userId, photoId) {
  const path = `${DocumentDirectoryPath}/resized.jpg`;
  await writeFile(path, 'jpeg');
  ImageResizer.createResizedImage.mockResolvedValue({path});
  return photoFiles.importPhoto(userId, photoId, SOURCE_URI);
}

beforeEach(() => mkdir(DocumentDirectoryPath, {recursive: true}));
afterEach(() => rm(DocumentDirectoryPath, {recursive: true}));

describe('createPhotoFiles', () => {
  it('stores the resized photo', async () => {
    const result = await importPhoto('user1', 'photo1');

    expect(result).toBe('imported');
    expect(await photoFiles.readPhotoBase64('user1', 'photo1')).toBe(
      btoa('jpeg'),
    );
  });

  it('scales down to 1600 px without metadata', async () => {
    await importPhoto('user1', 'photo1');

    expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      SOURCE_URI,
      1600,
      1600,
      'JPEG',
      80,
      0,
      undefined,
      false,
      {mode: 'contain', onlyScaleDown: true},
    );
  });

  it.each([
    [4096, 'storageFull'],
    [2 ** 30, 'unreadable'],
  ])(
    'maps a failure with %i free bytes to %s',
    async (freeSpace, expectedResult) => {
      ImageResizer.createResizedImage.mockRejectedValue(new Error('Failed'));
      getFSInfo.mockResolvedValue({freeSpace});

      const result = await photoFiles.importPhoto(
        'user1',
        'photo1',
        SOURCE_URI,
      );

      expect(result).toBe(expectedResult);
    },
  );

  it("lists each user's own photos", async () => {
    await importPhoto('user1', 'photo1');

    expect(await photoFiles.listPhotoIds('user1')).toEqual(['photo1']);
    expect(await photoFiles.listPhotoIds('user2')).toEqual([]);
  });

  it('reads a deleted photo as null', async () => {
    await importPhoto('user1', 'photo1');

    await photoFiles.deletePhoto('user1', 'photo1');

    expect(await photoFiles.readPhotoBase64('user1', 'photo1')).toBeNull();
  });

  it('resolves the deletion of a missing photo', async () => {
    await expect(
      photoFiles.deletePhoto('user1', 'photo1'),
    ).resolves.toBeUndefined();
  });
});
