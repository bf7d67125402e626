import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Touchable} from '../../../shared/components';
import {createStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';

interface ScanModeSwitchProps {
  isContinuous: boolean;
  onChange(isContinuous: boolean): void;
}

export function ScanModeSwitch({isContinuous, onChange}: ScanModeSwitchProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('scan.mode.label')}
      style={styles.modes}
    >
      {[false, true].map(value => {
        const isSelected = value === isContinuous;
        const label = t(value ? 'scan.mode.continuous' : 'scan.mode.single');
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(value)}
            style={styles.mode}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'onHeader'}
                numberOfLines={1}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  modes: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.headerBorder,
    backgroundColor: colors.headerBackground,
  },
  mode: {flex: 1, height: TOUCH_TARGET_SIZE, padding: SPACING.xs},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  selected: {backgroundColor: colors.accent},
}));
