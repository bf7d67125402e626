import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {isBatteryLow, type Vehicle} from '../../../domain/vehicle';
import {
  AppText,
  Button,
  Callout,
  Card,
  Pill,
  VehicleDrawing,
} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useAppSelector} from '../../../store/hooks';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {createStyles, SPACING} from '../../../theme';

const DRAWING_WIDTH_PER_WINDOW_HEIGHT = 0.3;

interface SwapInstructionsProps {
  vehicle: Vehicle;
  taskId: string;
  /** True only when the vehicle confirmed it. */
  isBayOpen: boolean;
  onOpenBay(): unknown;
}

export function SwapInstructions({
  vehicle,
  taskId,
  isBayOpen,
  onOpenBay,
}: SwapInstructionsProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const {height} = useWindowDimensions();
  const styles = useStyles();
  const note = useAppSelector(state => selectTask(state, taskId)?.note);
  const bayStatus = t(isBayOpen ? 'swap.bay.open' : 'swap.bay.manual');
  const isLow = isBatteryLow(vehicle.batteryPct);
  useAnnouncement(bayStatus);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.pills}>
          <Pill
            label={bayStatus}
            tone={isBayOpen ? 'functional' : 'service'}
            icon={isBayOpen ? 'checkmark-circle' : 'hand-right'}
          />
          {vehicle.batteryPct !== null && (
            <Pill
              label={formatPercent(vehicle.batteryPct)}
              tone={isLow ? 'problem' : 'other'}
              icon={isLow ? 'battery-dead-outline' : 'battery-half'}
            />
          )}
        </View>
        <View style={styles.drawing}>
          <VehicleDrawing
            type={vehicle.type}
            width={height * DRAWING_WIDTH_PER_WINDOW_HEIGHT}
          />
        </View>
        <AppText role="heading" variant="title" align="center">
          {t('swap.replace.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('swap.replace.message')}
        </AppText>
      </Card>
      {note ? (
        <Callout tone="other" icon="chatbox-outline" message={note} />
      ) : null}
      <Button
        label={t(
          isBayOpen ? 'swap.bay.openAgain' : 'lock.actions.open_battery.label',
        )}
        icon="bluetooth"
        variant="link"
        size="compact"
        onPress={onOpenBay}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: {gap: SPACING.sm, padding: SPACING.lg},
  pills: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  drawing: {
    alignItems: 'center',
    marginVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
