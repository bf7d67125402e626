import notifee, {EventType} from '@notifee/react-native';
import {createSystemClock} from '../../../src/services/clock/clock.service';
import {createPushGateway} from '../../../src/services/push/push.service';
import {setPlatform} from '../setPlatform';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: {DISMISSED: 0, PRESS: 1},
  TriggerType: {TIMESTAMP: 0},
  default: {
    cancelDisplayedNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const NOTICE = {
  id: 'task-1',
  title: 'Task due',
  body: 'Tread <2 mm & worn',
  target: {kind: 'task', id: '1', branchId: 'north', depotId: 'main'},
};

let gateway;

async function scheduleNotification(deviceTimeMs = 1000) {
  await gateway.scheduleLocal(NOTICE, deviceTimeMs);
  return notifee.createTriggerNotification.mock.lastCall[0];
}

function emitEvent(registrationName, type, notification) {
  const [observer] = notifee[registrationName].mock.lastCall;
  return observer({type, detail: {notification}});
}

async function subscribeHandler(initialNotification = null) {
  const launch = Promise.resolve(initialNotification);
  notifee.getInitialNotification.mockReturnValue(launch);
  const handler = jest.fn();
  gateway.onMessage(handler);
  await launch;
  return handler;
}

beforeEach(() => {
  jest.clearAllMocks();
  gateway = createPushGateway(createSystemClock());
});
afterEach(() => jest.restoreAllMocks());

describe('onMessage', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers a tap from %s',
    async registrationName => {
      const notification = await scheduleNotification();
      const handler = await subscribeHandler();

      await emitEvent(registrationName, EventType.PRESS, notification);

      expect(handler.mock.calls).toEqual([[{event: 'opened', notice: NOTICE}]]);
    },
  );

  it('delivers the tap that launched the app', async () => {
    const notification = await scheduleNotification();

    const handler = await subscribeHandler({notification});

    expect(handler).toHaveBeenCalledWith({event: 'opened', notice: NOTICE});
  });

  it('delivers a tap that preceded the subscription', async () => {
    const notification = await scheduleNotification();
    await emitEvent('onBackgroundEvent', EventType.PRESS, notification);

    const handler = await subscribeHandler();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('deduplicates a launching tap that also arrives as an event', async () => {
    const notification = await scheduleNotification();
    const handler = await subscribeHandler({notification});

    await emitEvent('onForegroundEvent', EventType.PRESS, notification);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('delivers a tap on a later notification of the same notice', async () => {
    const notification = await scheduleNotification(1000);
    const handler = await subscribeHandler({notification});
    const laterNotification = await scheduleNotification(2000);

    await emitEvent('onForegroundEvent', EventType.PRESS, laterNotification);

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', async () => {
    const notification = await scheduleNotification();
    const handler = await subscribeHandler();

    await emitEvent('onForegroundEvent', EventType.DISMISSED, notification);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('showLocal', () => {
  it.each([
    ['android', 'Tread &lt;2 mm &amp; worn'],
    ['ios', 'Tread <2 mm & worn'],
  ])('displays markup characters literally on %s', async (os, expectedBody) => {
    setPlatform(os);

    await gateway.showLocal(NOTICE);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({body: expectedBody}),
    );
  });

  it('replaces a scheduled notice with the same ID', async () => {
    await gateway.showLocal(NOTICE);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(NOTICE.id);
  });
});
