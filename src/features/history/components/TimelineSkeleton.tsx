import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Skeleton} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {TimelineNode} from './TimelineNode';

interface TimelineSkeletonProps {
  rowCount: number;
}

export function TimelineSkeleton({rowCount}: TimelineSkeletonProps) {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_value, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <TimelineNode
            icon="ellipsis-horizontal"
            tone="other"
            isFilled={false}
            hasConnector={rowIndex < rowCount - 1}
          />
          <Card style={styles.card}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="80%" height={14} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  card: {flex: 1, gap: SPACING.sm, marginBottom: SPACING.sm},
});
