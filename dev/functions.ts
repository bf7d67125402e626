import path from 'node:path';
import {initializeApp} from 'firebase-admin/app';
import {defineGetPhotoUrls} from '../functions/src/photos/getPhotoUrls';
import {defineUploadPhoto} from '../functions/src/photos/uploadPhoto';
import {createDiskPhotoStore} from './photos/diskPhotoStore';
import {defineServePhoto} from './photos/servePhoto';

initializeApp();

// The bundle runs from the `functions` subdirectory of the emulator directory.
const emulatorDirectory = path.dirname(__dirname);
const photoStore = createDiskPhotoStore(emulatorDirectory);

export * from '../functions/src/coreFunctions';
export const getPhotoUrls = defineGetPhotoUrls(photoStore);
export const uploadPhoto = defineUploadPhoto(photoStore);
export const servePhoto = defineServePhoto(emulatorDirectory);
