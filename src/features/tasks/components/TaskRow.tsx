import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {getDistanceMeters, type LatLng} from '../../../domain/geo';
import {useFormat} from '../../../shared/hooks/useFormat';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {TaskCard} from './TaskCard';

interface TaskRowProps {
  taskId: string;
  nowMs: number;
  /** The position from which the distance is measured. */
  origin?: LatLng | null;
  onPress(taskId: string): void;
}

/** Selects its own task and vehicle, so that a change renders only this row. */
export const TaskRow = memo(function ConnectedTaskRow({
  taskId,
  nowMs,
  origin,
  onPress,
}: TaskRowProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormat();
  const task = useFocusedSelector(state => selectTask(state, taskId));
  const vehicle = useFocusedSelector(
    state => task && selectVehicle(state, task.vehicleId),
  );
  if (!task) {
    return null;
  }

  function getDistanceLabel(): string | undefined {
    if (!vehicle?.position) {
      return t('tasks.row.noPosition');
    }
    return origin
      ? formatDistance(getDistanceMeters(origin, vehicle.position))
      : undefined;
  }

  return (
    <TaskCard
      task={task}
      nowMs={nowMs}
      vehicle={vehicle}
      distanceLabel={getDistanceLabel()}
      onPress={onPress}
    />
  );
});
