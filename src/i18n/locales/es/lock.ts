import type {Translation} from '../en';

export const lock: Translation['lock'] = {
  button: 'Cerradura',
  subtitle: '{{type}} · por Bluetooth',
  openSettings: 'Abrir Ajustes',
  failureToast: '{{code}}: {{message}}',
  actions: {
    lock: {
      label: 'Bloquear',
      confirm: 'Sí, bloquear',
      title: '{{code}}: bloquear',
      running: '{{code}}: bloqueando',
      confirmed: '{{code}} bloqueado',
    },
    unlock: {
      label: 'Desbloquear',
      confirm: 'Sí, desbloquear',
      title: '{{code}}: desbloquear',
      running: '{{code}}: desbloqueando',
      confirmed: '{{code}} desbloqueado',
    },
    open_battery: {
      label: 'Abrir el compartimento',
      confirm: 'Sí, abrir',
      title: '{{code}}: abrir compartimento',
      running: '{{code}}: abriendo',
      confirmed: '{{code}}: compartimento abierto',
    },
    ring: {
      label: 'Hacer sonar',
      confirmed: '{{code}} está sonando',
    },
  },
  steps: {
    scanning: {
      pending: 'Buscar el vehículo',
      active: 'Buscando el vehículo',
      complete: 'Vehículo encontrado',
    },
    connecting: {
      pending: 'Conectar',
      active: 'Conectando',
      complete: 'Conectado',
    },
    confirming: {
      pending: 'Recibir la confirmación',
      active: 'Esperando la confirmación',
      complete: 'Confirmado por el vehículo',
    },
  },
  rented: {
    message: 'Este vehículo está alquilado.',
    hint: 'Puede que un cliente lo esté usando. Sigue solo si ves que está aparcado.',
  },
  keys: {
    loading: 'Comprobando las llaves',
    missing: 'No hay llaves en este teléfono',
    valid: 'Las llaves caducan: {{expiry}}',
    expired: 'Llaves caducadas: {{expiry}}',
  },
  failures: {
    radioOff: {
      message: 'El Bluetooth está apagado.',
      hint: 'Enciéndelo y reintenta. También funciona en modo avión.',
    },
    radioUnsupported: {
      message: 'Este teléfono no admite cerraduras Bluetooth.',
      hint: 'Usa un teléfono con Bluetooth de baja energía.',
    },
    permissionDenied: {
      message: 'El acceso al Bluetooth no está permitido.',
      hint: 'Da a Fleetwright el permiso de Bluetooth o Dispositivos cercanos y reintenta.',
    },
    locationOff: {
      message: 'La ubicación está desactivada.',
      hint: 'Este teléfono la necesita para buscar por Bluetooth. Actívala y reintenta.',
    },
    scanThrottled: {
      message: 'El teléfono no pudo iniciar la búsqueda.',
      hint: 'Ocurre tras muchos intentos seguidos. Espera 30 segundos y reintenta.',
    },
    busy: {
      message: 'El Bluetooth sigue ocupado.',
      hint: 'La orden anterior está terminando. Reintenta en unos segundos.',
    },
    noLock: {
      message: 'Este vehículo no tiene cerradura Bluetooth.',
      hint: 'Si lleva una, pide a tu supervisor que la registre.',
    },
    noKey: {
      message: 'Conéctate una vez para renovar las llaves.',
      hint: 'Este teléfono aún no tiene la llave de este vehículo. Se descarga en cuanto haya cobertura.',
    },
    keyExpired: {
      message: 'Conéctate una vez para renovar las llaves.',
      hint: 'El vehículo indica que tu llave ha caducado. Se renueva en cuanto haya cobertura.',
    },
    keyRejected: {
      message: 'El vehículo no aceptó tu llave.',
      hint: 'Conéctate una vez para renovar las llaves. Si se repite, avisa a tu supervisor.',
    },
    noResponse: {
      message: 'El vehículo no responde. Acércate más.',
      hint: 'Ponte justo al lado. Con la batería agotada puede no responder.',
    },
    unconfirmed: {
      message: 'El vehículo no responde. Acércate más.',
      hint: 'Puede que la orden haya llegado, pero no se confirmó. Revisa el vehículo antes de irte.',
    },
    moving: {
      message: 'El vehículo está en movimiento.',
      hint: 'Rechazó la orden por seguridad. Reintenta cuando esté parado.',
    },
    jammed: {
      message: 'El mecanismo está atascado.',
      hint: 'Retira lo que lo obstruya y reintenta. Si sigue atascado, informa del daño.',
    },
    bayOpen: {
      message: 'El compartimento de la batería sigue abierto.',
      hint: 'Ciérralo bien y reintenta. Si no encaja, informa del daño.',
    },
    unsupportedAction: {
      message: 'Este vehículo no puede hacerlo por Bluetooth.',
      hint: 'Su cerradura no tiene esta función.',
    },
  },
  settings: {
    title: 'Cerradura Bluetooth',
    bluetooth: 'Bluetooth',
    ready: 'Listo',
    turnOn: 'Encender',
    allowBluetooth: 'Permitir Bluetooth',
    radio: {
      on: 'Encendido y permitido',
      off: 'Permitido, pero apagado',
      unauthorized: 'No permitido',
      unsupported: 'No disponible en este teléfono',
      unknown: 'Comprobando',
    },
    offlineKeys: 'Llaves sin conexión',
    keys: {
      loading: 'Comprobando',
      missing: 'Ninguna para esta base',
      valid: 'Caducan: {{expiry}}',
      expired: 'Caducadas: {{expiry}}',
    },
    refresh: 'Renovar',
    refreshKeys: 'Renovar las llaves',
    refreshed: 'Llaves renovadas',
    refreshFailed: 'No se pudieron renovar las llaves. Reintenta.',
  },
};
