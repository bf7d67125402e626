import type {Translation} from '../en';

export const radar: Translation['radar'] = {
  title: 'Radar',
  next: 'Suivante',
  go: 'Y aller',
  rank: '{{rank, number}} sur {{total, number}}',
  accuracy: 'GPS\u00A0±{{distance}}',
  northUp: 'Pas de boussole\u00A0: le nord est en haut',
  arrived: 'Vous y êtes',
  lookFor: 'Cherchez {{code}}',
  allowLocation: 'Autoriser la localisation',
  openSettings: 'Ouvrir les réglages',
  openList: 'Voir la liste des tâches',
  openMap: 'Ouvrir la carte',
  filters: {
    label: 'Filtres',
    remove: 'Retirer le filtre\u00A0: {{filter}}',
    clear: 'Effacer les filtres',
  },
  direction: {
    ahead: 'Droit devant',
    aheadRight: 'Devant, à droite',
    right: 'À votre droite',
    behindRight: 'Derrière, à droite',
    behind: 'Derrière vous',
    behindLeft: 'Derrière, à gauche',
    left: 'À votre gauche',
    aheadLeft: 'Devant, à gauche',
    north: 'Au nord',
    northEast: 'Au nord-est',
    east: 'À l’est',
    southEast: 'Au sud-est',
    south: 'Au sud',
    southWest: 'Au sud-ouest',
    west: 'À l’ouest',
    northWest: 'Au nord-ouest',
  },
  northInitial: 'N',
  summary: {
    distance: 'À {{distance}}',
    denied: 'Sans position',
    servicesOff: 'GPS désactivé',
    searching: 'Localisation…',
    noTasks: 'Aucune tâche',
    noMatch: 'Aucun résultat',
    noPosition: 'Aucune cible',
  },
  idle: {
    denied: {
      title: 'Le radar a besoin de votre position',
      message:
        'Il vous guide vers la tâche ouverte la plus proche. Votre opérateur ne voit jamais votre position.',
    },
    servicesOff: {
      title: 'La localisation est désactivée',
      message:
        'Activez la localisation pour trouver la tâche ouverte la plus proche.',
    },
    searching: {
      title: 'Recherche de votre position…',
      message:
        'En sous-sol ou à l’intérieur, rapprochez-vous d’une sortie. La liste fonctionne sans GPS.',
    },
    loading: {
      title: 'Chargement des tâches…',
      message: 'Le radar démarre dès que ce dépôt est chargé.',
    },
    notLoaded: {
      title: 'Tâches pas encore chargées',
      message:
        'Retrouvez du réseau pour charger ce dépôt. Le radar fonctionnera ensuite hors ligne.',
    },
    noTasks: {
      title: 'Aucune tâche ouverte.',
      message: 'Le radar indiquera la prochaine tâche dès qu’il y en aura une.',
    },
    noMatch: {
      title: 'Aucune tâche ne correspond aux filtres',
      message: 'Le radar utilise les mêmes filtres que la liste des tâches.',
    },
    noPosition: {
      title: 'Aucune direction à indiquer',
      message:
        'Les tâches restantes concernent des véhicules sans position. Ouvrez-les depuis la liste.',
    },
  },
};
