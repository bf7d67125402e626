import type {Translation} from '../en';

export const damage: Translation['damage'] = {
  reportDamage: 'Informar de un daño',
  createRepairTask: 'Crear tarea de reparación',
  notes: 'Notas',
  severity: 'Gravedad',
  noSeverity: 'Sin clasificar',
  notLoaded: 'Los informes de daños se cargarán al volver la conexión.',
  severityHint: {
    minor: 'Estético, se puede usar',
    moderate: 'Reparar en la próxima revisión',
    severe: 'Retirar del servicio',
    critical: 'Peligroso, recoger ya',
  },
  status: {
    pending: 'Pendiente',
    approved: 'Aprobado',
    rejected: 'Rechazado',
    repaired: 'Reparado',
  },
  marker: {
    empty: '{{area}}',
    selected: '{{area}}, zona elegida',
    damaged: '{{area}}, daño notificado',
    severe: '{{area}}, daño grave notificado',
  },
  form: {
    photos: 'Fotos',
    photoRequired: 'Añade al menos una foto.',
    area: '¿Dónde está el daño?',
    areaRequired: 'Elige dónde está el daño.',
    reportedArea: '{{area}} · notificado',
    alreadyReported:
      'Ya hay un daño notificado aquí. Comprueba que el tuyo es nuevo.',
    useExistingReport: 'Es el mismo daño',
    severityRequired: 'Elige la gravedad.',
    setDamaged: 'Marcar como Dañado',
    setDamagedHint: 'Lo retira del servicio',
    notesPlaceholder: '¿Qué está roto y hasta qué punto?',
    submit: 'Enviar informe',
    saved: 'Informe guardado.',
    queued: 'Informe guardado. Se enviará al volver la conexión.',
    damagedStateSet: '{{code}} pasa a Dañado.',
  },
  draft: {
    title: 'Borrador sin enviar',
    photoCount_one: '{{count, number}} foto',
    photoCount_other: '{{count, number}} fotos',
    discard: 'Descartar borrador',
    discardTitle: '¿Descartar este borrador?',
    discardMessage:
      'Se borrarán sus fotos y notas. Para terminarlo más tarde, basta con cerrar el informe.',
    confirmDiscard: 'Descartar',
    keep: 'Conservar borrador',
  },
  tab: {
    noDamage: 'Sin daños por reparar',
    unresolved: 'Sin reparar',
    resolved: 'Reparados o rechazados',
    earlierReports: 'Informes anteriores',
    showOlder: 'Ver informes más antiguos',
  },
  detail: {
    title: 'Informe de daños',
    review: 'Revisar informe',
    repairTask: 'Tarea de reparación',
    repairTaskQueued:
      'La tarea de reparación se creará al sincronizar la aprobación.',
    allDamage: 'Todos los daños del vehículo',
    uploadProgress:
      'Guardado en este teléfono. Fotos enviadas: {{uploadedCount, number}}\u00A0de\u00A0{{photoCount, number}}',
    offlineTitle: 'Este informe no está en este teléfono',
    failedTitle: 'No se pudo cargar el informe',
    notFoundTitle: 'Informe no encontrado',
    notFoundMessage:
      'Se descartó, aún no se ha sincronizado o es de otra sede.',
  },
  timeline: {
    reported: 'Notificado por {{name}}',
    approved: 'Aprobado por {{name}}',
    rejected: 'Rechazado por {{name}}',
    repaired: 'Reparación terminada',
  },
  review: {
    title: 'Revisión de daños',
    waiting_one: '{{count, number}} informe pendiente',
    waiting_other: '{{count, number}} informes pendientes',
    position: '{{position, number}} de {{pendingCount, number}} en espera',
    start: 'Empezar la revisión',
    skip: 'Omitir',
    next: 'Siguiente informe',
    approve: 'Aprobar',
    reject: 'Rechazar',
    saved: {
      approve: 'Informe de {{code}} aprobado',
      reject: 'Informe de {{code}} rechazado',
    },
    alreadyReviewed: '{{name}} ya ha revisado este informe.',
    severityTitle: '¿Qué gravedad tiene?',
    severitySubtitle: 'Elige la gravedad para aprobar este informe.',
    chooseSeverity: 'Elige la gravedad',
    approveAs: {
      minor: 'Aprobar como leve',
      moderate: 'Aprobar como medio',
      severe: 'Aprobar como grave',
      critical: 'Aprobar como crítico',
    },
    rejectTitle: '¿Por qué lo rechazas?',
    rejectSubtitle: 'Quien lo notificó verá el motivo.',
    reason: 'Motivo',
    reasonRequired: 'Elige o escribe un motivo.',
    confirmReject: 'Rechazar informe',
    quickReason: {
      duplicate: 'Ya notificado',
      wear: 'Desgaste normal',
      unclear: 'Fotos poco claras',
      wrongVehicle: 'Vehículo equivocado',
    },
    allDoneTitle: 'Todo revisado',
    allDoneMessage: 'Los informes nuevos aparecerán aquí en cuanto lleguen.',
    supervisorsOnlyTitle: 'Solo para supervisores',
    supervisorsOnlyMessage:
      'Puedes leer cada informe en la pestaña Daños de su vehículo.',
  },
  inspection: {
    instruction: 'Toca cada punto que esté bien',
    progress: '{{answeredCount, number}} de {{itemCount, number}}',
    remaining_one: 'Queda {{count, number}} punto',
    remaining_other: 'Quedan {{count, number}} puntos',
    complete: 'Completar la inspección',
    pass: '{{name}}: correcto',
    fail: '{{name}}: informar de un daño',
    openReport: '{{name}}: ver informe',
    damage: 'Daño',
    view: 'Ver',
    failed: 'Daño notificado',
    knownDamage: 'Tiene un daño sin reparar',
    result: 'Resultado de la inspección',
    passedCount: 'Correctos: {{passedCount, number}} de {{itemCount, number}}',
    unavailableTitle: 'Inspección no disponible',
    unavailableMessage:
      'La tarea se cerró o se asignó a otra persona, o el vehículo salió de esta base. Los daños que notificaste se conservan.',
    override: 'Marcar como correcto',
    overrideMessage:
      'Has notificado un daño aquí. Si el punto se da por correcto, el informe sigue en el vehículo.',
  },
  checklist: {
    basket: {
      name: 'Cesta',
      hint: 'Bien sujeta y vacía',
    },
    battery: {
      name: 'Batería',
      hint: 'Bien fijada, sin hinchazón ni grietas',
    },
    bodywork: {
      name: 'Carrocería',
      hint: 'Sin paneles rotos ni sueltos',
    },
    brakes: {
      name: 'Frenos',
      hint: 'Ambos frenan y se sueltan bien',
    },
    deck: {
      name: 'Plataforma',
      hint: 'Antideslizante y caballete en buen estado',
    },
    drivetrain: {
      name: 'Pedales y cadena',
      hint: 'Giran bien y el motor asiste',
    },
    front: {
      name: 'Frontal',
      hint: 'Parachoques, capó y matrícula',
    },
    glass: {
      name: 'Cristales',
      hint: 'Sin impactos; escobillas en buen estado',
    },
    helmets: {
      name: 'Cascos',
      hint: 'En el baúl, limpios y sin grietas',
    },
    interior: {
      name: 'Interior',
      hint: 'Limpio, con asientos y cinturones intactos',
    },
    left_side: {
      name: 'Lado izquierdo',
      hint: 'Las puertas cierran, sin golpes nuevos',
    },
    lights: {
      name: 'Luces',
      hint: 'Funcionan delante y detrás',
    },
    mirrors: {
      name: 'Retrovisores',
      hint: 'Ambos intactos y ajustables',
    },
    rear: {
      name: 'Parte trasera',
      hint: 'Parachoques, maletero y matrícula',
    },
    right_side: {
      name: 'Lado derecho',
      hint: 'Las puertas cierran, sin golpes nuevos',
    },
    seat: {
      name: 'Asiento',
      hint: 'Firme y sin roturas',
    },
    steering: {
      name: 'Dirección',
      hint: 'Recta y sin holgura',
    },
    throttle: {
      name: 'Acelerador',
      hint: 'Vuelve solo al soltarlo',
    },
    tyres: {
      name: 'Neumáticos',
      hint: 'Inflados, con dibujo y sin cortes',
    },
    warning_lights: {
      name: 'Testigos',
      hint: 'Ninguno queda encendido al arrancar',
    },
  },
};
