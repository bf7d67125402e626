import {initializeApp} from 'firebase-admin/app';
import {getStorage} from 'firebase-admin/storage';
import {createCloudPhotoStore} from './photos/cloudPhotoStore';
import {defineGetPhotoUrls} from './photos/getPhotoUrls';
import {defineUploadPhoto} from './photos/uploadPhoto';

initializeApp();

const photoStore = createCloudPhotoStore(getStorage());

export * from './coreFunctions';
export const getPhotoUrls = defineGetPhotoUrls(photoStore);
export const uploadPhoto = defineUploadPhoto(photoStore);
