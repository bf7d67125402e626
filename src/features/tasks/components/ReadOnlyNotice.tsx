import {useTranslation} from 'react-i18next';
import {isTaskOpen, type Task} from '../../../domain/task';
import {Callout} from '../../../shared/components';
import {
  selectActiveDepotId,
  selectDepot,
} from '../../../store/directory/directory.selectors';
import {switchDepot} from '../../../store/directory/directory.thunks';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import {ActionCallout} from './ActionCallout';

interface ReadOnlyNoticeProps {
  task: Task;
}

/** Explains why the user cannot work on an open `task`. */
export function ReadOnlyNotice({task}: ReadOnlyNoticeProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getOperatorName = useOperatorName();
  const userId = useAppSelector(selectUserId);
  const activeDepotId = useAppSelector(selectActiveDepotId);
  const depot = useAppSelector(state => selectDepot(state, task.depotId));

  if (!isTaskOpen(task)) {
    return null;
  }
  if (depot && depot.id !== activeDepotId) {
    return (
      <ActionCallout
        icon="business-outline"
        tone="location"
        message={t('tasks.detail.otherDepot', {depot: depot.name})}
        actionLabel={t('tasks.detail.switchDepot')}
        onAction={() => dispatch(switchDepot(depot.id))}
      />
    );
  }
  if (task.assigneeId === null || task.assigneeId === userId) {
    return null;
  }
  return (
    <Callout
      icon="lock-closed-outline"
      tone="other"
      message={t(
        task.status === 'open'
          ? 'tasks.detail.assignedToOther'
          : 'tasks.detail.startedByOther',
        {name: getOperatorName(task.assigneeId)},
      )}
    />
  );
}
