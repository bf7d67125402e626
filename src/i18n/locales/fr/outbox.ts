import type {Translation} from '../en';

export const outbox: Translation['outbox'] = {
  title: 'Boîte d’envoi',
  itemCount_one: '{{count, number}} modification sur ce téléphone',
  itemCount_other: '{{count, number}} modifications sur ce téléphone',
  emptyTitle: 'Rien à envoyer',
  emptyMessage: 'Le travail fait hors ligne attend ici et part tout seul.',
  status: {
    synced: 'Tout est envoyé',
    waiting_one: '{{count, number}} à envoyer',
    waiting_other: '{{count, number}} à envoyer',
    actionRequired_one: '{{count, number}} à vérifier',
    actionRequired_other: '{{count, number}} à vérifier',
  },
  section: {
    actionRequired: 'À vérifier',
    offline: 'Partira au retour du réseau',
    sending: 'Envoi en cours',
  },
  command: {
    stateChange: 'Passer à «\u00A0{{state}}\u00A0»',
    taskCreate: 'Nouvelle tâche\u00A0: {{category}}',
    start: 'Démarrer\u00A0: {{category}}',
    complete: 'Terminer\u00A0: {{category}}',
    release: 'Libérer\u00A0: {{category}}',
    assign: 'Attribuer\u00A0: {{category}}',
    cancel: 'Annuler\u00A0: {{category}}',
    damageReport: 'Signalement de dommage',
    approve: 'Approuver le signalement',
    reject: 'Rejeter le signalement',
    lock: {
      ok: 'Verrouillé par Bluetooth',
      failed: 'Échec du verrouillage',
    },
    unlock: {
      ok: 'Déverrouillé par Bluetooth',
      failed: 'Échec du déverrouillage',
    },
    open_battery: {
      ok: 'Trappe de batterie ouverte',
      failed: 'Échec d’ouverture de la trappe',
    },
  },
  photoProgress_one: '{{sentCount}} sur {{count}} photo envoyée',
  photoProgress_other: '{{sentCount}} sur {{count}} photos envoyées',
  attempt: 'Essai {{attemptNumber}} sur {{maxAttemptCount}}',
  badge: {
    conflict: 'Conflit',
    failed: 'Échec',
    refused: 'Refusé',
  },
  cause: {
    conflict: 'Modifié par quelqu’un d’autre',
    superseded: 'Quelqu’un a défini un état plus récent',
    failed: 'Le serveur n’a pas répondu',
    denied: 'Le serveur a refusé la modification',
    notFound: 'L’élément n’existe plus sur le serveur',
    invalid: 'Le serveur n’a pas accepté les données',
    invalidPhoto: 'Une photo est illisible',
    alreadyReviewed: 'Un autre superviseur l’a déjà examiné',
  },
  detail: {
    failed:
      '{{maxAttemptCount}} essais effectués. Votre travail reste sur ce téléphone.',
    refused: 'Votre saisie reste ici tant que vous ne la supprimez pas.',
    completed: '{{name}} a terminé la tâche ({{time}}).',
    cancelled: 'La tâche a été annulée ({{time}}).',
    assignedToYou: 'La tâche vous est attribuée ({{time}}).',
    assignedToOther: 'La tâche est attribuée à {{name}} ({{time}}).',
    unassigned: 'La tâche est ouverte et non attribuée ({{time}}).',
  },
  attachedPhoto: 'Photo jointe',
  reapply: 'Réappliquer',
  retryAll: 'Tout réessayer',
  discard: 'Supprimer',
  discardTitle: 'Supprimer cette modification\u00A0?',
  discardMessage:
    'Elle sera effacée de ce téléphone avec ses notes et photos. C’est définitif.',
  discardConfirm: 'Supprimer la modification',
  keep: 'Conserver',
  alert: {
    notApplied: '{{vehicles}}\u00A0: non enregistré. {{cause}}.',
    notSent: '{{vehicles}}\u00A0: pas encore envoyé. {{cause}}.',
    moreVehicles: '{{vehicles}} et {{remainingCount, number}} de plus',
    review: 'Voir',
    saveFailed:
      'Non enregistré\u00A0: le stockage du téléphone est plein. Libérez de l’espace et réessayez.',
    depotUnavailable:
      'Votre dépôt n’est plus accessible. Un autre a été ouvert.',
    roleChanged: 'Votre opérateur a modifié votre rôle.',
  },
};
