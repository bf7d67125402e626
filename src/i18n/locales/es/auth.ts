import type {Translation} from '../en';

export const auth: Translation['auth'] = {
  tagline: 'Mantén cada vehículo en la calle.',
  signIn: 'Iniciar sesión',
  email: 'Correo del trabajo',
  emailPlaceholder: 'nombre@operador.example',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  forgotPassword: '¿Olvidaste la contraseña?',
  footnote: 'Para personal de flota. Tu operador crea tu cuenta.',
  emailRequired: 'Escribe tu correo del trabajo.',
  emailInvalid: 'Escribe una dirección completa, como nombre@operador.example.',
  passwordRequired: 'Escribe tu contraseña.',
  failure: {
    invalidCredentials:
      'Correo o contraseña incorrectos. Se necesita una cuenta de operador.',
    notOperator: 'Se necesita una cuenta de operador.',
    disabled: 'Esta cuenta está desactivada. Habla con tu supervisor.',
    rateLimited: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    unavailable: 'No se puede contactar con el servidor. Revisa tu conexión.',
  },
  signedOut: {
    disabled: 'Se cerró tu sesión porque tu cuenta fue desactivada.',
    expired:
      'Tu sesión terminó porque cambió tu cuenta o tu contraseña. Vuelve a entrar.',
    notOperator: 'Se cerró tu sesión porque se retiró tu acceso de operador.',
  },
  reset: {
    title: 'Restablecer contraseña',
    subtitle: 'Te enviamos un enlace para elegir una nueva.',
    submit: 'Enviar enlace',
    sent: 'Si {{email}} tiene cuenta, el enlace ya está en camino.',
  },
  branch: {
    title: 'Elige tu sede',
    subtitle: '¿Dónde trabajas hoy? Puedes cambiar después.',
    loadingTitle: 'Te damos la bienvenida',
    loadingSubtitle: 'Cargando tus sedes y bases.',
    default: 'Tu sede habitual',
    depotCount_one: '{{count, number}} base',
    depotCount_other: '{{count, number}} bases',
    continue: 'Continuar',
    noDepots:
      'Esta sede aún no tiene ninguna base. Pide a tu operador que añada una.',
    noBranchesTitle: 'Aún no hay sede',
    noBranchesMessage: 'Pide a tu operador que te añada a una sede.',
    checkAgain: 'Volver a comprobar',
    offlineTitle: 'Esperando conexión',
    offlineMessage: 'Tus sedes se cargarán en cuanto responda el servidor.',
  },
};
