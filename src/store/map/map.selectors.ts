import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {GeofencePolygon, MapRegion} from '../../domain/geo';
import {
  getFleetRegion,
  getGeofenceRegion,
  listPositions,
} from '../../domain/mapRegion';
import {
  countActiveCriteria,
  filterVehicles,
  findVehicleIdsWithTask,
} from '../../domain/vehicleFilter';
import {mergeVehicleGroups} from '../../domain/vehicleGroup';
import {selectIsOffline} from '../connection/connection.slice';
import {selectActiveDepot} from '../directory/directory.selectors';
import {
  selectIsFleetLoaded,
  selectVehicleChunks,
  selectVehicles,
} from '../fleet/fleet.selectors';
import type {RootState} from '../store.types';
import {selectOpenTasks} from '../tasks/tasks.selectors';
import {selectMapFilter} from './mapFilters.slice';

export type MapStatus =
  'loading' | 'notLoaded' | 'empty' | 'noMatch' | 'noPositions' | 'ready';

const NO_GEOFENCE: GeofencePolygon[] = [];

const filterChunk = weakMapMemoize(filterVehicles);

const selectVehicleIdsWithTask = createSelector(
  [selectOpenTasks, (state: RootState) => selectMapFilter(state).taskCategory],
  findVehicleIdsWithTask,
);

const selectMatchesByChunk = createSelector(
  [selectVehicleChunks, selectMapFilter, selectVehicleIdsWithTask],
  (chunks, filter, vehicleIdsWithTask) =>
    chunks.map(chunk => filterChunk(chunk, filter, vehicleIdsWithTask)),
);

/** The input of the clusterer. An unchanged chunk keeps its identity. */
export const selectMatchingChunks = createSelector(
  [selectMatchesByChunk],
  matches => matches.map(({vehicles}) => vehicles),
);

/** The vehicles that pass the map filter, and the counts of the category chips. */
export const selectMatches = createSelector(
  [selectMatchesByChunk],
  mergeVehicleGroups,
);

export function selectMatchCount(state: RootState): number {
  return selectMatches(state).vehicles.length;
}

export function selectActiveCriterionCount(state: RootState): number {
  return countActiveCriteria(selectMapFilter(state));
}

export function selectGeofence(state: RootState): GeofencePolygon[] {
  return selectActiveDepot(state)?.geofence ?? NO_GEOFENCE;
}

/** Null while the depot has neither a geofence nor a vehicle with a position. */
export const selectDepotRegion = createSelector(
  [selectGeofence, selectVehicles],
  (geofence, vehicles): MapRegion | null =>
    getGeofenceRegion(geofence) ?? getFleetRegion(listPositions(vehicles)),
);

export function selectMapStatus(state: RootState): MapStatus {
  if (!selectIsFleetLoaded(state)) {
    return selectIsOffline(state) ? 'notLoaded' : 'loading';
  }
  if (selectVehicles(state).length === 0) {
    return 'empty';
  }
  const {vehicles} = selectMatches(state);
  if (vehicles.length === 0) {
    return 'noMatch';
  }
  return vehicles.some(({position}) => position) ? 'ready' : 'noPositions';
}
