import type {Translation} from '../en';

export const notifications: Translation['notifications'] = {
  open: 'Abrir',
  depotSwitched: 'Has cambiado a {{depot}}',
  depotUnavailable: 'Ese elemento está en una base a la que no tienes acceso.',
  taskDue: 'Tarea para las {{time}}',
  taskAssigned_one: 'Te han asignado una tarea',
  taskAssigned_other: 'Te han asignado {{count, number}} tareas',
  reportApproved_one: 'Tu informe de daños se ha aprobado',
  reportApproved_other:
    'Se han aprobado {{count, number}} de tus informes de daños',
  reportRejected_one: 'Tu informe de daños se ha rechazado',
  reportRejected_other:
    'Se han rechazado {{count, number}} de tus informes de daños',
  criticalDamage_one: 'Daño crítico notificado',
  criticalDamage_other: '{{count, number}} informes de daños críticos',
  andMore_one: '{{item}} y {{count, number}} más',
  andMore_other: '{{item}} y {{count, number}} más',
  prompt: {
    title: 'Recibe un aviso antes de que venza una tarea',
    message:
      'Con la app abierta, también te avisa de tareas nuevas e informes de daños.',
    allow: 'Activar',
    decline: 'No, gracias',
  },
};
