import {
  AppText,
  Icon,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';

interface AddPhotoTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress(): unknown;
}

export function AddPhotoTile({
  icon,
  label,
  isDisabled,
  onPress,
}: AddPhotoTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={24} color="primary" />
      <AppText variant="label" color="primary" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
