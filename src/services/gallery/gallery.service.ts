import {launchImageLibrary} from 'react-native-image-picker';
import type {Gallery} from './gallery.types';

export function createGallery(): Gallery {
  return {
    async pickPhotos(maxPhotoCount) {
      // The picker treats a selectionLimit of 0 as unlimited.
      if (maxPhotoCount < 1) {
        throw new RangeError(
          `maxPhotoCount must be at least 1, received ${maxPhotoCount}`,
        );
      }
      const {didCancel, assets = []} = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxPhotoCount,
        assetRepresentationMode: 'compatible',
      });
      if (didCancel) {
        return {status: 'cancelled'};
      }
      // Android's fallback document picker ignores selectionLimit.
      const uris = assets.flatMap(({uri}) => uri ?? []).slice(0, maxPhotoCount);
      return uris.length > 0 ? {status: 'picked', uris} : {status: 'failed'};
    },
  };
}
