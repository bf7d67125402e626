import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): unknown;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.card, style]}
      >
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
