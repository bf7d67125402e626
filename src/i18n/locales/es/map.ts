import type {Translation} from '../en';

export const map: Translation['map'] = {};
