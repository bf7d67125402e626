import type {Gallery} from '../../../src/services/gallery/gallery.types';

export const browserGallery: Gallery = {
  pickPhotos(maxPhotoCount) {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = maxPhotoCount > 1;
      input.hidden = true;
      input.oncancel = () => {
        input.remove();
        resolve({status: 'cancelled'});
      };
      input.onchange = () => {
        const files = [...(input.files ?? [])].slice(0, maxPhotoCount);
        input.remove();
        resolve({
          status: 'picked',
          uris: files.map(file => URL.createObjectURL(file)),
        });
      };
      document.body.appendChild(input).click();
    });
  },
};
