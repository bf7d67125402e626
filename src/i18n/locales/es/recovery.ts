import type {Translation} from '../en';

export const recovery: Translation['recovery'] = {
  renderError: {
    title: 'Esta pantalla dejó de funcionar',
    message: 'Tu trabajo está a salvo en este teléfono y se sigue enviando.',
    retry: 'Volver al inicio',
  },
  storageError: {
    title: 'No se puede abrir tu trabajo guardado',
    message:
      'No se ha borrado nada. Libera espacio o reinicia el teléfono y vuelve a probar.',
    retry: 'Volver a probar',
  },
};
