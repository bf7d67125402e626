import type {Translation} from '../en';

export const recovery: Translation['recovery'] = {
  renderError: {
    title: 'Cet écran ne répond plus',
    message:
      'Votre travail est conservé sur ce téléphone et continue d’être envoyé.',
    retry: 'Retour à l’accueil',
  },
  storageError: {
    title: 'Impossible d’ouvrir votre travail',
    message:
      'Rien n’a été supprimé. Libérez de l’espace ou redémarrez le téléphone, puis réessayez.',
    retry: 'Réessayer',
  },
};
