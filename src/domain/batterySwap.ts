import type {LatLng} from './geo';
import type {Task} from './task';
import {sortTasks, sortTasksForUser} from './taskOrder';
import type {Vehicle} from './vehicle';
import {getVehicleTypeSpec} from './vehicleTypes';

export type SwapPlan =
  | {type: 'notSwappable'}
  | {type: 'create'}
  | {type: 'claim' | 'resume' | 'assignedToOther'; task: Task};

interface NextSwapQuery {
  openTasks: readonly Task[];
  getVehicle(vehicleId: string): Vehicle | undefined;
  userId: string | null;
  origin: LatLng | null;
}

function isSwapTask(task: Task): boolean {
  return task.category === 'battery_swap';
}

function isClaimable({assigneeId}: Task, userId: string | null): boolean {
  return assigneeId === null || assigneeId === userId;
}

/** Returns what starting a swap does, given the open tasks of `vehicle`. */
export function planSwap(
  vehicle: Pick<Vehicle, 'type'>,
  openTasks: readonly Task[],
  userId: string | null,
): SwapPlan {
  if (!getVehicleTypeSpec(vehicle.type).hasSwappableBattery) {
    return {type: 'notSwappable'};
  }
  const [task] = sortTasksForUser(openTasks.filter(isSwapTask), userId);
  if (!task) {
    return {type: 'create'};
  }
  if (!isClaimable(task, userId)) {
    return {type: 'assignedToOther', task};
  }
  return {type: task.status === 'in_progress' ? 'resume' : 'claim', task};
}

/** Returns the swap nearest to `origin` that `userId` can start on a vehicle that is not rented. */
export function findNextSwap({
  openTasks,
  getVehicle,
  userId,
  origin,
}: NextSwapQuery): Task | undefined {
  const candidates = openTasks
    .filter(task => isSwapTask(task) && isClaimable(task, userId))
    .flatMap(task => {
      const vehicle = getVehicle(task.vehicleId);
      const isEligible =
        vehicle &&
        vehicle.rentalStatus !== 'rented' &&
        getVehicleTypeSpec(vehicle.type).hasSwappableBattery;
      return isEligible ? {task, position: vehicle.position} : [];
    });
  return sortTasks(candidates, origin)[0]?.task;
}
