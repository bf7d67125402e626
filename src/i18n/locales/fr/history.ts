import type {Translation} from '../en';

export const history: Translation['history'] = {
  title: 'Historique',
};
