import type {Translation} from '../en';

export const photos: Translation['photos'] = {};
