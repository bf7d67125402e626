import type {Translation} from '../en';

export const notifications: Translation['notifications'] = {};
