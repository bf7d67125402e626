import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Task} from '../../../domain/task';
import type {Vehicle} from '../../../domain/vehicle';
import {AppText, Icon, Touchable} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {BadgeList} from '../../tasks/components/BadgeList';
import {useTaskLabels} from '../../tasks/hooks/useTaskLabels';

interface TargetCardProps {
  task: Task;
  vehicle: Vehicle;
  nowMs: number;
  onPress(): void;
}

export function TargetCard({task, vehicle, nowMs, onPress}: TargetCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatPercent} = useFormat();
  const {categoryLabel, assigneeLabel, badges} = useTaskLabels(task, nowMs);
  const details = [
    vehicle.code,
    t(`domain.vehicleType.${vehicle.type}`),
    vehicle.batteryPct !== null && formatPercent(vehicle.batteryPct),
    assigneeLabel,
  ].filter(Boolean);
  const badgeLabels = badges.map(badge => badge.label);

  return (
    <Touchable
      aria-label={[categoryLabel, ...details, ...badgeLabels].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.iconTile}>
        <Icon
          name={TASK_CATEGORY_ICONS[task.category]}
          size={24}
          color="accent"
        />
      </View>
      <View style={styles.content}>
        <View>
          <AppText variant="bodyStrong" color="onHeader">
            {categoryLabel}
          </AppText>
          <AppText
            variant="caption"
            color="onHeaderSecondary"
            numberOfLines={2}
          >
            {details.join(' · ')}
          </AppText>
        </View>
        <BadgeList badges={badges} />
      </View>
      <Icon name="chevron-forward" size={18} color="onHeaderSecondary" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerTile,
  },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.headerTile,
  },
  content: {flex: 1, gap: 6},
}));
