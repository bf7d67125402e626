import type {Translation} from '../en';

export const bulk: Translation['bulk'] = {
  title_one: '{{count, number}} vehículo',
  title_other: '{{count, number}} vehículos',
  moreCodes_one: '{{codes}} y {{count, number}} más',
  moreCodes_other: '{{codes}} y {{count, number}} más',
  action: 'Acción',
  missing_one:
    '{{count, number}} vehículo ya no está en esta base y queda fuera.',
  missing_other:
    '{{count, number}} vehículos ya no están en esta base y quedan fuera.',
  state: {
    tab: 'Cambiar estado',
    hint_one: 'Un toque cambia el estado de {{count, number}} vehículo.',
    hint_other: 'Un toque cambia el estado de {{count, number}} vehículos.',
    includeRented_one: 'Incluir {{count, number}} vehículo alquilado',
    includeRented_other: 'Incluir {{count, number}} vehículos alquilados',
    allRented_one: 'Este vehículo está alquilado',
    allRented_other: 'Todos estos vehículos están alquilados',
    allRentedHint_one:
      'Inclúyelo con el interruptor de arriba para cambiar su estado.',
    allRentedHint_other:
      'Inclúyelos con el interruptor de arriba para cambiar su estado.',
    overLimit: 'Demasiados vehículos a la vez',
    overLimitHint:
      'Vuelve atrás y selecciona hasta {{maxCount, number}} vehículos, o afina el filtro.',
    applied_one: '{{count, number}} vehículo pasa a «{{state}}».',
    applied_other: '{{count, number}} vehículos pasan a «{{state}}».',
    excluded_one: 'Se omite {{count, number}} alquilado.',
    excluded_other: 'Se omiten {{count, number}} alquilados.',
    unchanged: 'Nada que cambiar: el estado ya es «{{state}}».',
    restored_one: '{{count, number}} vehículo vuelve a su estado anterior.',
    restored_other: '{{count, number}} vehículos vuelven a su estado anterior.',
    superseded_one:
      'No se deshizo en {{count, number}} vehículo que cambió después.',
    superseded_other:
      'No se deshizo en {{count, number}} vehículos que cambiaron después.',
  },
  task: {
    tab: 'Crear tarea',
    submit_one: 'Crear {{count, number}} tarea',
    submit_other: 'Crear {{count, number}} tareas',
    submitBatch:
      'Crear {{batchCount, number}} de {{totalCount, number}} tareas',
    nothingToCreate: 'No hay tareas que crear',
    duplicates_one:
      'Se omite {{count, number}} que ya tiene esta tarea:\n{{codes}}',
    duplicates_other:
      'Se omiten {{count, number}} que ya tienen esta tarea:\n{{codes}}',
    inapplicable_one:
      'Se omite {{count, number}} sin batería extraíble:\n{{codes}}',
    inapplicable_other:
      'Se omiten {{count, number}} sin batería extraíble:\n{{codes}}',
    created_one: '{{count, number}} tarea creada.',
    created_other: '{{count, number}} tareas creadas.',
    assigned_one: '{{count, number}} tarea asignada a {{name}}.',
    assigned_other: '{{count, number}} tareas asignadas a {{name}}.',
    skipped_one: '{{count, number}} vehículo omitido.',
    skipped_other: '{{count, number}} vehículos omitidos.',
  },
  discard: {
    title: '¿Descartar la nota?',
    message: 'Aún no se ha creado ninguna tarea.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
