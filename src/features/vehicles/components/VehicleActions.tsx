import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';
import {LockButton} from '../../lock/components/LockButton';
import {NavigateButton} from './NavigateButton';

interface VehicleActionsProps {
  vehicleId: string;
  /** A third, icon-only button. */
  children: ReactNode;
}

export function VehicleActions({vehicleId, children}: VehicleActionsProps) {
  return (
    <View style={styles.row}>
      <NavigateButton
        vehicleId={vehicleId}
        size="compact"
        style={styles.navigateButton}
      />
      <LockButton
        vehicleId={vehicleId}
        size="compact"
        style={styles.lockButton}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  navigateButton: {flexGrow: 1, paddingHorizontal: SPACING.sm},
  lockButton: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm},
});
