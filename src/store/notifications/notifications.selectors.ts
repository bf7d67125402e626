import {selectPendingReports} from '../damage/damage.selectors';
import {selectPermissionStatus} from '../permissions/permissions.slice';
import {selectIsSupervisor, selectUserId} from '../session/session.slice';
import type {RootState} from '../store.types';
import {selectMyOpenTasks} from '../tasks/tasks.selectors';
import {selectIsPromptAnswered} from './notifications.slice';

/** The permission is offered once, when the user has something to be notified of. */
export function selectShouldOfferNotifications(state: RootState): boolean {
  return (
    selectPermissionStatus(state, 'notifications') === 'requestable' &&
    !selectIsPromptAnswered(state) &&
    (selectIsSupervisor(state) ||
      selectMyOpenTasks(state).length > 0 ||
      selectPendingReports(state).some(
        ({reporterId}) => reporterId === selectUserId(state),
      ))
  );
}
