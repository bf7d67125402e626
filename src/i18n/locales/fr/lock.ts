import type {Translation} from '../en';

export const lock: Translation['lock'] = {};
