import {useEffect, useState} from 'react';
import {isWithinArrivalRadius} from '../../../domain/radar';
import {useDependencies} from '../../../shared/hooks/useDependencies';

/** Returns whether the user has reached `vehicleId`, and plays a haptic on arrival. */
export function useArrival(
  vehicleId: string,
  distanceMeters: number,
  accuracyMeters: number,
): boolean {
  const {haptics} = useDependencies();
  const [reachedVehicleId, setReachedVehicleId] = useState<string | null>(null);
  const hasArrived = isWithinArrivalRadius(
    distanceMeters,
    accuracyMeters,
    reachedVehicleId === vehicleId,
  );

  useEffect(() => {
    setReachedVehicleId(hasArrived ? vehicleId : null);
    if (hasArrived) {
      haptics.playFeedback('success');
    }
  }, [haptics, hasArrived, vehicleId]);

  return hasArrived;
}
