export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const RADIUS = {
  option: 10,
  button: 12,
  card: 14,
  sheet: 22,
  round: 999,
} as const;

/** The minimum size of a control, for gloved hands. */
export const TOUCH_TARGET_SIZE = 48;
