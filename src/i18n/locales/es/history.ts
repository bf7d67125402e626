import type {Translation} from '../en';

export const history: Translation['history'] = {
  title: 'Historial',
  stateChange: 'Pasó a «{{state}}»',
  previousState: 'antes: {{state}}',
  taskCreated: 'Nueva tarea: {{category}}',
  taskCompleted: 'Tarea completada: {{category}}',
  taskCancelled: 'Tarea cancelada: {{category}}',
  damageReported: 'Daño notificado',
  damageApproved: 'Informe de daños aprobado',
  damageRejected: 'Informe de daños rechazado',
  lock: {
    ok: 'Bloqueado',
    failed: 'No se pudo bloquear',
  },
  unlock: {
    ok: 'Desbloqueado',
    failed: 'No se pudo desbloquear',
  },
  open_battery: {
    ok: 'Compartimento de batería abierto',
    failed: 'El compartimento de batería no se abrió',
  },
  channel: {
    bluetooth: 'por Bluetooth',
    network: 'por la red',
  },
  showOlder: 'Ver anteriores',
  end: 'No hay registros anteriores.',
  emptyTitle: 'Aún no hay historial',
  emptyMessage:
    'Aquí aparecerán los cambios de estado, las tareas, los daños y los bloqueos.',
  earlierHistory: 'Historial anterior',
  offlineTitle: 'El historial necesita conexión',
  failedTitle: 'No se pudo cargar el historial',
  failedMessage: 'Comprueba la cobertura y vuelve a intentarlo.',
};
