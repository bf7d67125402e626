import {v4 as createUuid} from 'uuid';
import {planSwap} from '../../domain/batterySwap';
import type {NextState} from '../../domain/nextState';
import type {TaskInput} from '../../domain/task';
import type {Vehicle} from '../../domain/vehicle';
import {setVehicleStates} from '../fleet/fleet.thunks';
import {selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {selectNextState} from '../tasks/nextState.selectors';
import {selectVehicleOpenTasks} from '../tasks/tasks.selectors';
import {createTasks, updateTask} from '../tasks/tasks.thunks';

/** A technician cannot name an assignee; starting the task claims it. */
const SWAP_TASK_INPUT: TaskInput = {
  category: 'battery_swap',
  priority: 'normal',
  assigneeId: null,
  dueAt: null,
  note: '',
  damageReportId: null,
};

export type SwapStateResult =
  {status: 'applied' | 'notSaved'} | Exclude<NextState, {status: 'offered'}>;

function claimTask(taskId: string): AppThunk<Promise<string | null>> {
  return async dispatch =>
    (await dispatch(updateTask(taskId, {type: 'start'}))) ? taskId : null;
}

/** Resolves to the ID of the user's swap task in progress, or null when it could not be started. */
export function startSwapTask(
  vehicle: Vehicle,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const plan = planSwap(
      vehicle,
      selectVehicleOpenTasks(getState(), vehicle.id),
      selectUserId(getState()),
    );
    switch (plan.type) {
      case 'resume':
        return plan.task.id;
      case 'claim':
        return dispatch(claimTask(plan.task.id));
      case 'create': {
        const taskId = createUuid();
        const request = {taskId, vehicleId: vehicle.id, input: SWAP_TASK_INPUT};
        const isSaved = await dispatch(createTasks([request]));
        return isSaved ? dispatch(claimTask(taskId)) : null;
      }
      case 'notSwappable':
      case 'assignedToOther':
        return null;
    }
  };
}

/** Sets the vehicle to Available unless the next-state rule withholds it. */
export function applySwapState(
  vehicleId: string,
  taskId: string,
): AppThunk<Promise<SwapStateResult>> {
  return async (dispatch, getState) => {
    const nextState = selectNextState(getState(), {
      id: taskId,
      vehicleId,
      category: 'battery_swap',
    });
    if (nextState.status !== 'offered') {
      return nextState;
    }
    const previousStates = await dispatch(
      setVehicleStates([{vehicleId, stateId: nextState.stateId}]),
    );
    return {status: previousStates.length > 0 ? 'applied' : 'notSaved'};
  };
}
