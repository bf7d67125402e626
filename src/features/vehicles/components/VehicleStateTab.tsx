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
      <StateGrid
        value={vehicle.stateId}
        onSelect={stateId => setVehicleState(vehicle.id, stateId)}
      />
    </Screen>
  );
}
