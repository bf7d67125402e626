import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {Button} from '../../../shared/components';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {ScreenToastHost} from '../../../shared/toast/ScreenToastHost';
import {useServerTime} from '../../../store/useServerTime';
import {SPACING} from '../../../theme';
import {RingButton} from '../../lock/components/RingButton';
import {PositionWarning} from '../../vehicles/components/PositionWarning';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {useArrival} from '../hooks/useArrival';
import type {RadarTracking} from '../hooks/useRadar';
import {CompassSensor} from './CompassSensor';
import {RadarDial} from './RadarDial';
import {RadarReadout} from './RadarReadout';
import {TargetCard} from './TargetCard';

interface RadarTrackingViewProps {
  radar: RadarTracking;
}

export function RadarTrackingView({radar}: RadarTrackingViewProps) {
  const {t} = useTranslation();
  const {task, targetOffset, accuracyMeters} = radar;
  const isFocused = useIsFocused();
  const nowMs = useServerTime();
  const vehicle = useVehicle(task.vehicleId);
  const headingDegrees = useSharedValue<number | null>(null);
  const hasArrived = useArrival(
    task.vehicleId,
    targetOffset.distanceMeters,
    accuracyMeters,
  );

  // A hidden radar keeps its target, whose vehicle may since have left the depot.
  if (!vehicle) {
    return null;
  }
  return (
    <>
      {isFocused && <CompassSensor headingDegrees={headingDegrees} />}
      <ScrollView contentContainerStyle={styles.content}>
        <RadarDial
          headingDegrees={headingDegrees}
          targetOffset={targetOffset}
          nearbyOffsets={radar.nearbyOffsets}
          rangeMeters={radar.rangeMeters}
          arrivalIcon={hasArrived ? VEHICLE_TYPE_ICONS[vehicle.type] : null}
        />
        <RadarReadout
          headingDegrees={headingDegrees}
          targetOffset={targetOffset}
          accuracyMeters={accuracyMeters}
          category={task.category}
          vehicleCode={vehicle.code}
          hasArrived={hasArrived}
        />
        {hasArrived && (
          <RingButton
            key={vehicle.id}
            vehicleId={vehicle.id}
            variant="onHeader"
            style={styles.ringButton}
          />
        )}
        <PositionWarning vehicle={vehicle} nowMs={nowMs} />
      </ScrollView>
      <ScreenToastHost />
      <View style={styles.footer}>
        <TargetCard
          task={task}
          vehicle={vehicle}
          nowMs={nowMs}
          onPress={radar.openTask}
        />
        <View style={styles.buttons}>
          <Button
            label={t('radar.next')}
            variant="onHeader"
            isDisabled={radar.targetCount < 2}
            onPress={radar.showNextTarget}
            style={styles.nextButton}
          />
          <Button
            label={t('radar.go')}
            variant="accent"
            trailingIcon="arrow-forward"
            onPress={radar.openVehicle}
            style={styles.goButton}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  ringButton: {minWidth: 180, alignSelf: 'center'},
  footer: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  nextButton: {minWidth: 124},
  goButton: {flex: 1},
});
