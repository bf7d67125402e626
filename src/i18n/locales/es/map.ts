import type {Translation} from '../en';

export const map: Translation['map'] = {
  search: {
    label: 'Buscar por código',
    clear: 'Borrar búsqueda',
    noMatchTitle: 'Ningún vehículo con este código',
    noMatchMessage:
      'Revisa el código o usa Escanear para buscar en tus otras bases.',
  },
  vehicle: {
    battery: 'batería {{percent}}',
    batteryUnknown: 'batería desconocida',
    noPosition: 'Sin posición',
    removed: 'Ya no está en esta base',
  },
  inViewCount: '{{value, number}} a la vista',
  matchingCount_one: '{{count, number}} resultado',
  matchingCount_other: '{{count, number}} resultados',
  showVehicles: 'Ir a los vehículos',
  radar: 'Abrir el radar',
  location: {
    center: 'Ir a mi ubicación',
    marker: 'Tu ubicación',
    searching: 'Buscando tu ubicación…',
    openSettings: 'Abrir Ajustes',
    denied: {
      title: 'Permite la ubicación',
      message:
        'Para verte en el mapa, abre Ajustes y permite que Fleetwright use tu ubicación.',
    },
    servicesOff: {
      title: 'La ubicación está desactivada',
      message: 'Activa la ubicación del teléfono para verte en el mapa.',
    },
  },
  filter: {
    title: 'Filtros',
    active_one: 'Filtros, {{count, number}} activo',
    active_other: 'Filtros, {{count, number}} activos',
    lowBattery: 'Menos del {{percent}}',
    stateCategory: 'Estado',
    battery: 'Batería',
    batteryRange: 'Del {{min}} al {{max}}',
    anyBattery: 'Cualquier nivel',
    taskCategory: 'Tarea abierta',
    noTaskFilter: 'Con o sin tarea',
    anyTask: 'Cualquier tarea abierta',
    vehicleType: 'Tipo de vehículo',
    reset: 'Restablecer',
    show_one: 'Ver {{count, number}} vehículo',
    show_other: 'Ver {{count, number}} vehículos',
  },
  list: {
    title: 'Vehículos',
    filteredTitle: 'Vehículos filtrados',
    stackTitle: '{{value, number}} vehículos aquí',
    scope: {
      inView: 'A la vista · {{value, number}}',
      depot: 'Toda la base · {{value, number}}',
    },
    emptyTitle: 'No hay vehículos aquí',
    emptyMessage: 'Mueve el mapa o muestra toda la base.',
    select: 'Seleccionar',
    selectAll: 'Seleccionar todo',
    selectFirst: 'Los primeros {{value, number}}',
    clearSelection: 'Quitar selección',
    selectedCount_one: '{{count, number}} seleccionado',
    selectedCount_other: '{{count, number}} seleccionados',
    selectionLimit:
      'Puedes gestionar hasta {{value, number}} vehículos a la vez.',
    actOnAll: 'Gestionar los {{value, number}}',
    actOnSelected_one: 'Gestionar ({{count, number}})',
    actOnSelected_other: 'Gestionar ({{count, number}})',
  },
  status: {
    loading: 'Cargando vehículos…',
    notLoaded: {
      title: 'Esta base aún no está en tu teléfono',
      message: 'Sus vehículos se cargarán en cuanto vuelvas a tener conexión.',
    },
    empty: {
      title: 'No hay vehículos en esta base',
      message: 'Los vehículos aparecerán aquí en cuanto tu operador los añada.',
    },
    noMatch: {
      title: 'Ningún vehículo coincide',
      message: 'Tus filtros ocultan todos los vehículos de esta base.',
    },
    noPositions: {
      title: 'Aún no hay posiciones',
      message:
        'Ninguno de estos vehículos ha enviado su posición. Búscalos en la lista o por código.',
    },
    resetFilters: 'Restablecer filtros',
  },
};
