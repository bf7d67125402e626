import {RangeSlider} from '@react-native-assets/slider';
import {useTranslation} from 'react-i18next';
import {
  areRangesEqual,
  FULL_BATTERY_RANGE,
  type BatteryRange,
} from '../../../domain/vehicleFilter';
import {Section} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {createStyles, TOUCH_TARGET_SIZE, useTheme} from '../../../theme';

const THUMB_SIZE = 30;

interface BatteryRangeFieldProps {
  range: BatteryRange;
  onChange(range: BatteryRange): void;
}

export function BatteryRangeField({range, onChange}: BatteryRangeFieldProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const {colors} = useTheme();
  const styles = useStyles();
  const rangeText = areRangesEqual(range, FULL_BATTERY_RANGE)
    ? t('map.filter.anyBattery')
    : t('map.filter.batteryRange', {
        min: formatPercent(range.minPct),
        max: formatPercent(range.maxPct),
      });

  return (
    <Section title={t('map.filter.battery')} hint={rangeText}>
      <RangeSlider
        range={[range.minPct, range.maxPct]}
        minimumValue={FULL_BATTERY_RANGE.minPct}
        maximumValue={FULL_BATTERY_RANGE.maxPct}
        step={1}
        onValueChange={([minPct, maxPct]) => onChange({minPct, maxPct})}
        trackHeight={6}
        thumbSize={THUMB_SIZE}
        inboundColor={colors.primary}
        outboundColor={colors.border}
        thumbTintColor={colors.surface}
        thumbStyle={styles.thumb}
        hitSlop={{left: THUMB_SIZE, right: THUMB_SIZE}}
        style={styles.slider}
      />
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  slider: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: THUMB_SIZE / 2,
  },
  thumb: {borderWidth: 3, borderColor: colors.primary, elevation: 0},
}));
