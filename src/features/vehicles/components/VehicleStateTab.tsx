import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {Screen} from '../../../shared/components';
import {useSetVehicleState} from '../hooks/useSetVehicleState';
import {StateGrid} from './StateGrid';

interface VehicleStateTabProps {
  vehicle: Vehicle;
}

export function VehicleStateTab({vehicle}: VehicleStateTabProps) {
  const setVehicleState = useSetVehicleState();
  return (
    <Screen>
      <View style={styles.grid}>
        <StateGrid
          value={vehicle.stateId}
          onSelect={stateId => setVehicleState(vehicle.id, stateId)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the undo toast.
  grid: {paddingBottom: 60},
});
