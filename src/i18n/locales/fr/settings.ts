import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  work: 'Travail',
  depotPicker: {
    title: 'Agence et dépôt',
    noDepots: 'Aucun dépôt dans cette agence.',
    offline:
      'Hors ligne\u00A0: chaque dépôt affiche ses dernières données enregistrées.',
  },
  theme: {
    title: 'Thème',
    system: 'Automatique',
    light: 'Clair',
    dark: 'Sombre',
  },
  language: {
    title: 'Langue',
    system: 'Comme le téléphone',
  },
  permissions: {
    title: 'Autorisations',
    allowed: 'Autorisé',
    allow: 'Autoriser',
    location: {
      name: 'Position',
      purpose: 'Radar et tâches proches',
    },
    camera: {
      name: 'Appareil photo',
      purpose: 'Scan et photos',
    },
    notifications: {
      name: 'Notifications',
      purpose: 'Tâches et échéances',
    },
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    message:
      'Les clés hors ligne et la flotte enregistrée seront effacées. Il faudra du réseau pour vous reconnecter.',
    unsent_one:
      '{{count, number}} modification n’a pas été envoyée. Elle reste sur ce téléphone et partira à votre prochaine connexion.',
    unsent_other:
      '{{count, number}} modifications n’ont pas été envoyées. Elles restent sur ce téléphone et partiront à votre prochaine connexion.',
    confirm: 'Oui, me déconnecter',
    stay: 'Rester connecté',
  },
};
