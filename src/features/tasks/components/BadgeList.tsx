import {StyleSheet, View} from 'react-native';
import {Pill} from '../../../shared/components';
import type {TaskBadge} from '../hooks/useTaskLabels';

interface BadgeListProps {
  badges: TaskBadge[];
}

export function BadgeList({badges}: BadgeListProps) {
  if (badges.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {badges.map(badge => (
        <Pill key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
