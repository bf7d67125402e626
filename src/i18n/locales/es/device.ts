import type {Translation} from '../en';

export const device: Translation['device'] = {};
