import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  type IconName,
} from '../../../shared/components';
import {SPACING} from '../../../theme';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  /** Null while its data is not loaded. */
  summary: string | null;
  onPress(): void;
}

export function ShortcutCard({
  icon,
  title,
  summary,
  onPress,
}: ShortcutCardProps) {
  return (
    <Card
      accessibilityLabel={summary ? `${title}, ${summary}` : title}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={icon} />
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.summary}>
        {summary ?? '–'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, paddingRight: SPACING.xs},
  title: {marginTop: SPACING.sm},
  summary: {fontSize: 12},
});
