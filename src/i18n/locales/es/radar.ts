import type {Translation} from '../en';

export const radar: Translation['radar'] = {
  title: 'Radar',
  next: 'Siguiente',
  go: 'Ir',
  rank: '{{rank, number}} de {{total, number}}',
  accuracy: 'GPS\u00A0±{{distance}}',
  northUp: 'Sin brújula: el norte está arriba',
  arrived: 'Has llegado',
  lookFor: 'Busca {{code}}',
  allowLocation: 'Permitir ubicación',
  openSettings: 'Abrir Ajustes',
  openList: 'Ver la lista de tareas',
  openMap: 'Abrir el mapa',
  filters: {
    label: 'Solo',
    remove: 'Quitar filtro: {{filter}}',
    clear: 'Quitar filtros',
  },
  direction: {
    ahead: 'Justo delante',
    aheadRight: 'Delante, a tu derecha',
    right: 'A tu derecha',
    behindRight: 'Detrás, a tu derecha',
    behind: 'Detrás de ti',
    behindLeft: 'Detrás, a tu izquierda',
    left: 'A tu izquierda',
    aheadLeft: 'Delante, a tu izquierda',
    north: 'Al norte',
    northEast: 'Al noreste',
    east: 'Al este',
    southEast: 'Al sureste',
    south: 'Al sur',
    southWest: 'Al suroeste',
    west: 'Al oeste',
    northWest: 'Al noroeste',
  },
  northInitial: 'N',
  summary: {
    distance: 'A {{distance}}',
    denied: 'Sin ubicación',
    servicesOff: 'GPS apagado',
    searching: 'Localizando…',
    noTasks: 'Sin tareas',
    noMatch: 'Sin resultados',
    noPosition: 'Sin destino',
  },
  idle: {
    denied: {
      title: 'El radar necesita tu ubicación',
      message:
        'Te guía a la tarea abierta más cercana. Tu operador nunca ve tu ubicación.',
    },
    servicesOff: {
      title: 'La ubicación está desactivada',
      message:
        'Activa los servicios de ubicación para encontrar la tarea abierta más cercana.',
    },
    searching: {
      title: 'Buscando tu posición…',
      message:
        'Bajo tierra o en interiores, sal a cielo abierto. La lista de tareas funciona sin GPS.',
    },
    loading: {
      title: 'Cargando tareas…',
      message: 'El radar empieza en cuanto se cargue esta base.',
    },
    notLoaded: {
      title: 'Tareas aún sin cargar',
      message:
        'Conéctate una vez para cargar esta base. Después, el radar funciona sin conexión.',
    },
    noTasks: {
      title: 'No hay tareas abiertas.',
      message: 'El radar señalará la próxima tarea en cuanto haya una.',
    },
    noMatch: {
      title: 'Ninguna tarea coincide con tus filtros',
      message: 'El radar usa los mismos filtros que la lista de tareas.',
    },
    noPosition: {
      title: 'Nada que señalar',
      message:
        'Las tareas restantes son de vehículos sin posición. Puedes abrirlas desde la lista.',
    },
  },
};
