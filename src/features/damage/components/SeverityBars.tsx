import {StyleSheet, View} from 'react-native';
import {
  getSeverityLevel,
  SEVERITIES,
  type Severity,
} from '../../../domain/damageReport';
import {RADIUS, useTheme} from '../../../theme';
import {getSeverityTone} from '../severityTone';

interface SeverityBarsProps {
  severity: Severity;
}

export function SeverityBars({severity}: SeverityBarsProps) {
  const {colors} = useTheme();
  const level = getSeverityLevel(severity);
  const tone = getSeverityTone(severity);
  return (
    <View style={styles.bars}>
      {SEVERITIES.map((key, index) => (
        <View
          key={key}
          style={[
            styles.bar,
            {
              height: 8 + index * 4,
              backgroundColor: colors[index < level ? tone : 'border'],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: RADIUS.round},
});
