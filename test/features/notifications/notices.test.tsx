import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {preferencesChanged} from '../../../src/store/preferences/preferences.slice';
import {selectTask} from '../../../src/store/tasks/tasks.selectors';
import {updateTask} from '../../../src/store/tasks/tasks.thunks';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {waitUntil} from '../../support/waitUntil';

async function renderPhone({role = 'technician', permission = 'granted'} = {}) {
  const depot = await createTestDepot();
  const otherDepot = await createTestDepot({
    branchId: depot.branchId,
    name: 'West Loop',
  });
  const user = await depot.addUser({role});
  const vehicle = await depot.addVehicle();
  const device = createFakeDevice();
  const {permissions, push} = device.services;
  permissions.statuses.notifications.set(permission);
  const phone = await renderSignedInApp(user, {device});

  return {
    depot,
    otherDepot,
    phone,
    push,
    user,
    vehicle,
    assignTask: (overrides = {}) =>
      depot.addTask(vehicle, {assigneeId: user.id, ...overrides}),
    async waitForNotices() {
      await waitUntil(() => push.shownNotices.get().length > 0);
      return push.shownNotices.get();
    },
  };
}

function buildTaskNotice({id, branchId, depotId}) {
  return {
    id: 'notice-1',
    title: 'Title',
    body: 'Body',
    target: {kind: 'task', id, branchId, depotId},
  };
}

const CLEANING_NOTICE = {
  title: 'Task assigned to you',
  body: 'Cleaning · SC-1042',
};

describe('task notices', () => {
  it('announce an assignment in the user’s language', async () => {
    const {phone, assignTask, waitForNotices} = await renderPhone();
    phone.dispatch(preferencesChanged({language: 'fr'}));

    await assignTask();

    expect(await waitForNotices()).toMatchObject([
      {title: 'Une tâche vous est attribuée', body: 'Nettoyage · SC-1042'},
    ]);
  });

  it('summarize the assignments made during an outage', async () => {
    const {phone, assignTask, waitForNotices} = await renderPhone();
    phone.disconnect();
    await Promise.all([
      assignTask(),
      assignTask(),
      assignTask({category: 'repair', priority: 'high'}),
    ]);

    phone.reconnect();

    expect(await waitForNotices()).toMatchObject([
      {title: '3 tasks assigned to you', body: 'Repair · SC-1042 and 2 more'},
    ]);
  });

  it('omit an assignment made before the launch', async () => {
    const {phone, assignTask, waitForNotices} = await renderPhone();
    await phone.flushStorage();
    phone.disconnect();
    const oldTask = await assignTask({category: 'repair'});
    await phone.restart();
    phone.reconnect();
    await phone.waitForState(state => selectTask(state, oldTask.id));

    await assignTask();

    expect(await waitForNotices()).toMatchObject([CLEANING_NOTICE]);
  });

  it('omit the tasks that a newly opened depot already has', async () => {
    const {otherDepot, phone, user, waitForNotices} = await renderPhone();
    const vehicle = await otherDepot.addVehicle();
    await otherDepot.addTask(vehicle, {
      assigneeId: user.id,
      category: 'repair',
    });
    await phone.dispatch(switchDepot(otherDepot.depotId));
    await phone.waitUntilLive();

    await otherDepot.addTask(vehicle, {assigneeId: user.id});

    expect(await waitForNotices()).toMatchObject([CLEANING_NOTICE]);
  });

  it('omit a supervisor’s self-assignment', async () => {
    const {phone, user, assignTask, waitForNotices} = await renderPhone({
      role: 'supervisor',
    });
    const task = await assignTask({assigneeId: null, category: 'repair'});
    await phone.waitForState(state => selectTask(state, task.id));
    await phone.dispatch(
      updateTask(task.id, {type: 'assign', assigneeId: user.id}),
    );
    await phone.waitUntilSent();

    await assignTask();

    expect(await waitForNotices()).toMatchObject([CLEANING_NOTICE]);
  });

  it('appear in the app when the permission is blocked', async () => {
    const {assignTask} = await renderPhone({permission: 'blocked'});
    await assignTask({note: 'Sticker on the deck'});
    await screen.findByText(/^Task assigned to you/);

    await pressButton('Open');

    expect(await screen.findByText('Sticker on the deck')).toBeVisible();
  });
});

describe('damage notices', () => {
  it.each([
    [
      {status: 'approved', severity: 'minor'},
      {title: 'Your damage report was approved', body: 'SC-1042 · Deck'},
    ],
    [
      {status: 'rejected', rejectReason: 'Duplicate', isResolved: true},
      {
        title: 'Your damage report was rejected',
        body: 'SC-1042 · Deck · Duplicate',
      },
    ],
  ])('announce and open the review %j', async (review, expectedNotice) => {
    const {depot, phone, push, user, vehicle, waitForNotices} =
      await renderPhone();
    const {id} = await depot.addDamageReport(vehicle, {
      reporterId: user.id,
      notes: 'Cracked deck',
    });
    await phone.waitForState(state => state.damage.reportsById[id]);

    await writeServerDocument(`damageReports/${id}`, {
      ...review,
      reviewerId: 'supervisor-1',
    });
    const [notice] = await waitForNotices();
    push.replayMessages([{event: 'opened', notice}]);

    expect(notice).toMatchObject(expectedNotice);
    expect(await screen.findByText('Cracked deck')).toBeVisible();
  });

  it('lead a supervisor to the review of critical damage', async () => {
    const {depot, push, vehicle, waitForNotices} = await renderPhone({
      role: 'supervisor',
    });

    await depot.addDamageReport(vehicle, {severity: 'critical'});
    const [notice] = await waitForNotices();
    push.replayMessages([{event: 'opened', notice}]);

    expect(notice.title).toBe('Critical damage reported');
    expect(await screen.findByRole('button', {name: 'Approve'})).toBeVisible();
  });
});

describe('gateway messages', () => {
  it('shows a remote message for the registered user', async () => {
    const {depot, push, user, vehicle, waitForNotices} = await renderPhone();
    const notice = buildTaskNotice(await depot.addTask(vehicle));

    push.replayMessages([{event: 'received', notice}]);

    expect(push.registeredToken.get()).toBe(user.id);
    expect(await waitForNotices()).toEqual([notice]);
  });

  it('switches depot to open a tapped task', async () => {
    const {otherDepot, phone, push} = await renderPhone();
    const task = await otherDepot.addTask(await otherDepot.addVehicle(), {
      note: 'Behind the gate',
    });

    push.replayMessages([{event: 'opened', notice: buildTaskNotice(task)}]);

    expect(await screen.findByText('Behind the gate')).toBeVisible();
    expect(phone.getState().directory.activeDepotId).toBe(otherDepot.depotId);
  });

  it('hides a sheet that would cover the tapped task', async () => {
    const {depot, push, vehicle} = await renderPhone();
    const task = await depot.addTask(vehicle, {note: 'Behind the gate'});
    await pressButton(/^Switch depot/);
    const sheetTitle = await screen.findByText('Branch and depot');

    push.replayMessages([{event: 'opened', notice: buildTaskNotice(task)}]);
    await screen.findByText('Behind the gate');

    expect(sheetTitle).not.toBeOnTheScreen();
  });

  it('opens the task whose notice launched the app', async () => {
    const {depot, phone, push, vehicle} = await renderPhone();
    const task = await depot.addTask(vehicle, {note: 'Behind the gate'});
    await phone.flushStorage();
    jest.spyOn(push, 'onMessage').mockImplementationOnce(handler => {
      handler({event: 'opened', notice: buildTaskNotice(task)});
      return () => {};
    });

    await phone.restart();

    expect(await screen.findByText('Behind the gate')).toBeVisible();
  });

  it('explains a tap on a notice from an inaccessible depot', async () => {
    const {push} = await renderPhone();
    const notice = buildTaskNotice({
      id: 'task-1',
      branchId: 'branch-1',
      depotId: 'depot-1',
    });

    push.replayMessages([{event: 'opened', notice}]);

    expect(
      await screen.findByText('That item is in a depot you have no access to.'),
    ).toBeOnTheScreen();
  });
});
