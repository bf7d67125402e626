import {useState} from 'react';
import type {Vehicle} from '../../../domain/vehicle';
import {useDoubleTapGuard} from '../../../shared/hooks/useDoubleTapGuard';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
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
  const navigation = useRootNavigation();
  // Done, Finish by hand and Scan next vehicle replace each other in the footer.
  const guardPress = useDoubleTapGuard();
  const [taskId, setTaskId] = useState<string | null>(null);
  const [result, setResult] = useState<SwapResult | null>(null);

  if (result) {
    return (
      <SwapSummaryView
        vehicle={vehicle}
        result={result}
        onScanNext={guardPress(() =>
          navigation.popTo('Main', {screen: 'Scan'}),
        )}
      />
    );
  }
  return taskId ? (
    <ActiveSwapView
      vehicle={vehicle}
      taskId={taskId}
      guardPress={guardPress}
      onFinished={setResult}
    />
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
