import {getNextState, type NextState} from '../../domain/nextState';
import type {Task} from '../../domain/task';
import {selectVehicleUnresolvedReports} from '../damage/damage.selectors';
import {selectVehicle} from '../fleet/fleet.selectors';
import type {RootState} from '../store.types';
import {selectVehicleOpenTasks} from './tasks.selectors';

/** The state that follows the completion of `task`. Not memoized. */
export function selectNextState(
  state: RootState,
  task: Pick<Task, 'id' | 'vehicleId' | 'category'>,
): NextState {
  const vehicle = selectVehicle(state, task.vehicleId);
  if (!vehicle) {
    return {status: 'unchanged'};
  }
  return getNextState(task.category, {
    vehicle,
    unresolvedReports: selectVehicleUnresolvedReports(state, vehicle.id),
    otherOpenTasks: selectVehicleOpenTasks(state, vehicle.id).filter(
      ({id}) => id !== task.id,
    ),
  });
}
