import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {TaskUpdateCommand} from '../../domain/command';
import {groupByVehicleId} from '../../domain/groupByVehicleId';
import {getDocumentId} from '../../domain/outbox';
import {isTaskOpen, type Task} from '../../domain/task';
import {
  buildTaskFromCommand,
  getTaskChanges,
} from '../../domain/taskTransitions';
import {selectActiveDepotId} from '../directory/directory.selectors';
import {
  createOverlaySelector,
  selectOutboxItems,
} from '../outbox/outbox.selectors';
import {selectUserId} from '../session/session.slice';
import type {RootState} from '../store.types';

const NO_TASKS: Task[] = [];

export const selectTaskCommands = createOverlaySelector(
  'taskCreate',
  'taskUpdate',
);

/** A conflict can report that a colleague closed a task before the listener does. */
const selectTasksClosedInConflicts = createSelector(
  [selectOutboxItems],
  items =>
    items.flatMap(({delivery}) =>
      delivery.status === 'conflict' && !isTaskOpen(delivery.serverTask)
        ? delivery.serverTask
        : [],
    ),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

// Memoized, so that an overlaid task keeps its identity and its row does not render again.
const buildUnsyncedTask = weakMapMemoize(buildTaskFromCommand);
const applyTaskUpdate = weakMapMemoize(
  (task: Task, command: TaskUpdateCommand): Task => ({
    ...task,
    ...getTaskChanges(task, command),
    // `updatedAt` of a cancelled task is displayed as its cancellation time.
    ...(command.payload.action.type === 'cancel' && {
      updatedAt: command.createdAt,
    }),
  }),
);

/** The mirror with the user's commands applied, so it includes tasks that the user just closed. */
const selectTasksById = createSelector(
  [
    (state: RootState) => state.tasks.tasksById,
    selectTasksClosedInConflicts,
    selectTaskCommands,
    selectActiveDepotId,
  ],
  (mirroredTasksById, closedTasks, commands, depotId) => {
    const tasksById = {...mirroredTasksById};
    for (const task of closedTasks) {
      tasksById[task.id] = task;
    }
    for (const command of commands.filter(
      ({target}) => target.depotId === depotId,
    )) {
      if (command.kind === 'taskCreate') {
        tasksById[command.id] ??= buildUnsyncedTask(command);
        continue;
      }
      const task = tasksById[command.payload.taskId];
      if (task && isTaskOpen(task) && !task.mutationIds.includes(command.id)) {
        tasksById[task.id] = applyTaskUpdate(task, command);
      }
    }
    return tasksById;
  },
);

/** The one definition of "open", for the list, the radar, the map filter and the badges. */
export const selectOpenTasks = createSelector([selectTasksById], tasksById =>
  Object.values(tasksById).filter(isTaskOpen),
);

export const selectMyOpenTasks = createSelector(
  [selectOpenTasks, selectUserId],
  (tasks, userId) => tasks.filter(task => task.assigneeId === userId),
);

export const selectOpenTasksByVehicleId = createSelector(
  [selectOpenTasks],
  groupByVehicleId<Task>,
);

export function selectVehicleOpenTasks(
  state: RootState,
  vehicleId: string,
): Task[] {
  return selectOpenTasksByVehicleId(state).get(vehicleId) ?? NO_TASKS;
}

const selectTasksByVehicleId = createSelector([selectTasksById], tasksById =>
  groupByVehicleId(Object.values(tasksById)),
);

/** The vehicle's open tasks, and those that the user closed and that are still overlaid. */
export function selectVehicleTasks(
  state: RootState,
  vehicleId: string,
): Task[] {
  return selectTasksByVehicleId(state).get(vehicleId) ?? NO_TASKS;
}

export function selectTask(state: RootState, taskId: string): Task | undefined {
  return selectTasksById(state)[taskId];
}

/** True while a conflict blocks the user's later commands on the task. */
export function selectHasTaskConflict(
  state: RootState,
  taskId: string,
): boolean {
  return selectOutboxItems(state).some(
    ({command, delivery}) =>
      delivery.status === 'conflict' && getDocumentId(command) === taskId,
  );
}

export function selectAreTasksLoaded(state: RootState): boolean {
  return state.tasks.subscribedAt !== 0;
}
