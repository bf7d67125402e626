import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {MAX_REMINDER_COUNT} from '../../../src/domain/notices';
import {HOUR_MS} from '../../../src/domain/time';
import {createReminderScheduler} from '../../../src/store/notifications/reminderScheduler';
import {registerCleanup} from '../../support/cleanup';

const FUTURE_TIME_MS = Date.now() + HOUR_MS;

function createScheduler(device = createFakeDevice()) {
  const scheduler = createReminderScheduler(device.services);
  registerCleanup(scheduler.cancelAllReminders);
  return {
    device,
    push: device.services.push,
    scheduleTasks: (depotId, taskIds, deviceTimeMs = FUTURE_TIME_MS) =>
      scheduler.replaceReminders(
        depotId,
        taskIds.map(id => ({content: {target: {id}}, deviceTimeMs})),
        taskIds,
      ),
  };
}

describe('reminder scheduler', () => {
  it('schedules a reminder again only when it changes', async () => {
    const {push, scheduleTasks} = createScheduler();
    const scheduleLocal = jest.spyOn(push, 'scheduleLocal');

    await scheduleTasks('depot-1', ['task-1']);
    await scheduleTasks('depot-1', ['task-1']);
    await scheduleTasks('depot-1', ['task-1'], FUTURE_TIME_MS + 1);

    expect(scheduleLocal.mock.calls.map(([, timeMs]) => timeMs)).toEqual([
      FUTURE_TIME_MS,
      FUTURE_TIME_MS + 1,
    ]);
  });

  it('cancels a reminder that an earlier launch scheduled', async () => {
    const {device, push, scheduleTasks} = createScheduler();
    await scheduleTasks('depot-1', ['task-1']);

    await createScheduler(device).scheduleTasks('depot-1', []);

    expect(await push.listScheduledIds()).toEqual([]);
  });

  it('applies overlapping updates in order', async () => {
    const {push, scheduleTasks} = createScheduler();

    await Promise.all([
      scheduleTasks('depot-1', ['task-1', 'task-2']),
      scheduleTasks('depot-1', []),
    ]);

    expect(await push.listScheduledIds()).toEqual([]);
  });

  it('keeps another depot’s reminders in the capacity that remains', async () => {
    const {push, scheduleTasks} = createScheduler();
    await scheduleTasks('depot-1', ['task-a', 'task-b']);

    await scheduleTasks(
      'depot-2',
      Array.from(
        {length: MAX_REMINDER_COUNT - 1},
        (_value, index) => `task-${index}`,
      ),
    );

    const scheduledIds = await push.listScheduledIds();
    expect(scheduledIds).toHaveLength(MAX_REMINDER_COUNT);
    expect(scheduledIds.filter(id => id.includes('depot-1'))).toHaveLength(1);
  });

  it('reports a failure and retries with the next update', async () => {
    const {device, push, scheduleTasks} = createScheduler();
    const error = new Error('scheduleLocal failed');
    jest.spyOn(push, 'scheduleLocal').mockRejectedValueOnce(error);

    await scheduleTasks('depot-1', ['task-1']);
    await scheduleTasks('depot-1', ['task-1']);

    expect(device.recordedErrors).toEqual([error]);
    expect(await push.listScheduledIds()).toHaveLength(1);
  });
});
