import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {groupNoticeEvents, type NoticeEvent} from '../../../domain/notices';
import type {Notice, PushMessage} from '../../../services/push/push.types';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useToast} from '../../../shared/toast/useToast';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {watchNoticeEvents} from '../../../store/notifications/watchNoticeEvents';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import {selectUserId} from '../../../store/session/session.slice';
import {combineUnsubscribes} from '../../../store/watchState';
import {buildNotice} from '../buildNotice';
import {useOpenNoticeTarget} from './useOpenNoticeTarget';

/** Shows a notice for each event and remote message, and opens the tapped ones. */
export function useNotices(): void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const store = useAppStore();
  const dependencies = useDependencies();
  const {crashReporter, push} = dependencies;
  const userId = useAppSelector(selectUserId);
  const openNoticeTarget = useOpenNoticeTarget();

  function showNotice(notice: Notice) {
    if (
      selectPermissionStatus(store.getState(), 'notifications') === 'granted'
    ) {
      push.showLocal(notice).catch(crashReporter.recordError);
      return;
    }
    showToast({
      kind: 'info',
      message: `${notice.title}\n${notice.body}`,
      action: {
        label: t('notifications.open'),
        onPress: () => openNoticeTarget(notice.target),
      },
    });
  }

  const handleMessage = useEffectEvent(({event, notice}: PushMessage) =>
    event === 'opened' ? openNoticeTarget(notice.target) : showNotice(notice),
  );

  const handleEvents = useEffectEvent((events: NoticeEvent[]) => {
    for (const group of groupNoticeEvents(events)) {
      showNotice(buildNotice(group, store.getState(), t));
    }
  });

  useEffect(() => {
    if (userId === null) {
      return;
    }
    push.register(userId).catch(crashReporter.recordError);
    return combineUnsubscribes(
      push.onMessage(message => handleMessage(message)),
      watchNoticeEvents(store, dependencies, events => handleEvents(events)),
    );
  }, [crashReporter, dependencies, push, store, userId]);
}
