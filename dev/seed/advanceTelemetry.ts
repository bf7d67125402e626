import {getDistanceMeters, type LatLng} from '../../src/domain/geo';
import {LOW_BATTERY_PCT, type Vehicle} from '../../src/domain/vehicle';
import {findNearestPosition} from './geometry';

const MAX_STEP_METERS = 70;

function getNextBatteryPct({
  batteryPct,
  chargeStatus,
  rentalStatus,
}: Vehicle): number | null {
  if (batteryPct === null) {
    return null;
  }
  if (chargeStatus === 'charging') {
    return Math.min(100, batteryPct + 1);
  }
  // A simulated rental never ends, so it must not empty the battery.
  const isDraining = rentalStatus === 'rented' && batteryPct > LOW_BATTERY_PCT;
  return isDraining ? batteryPct - 1 : batteryPct;
}

/** Returns the next reading. A rented vehicle moves toward `destination`. */
export function advanceTelemetry(
  vehicle: Vehicle,
  destination: LatLng,
  streetPositions: LatLng[],
): Pick<Vehicle, 'batteryPct' | 'position'> {
  const {position} = vehicle;
  const batteryPct = getNextBatteryPct(vehicle);
  if (vehicle.rentalStatus !== 'rented' || !position) {
    return {batteryPct, position};
  }
  const reachablePositions = streetPositions.filter(
    candidate => getDistanceMeters(position, candidate) <= MAX_STEP_METERS,
  );
  return {
    batteryPct,
    position: findNearestPosition(
      [position, ...reachablePositions],
      destination,
    ),
  };
}
