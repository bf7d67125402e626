import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  work: 'Trabajo',
  depotPicker: {
    title: 'Sede y base',
    noDepots: 'Esta sede aún no tiene bases.',
    offline:
      'Sin conexión: cada base muestra lo último guardado en este teléfono.',
  },
  theme: {
    title: 'Tema',
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: {
    title: 'Idioma',
    system: 'Como el teléfono',
  },
  permissions: {
    title: 'Permisos',
    allowed: 'Permitido',
    allow: 'Permitir',
    location: {
      name: 'Ubicación',
      purpose: 'Radar y tareas cercanas',
    },
    camera: {
      name: 'Cámara',
      purpose: 'Escaneo y fotos',
    },
    notifications: {
      name: 'Notificaciones',
      purpose: 'Tareas nuevas y plazos',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Se borran de este teléfono las llaves sin conexión y la flota guardada. Necesitarás conexión para volver a entrar.',
    unsent_one:
      '{{count, number}} cambio no se ha enviado. Se queda en este teléfono y se enviará cuando vuelvas a entrar.',
    unsent_other:
      '{{count, number}} cambios no se han enviado. Se quedan en este teléfono y se enviarán cuando vuelvas a entrar.',
    confirm: 'Sí, cerrar sesión',
    stay: 'Seguir conectado',
  },
};
