import type {Translation} from '../en';

export const device: Translation['device'] = {
  next: 'Siguiente',
  mapUnavailable: {
    title: 'Mapa no disponible',
    message:
      'Los mapas no están configurados en esta versión. Usa la búsqueda o la lista para encontrar un vehículo.',
  },
};
