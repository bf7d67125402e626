import {Linking, Platform} from 'react-native';
import type {LatLng} from '../../domain/geo';
import type {Directions} from './directions.types';

function buildMapsUrl({lat, lng}: LatLng, label: string): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit a geo URI's label, and encodeURIComponent keeps them.
  const encodedLabel = encodeURIComponent(label)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
    : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}

export function createDirections(): Directions {
  return {
    async openDirections(destination, label) {
      try {
        await Linking.openURL(buildMapsUrl(destination, label));
        return 'opened';
      } catch {
        return 'unavailable';
      }
    },
  };
}
