import type {MapStyleElement} from 'react-native-maps';
import type {Colors} from '../../theme';

/** Google Maps applies this style. Apple Maps only has light and dark. */
export function buildMapStyle(colors: Colors): MapStyleElement[] {
  const colorRules = [
    ['all', 'geometry', colors.mapLand],
    ['all', 'labels.text.fill', colors.textSecondary],
    ['all', 'labels.text.stroke', colors.mapLand],
    ['landscape.man_made', 'geometry.stroke', colors.border],
    ['poi.park', 'geometry', colors.mapPark],
    ['road', 'geometry', colors.mapRoad],
    ['water', 'geometry', colors.mapWater],
  ].map(([featureType, elementType, color]) => ({
    featureType,
    elementType,
    stylers: [{color}],
  }));
  // Point-of-interest pins would compete with the vehicle markers.
  return [
    ...colorRules,
    {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
  ];
}
