import {getStateIds, type CategoryCounts, type StateId} from './vehicleState';

export interface DepotKpis {
  vehicleCount: number;
  /** Vehicles that are not retired: the denominator of `availabilityPct`. */
  activeCount: number;
  availableCount: number;
  availableStateIds: StateId[];
  availabilityPct: number | null;
  averageBatteryPct: number | null;
  openTaskVehicleCount: number;
  categoryCounts: CategoryCounts;
}

export interface DepotAggregator {
  countVehicles(): Promise<number>;
  countVehiclesInStates(stateIds: readonly StateId[]): Promise<number>;
  countOpenTaskVehicles(): Promise<number>;
  /** Covers the vehicles with a known battery level. */
  sumBatteryLevels(): Promise<{levelCount: number; levelSum: number}>;
}

function divideToOneDecimal(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : Math.round((dividend * 10) / divisor) / 10;
}

export async function computeDepotKpis(
  aggregator: DepotAggregator,
  availableStateIds: StateId[],
): Promise<DepotKpis> {
  const {countVehiclesInStates} = aggregator;
  const [
    vehicleCount,
    openTaskVehicleCount,
    battery,
    retiredCount,
    availableCount,
    functional,
    service,
    location,
    problem,
  ] = await Promise.all([
    aggregator.countVehicles(),
    aggregator.countOpenTaskVehicles(),
    aggregator.sumBatteryLevels(),
    countVehiclesInStates(['retired']),
    countVehiclesInStates(availableStateIds.filter(id => id !== 'retired')),
    countVehiclesInStates(getStateIds('functional')),
    countVehiclesInStates(getStateIds('service')),
    countVehiclesInStates(getStateIds('location')),
    countVehiclesInStates(getStateIds('problem')),
  ]);
  const activeCount = vehicleCount - retiredCount;
  // The remainder includes vehicles with a missing or unrecognised `stateId`.
  const other = vehicleCount - functional - service - location - problem;

  return {
    vehicleCount,
    activeCount,
    availableCount,
    availableStateIds,
    availabilityPct: divideToOneDecimal(availableCount * 100, activeCount),
    averageBatteryPct: divideToOneDecimal(battery.levelSum, battery.levelCount),
    openTaskVehicleCount,
    categoryCounts: {functional, service, location, problem, other},
  };
}
