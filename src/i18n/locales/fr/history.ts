import type {Translation} from '../en';

export const history: Translation['history'] = {
  title: 'Historique',
  stateChange: 'Passé à «\u00A0{{state}}\u00A0»',
  previousState: 'avant\u00A0: {{state}}',
  taskCreated: 'Tâche créée\u00A0: {{category}}',
  taskCompleted: 'Tâche terminée\u00A0: {{category}}',
  taskCancelled: 'Tâche annulée\u00A0: {{category}}',
  damageReported: 'Dommage signalé',
  damageApproved: 'Signalement approuvé',
  damageRejected: 'Signalement rejeté',
  lock: {
    ok: 'Verrouillé',
    failed: 'Échec du verrouillage',
  },
  unlock: {
    ok: 'Déverrouillé',
    failed: 'Échec du déverrouillage',
  },
  open_battery: {
    ok: 'Trappe de batterie ouverte',
    failed: 'La trappe de batterie ne s’est pas ouverte',
  },
  channel: {
    bluetooth: 'par Bluetooth',
    network: 'par le réseau',
  },
  showOlder: 'Afficher la suite',
  end: 'Début de l’historique.',
  emptyTitle: 'Pas encore d’historique',
  emptyMessage:
    'Les changements d’état, tâches, dommages et verrouillages apparaîtront ici.',
  earlierHistory: 'Historique antérieur',
  offlineTitle: 'L’historique nécessite une connexion',
  failedTitle: 'Historique indisponible',
  failedMessage: 'Vérifiez le réseau et réessayez.',
};
