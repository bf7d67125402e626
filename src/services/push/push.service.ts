import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {LIGHT_COLORS} from '../../theme';
import type {Clock} from '../clock/clock.types';
import type {Notice, PushGateway, PushMessage} from './push.types';

/** MainApplication.kt creates the channel, named in the system's language. */
const ANDROID_CHANNEL_ID = 'work';

/** Android parses a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function buildNotification(notice: Notice, shownAtMs: number): Notification {
  return {
    id: notice.id,
    title: escapeText(notice.title),
    body: escapeText(notice.body),
    // shownAtMs distinguishes two notifications of the same notice.
    data: {payload: JSON.stringify({notice, shownAtMs})},
    android: {
      channelId: ANDROID_CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.primary,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** Call once while the bundle loads: notifee needs its background handler. */
export function createPushGateway(clock: Clock): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let pendingMessage: PushMessage | null = null;
  let lastPayload: string | null = null;

  function flushPendingMessage() {
    const message = pendingMessage;
    if (message && handlers.size > 0) {
      pendingMessage = null;
      handlers.forEach(handler => handler(message));
    }
  }

  function handlePress(notification: Notification | undefined) {
    const payload = notification?.data?.payload;
    // A launching tap arrives both as an event and as the initial notification.
    if (typeof payload !== 'string' || payload === lastPayload) {
      return;
    }
    lastPayload = payload;
    const {notice}: {notice: Notice} = JSON.parse(payload);
    pendingMessage = {event: 'opened', notice};
    flushPendingMessage();
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    // Every notice originates on the device, so no sender needs the token.
    register: () => Promise.resolve(),

    onMessage(handler) {
      handlers.add(handler);
      flushPendingMessage();
      notifee
        .getInitialNotification()
        .then(launch => handlePress(launch?.notification));
      return () => handlers.delete(handler);
    },

    async showLocal(notice) {
      await notifee.cancelTriggerNotification(notice.id);
      await notifee.displayNotification(
        buildNotification(notice, clock.getTimeMs()),
      );
    },

    async scheduleLocal(notice, deviceTimeMs) {
      await notifee.cancelDisplayedNotification(notice.id);
      await notifee.createTriggerNotification(
        buildNotification(notice, deviceTimeMs),
        {type: TriggerType.TIMESTAMP, timestamp: deviceTimeMs},
      );
    },

    cancelLocal: noticeId => notifee.cancelNotification(noticeId),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
  };
}
