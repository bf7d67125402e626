import type {Translation} from '../en';

export const vehicles: Translation['vehicles'] = {};
