import type {Translation} from '../en';

export const bulk: Translation['bulk'] = {};
