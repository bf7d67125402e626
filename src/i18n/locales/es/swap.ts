import type {Translation} from '../en';

export const swap: Translation['swap'] = {
  steps: {
    open: '1. Abrir',
    replace: '2. Cambiar',
    lock: '3. Bloquear',
  },
  running: {
    open: 'Abriendo el compartimento',
    lock: 'Bloqueando el vehículo',
  },
  assigned: {
    title: 'Asignado a {{name}}',
    startedTitle: '{{name}} ya inició este cambio',
    message:
      'Solo esa persona puede completarlo. Pídele que lo libere o pide a un supervisor que lo reasigne.',
    viewTask: 'Ver tarea',
  },
  rented: {
    title: 'Este vehículo está alquilado',
    message:
      'El cambio abre el compartimento y luego bloquea el vehículo. Sigue solo si ves que está aparcado.',
    confirm: 'Sí, cambiar',
  },
  notStarted: {
    title: 'Cambio sin iniciar',
    message:
      'Al iniciarlo, la tarea pasa a ser tuya y se abre el compartimento.',
  },
  revoked: {
    title: 'Este cambio ya no es tuyo',
    message:
      'Otra persona cerró o asumió la tarea. Cierra el compartimento y bloquea el vehículo antes de irte.',
  },
  bay: {
    open: 'Compartimento abierto',
    manual: 'Apertura sin confirmar',
    openAgain: 'Abrir de nuevo',
  },
  replace: {
    title: 'Cambia la batería',
    message:
      'Pon una cargada y cierra el compartimento. Al terminar, el vehículo se bloquea.',
  },
  openManually: 'Abrir a mano',
  finishManually: 'Acabar a mano',
  manualHint: {
    open: 'También puedes abrir el compartimento, cambiar la batería y acabar a mano.',
    lock: 'Comprueba la cerradura y el compartimento antes de acabar a mano.',
  },
  summary: {
    title: 'Cambio completado',
    locked: 'Bloqueado',
    lockUnconfirmed: 'Bloqueo sin confirmar',
    checkLock: 'Compruébalo antes de irte.',
    lockNow: 'Bloquear por Bluetooth',
    currentState: 'Estado actual',
    stateNotSaved: 'No se pudo guardar el nuevo estado. Cámbialo en la ficha.',
    scanNext: 'Escanear el siguiente',
  },
  next: {
    title: 'Cambio más cercano',
    none: 'No tienes más cambios pendientes en esta base.',
  },
};
