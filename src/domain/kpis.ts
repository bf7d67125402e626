import {
  createCategoryCounts,
  getStateCategory,
  type CategoryCounts,
  type StateId,
} from './vehicleState';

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

export interface BatteryTotals {
  /** Vehicles with a known battery level. */
  levelCount: number;
  levelSum: number;
}

export interface DepotTotals {
  vehicleCountByStateId: ReadonlyMap<StateId, number>;
  battery: BatteryTotals;
  openTaskVehicleCount: number;
  availableStateIds: StateId[];
}

function divideToOneDecimal(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : Math.round((dividend * 10) / divisor) / 10;
}

export function computeDepotKpis({
  vehicleCountByStateId,
  battery,
  openTaskVehicleCount,
  availableStateIds,
}: DepotTotals): DepotKpis {
  const categoryCounts = createCategoryCounts();
  let vehicleCount = 0;
  let availableCount = 0;
  for (const [stateId, stateCount] of vehicleCountByStateId) {
    categoryCounts[getStateCategory(stateId)] += stateCount;
    vehicleCount += stateCount;
    if (stateId !== 'retired' && availableStateIds.includes(stateId)) {
      availableCount += stateCount;
    }
  }
  const activeCount =
    vehicleCount - (vehicleCountByStateId.get('retired') ?? 0);

  return {
    vehicleCount,
    activeCount,
    availableCount,
    availableStateIds,
    availabilityPct: divideToOneDecimal(availableCount * 100, activeCount),
    averageBatteryPct: divideToOneDecimal(battery.levelSum, battery.levelCount),
    openTaskVehicleCount,
    categoryCounts,
  };
}
