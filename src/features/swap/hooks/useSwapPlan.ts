import {planSwap, type SwapPlan} from '../../../domain/batterySwap';
import type {Vehicle} from '../../../domain/vehicle';
import {useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import {selectVehicleOpenTasks} from '../../../store/tasks/tasks.selectors';

export function useSwapPlan(vehicle: Vehicle): SwapPlan {
  const userId = useAppSelector(selectUserId);
  const openTasks = useAppSelector(state =>
    selectVehicleOpenTasks(state, vehicle.id),
  );
  return planSwap(vehicle, openTasks, userId);
}
