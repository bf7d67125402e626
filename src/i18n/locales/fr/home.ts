import type {Translation} from '../en';

export const home: Translation['home'] = {};
