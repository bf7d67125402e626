import type {Translation} from '../en';

export const photos: Translation['photos'] = {
  camera: 'Caméra',
  gallery: 'Galerie',
  count: '{{photoCount, number}} sur {{maxCount, number}}',
  position: '{{position, number}} / {{photoCount, number}}',
  photo: 'Photo {{position, number}}',
  open: 'Ouvrir la photo {{position, number}} sur {{photoCount, number}}',
  remove: 'Retirer la photo {{position, number}}',
  saving: 'Enregistrement de la photo',
  takePhoto: 'Prendre une photo',
  torchOn: 'Allumer la lampe',
  torchOff: 'Éteindre la lampe',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  downloadFailed: 'Impossible de charger cette photo.',
  cameraDenied:
    'L’accès à la caméra est désactivé. La galerie reste disponible.',
  allowCamera: 'Autoriser',
  lastRental: 'Dernière location',
  rentalEnded: 'Fin\u00A0: {{time}}',
  removal: {
    title: 'Retirer cette photo\u00A0?',
    message: 'L’application n’en garde aucune copie.',
    confirm: 'Retirer',
    keep: 'Garder la photo',
  },
  status: {
    loading: 'Chargement des photos',
    empty: 'Aucune photo',
    noRental: 'Pas encore loué',
    offline: 'Les photos se chargeront au retour du réseau.',
    failed: 'Impossible de charger les photos.',
  },
  error: {
    unreadable:
      'Un fichier n’est pas une photo lisible. Choisissez-en un autre.',
    storageFull:
      'Le stockage du téléphone est plein. Libérez de l’espace, puis réessayez.',
    galleryFailed: 'Impossible d’ouvrir la galerie. Réessayez.',
    captureFailed: 'La photo n’a pas été prise. Réessayez.',
    cameraUnavailable: 'La caméra est indisponible. Utilisez la galerie.',
  },
};
