import type {StateCategory} from '../domain/vehicleState';

const BRAND = {
  headerBackground: '#0B2F36',
  headerTile: 'rgba(255, 255, 255, 0.10)',
  headerBorder: 'rgba(255, 255, 255, 0.18)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#BFD0D3',
  accent: '#CDF34B',
  onAccent: '#0B2F36',
  userLocation: '#2563EB',
  mediaBackground: '#000000',
  mediaOverlay: 'rgba(10, 20, 23, 0.72)',
  onMedia: '#FFFFFF',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...BRAND,
  background: '#F5F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F3',
  border: '#E1E7E9',
  backdrop: 'rgba(10, 20, 23, 0.45)',
  toastBackground: '#0B2F36',
  text: '#14232A',
  textSecondary: '#566670',
  primary: '#0E5A66',
  primaryTint: '#E1F0F2',
  onPrimary: '#FFFFFF',
  functional: '#15803D',
  functionalTint: '#E3FAEB',
  service: '#B45309',
  serviceTint: '#FEF3C7',
  location: '#1D4ED8',
  locationTint: '#DBEAFE',
  problem: '#BE123C',
  problemTint: '#FFE4E6',
  other: '#536278',
  otherTint: '#E9EDF2',
  mapLand: '#EDF0EE',
  mapRoad: '#FFFFFF',
  mapPark: '#D5E8D0',
  mapWater: '#C5DEEA',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A colour with a `${tone}Tint` background. `onPrimary` is legible on each. */
export type Tone = StateCategory | 'primary';

export const DARK_COLORS: Colors = {
  ...BRAND,
  background: '#0A1417',
  surface: '#122126',
  surfaceMuted: '#1A2D33',
  border: '#24393F',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  toastBackground: '#1D444C',
  text: '#ECF3F4',
  textSecondary: '#9DB1B7',
  primary: '#CDF34B',
  primaryTint: '#22361F',
  onPrimary: '#0B2F36',
  functional: '#4ADE80',
  functionalTint: '#10301F',
  service: '#FBBF24',
  serviceTint: '#362A0C',
  location: '#7DB2FF',
  locationTint: '#132844',
  problem: '#FB8A9B',
  problemTint: '#3C1620',
  other: '#A8B5C6',
  otherTint: '#222E38',
  mapLand: '#0F1C20',
  mapRoad: '#22363C',
  mapPark: '#12291F',
  mapWater: '#0B2A38',
};
