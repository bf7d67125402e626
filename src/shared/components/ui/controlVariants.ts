import {useTheme, type ColorName} from '../../../theme';

interface VariantColors {
  background: ColorName;
  content: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: {background: 'primary', content: 'onPrimary'},
  secondary: {background: 'surface', content: 'text', border: 'border'},
  tonal: {background: 'primaryTint', content: 'primary'},
  plain: {background: 'transparent', content: 'text'},
  link: {background: 'transparent', content: 'primary'},
  danger: {background: 'problemTint', content: 'problem'},
  accent: {background: 'accent', content: 'onAccent'},
  onHeader: {background: 'headerTile', content: 'onHeader'},
  plainOnHeader: {background: 'transparent', content: 'onHeader'},
  onMedia: {background: 'mediaOverlay', content: 'onMedia'},
} satisfies Record<string, VariantColors>;

export type ControlVariant = keyof typeof VARIANTS;

export function useControlVariant(variant: ControlVariant) {
  const {colors} = useTheme();
  const {
    background,
    content,
    border = 'transparent',
  }: VariantColors = VARIANTS[variant];
  return {
    contentColor: content,
    containerStyle: {
      backgroundColor: colors[background],
      borderColor: colors[border],
      borderWidth: 1,
    },
  };
}
