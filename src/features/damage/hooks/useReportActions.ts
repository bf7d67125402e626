import type {DamageReport} from '../../../domain/damageReport';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';
import {selectIsSupervisor} from '../../../store/session/session.slice';
import {selectVehicleOpenTasks} from '../../../store/tasks/tasks.selectors';

/** Each action is null when it does not apply to `report`. */
export function useReportActions(report: DamageReport) {
  const {id: reportId, vehicleId} = report;
  const navigation = useRootNavigation();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const isVehicleInDepot = useAppSelector(
    state => selectVehicle(state, vehicleId) !== undefined,
  );
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, reportId),
  );
  const repairTask = useAppSelector(state =>
    selectVehicleOpenTasks(state, vehicleId).find(
      task => task.damageReportId === reportId,
    ),
  );
  const taskId = repairTask?.id ?? report.repairTaskId;
  // The server creates the task when it receives the approval.
  const isRepairTaskQueued = taskId !== null && !repairTask && isWaitingToSync;
  const needsRepairTask =
    report.status === 'approved' && !report.isResolved && taskId === null;

  return {
    repairTask,
    isRepairTaskQueued,
    openRepairTask:
      taskId !== null && !isRepairTaskQueued
        ? () => navigation.navigate('TaskDetail', {taskId})
        : null,
    createRepairTask:
      needsRepairTask && isVehicleInDepot
        ? () =>
            navigation.navigate('NewTask', {
              vehicleId,
              category: 'repair',
              damageReportId: reportId,
            })
        : null,
    openReview:
      isSupervisor && report.status === 'pending'
        ? () => navigation.navigate('DamageReview', {reportId})
        : null,
    openVehicle: isVehicleInDepot
      ? () =>
          navigation.navigate('VehicleProfile', {
            vehicleId,
            tab: 'VehicleDamage',
          })
      : null,
  };
}
