import {findNextSwap} from '../../../domain/batterySwap';
import type {Vehicle} from '../../../domain/vehicle';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useLocation} from '../../../store/location/useLocation';
import {selectUserId} from '../../../store/session/session.slice';
import {selectOpenTasks} from '../../../store/tasks/tasks.selectors';
import {useSortOrigin} from '../../../store/tasks/useSortOrigin';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

/** Without a GPS fix, distances are measured from `currentVehicle`, where the user stands. */
export function useNextSwap(currentVehicle: Vehicle) {
  const origin = useSortOrigin(useLocation()) ?? currentVehicle.position;
  const task = useFocusedSelector(state =>
    findNextSwap({
      openTasks: selectOpenTasks(state).filter(
        ({vehicleId}) => vehicleId !== currentVehicle.id,
      ),
      getVehicle: vehicleId => selectVehicle(state, vehicleId),
      userId: selectUserId(state),
      origin,
    }),
  );
  return {task, origin};
}
