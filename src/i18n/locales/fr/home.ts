import type {Translation} from '../en';

export const home: Translation['home'] = {
  updated: 'MàJ\u00A0{{time}}',
  switchDepot: 'Changer de dépôt. {{depot}}, {{caption}}',
  kpis: {
    availability: 'Disponibilité de la flotte',
    battery: 'Charge moyenne',
    openTasks: 'Véhicules avec tâches',
    availableOfActive_one:
      '{{availableCount, number}} sur {{count, number}} véhicule',
    availableOfActive_other:
      '{{availableCount, number}} sur {{count, number}} véhicules',
    noVehicles: 'Pas encore de véhicule',
    allRetired: 'Tous les véhicules sont retirés',
    notLoaded: 'Pas encore chargé',
    errorTitle: 'Derniers chiffres',
  },
  shortcuts: {
    map: 'Carte',
    tasks: 'Tâches',
    mineCount_one: '{{count, number}} à vous',
    mineCount_other: '{{count, number}} à vous',
    openCount_one: '{{count, number}} ouverte',
    openCount_other: '{{count, number}} ouvertes',
  },
  damageReview: {
    none: 'Aucun signalement en attente',
    oldest: 'depuis\u00A0{{age}}',
  },
  breakdown: {
    title: 'Flotte par état',
  },
  subset: {
    unavailable: 'Indisponibles',
    available: 'Disponibles',
    battery: 'Niveau de charge',
    lowestFirst: 'Les plus faibles d’abord',
    emptyMessage:
      'Aucun véhicule de {{depot}} n’est dans ce groupe pour le moment.',
  },
};
