import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import {getVehicleTypeSpec} from '../../../domain/vehicleTypes';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {updateTask} from '../../../store/tasks/tasks.thunks';

interface GuidedFlow {
  label: string;
  shortLabel: string;
  /** True when the task cannot be completed outside the flow. */
  isRequired: boolean;
  openScreen(): void;
}

/** Returns the dedicated screen on which `task` is worked, or null when it has none. */
export function useGuidedFlow(task: Task): GuidedFlow | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const {id: taskId, category, vehicleId} = task;
  const vehicleType = useAppSelector(
    state => selectVehicle(state, vehicleId)?.type,
  );
  const verb = task.status === 'in_progress' ? 'continue' : 'start';

  if (!vehicleType) {
    return null;
  }
  if (category === 'inspection') {
    return {
      label: t(`tasks.action.${verb}Inspection`),
      shortLabel: t(`tasks.shortAction.${verb}Inspection`),
      isRequired: true,
      openScreen() {
        dispatch(updateTask(taskId, {type: 'start'}));
        navigation.navigate('Inspection', {taskId});
      },
    };
  }
  if (
    category === 'battery_swap' &&
    getVehicleTypeSpec(vehicleType).hasSwappableBattery
  ) {
    return {
      label: t(`tasks.action.${verb}Swap`),
      shortLabel: t(`tasks.shortAction.${verb}Swap`),
      isRequired: false,
      openScreen: () => navigation.navigate('BatterySwap', {vehicleId}),
    };
  }
  return null;
}
