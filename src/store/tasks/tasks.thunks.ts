import {getCommandTarget, type TaskAction} from '../../domain/command';
import {getDocumentId} from '../../domain/outbox';
import type {TaskInput} from '../../domain/task';
import {canApplyTaskAction} from '../../domain/taskTransitions';
import {selectVehicle} from '../fleet/fleet.selectors';
import {enqueueCommands, type CommandInput} from '../outbox/outbox.thunks';
import {selectOperator} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {selectTask, selectTaskCommands} from './tasks.selectors';

export interface TaskRequest {
  /** A UUID chosen before submitting, so that a double tap creates one task. */
  taskId: string;
  vehicleId: string;
  input: TaskInput;
}

export function createTasks(
  requests: TaskRequest[],
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const commands = requests.flatMap(
      ({taskId, vehicleId, input}): CommandInput[] => {
        const vehicle = selectVehicle(getState(), vehicleId);
        return vehicle
          ? [
              {
                id: taskId,
                kind: 'taskCreate',
                target: getCommandTarget(vehicle),
                payload: input,
              },
            ]
          : [];
      },
    );
    return dispatch(enqueueCommands(commands));
  };
}

/** Resolves to false when the user cannot apply `action` to the task, or it was not saved. */
export function updateTask(
  taskId: string,
  action: TaskAction,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    const operator = selectOperator(state);
    const task = selectTask(state, taskId);
    if (
      !operator ||
      !task ||
      !canApplyTaskAction(task, action.type, operator)
    ) {
      return false;
    }
    const {branchId, depotId, vehicleId, category} = task;
    const vehicleCode = selectVehicle(state, vehicleId)?.code ?? '';
    const predecessor = selectTaskCommands(state)
      .filter(command => getDocumentId(command) === taskId)
      .at(-1);
    return dispatch(
      enqueueCommands([
        {
          kind: 'taskUpdate',
          target: {branchId, depotId, vehicleId, vehicleCode},
          payload: {
            taskId,
            category,
            action,
            baseUpdatedAt: task.updatedAt,
            predecessorId: predecessor?.id ?? null,
          },
        },
      ]),
    );
  };
}
