import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Callout, Icon, Touchable} from '../../../shared/components';
import {selectVehicleUnresolvedReports} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';
import {TOUCH_TARGET_SIZE} from '../../../theme';

interface DamageWarningProps {
  vehicleId: string;
  onPress(): void;
}

/** Renders nothing when every report on the vehicle is repaired or rejected. */
export function DamageWarning({vehicleId, onPress}: DamageWarningProps) {
  const {t} = useTranslation();
  const reportCount = useAppSelector(
    state => selectVehicleUnresolvedReports(state, vehicleId).length,
  );
  if (reportCount === 0) {
    return null;
  }
  const message = t('vehicles.unrepairedDamage', {count: reportCount});

  return (
    <Touchable aria-label={message} onPress={onPress}>
      <Callout
        tone="problem"
        icon="warning-outline"
        message={message}
        trailing={<Icon name="chevron-forward" size={18} color="problem" />}
        style={styles.callout}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  callout: {minHeight: TOUCH_TARGET_SIZE},
});
