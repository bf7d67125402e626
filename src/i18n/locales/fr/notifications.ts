import type {Translation} from '../en';

export const notifications: Translation['notifications'] = {
  open: 'Ouvrir',
  depotSwitched: 'Dépôt actif\u00A0: {{depot}}',
  depotUnavailable:
    'Cet élément est dans un dépôt auquel vous n’avez pas accès.',
  taskDue: 'Tâche à faire pour {{time}}',
  taskAssigned_one: 'Une tâche vous est attribuée',
  taskAssigned_other: '{{count, number}} tâches vous sont attribuées',
  reportApproved_one: 'Votre signalement est approuvé',
  reportApproved_other: '{{count, number}} de vos signalements sont approuvés',
  reportRejected_one: 'Votre signalement est rejeté',
  reportRejected_other: '{{count, number}} de vos signalements sont rejetés',
  criticalDamage_one: 'Dommage critique signalé',
  criticalDamage_other: '{{count, number}} dommages critiques signalés',
  andMore_one: '{{item}} et {{count, number}} autre',
  andMore_other: '{{item}} et {{count, number}} autres',
  prompt: {
    title: 'Un rappel avant chaque échéance',
    message:
      'Quand l’app est ouverte, elle annonce aussi les nouvelles tâches et les signalements.',
    allow: 'Activer',
    decline: 'Non merci',
  },
};
