import type {Translation} from '../en';

export const radar: Translation['radar'] = {};
