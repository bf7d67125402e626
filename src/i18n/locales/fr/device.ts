import type {Translation} from '../en';

export const device: Translation['device'] = {
  next: 'Suivant',
  mapUnavailable: {
    title: 'Carte indisponible',
    message:
      'La carte n’est pas configurée dans cette version. Utilisez la recherche ou la liste pour trouver un véhicule.',
  },
};
