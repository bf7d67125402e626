import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {LatLng} from '../../domain/geo';
import type {Task, TaskCategory} from '../../domain/task';
import {sortTasks, type LocatedTask} from '../../domain/taskOrder';
import {getMirroredVehicle} from '../fleet/fleet.slice';
import type {RootState} from '../store.types';
import {selectTaskFilters} from './taskFilters.slice';
import {selectMyOpenTasks, selectOpenTasks} from './tasks.selectors';

export interface TaskCounts {
  /** What each filter would list, given the other filter's current value. */
  allCount: number;
  mineCount: number;
  anyCategoryCount: number;
  countByCategory: Partial<Record<TaskCategory, number>>;
}

const selectCategoryFilter = (state: RootState) =>
  selectTaskFilters(state).category;

const selectOwnerFilteredTasks = (state: RootState) =>
  selectTaskFilters(state).isMineOnly
    ? selectMyOpenTasks(state)
    : selectOpenTasks(state);

function filterByCategory(tasks: Task[], category: TaskCategory | null) {
  return tasks.filter(task => category === null || task.category === category);
}

export const selectFilteredTasks = createSelector(
  [selectOwnerFilteredTasks, selectCategoryFilter],
  filterByCategory,
);

export const selectTaskCounts = createSelector(
  [
    selectOpenTasks,
    selectMyOpenTasks,
    selectOwnerFilteredTasks,
    selectCategoryFilter,
  ],
  (openTasks, myTasks, ownerFilteredTasks, categoryFilter): TaskCounts => {
    const countByCategory: TaskCounts['countByCategory'] = {};
    for (const {category} of ownerFilteredTasks) {
      countByCategory[category] = (countByCategory[category] ?? 0) + 1;
    }
    return {
      allCount: filterByCategory(openTasks, categoryFilter).length,
      mineCount: filterByCategory(myTasks, categoryFilter).length,
      anyCategoryCount: ownerFilteredTasks.length,
      countByCategory,
    };
  },
);

function haveEqualLocations(first: LocatedTask[], second: LocatedTask[]) {
  return (
    first.length === second.length &&
    first.every(({task, position}, index) => {
      const other = second[index];
      return (
        task === other?.task &&
        position?.lat === other.position?.lat &&
        position?.lng === other.position?.lng
      );
    })
  );
}

/** Keeps its identity until a task changes or its vehicle moves. */
const selectLocatedTasks = createSelector(
  [selectFilteredTasks, (state: RootState) => state.fleet],
  (tasks, fleet) =>
    tasks.map((task): LocatedTask => ({
      task,
      position: getMirroredVehicle(fleet, task.vehicleId)?.position ?? null,
    })),
  {
    memoize: lruMemoize,
    memoizeOptions: {resultEqualityCheck: haveEqualLocations},
  },
);

/** The filtered tasks in list order. Memoized on the identity of `origin`. */
export const selectSortedTasks = createSelector(
  [selectLocatedTasks, (_state: RootState, origin: LatLng | null) => origin],
  sortTasks,
);

/** Keeps its identity while the order is unchanged, so that the list does not render. */
export const selectSortedTaskIds = createSelector(
  [selectSortedTasks],
  rankedTasks => rankedTasks.map(({task}) => task.id),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);
