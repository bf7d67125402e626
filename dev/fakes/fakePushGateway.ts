import type {CancelTimer, Clock} from '../../src/services/clock/clock.types';
import type {
  Notice,
  PushGateway,
  PushMessage,
} from '../../src/services/push/push.types';
import {createObservableValue} from './observableValue';

export function createFakePushGateway(clock: Clock) {
  const handlers = new Set<(message: PushMessage) => void>();
  const cancelTimerById = new Map<string, CancelTimer>();
  const shownNotices = createObservableValue<Notice[]>([]);
  const registeredToken = createObservableValue<string | null>(null);

  function removeNotice(noticeId: string) {
    cancelTimerById.get(noticeId)?.();
    cancelTimerById.delete(noticeId);
    shownNotices.set(shownNotices.get().filter(({id}) => id !== noticeId));
  }

  function showNotice(notice: Notice) {
    removeNotice(notice.id);
    shownNotices.set([...shownNotices.get(), notice]);
  }

  const gateway: PushGateway = {
    register: async token => registeredToken.set(token),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    showLocal: async notice => showNotice(notice),
    async scheduleLocal(notice, deviceTimeMs) {
      removeNotice(notice.id);
      const delayMs = deviceTimeMs - clock.getTimeMs();
      cancelTimerById.set(
        notice.id,
        clock.startTimer(delayMs, () => showNotice(notice)),
      );
    },
    cancelLocal: async noticeId => removeNotice(noticeId),
    listScheduledIds: async () => [...cancelTimerById.keys()],
  };

  return {
    ...gateway,
    registeredToken,
    shownNotices,
    replayMessages(messages: PushMessage[]) {
      messages.forEach(message =>
        handlers.forEach(handler => handler(message)),
      );
    },
  };
}
