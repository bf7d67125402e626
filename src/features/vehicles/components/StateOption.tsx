import {useTranslation} from 'react-i18next';
import {getStateCategory, type StateId} from '../../../domain/vehicleState';
import {AppText, Icon, ToneDot, Touchable} from '../../../shared/components';
import {STATE_ICONS} from '../../../shared/icons';
import {
  createStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../../theme';

interface StateOptionProps {
  stateId: StateId;
  /** A `chip` has a dot instead of the icon, which leaves more width for the label. */
  variant: 'tile' | 'chip';
  isSelected: boolean;
  onSelect(stateId: StateId): unknown;
}

export function StateOption({
  stateId,
  variant,
  isSelected,
  onSelect,
}: StateOptionProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const category = getStateCategory(stateId);
  const label = t(`domain.state.${stateId}`);
  const iconColor = isSelected ? 'onPrimary' : category;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(stateId)}
      style={[
        styles.option,
        styles[variant],
        isSelected && {
          backgroundColor: colors[category],
          borderColor: colors[category],
        },
      ]}
    >
      {variant === 'tile' ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : STATE_ICONS[stateId]}
          size={16}
          color={iconColor}
        />
      ) : (
        <ToneDot color={iconColor} />
      )}
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tile: {paddingLeft: SPACING.sm, paddingRight: 2, borderRadius: RADIUS.option},
  chip: {
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  label: {flexShrink: 1},
}));
