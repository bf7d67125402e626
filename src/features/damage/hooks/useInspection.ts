import {useState} from 'react';
import type {Task} from '../../../domain/task';
import {canApplyTaskAction} from '../../../domain/taskTransitions';
import {
  getVehicleTypeSpec,
  type ChecklistItem,
} from '../../../domain/vehicleTypes';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {answerInspectionItem} from '../../../store/damage/damage.thunks';
import {
  selectDamageDrafts,
  selectInspectionResults,
} from '../../../store/damage/damageDrafts.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectOperator} from '../../../store/session/session.slice';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {useCloseScreen} from '../../tasks/hooks/useCloseScreen';
import {useCompleteTask} from '../../tasks/hooks/useCompleteTask';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {useUnresolvedReports} from './useUnresolvedReports';

/** Returns null when the user can no longer complete the task. */
export function useInspection(taskId: string) {
  const {haptics} = useDependencies();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const completeTask = useCompleteTask();
  const operator = useAppSelector(selectOperator);
  // Keeps the checklist visible between the user's own completion and the screen closing.
  const [submittedTask, setSubmittedTask] = useState<Task>();
  const task = useAppSelector(
    state => submittedTask ?? selectTask(state, taskId),
  );
  const vehicleId = task?.vehicleId ?? '';
  const vehicle = useVehicle(vehicleId);
  const existingReports = useUnresolvedReports(vehicleId);
  const drafts = useAppSelector(selectDamageDrafts);
  const savedResults = useAppSelector(state =>
    selectInspectionResults(state, taskId),
  );
  if (
    !task ||
    !vehicle ||
    !operator ||
    !canApplyTaskAction(task, 'complete', operator)
  ) {
    return null;
  }

  const findResult = ({id}: ChecklistItem) =>
    savedResults.find(({itemId}) => itemId === id);
  const rows = getVehicleTypeSpec(vehicle.type).checklist.map(item => ({
    item,
    result: findResult(item),
    hasKnownDamage: existingReports.some(({area}) => area === item.area),
    hasDraft: drafts.some(
      ({inspectionItem}) =>
        inspectionItem?.taskId === taskId && inspectionItem.itemId === item.id,
    ),
  }));
  const results = rows.flatMap(({result}) => result ?? []);

  function togglePassed(item: ChecklistItem) {
    haptics.playFeedback('selection');
    dispatch(
      answerInspectionItem(
        {taskId, itemId: item.id},
        findResult(item)?.result === 'passed'
          ? null
          : {result: 'passed', damageReportId: null},
      ),
    );
  }

  function openDamage(item: ChecklistItem) {
    const reportId = findResult(item)?.damageReportId;
    if (reportId) {
      navigation.navigate('DamageReport', {reportId});
    } else {
      navigation.navigate('ReportDamage', {
        vehicleId,
        area: item.area,
        inspectionItem: {taskId, itemId: item.id},
      });
    }
  }

  async function completeInspection() {
    setSubmittedTask(task);
    if (await completeTask(taskId, results)) {
      closeScreen();
    } else {
      setSubmittedTask(undefined);
    }
  }

  return {
    vehicle,
    rows,
    taskNote: task.note,
    answeredCount: results.length,
    isCompleting: submittedTask !== undefined,
    completeInspection,
    openDamage,
    togglePassed,
  };
}
