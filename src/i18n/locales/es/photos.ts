import type {Translation} from '../en';

export const photos: Translation['photos'] = {
  camera: 'Cámara',
  gallery: 'Galería',
  count: '{{photoCount, number}} de {{maxCount, number}}',
  position: '{{position, number}} / {{photoCount, number}}',
  photo: 'Foto {{position, number}}',
  open: 'Abrir la foto {{position, number}} de {{photoCount, number}}',
  remove: 'Quitar la foto {{position, number}}',
  saving: 'Guardando la foto',
  takePhoto: 'Hacer foto',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  cameraDenied: 'Sin acceso a la cámara. Puedes usar la galería.',
  allowCamera: 'Permitir',
  lastRental: 'Último alquiler',
  rentalEnded: 'Fin: {{time}}',
  removal: {
    title: '¿Quitar esta foto?',
    message: 'La aplicación no guarda ninguna copia.',
    confirm: 'Quitar',
    keep: 'Conservar foto',
  },
  status: {
    loading: 'Cargando fotos',
    empty: 'Sin foto',
    noRental: 'Aún no se ha alquilado',
    offline: 'Las fotos se cargarán al volver la conexión.',
    failed: 'No se pudieron cargar las fotos.',
  },
  error: {
    unreadable: 'Un archivo no se pudo leer como foto. Elige otro.',
    storageFull:
      'El teléfono no tiene espacio. Libera un poco y vuelve a añadir la foto.',
    galleryFailed: 'No se pudo abrir la galería. Inténtalo de nuevo.',
    captureFailed: 'No se hizo la foto. Inténtalo de nuevo.',
    cameraUnavailable: 'La cámara no está disponible. Usa la galería.',
  },
};
