import {v4 as createUuid} from 'uuid';
import {planBulkTasks} from '../../domain/bulk';
import type {TaskInput} from '../../domain/task';
import type {Vehicle} from '../../domain/vehicle';
import type {StateId} from '../../domain/vehicleState';
import {selectVehicle} from '../fleet/fleet.selectors';
import {setVehicleStates, type StateAssignment} from '../fleet/fleet.thunks';
import type {AppThunk} from '../store.types';
import {selectOpenTasksByVehicleId} from '../tasks/tasks.selectors';
import {createTasks} from '../tasks/tasks.thunks';

interface UndoResult {
  restoredCount: number;
  supersededCount: number;
}

/** Restores `previousStates`, except on vehicles that have left `appliedStateId` since. */
export function undoBulkState(
  previousStates: StateAssignment[],
  appliedStateId: StateId,
): AppThunk<Promise<UndoResult>> {
  return async (dispatch, getState) => {
    const assignments = previousStates.filter(
      ({vehicleId}) =>
        selectVehicle(getState(), vehicleId)?.stateId === appliedStateId,
    );
    const replacedStates = await dispatch(setVehicleStates(assignments));
    return {
      restoredCount: replacedStates.length,
      supersededCount: previousStates.length - assignments.length,
    };
  };
}

/** Creates a task on each eligible vehicle, and resolves to the number saved. */
export function createBulkTasks(
  vehicles: Vehicle[],
  input: TaskInput,
): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const {targets} = planBulkTasks(
      vehicles,
      input.category,
      selectOpenTasksByVehicleId(getState()),
    );
    const isSaved = await dispatch(
      createTasks(
        targets.map(({id}) => ({taskId: createUuid(), vehicleId: id, input})),
      ),
    );
    return isSaved ? targets.length : 0;
  };
}
