export interface Variant {
  name: string;
  viewport: {width: number; height: number};
  /** Selects the safe-area insets and system bars. */
  frame: 'notch' | 'compact';
  colorScheme: 'light' | 'dark';
  language: 'en' | 'fr';
}

export const DEFAULT_VARIANT: Variant = {
  name: 'light',
  viewport: {width: 390, height: 844},
  frame: 'notch',
  colorScheme: 'light',
  language: 'en',
};

export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  {...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark'},
  {
    name: 'small-fr',
    viewport: {width: 360, height: 640},
    frame: 'compact',
    colorScheme: 'light',
    language: 'fr',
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
