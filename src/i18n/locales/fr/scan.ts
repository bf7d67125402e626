import type {Translation} from '../en';

export const scan: Translation['scan'] = {};
