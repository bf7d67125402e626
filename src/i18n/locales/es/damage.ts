import type {Translation} from '../en';

export const damage: Translation['damage'] = {};
