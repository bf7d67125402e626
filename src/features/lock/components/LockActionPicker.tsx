import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LoggedLockAction} from '../../../domain/lockEvent';
import {
  getVehicleTypeSpec,
  type VehicleType,
} from '../../../domain/vehicleTypes';
import {Button, ButtonRow} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {FILLED_ACTION_ICONS} from '../actionIcons';
import {LockActionTile} from './LockActionTile';

interface LockActionPickerProps {
  vehicleType: VehicleType;
  onSelect(action: LoggedLockAction): void;
}

export function LockActionPicker({
  vehicleType,
  onSelect,
}: LockActionPickerProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.picker}>
      <ButtonRow>
        <LockActionTile
          action="lock"
          variant="tonal"
          onPress={() => onSelect('lock')}
        />
        <LockActionTile
          action="unlock"
          variant="primary"
          onPress={() => onSelect('unlock')}
        />
      </ButtonRow>
      {getVehicleTypeSpec(vehicleType).hasSwappableBattery && (
        <Button
          label={t('lock.actions.open_battery.label')}
          icon={FILLED_ACTION_ICONS.open_battery}
          variant="secondary"
          onPress={() => onSelect('open_battery')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.sm},
});
