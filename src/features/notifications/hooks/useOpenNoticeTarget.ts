import {StackActions} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {NoticeTarget} from '../../../services/push/push.types';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useToast} from '../../../shared/toast/useToast';
import {selectPendingReports} from '../../../store/damage/damage.selectors';
import {
  selectActiveDepotId,
  selectDepot,
} from '../../../store/directory/directory.selectors';
import {switchDepot} from '../../../store/directory/directory.thunks';
import {useAppStore} from '../../../store/hooks';
import {selectIsSupervisor} from '../../../store/session/session.slice';
import type {RootState} from '../../../store/store.types';

function buildPushAction(state: RootState, {kind, id}: NoticeTarget) {
  if (kind === 'task') {
    return StackActions.push('TaskDetail', {taskId: id});
  }
  const canReview =
    selectIsSupervisor(state) &&
    selectPendingReports(state).some(report => report.id === id);
  return StackActions.push(canReview ? 'DamageReview' : 'DamageReport', {
    reportId: id,
  });
}

/** Returns a function that opens a notice's task or report, in its own depot. */
export function useOpenNoticeTarget(): (target: NoticeTarget) => Promise<void> {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const store = useAppStore();
  const navigation = useRootNavigation();

  return async target => {
    const depot = selectDepot(store.getState(), target.depotId);
    if (!depot) {
      showToast({kind: 'error', message: t('notifications.depotUnavailable')});
      return;
    }
    if (depot.id !== selectActiveDepotId(store.getState())) {
      await store.dispatch(switchDepot(depot.id));
      showToast({
        kind: 'info',
        message: t('notifications.depotSwitched', {depot: depot.name}),
      });
    }
    navigation.dispatch(buildPushAction(store.getState(), target));
  };
}
