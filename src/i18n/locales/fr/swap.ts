import type {Translation} from '../en';

export const swap: Translation['swap'] = {};
