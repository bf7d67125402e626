import {MAX_FONT_SCALE, SPACING} from '../../theme';

/** The width of the longest word in a state label of any language, at font scale 1. */
export const MAX_WORD_WIDTH = 76;
/** A tile's border, padding and icon, and its share of the gaps between columns. */
const TILE_OVERHEAD_WIDTH = 37;

/** Returns 3, or 2 when a word would not fit on one line of a tile. */
export function getStateColumnCount(
  windowWidth: number,
  fontScale: number,
): number {
  const labelWidth = (windowWidth - 2 * SPACING.lg) / 3 - TILE_OVERHEAD_WIDTH;
  const wordWidth = MAX_WORD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return labelWidth >= wordWidth ? 3 : 2;
}
