import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {sortTasksForUser} from '../../../domain/taskOrder';
import type {Vehicle} from '../../../domain/vehicle';
import {Button, ButtonRow, ListRow} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import type {VehicleProfileTab} from '../../../shared/navigation.types';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import {selectVehicleOpenTasks} from '../../../store/tasks/tasks.selectors';
import {useServerTime} from '../../../store/useServerTime';
import {createStyles, SPACING} from '../../../theme';
import {LockButton} from '../../lock/components/LockButton';
import {useSwapPlan} from '../../swap/hooks/useSwapPlan';
import {PreviewTaskCard} from '../../tasks/components/PreviewTaskCard';
import {DamageWarning} from '../../vehicles/components/DamageWarning';
import {LikelyStates} from '../../vehicles/components/LikelyStates';
import {PreviewHeader} from '../../vehicles/components/PreviewHeader';
import {TelemetryTiles} from '../../vehicles/components/TelemetryTiles';
import {useVehicle} from '../../vehicles/hooks/useVehicle';

interface ScannedVehicleProps {
  vehicleId: string;
}

interface VehicleSummaryProps {
  vehicle: Vehicle;
}

export function ScannedVehicle({vehicleId}: ScannedVehicleProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const vehicle = useVehicle(vehicleId);
  const isFleetLoaded = useAppSelector(selectIsFleetLoaded);
  if (vehicle) {
    return <VehicleSummary vehicle={vehicle} />;
  }
  const textKey = isFleetLoaded ? 'vehicles.notFound' : 'scan.loadingDepot';
  return (
    <View style={styles.placeholder}>
      <ListRow
        icon={isFleetLoaded ? 'help' : 'cloud-download-outline'}
        tone="other"
        title={t(`${textKey}.title`)}
        subtitle={t(`${textKey}.message`)}
      />
    </View>
  );
}

function VehicleSummary({vehicle}: VehicleSummaryProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const nowMs = useServerTime();
  const vehicleId = vehicle.id;
  const swapPlan = useSwapPlan(vehicle);
  const userId = useAppSelector(selectUserId);
  const [firstTask] = sortTasksForUser(
    useAppSelector(state => selectVehicleOpenTasks(state, vehicleId)),
    userId,
  );
  const isSwappable = swapPlan.type !== 'notSwappable';
  const isTaskCardRedundant =
    isSwappable && firstTask?.category === 'battery_swap';
  useAnnouncement(vehicle.code);

  function openProfile(tab: VehicleProfileTab) {
    navigation.navigate('VehicleProfile', {vehicleId, tab});
  }

  return (
    <View style={styles.summary}>
      <PreviewHeader vehicle={vehicle} nowMs={nowMs} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.group, styles.details]}
      >
        <DamageWarning
          vehicleId={vehicleId}
          onPress={() => openProfile('VehicleDamage')}
        />
        <TelemetryTiles vehicle={vehicle} />
        {!isTaskCardRedundant && (
          <PreviewTaskCard
            vehicleId={vehicleId}
            onNavigate={Keyboard.dismiss}
          />
        )}
      </ScrollView>
      <View style={[styles.group, styles.actions]}>
        <LikelyStates vehicle={vehicle} />
        <ButtonRow>
          <LockButton vehicleId={vehicleId} size="compact" />
          <Button
            label={t('vehicles.openProfile')}
            variant={isSwappable ? 'secondary' : 'primary'}
            size="compact"
            onPress={() => openProfile('VehicleState')}
          />
        </ButtonRow>
        {isSwappable && (
          <Button
            label={t(
              swapPlan.type === 'resume'
                ? 'tasks.action.continueSwap'
                : 'tasks.action.startSwap',
            )}
            icon={TASK_CATEGORY_ICONS.battery_swap}
            onPress={() => navigation.navigate('BatterySwap', {vehicleId})}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  placeholder: {padding: SPACING.lg, paddingTop: SPACING.xs},
  summary: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
  group: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  details: {paddingBottom: SPACING.md},
  actions: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
