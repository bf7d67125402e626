import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Vehicle} from '../../domain/vehicle';
import {compareByCode} from '../../domain/vehicleCode';
import {
  DEFAULT_AVAILABLE_STATE_IDS,
  getStateCategory,
  STATE_IDS,
} from '../../domain/vehicleState';
import type {VehicleSubset} from '../../shared/navigation.types';
import {selectVehicles} from '../../store/fleet/fleet.selectors';
import {selectKpis} from '../../store/kpis/kpis.slice';
import type {RootState} from '../../store/store.types';
import {selectOpenTasksByVehicleId} from '../../store/tasks/tasks.selectors';

export const AVAILABILITY_LISTS = ['unavailable', 'available'] as const;
export type AvailabilityList = (typeof AVAILABILITY_LISTS)[number];
export type SubsetList =
  Exclude<VehicleSubset, 'availability'> | AvailabilityList;

const UNKNOWN_BATTERY_RANK = 101;

function getSortRank({batteryPct, stateId}: Vehicle, list: SubsetList): number {
  return list === 'battery'
    ? (batteryPct ?? UNKNOWN_BATTERY_RANK)
    : STATE_IDS.indexOf(stateId);
}

/** The depot's vehicles that are not retired, split as the server counts them. */
export const selectVehiclesByAvailability = createSelector(
  [
    selectVehicles,
    (state: RootState) =>
      selectKpis(state)?.availableStateIds ?? DEFAULT_AVAILABLE_STATE_IDS,
  ],
  (vehicles, availableStateIds): Record<AvailabilityList, Vehicle[]> => {
    const activeVehicles = vehicles.filter(
      ({stateId}) => stateId !== 'retired',
    );
    const isAvailable = ({stateId}: Vehicle) =>
      availableStateIds.includes(stateId);
    return {
      available: activeVehicles.filter(isAvailable),
      unavailable: activeVehicles.filter(vehicle => !isAvailable(vehicle)),
    };
  },
);

const selectList = (_state: RootState, list: SubsetList) => list;

const selectSubsetVehicles = createSelector(
  [
    selectVehicles,
    selectVehiclesByAvailability,
    selectOpenTasksByVehicleId,
    selectList,
  ],
  (vehicles, vehiclesByAvailability, tasksByVehicleId, list) => {
    switch (list) {
      case 'available':
      case 'unavailable':
        return vehiclesByAvailability[list];
      case 'battery':
        return vehicles;
      case 'openTasks':
        return vehicles.filter(({id}) => tasksByVehicleId.has(id));
      default:
        return vehicles.filter(
          ({stateId}) => getStateCategory(stateId) === list,
        );
    }
  },
);

/** Sorted by state, or by battery level for the `battery` list, then by code. */
export const selectSubsetVehicleIds = createSelector(
  [selectSubsetVehicles, selectList],
  (vehicles, list) =>
    [...vehicles]
      .sort(
        (first, second) =>
          getSortRank(first, list) - getSortRank(second, list) ||
          compareByCode(first, second),
      )
      .map(vehicle => vehicle.id),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);
