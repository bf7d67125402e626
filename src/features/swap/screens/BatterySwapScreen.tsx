import {useState} from 'react';
import type {Vehicle} from '../../../domain/vehicle';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {VehicleNotFoundScreen} from '../../vehicles/screens/VehicleNotFoundScreen';
import {ActiveSwapView} from '../components/ActiveSwapView';
import {SwapStartView} from '../components/SwapStartView';
import {SwapSummaryView} from '../components/SwapSummaryView';
import type {SwapResult} from '../hooks/useActiveSwap';

interface SwapFlowProps {
  vehicle: Vehicle;
}

function SwapFlow({vehicle}: SwapFlowProps) {
  const [taskId, setTaskId] = useState<string | null>(null);
  const [result, setResult] = useState<SwapResult | null>(null);

  if (result) {
    return <SwapSummaryView vehicle={vehicle} result={result} />;
  }
  return taskId ? (
    <ActiveSwapView vehicle={vehicle} taskId={taskId} onFinished={setResult} />
  ) : (
    <SwapStartView vehicle={vehicle} onStarted={setTaskId} />
  );
}

export function BatterySwapScreen({route}: RootScreenProps<'BatterySwap'>) {
  const vehicle = useVehicle(route.params.vehicleId);
  return vehicle ? (
    <SwapFlow key={vehicle.id} vehicle={vehicle} />
  ) : (
    <VehicleNotFoundScreen />
  );
}
