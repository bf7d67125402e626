import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../theme';
import {NavigateButton} from './NavigateButton';

interface VehicleActionsProps {
  vehicleId: string;
  /** A third, icon-only button. */
  children?: ReactNode;
}

export function VehicleActions({vehicleId, children}: VehicleActionsProps) {
  return (
    <View style={styles.row}>
      <NavigateButton
        vehicleId={vehicleId}
        size="compact"
        style={styles.navigateButton}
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
