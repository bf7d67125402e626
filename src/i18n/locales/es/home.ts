import type {Translation} from '../en';

export const home: Translation['home'] = {
  updated: 'Actualizado\u00A0{{time}}',
  switchDepot: 'Cambiar de base. {{depot}}, {{caption}}',
  kpis: {
    availability: 'Disponibilidad de la flota',
    battery: 'Carga media',
    openTasks: 'Vehículos con tareas',
    availableOfActive_one:
      '{{availableCount, number}} de {{count, number}} vehículo',
    availableOfActive_other:
      '{{availableCount, number}} de {{count, number}} vehículos',
    noVehicles: 'Aún no hay vehículos',
    allRetired: 'Todos los vehículos están retirados',
    notLoaded: 'Aún sin cargar',
    errorTitle: 'Últimas cifras',
  },
  shortcuts: {
    map: 'Mapa',
    tasks: 'Tareas',
    mineCount_one: '{{count, number}} tuya',
    mineCount_other: '{{count, number}} tuyas',
    openCount_one: '{{count, number}} abierta',
    openCount_other: '{{count, number}} abiertas',
  },
  damageReview: {
    none: 'Ningún informe pendiente',
    oldest: 'desde hace {{age}}',
  },
  breakdown: {
    title: 'Flota por estado',
  },
  subset: {
    unavailable: 'No disponibles',
    available: 'Disponibles',
    battery: 'Nivel de carga',
    lowestFirst: 'De menor a mayor',
    emptyMessage: 'Ningún vehículo de {{depot}} está ahora en este grupo.',
  },
};
