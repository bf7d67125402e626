import type {Translation} from '../en';

export const vehicles: Translation['vehicles'] = {
  count_one: '{{count, number}} vehículo',
  count_other: '{{count, number}} vehículos',
  seen: 'señal {{age}}',
  noPosition: 'Sin posición. Este vehículo no está en el mapa.',
  stalePosition: 'Posición de hace {{duration}}. Puede haberse movido.',
  undatedPosition: 'Posición sin fecha. Puede haberse movido.',
  battery: 'Batería',
  noBatteryReading: 'Sin datos',
  charge: 'Carga',
  rental: 'Alquiler',
  unrepairedDamage_one: '{{count, number}} daño sin reparar',
  unrepairedDamage_other: '{{count, number}} daños sin reparar',
  openTasks_one: '{{count, number}} tarea abierta',
  openTasks_other: '{{count, number}} tareas abiertas',
  setState: 'Cambiar estado',
  hidePreview: 'Ocultar vista previa',
  openProfile: 'Abrir ficha',
  navigate: 'Ruta',
  mapsUnavailable:
    'No se pudo abrir ninguna app de mapas. Instala una y vuelve a intentarlo.',
  tabs: {
    state: 'Estado',
    tasks: 'Tareas',
    damage: 'Daños',
  },
  stateSet: '{{code}} pasa a «{{state}}»',
  stateRestored: '{{code}} vuelve a «{{state}}»',
  undoSuperseded: 'No se deshizo: {{code}} tiene un estado más reciente.',
  stateSetByOther: '{{name}} cambió {{code}} a «{{state}}»',
  vehicle: 'Vehículo',
  notFound: {
    title: 'No está en esta base',
    message: 'El vehículo se trasladó a otra base o se retiró de la flota.',
    goBack: 'Volver',
  },
};
