import type {Translation} from '../en';

export const lock: Translation['lock'] = {
  button: 'Verrou',
  subtitle: '{{type}} · par Bluetooth',
  openSettings: 'Ouvrir les réglages',
  failureToast: '{{code}}\u00A0: {{message}}',
  actions: {
    lock: {
      label: 'Verrouiller',
      confirm: 'Oui, verrouiller',
      title: '{{code}}\u00A0: verrouiller',
      running: '{{code}}\u00A0: verrouillage',
      confirmed: '{{code}} verrouillé',
    },
    unlock: {
      label: 'Déverrouiller',
      confirm: 'Oui, déverrouiller',
      title: '{{code}}\u00A0: déverrouiller',
      running: '{{code}}\u00A0: déverrouillage',
      confirmed: '{{code}} déverrouillé',
    },
    open_battery: {
      label: 'Ouvrir la trappe de batterie',
      confirm: 'Oui, ouvrir',
      title: '{{code}}\u00A0: ouvrir la trappe',
      running: '{{code}}\u00A0: ouverture',
      confirmed: '{{code}}\u00A0: trappe ouverte',
    },
    ring: {
      label: 'Faire sonner',
      confirmed: '{{code}} sonne',
    },
  },
  steps: {
    scanning: {
      pending: 'Trouver le véhicule',
      active: 'Recherche du véhicule',
      complete: 'Véhicule trouvé',
    },
    connecting: {
      pending: 'Connexion',
      active: 'Connexion en cours',
      complete: 'Connecté',
    },
    confirming: {
      pending: 'Confirmation',
      active: 'En attente de confirmation',
      complete: 'Confirmé par le véhicule',
    },
  },
  rented: {
    message: 'Ce véhicule est en location.',
    hint: 'Un client l’utilise peut-être. Continuez seulement si vous le voyez à l’arrêt.',
  },
  keys: {
    loading: 'Vérification des clés',
    missing: 'Aucune clé sur ce téléphone',
    valid: 'Expiration des clés\u00A0: {{expiry}}',
    expired: 'Clés expirées\u00A0: {{expiry}}',
  },
  failures: {
    radioOff: {
      message: 'Le Bluetooth est désactivé.',
      hint: 'Activez-le, puis réessayez. Il fonctionne aussi en mode avion.',
    },
    radioUnsupported: {
      message: 'Ce téléphone ne gère pas les verrous Bluetooth.',
      hint: 'Utilisez un téléphone avec Bluetooth basse consommation.',
    },
    permissionDenied: {
      message: 'L’accès au Bluetooth n’est pas autorisé.',
      hint: 'Autorisez Bluetooth ou Appareils à proximité pour Fleetwright, puis réessayez.',
    },
    locationOff: {
      message: 'La localisation est désactivée.',
      hint: 'Ce téléphone en a besoin pour la recherche Bluetooth. Activez-la, puis réessayez.',
    },
    scanThrottled: {
      message: 'Le téléphone n’a pas pu lancer la recherche.',
      hint: 'Cela arrive après plusieurs essais de suite. Réessayez dans 30\u00A0secondes.',
    },
    busy: {
      message: 'Le Bluetooth est encore occupé.',
      hint: 'La commande précédente se termine. Réessayez dans quelques secondes.',
    },
    noLock: {
      message: 'Ce véhicule n’a pas de verrou Bluetooth.',
      hint: 'S’il en a un, demandez à votre superviseur de le faire enregistrer.',
    },
    noKey: {
      message: 'Retrouvez du réseau pour renouveler les clés.',
      hint: 'Ce téléphone n’a pas encore la clé de ce véhicule. Elle se télécharge dès le retour du réseau.',
    },
    keyExpired: {
      message: 'Retrouvez du réseau pour renouveler les clés.',
      hint: 'Le véhicule indique que votre clé a expiré. Elle se renouvelle dès le retour du réseau.',
    },
    keyRejected: {
      message: 'Le véhicule a refusé votre clé.',
      hint: 'Retrouvez du réseau pour renouveler les clés. Si cela se répète, prévenez votre superviseur.',
    },
    noResponse: {
      message: 'Le véhicule ne répond pas – rapprochez-vous.',
      hint: 'Placez-vous juste à côté. Si sa batterie est vide, il peut ne pas répondre.',
    },
    unconfirmed: {
      message: 'Le véhicule ne répond pas – rapprochez-vous.',
      hint: 'La commande est peut-être arrivée, sans confirmation. Vérifiez le véhicule avant de partir.',
    },
    moving: {
      message: 'Le véhicule est en mouvement.',
      hint: 'Il a refusé par sécurité. Réessayez quand il sera à l’arrêt.',
    },
    jammed: {
      message: 'Le mécanisme est bloqué.',
      hint: 'Dégagez-le, puis réessayez. S’il reste bloqué, signalez le dommage.',
    },
    bayOpen: {
      message: 'La trappe de batterie est encore ouverte.',
      hint: 'Fermez-la bien, puis réessayez. Si elle ne tient pas, signalez le dommage.',
    },
    unsupportedAction: {
      message: 'Ce véhicule ne peut pas le faire par Bluetooth.',
      hint: 'Son verrou n’a pas cette fonction.',
    },
  },
  settings: {
    title: 'Verrou Bluetooth',
    bluetooth: 'Bluetooth',
    ready: 'Prêt',
    turnOn: 'Activer',
    allowBluetooth: 'Autoriser le Bluetooth',
    radio: {
      on: 'Activé et autorisé',
      off: 'Autorisé, mais désactivé',
      unauthorized: 'Non autorisé',
      unsupported: 'Indisponible sur ce téléphone',
      unknown: 'Vérification',
    },
    offlineKeys: 'Clés hors ligne',
    keys: {
      loading: 'Vérification',
      missing: 'Aucune pour ce dépôt',
      valid: 'Expiration\u00A0: {{expiry}}',
      expired: 'Expirées\u00A0: {{expiry}}',
    },
    refresh: 'Renouveler',
    refreshKeys: 'Renouveler les clés',
    refreshed: 'Clés renouvelées',
    refreshFailed: 'Les clés n’ont pas pu être renouvelées. Réessayez.',
  },
};
