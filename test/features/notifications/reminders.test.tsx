import {screen, waitFor} from '@testing-library/react-native';
import moment from 'moment';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {REMINDER_LEAD_MS} from '../../../src/domain/notices';
import {HOUR_MS} from '../../../src/domain/time';
import {signOut} from '../../../src/store/session/session.thunks';
import {updateTask} from '../../../src/store/tasks/tasks.thunks';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {waitUntil} from '../../support/waitUntil';

const COMPLETION = {type: 'complete', note: '', photo: null, inspection: null};

async function renderWithDueTask({permission = 'granted', skewMs = 0} = {}) {
  const depot = await createTestDepot();
  const user = await depot.addUser();
  const task = await depot.addTask(await depot.addVehicle(), {
    assigneeId: user.id,
    dueAt: Date.now() + HOUR_MS,
  });
  const device = createFakeDevice();
  const {clock, permissions, push} = device.services;
  clock.setSkew(skewMs);
  permissions.statuses.notifications.set(permission);
  jest.spyOn(push, 'scheduleLocal');
  const phone = await renderSignedInApp(user, {device});
  return {clock, phone, push, task};
}

const expectScheduledCount = (push, expectedCount) =>
  waitFor(async () =>
    expect(await push.listScheduledIds()).toHaveLength(expectedCount),
  );

const expectScheduledTime = (push, expectedTimeMs) =>
  waitFor(() =>
    expect(push.scheduleLocal).toHaveBeenLastCalledWith(
      expect.anything(),
      expectedTimeMs,
    ),
  );

describe('a due reminder', () => {
  it('appears after the app is closed', async () => {
    const {clock, push, task} = await renderWithDueTask();
    await expectScheduledCount(push, 1);
    screen.unmount();

    clock.advanceTime(HOUR_MS - REMINDER_LEAD_MS);

    expect(await waitUntil(() => push.shownNotices.get()[0])).toMatchObject({
      title: `Task due at ${moment(task.dueAt).format('HH:mm')}`,
      body: 'Cleaning · SC-1042',
      target: {kind: 'task', id: task.id},
    });
  });

  it('is scheduled on a device clock that is an hour fast', async () => {
    const {push, task} = await renderWithDueTask({skewMs: HOUR_MS});

    await expectScheduledTime(push, task.dueAt - REMINDER_LEAD_MS + HOUR_MS);
  });

  it('moves with the due time', async () => {
    const {push, task} = await renderWithDueTask();
    const dueAt = task.dueAt + HOUR_MS;

    await writeServerDocument(`tasks/${task.id}`, {dueAt: new Date(dueAt)});

    await expectScheduledTime(push, dueAt - REMINDER_LEAD_MS);
  });

  it.each([
    [
      'an offline completion',
      ({phone, task}) => {
        phone.disconnect();
        return phone.dispatch(updateTask(task.id, COMPLETION));
      },
    ],
    [
      'a cancellation',
      ({task}) =>
        writeServerDocument(`tasks/${task.id}`, {status: 'cancelled'}),
    ],
    [
      'a reassignment',
      ({task}) =>
        writeServerDocument(`tasks/${task.id}`, {assigneeId: 'user-2'}),
    ],
    ['a sign-out', ({phone}) => phone.dispatch(signOut())],
  ])('is cancelled by %s', async (_name, applyChange) => {
    const context = await renderWithDueTask();
    await expectScheduledCount(context.push, 1);

    await applyChange(context);

    await expectScheduledCount(context.push, 0);
  });

  it('is removed from the notification list when its task closes', async () => {
    const {clock, phone, push, task} = await renderWithDueTask();
    await expectScheduledCount(push, 1);
    phone.disconnect();
    clock.advanceTime(HOUR_MS);
    await waitUntil(() => push.shownNotices.get()[0]);

    await phone.dispatch(updateTask(task.id, COMPLETION));

    await waitFor(() => expect(push.shownNotices.get()).toEqual([]));
  });
});

describe('the notification prompt', () => {
  it('schedules the reminders once the user accepts', async () => {
    const {push} = await renderWithDueTask({permission: 'requestable'});
    expect(push.scheduleLocal).not.toHaveBeenCalled();

    await pressButton('Turn on');

    await expectScheduledCount(push, 1);
  });

  it('stays dismissed after a restart', async () => {
    const {phone} = await renderWithDueTask({permission: 'requestable'});

    await pressButton('No, thanks');
    await phone.flushStorage();
    await phone.restart();

    await screen.findByText('Fleet by state');
    expect(screen.queryByRole('button', {name: 'Turn on'})).toBeNull();
  });
});
