import type {Translation} from '../en';

export const scan: Translation['scan'] = {
  hint: {
    single: 'Visez le code QR du véhicule',
    continuous: 'Scannez les véhicules à la suite',
  },
  mode: {
    label: 'Mode de scan',
    single: 'Un véhicule',
    continuous: 'Plusieurs',
  },
  torchOn: 'Allumer la lampe',
  torchOff: 'Éteindre la lampe',
  scanAnother: 'Autre scan',
  show: 'Voir {{code}}',
  camera: {
    requestable: {
      title: 'Scannez avec la caméra',
      message:
        'Autorisez la caméra pour lire les codes QR, ou saisissez le code ci-dessous.',
      action: 'Autoriser la caméra',
    },
    blocked: {
      title: 'Caméra non autorisée',
      message:
        'Autorisez la caméra dans les réglages, ou saisissez le code ci-dessous.',
      action: 'Ouvrir les réglages',
    },
    unavailable: {
      title: 'Caméra indisponible',
      message: 'La caméra n’a pas pu démarrer. Saisissez le code ci-dessous.',
      action: 'Réessayer',
    },
  },
  entry: {
    label: 'Code du véhicule',
    placeholder: 'Saisir un code',
    clear: 'Effacer le code',
    submit: 'Chercher le véhicule',
    matches_one: '{{count, number}} résultat',
    matches_other: '{{count, number}} résultats',
    keepTyping: 'Continuez la saisie',
  },
  loadingDepot: {
    title: 'Chargement du dépôt',
    message:
      'Le véhicule s’affichera dès que le dépôt sera sur votre téléphone.',
  },
  lookup: {
    loading: {
      title: 'Recherche de {{code}}',
      message: 'Vérification de tous vos dépôts…',
    },
    offline: {
      title: '{{code}} n’est pas à {{depot}}',
      message: 'Hors ligne, seul ce dépôt a pu être vérifié.',
    },
    notLoaded: {
      title: '{{code}} n’a pas pu être vérifié',
      message:
        '{{depot}} n’est pas encore sur votre téléphone. Retrouvez du réseau pour le charger.',
    },
    failed: {
      title: '{{code}} n’est pas à {{depot}}',
      message: 'Vos autres dépôts n’ont pas pu être vérifiés.',
    },
    unknown: {
      title: 'Code inconnu',
      message: 'Aucun véhicule de vos dépôts n’a le code {{code}}.',
    },
    unreadable: {
      title: 'Ce n’est pas un code de véhicule',
      message: 'Scannez ou saisissez le code inscrit sur le véhicule.',
    },
    match: '{{code}} appartient à {{depot}}',
    switch: 'Passer à {{depot}}',
  },
  batch: {
    emptyTitle: 'Aucun véhicule pour l’instant',
    emptyMessage:
      'Ajoutez des véhicules, puis changez leur état ou créez une tâche pour tous.',
    title_one: '{{count, number}} véhicule scanné',
    title_other: '{{count, number}} véhicules scannés',
    keepScanning: 'Scannez pour en ajouter',
    added: '{{code}} ajouté',
    duplicate: '{{code}} est déjà dans la liste',
    notAdded: '{{code}} n’a pas été ajouté',
    full: 'La liste est limitée à {{maxCount, number}} véhicules. Traitez-les, puis scannez les autres.',
    remove: 'Retirer {{code}}',
    removed: '{{code}} retiré',
    clear: 'Vider',
    cleared: 'Liste vidée.',
  },
};
