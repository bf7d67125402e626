import {useTranslation} from 'react-i18next';
import {getStateCategory, type StateId} from '../../../domain/vehicleState';
import {AppText, Icon, Touchable} from '../../../shared/components';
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
  /** `column` puts the icon above the label, which leaves the label the full width. */
  layout: 'row' | 'column';
  isSelected: boolean;
  onSelect(stateId: StateId): unknown;
}

export function StateOption({
  stateId,
  layout,
  isSelected,
  onSelect,
}: StateOptionProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const category = getStateCategory(stateId);
  const label = t(`domain.state.${stateId}`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(stateId)}
      style={[
        styles.option,
        styles[layout],
        isSelected && {
          backgroundColor: colors[category],
          borderColor: colors[category],
        },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : STATE_ICONS[stateId]}
        size={16}
        color={isSelected ? 'onPrimary' : category}
      />
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        align={layout === 'column' ? 'center' : 'auto'}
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
    alignItems: 'center',
    padding: 2,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row', gap: 5, paddingLeft: SPACING.sm},
  column: {gap: 2, paddingHorizontal: 6, paddingVertical: 7},
  label: {flexShrink: 1},
}));
