import type {Vehicle} from './vehicle';
import {
  createCategoryCounts,
  STATE_CATEGORIES,
  type CategoryCounts,
} from './vehicleState';

export interface VehicleGroup {
  vehicles: Vehicle[];
  categoryCounts: CategoryCounts;
}

/** `concat` copies whole arrays, whereas `flat` visits each element. */
export function concatVehicles(chunks: Vehicle[][]): Vehicle[] {
  const noVehicles: Vehicle[] = [];
  return noVehicles.concat(...chunks);
}

export function mergeVehicleGroups(groups: VehicleGroup[]): VehicleGroup {
  const categoryCounts = createCategoryCounts();
  for (const group of groups) {
    for (const category of STATE_CATEGORIES) {
      categoryCounts[category] += group.categoryCounts[category];
    }
  }
  return {
    vehicles: concatVehicles(groups.map(group => group.vehicles)),
    categoryCounts,
  };
}
