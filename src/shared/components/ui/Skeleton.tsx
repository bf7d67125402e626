import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import {
  createStyles,
  RADIUS,
  SPACING,
  useTheme,
  type ColorName,
} from '../../../theme';
import {Card} from './Card';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  color?: ColorName;
}

export function Skeleton({
  width,
  height,
  color = 'surfaceMuted',
}: SkeletonProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[styles.block, {width, height, backgroundColor: colors[color]}]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({rowCount = 4}: SkeletonListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({length: rowCount}, (_value, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="75%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  block: {borderRadius: RADIUS.option},
  list: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  lines: {flex: 1, gap: SPACING.sm},
}));
