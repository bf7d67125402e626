import type {Language} from '../../src/i18n/languages';
import {MAX_FONT_SCALE} from '../../src/theme/typography';

export interface Variant {
  name: string;
  viewport: {width: number; height: number};
  /** Selects the safe-area insets and system bars. */
  frame: 'notch' | 'compact';
  colorScheme: 'light' | 'dark';
  language: Language;
  fontScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  name: 'light',
  viewport: {width: 390, height: 844},
  frame: 'notch',
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  {...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark'},
  {
    ...DEFAULT_VARIANT,
    name: 'small-fr',
    viewport: {width: 360, height: 640},
    frame: 'compact',
    language: 'fr',
  },
  {
    ...DEFAULT_VARIANT,
    name: 'large-es',
    language: 'es',
    fontScale: MAX_FONT_SCALE,
  },
];

export function getVariant(name: string): Variant {
  const variant = VARIANTS.find(candidate => candidate.name === name);
  if (!variant) {
    const names = VARIANTS.map(candidate => candidate.name).join(', ');
    throw new Error(`--variant must be one of ${names}, received "${name}"`);
  }
  return variant;
}
