import type {Translation} from '../en';

export const map: Translation['map'] = {
  search: {
    label: 'Rechercher un code',
    clear: 'Effacer la recherche',
    noMatchTitle: 'Aucun véhicule avec ce code',
    noMatchMessage:
      'Vérifiez le code ou utilisez Scanner pour chercher dans vos autres dépôts.',
  },
  vehicle: {
    battery: 'batterie {{percent}}',
    batteryUnknown: 'batterie inconnue',
    noPosition: 'Sans position',
    removed: 'N’est plus dans ce dépôt',
  },
  inViewCount: '{{value, number}} à l’écran',
  matchingCount_one: '{{count, number}} résultat',
  matchingCount_other: '{{count, number}} résultats',
  showVehicles: 'Voir les véhicules',
  radar: 'Ouvrir le radar',
  location: {
    center: 'Aller à ma position',
    marker: 'Votre position',
    searching: 'Recherche de votre position…',
    openSettings: 'Ouvrir les réglages',
    denied: {
      title: 'Autorisez la localisation',
      message:
        'Pour vous situer sur la carte, ouvrez les réglages et autorisez Fleetwright à utiliser votre position.',
    },
    servicesOff: {
      title: 'La localisation est désactivée',
      message:
        'Activez la localisation du téléphone pour vous situer sur la carte.',
    },
  },
  filter: {
    title: 'Filtres',
    active_one: 'Filtres, {{count, number}} actif',
    active_other: 'Filtres, {{count, number}} actifs',
    lowBattery: 'Moins de {{percent}}',
    stateCategory: 'État',
    battery: 'Batterie',
    batteryRange: 'De {{min}} à {{max}}',
    anyBattery: 'Tous les niveaux',
    taskCategory: 'Tâche ouverte',
    noTaskFilter: 'Avec ou sans tâche',
    anyTask: 'Toute tâche ouverte',
    vehicleType: 'Type de véhicule',
    reset: 'Réinitialiser',
    show_one: 'Voir {{count, number}} véhicule',
    show_other: 'Voir {{count, number}} véhicules',
  },
  list: {
    title: 'Véhicules',
    filteredTitle: 'Véhicules filtrés',
    stackTitle: '{{value, number}} véhicules ici',
    scope: {
      inView: 'À l’écran · {{value, number}}',
      depot: 'Tout le dépôt · {{value, number}}',
    },
    emptyTitle: 'Aucun véhicule ici',
    emptyMessage: 'Déplacez la carte ou affichez tout le dépôt.',
    select: 'Sélectionner',
    selectAll: 'Tout sélectionner',
    selectFirst: 'Les {{value, number}} premiers',
    clearSelection: 'Tout désélectionner',
    selectedCount_one: '{{count, number}} sélectionné',
    selectedCount_other: '{{count, number}} sélectionnés',
    selectionLimit:
      'Vous pouvez traiter jusqu’à {{value, number}} véhicules à la fois.',
    actOnAll: 'Traiter les {{value, number}}',
    actOnSelected_one: 'Traiter {{count, number}} véhicule',
    actOnSelected_other: 'Traiter {{count, number}} véhicules',
  },
  status: {
    loading: 'Chargement des véhicules…',
    notLoaded: {
      title: 'Ce dépôt n’est pas encore sur votre téléphone',
      message: 'Ses véhicules se chargeront dès votre retour en ligne.',
    },
    empty: {
      title: 'Aucun véhicule dans ce dépôt',
      message:
        'Les véhicules apparaîtront ici dès que votre opérateur les ajoutera.',
    },
    noMatch: {
      title: 'Aucun véhicule trouvé',
      message: 'Vos filtres masquent tous les véhicules de ce dépôt.',
    },
    noPositions: {
      title: 'Aucune position reçue',
      message:
        'Aucun de ces véhicules n’a transmis sa position. Retrouvez-les dans la liste ou par code.',
    },
    resetFilters: 'Réinitialiser les filtres',
  },
};
