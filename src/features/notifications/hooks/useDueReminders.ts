import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {planReminders} from '../../../domain/notices';
import {MINUTE_MS} from '../../../domain/time';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useFormat} from '../../../shared/hooks/useFormat';
import {selectServerOffsetMs} from '../../../store/connection/serverClock.slice';
import {selectActiveDepotId} from '../../../store/directory/directory.selectors';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {createReminderScheduler} from '../../../store/notifications/reminderScheduler';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import type {RootState} from '../../../store/store.types';
import {
  selectAreTasksLoaded,
  selectMyOpenTasks,
} from '../../../store/tasks/tasks.selectors';
import {describeTask} from '../buildNotice';

function selectCanSchedule(state: RootState): boolean {
  return (
    selectPermissionStatus(state, 'notifications') === 'granted' &&
    selectAreTasksLoaded(state) &&
    selectIsFleetLoaded(state)
  );
}

/** Rounded, because every probe measures a slightly different offset. */
function selectRoundedOffsetMs(state: RootState): number {
  return Math.floor(selectServerOffsetMs(state) / MINUTE_MS + 0.5) * MINUTE_MS;
}

/** Keeps a reminder scheduled for each of the user's open tasks that has a due time. */
export function useDueReminders(): void {
  const {t} = useTranslation();
  const {formatTime} = useFormat();
  const store = useAppStore();
  const dependencies = useDependencies();
  const {clock} = dependencies;
  const [scheduler] = useState(() => createReminderScheduler(dependencies));
  const canSchedule = useAppSelector(selectCanSchedule);
  const depotId = useAppSelector(selectActiveDepotId);
  const offsetMs = useAppSelector(selectRoundedOffsetMs);
  const tasks = useAppSelector(selectMyOpenTasks, shallowEqual);

  useEffect(() => {
    if (!canSchedule || depotId === null) {
      return;
    }
    const reminders = planReminders(tasks, clock.getTimeMs() + offsetMs).map(
      ({task, dueAt, remindAt}) => ({
        content: {
          title: t('notifications.taskDue', {time: formatTime(dueAt)}),
          ...describeTask(task, store.getState(), t),
        },
        deviceTimeMs: remindAt - offsetMs,
      }),
    );
    const openTaskIds = tasks.map(task => task.id);
    scheduler.replaceReminders(depotId, reminders, openTaskIds);
  }, [
    canSchedule,
    clock,
    depotId,
    formatTime,
    offsetMs,
    scheduler,
    store,
    t,
    tasks,
  ]);

  useEffect(
    () => () => {
      // Closing the app also unmounts this hook, and must leave the reminders.
      if (selectActiveDepotId(store.getState()) === null) {
        scheduler.cancelAllReminders();
      }
    },
    [scheduler, store],
  );
}
