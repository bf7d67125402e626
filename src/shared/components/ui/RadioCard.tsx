import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): unknown;
}

export function RadioCard({
  title,
  subtitle,
  leading,
  isSelected,
  onPress,
}: RadioCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <ListRow title={title} subtitle={subtitle} />
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  text: {flex: 1},
}));
