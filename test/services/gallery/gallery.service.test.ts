import {launchImageLibrary} from 'react-native-image-picker';
import {createGallery} from '../../../src/services/gallery/gallery.service';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

describe('pickPhotos', () => {
  it.each([
    [{didCancel: true}, {status: 'cancelled'}],
    [{errorCode: 'permission'}, {status: 'failed'}],
    [{assets: [{}]}, {status: 'failed'}],
    [
      {assets: [{}, {uri: 'file:///a'}]},
      {status: 'picked', uris: ['file:///a']},
    ],
  ])('maps %j to %j', async (response, expectedResult) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await createGallery().pickPhotos(2)).toEqual(expectedResult);
  });

  it('returns at most maxPhotoCount photos', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: 'file:///a'}, {uri: 'file:///b'}],
    });

    const result = await createGallery().pickPhotos(1);

    expect(result).toEqual({status: 'picked', uris: ['file:///a']});
  });

  it('rejects a maxPhotoCount of 0', async () => {
    await expect(createGallery().pickPhotos(0)).rejects.toThrow(
      'maxPhotoCount must be at least 1, received 0',
    );
  });
});
