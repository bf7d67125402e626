import type {Translation} from '../en';

export const tasks: Translation['tasks'] = {};
