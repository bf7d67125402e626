import type {Translation} from '../en';

export const scan: Translation['scan'] = {
  hint: {
    single: 'Apunta al código QR del vehículo',
    continuous: 'Escanea un vehículo tras otro',
  },
  mode: {
    label: 'Modo de escaneo',
    single: 'Un vehículo',
    continuous: 'Varios',
  },
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  scanAnother: 'Escanear otro',
  show: 'Ver {{code}}',
  camera: {
    requestable: {
      title: 'Escanea con la cámara',
      message:
        'Permite el acceso a la cámara para leer códigos QR o escribe el código abajo.',
      action: 'Permitir cámara',
    },
    blocked: {
      title: 'Sin acceso a la cámara',
      message:
        'Permite el acceso a la cámara en Ajustes o escribe el código abajo.',
      action: 'Abrir Ajustes',
    },
    unavailable: {
      title: 'Cámara no disponible',
      message:
        'No se pudo iniciar la cámara del teléfono. Escribe el código abajo.',
      action: 'Reintentar',
    },
  },
  entry: {
    label: 'Código del vehículo',
    placeholder: 'Escribe un código',
    clear: 'Borrar el código',
    submit: 'Buscar vehículo',
    matches_one: '{{count, number}} coincidencia',
    matches_other: '{{count, number}} coincidencias',
    keepTyping: 'Sigue escribiendo',
  },
  loadingDepot: {
    title: 'Cargando esta base',
    message: 'El vehículo aparecerá en cuanto la base esté en tu teléfono.',
  },
  lookup: {
    loading: {
      title: 'Buscando {{code}}',
      message: 'Comprobando todas tus bases…',
    },
    offline: {
      title: '{{code}} no está en {{depot}}',
      message: 'Sin conexión solo se pudo comprobar esta base.',
    },
    notLoaded: {
      title: 'No se pudo comprobar {{code}}',
      message:
        '{{depot}} aún no está en tu teléfono. Conéctate una vez para cargarla.',
    },
    failed: {
      title: '{{code}} no está en {{depot}}',
      message: 'No se pudieron comprobar tus otras bases.',
    },
    unknown: {
      title: 'Código desconocido',
      message: 'Ningún vehículo de tus bases tiene el código {{code}}.',
    },
    unreadable: {
      title: 'No es un código de vehículo',
      message: 'Escanea o escribe el código impreso en el vehículo.',
    },
    match: '{{code}} es de {{depot}}',
    switch: 'Cambiar a {{depot}}',
  },
  batch: {
    emptyTitle: 'Aún no hay vehículos',
    emptyMessage:
      'Reúne vehículos y luego cambia su estado o crea una tarea para todos.',
    title_one: '{{count, number}} vehículo escaneado',
    title_other: '{{count, number}} vehículos escaneados',
    keepScanning: 'Escanea más para añadirlos',
    added: '{{code}} añadido',
    duplicate: '{{code}} ya está en la lista',
    notAdded: '{{code}} no se añadió',
    full: 'La lista admite {{maxCount, number}} vehículos. Termina con estos y escanea el resto.',
    remove: 'Quitar {{code}}',
    removed: '{{code}} quitado',
    clear: 'Vaciar',
    cleared: 'Lista vaciada.',
  },
};
