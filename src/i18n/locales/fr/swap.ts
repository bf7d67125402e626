import type {Translation} from '../en';

export const swap: Translation['swap'] = {
  steps: {
    open: '1. Ouvrir',
    replace: '2. Échanger',
    lock: '3. Verrouiller',
  },
  running: {
    open: 'Ouverture de la trappe',
    lock: 'Verrouillage du véhicule',
  },
  assigned: {
    title: 'Attribué à {{name}}',
    startedTitle: '{{name}} a commencé cet échange',
    message:
      'Seule cette personne peut le terminer. Demandez-lui de le libérer, ou à un superviseur de le réattribuer.',
    viewTask: 'Voir la tâche',
  },
  rented: {
    title: 'Ce véhicule est en location',
    message:
      'L’échange ouvre la trappe, puis verrouille le véhicule. Continuez seulement s’il est bien garé.',
    confirm: 'Oui, échanger',
  },
  notStarted: {
    title: 'Échange non commencé',
    message:
      'Au lancement, la tâche vous est attribuée et la trappe de batterie s’ouvre.',
  },
  revoked: {
    title: 'Cet échange ne vous est plus attribué',
    message:
      'Quelqu’un a clos ou repris la tâche. Fermez la trappe et verrouillez le véhicule avant de partir.',
  },
  bay: {
    open: 'Trappe ouverte',
    manual: 'Ouverture non confirmée',
    openAgain: 'Rouvrir la trappe',
  },
  replace: {
    title: 'Échangez la batterie',
    message:
      'Insérez une batterie chargée et fermez la trappe. Le verrouillage suivra.',
  },
  openManually: 'Ouvrir à la main',
  finishManually: 'Finir à la main',
  manualHint: {
    open: 'Sinon, ouvrez la trappe vous-même, échangez la batterie et finissez à la main.',
    lock: 'Vérifiez le verrou et la trappe avant de finir à la main.',
  },
  summary: {
    title: 'Échange terminé',
    locked: 'Verrouillé',
    lockUnconfirmed: 'Verrouillage non confirmé',
    checkLock: 'Vérifiez-le avant de partir.',
    lockNow: 'Verrouiller par Bluetooth',
    currentState: 'État actuel',
    stateNotSaved:
      'Le nouvel état n’a pas été enregistré. Changez-le dans la fiche.',
    scanNext: 'Scanner le suivant',
  },
  next: {
    title: 'Échange le plus proche',
    none: 'Aucun autre échange ne vous attend dans ce dépôt.',
  },
};
