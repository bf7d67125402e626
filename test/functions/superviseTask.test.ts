import {
  closeConnections,
  createSignedInClient,
  expectErrorCode,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {buildTaskCommand} from './support/requests';
import {fetchTask, storeTask, updateTask} from './support/storedDocuments';

const CANCEL = {type: 'cancel'};
let supervisor;
let technician;

function sendCommand(command) {
  return supervisor.callFunction('superviseTask', command);
}

function sendAction(task, action, predecessorId = null) {
  return sendCommand(buildTaskCommand(supervisor, task, action, predecessorId));
}

beforeAll(async () => {
  supervisor = await createSignedInClient('supervisor');
  technician = await createSignedInClient('technician');
});
afterAll(closeConnections);

describe('superviseTask', () => {
  it('reopens a started task for its new assignee', async () => {
    const task = await storeTask({status: 'in_progress', assigneeId: 'user-2'});

    const outcome = await sendAction(task, {
      type: 'assign',
      assigneeId: technician.id,
    });

    expect(outcome).toEqual({status: 'applied'});
    expect(await fetchTask(task.id)).toMatchObject({
      status: 'open',
      assigneeId: technician.id,
    });
  });

  it('removes the assignee', async () => {
    const task = await storeTask({assigneeId: technician.id});

    await sendAction(task, {type: 'assign', assigneeId: null});

    expect((await fetchTask(task.id)).assigneeId).toBeNull();
  });

  it('cancels a task and advances updatedAt', async () => {
    const task = await storeTask({assigneeId: technician.id});

    await sendAction(task, CANCEL);

    const cancelledTask = await fetchTask(task.id);
    expect(cancelledTask).toMatchObject({
      status: 'cancelled',
      cancelledBy: supervisor.id,
    });
    expect(cancelledTask.updatedAt).toBeGreaterThan(task.updatedAt);
  });

  it('acknowledges a repeated command without writing again', async () => {
    const task = await storeTask();
    const command = buildTaskCommand(supervisor, task, CANCEL);
    await sendCommand(command);
    const expectedTask = await fetchTask(task.id);

    const outcome = await sendCommand(command);

    expect(outcome).toEqual({status: 'applied'});
    expect(await fetchTask(task.id)).toEqual(expectedTask);
  });

  it('returns the server task when another user changed it', async () => {
    const task = await storeTask();
    await updateTask(task.id, {
      status: 'in_progress',
      assigneeId: technician.id,
    });
    const serverTask = await fetchTask(task.id);

    expect(await sendAction(task, CANCEL)).toEqual({
      status: 'conflict',
      serverTask,
    });
  });

  it("reports no conflict with the command's own predecessor", async () => {
    const task = await storeTask();
    const predecessor = buildTaskCommand(supervisor, task, {
      type: 'assign',
      assigneeId: technician.id,
    });
    await sendCommand(predecessor);

    expect(await sendAction(task, CANCEL, predecessor.id)).toEqual({
      status: 'applied',
    });
  });

  it('refuses to cancel a completed task', async () => {
    const task = await storeTask({status: 'completed'});

    expect(await sendAction(task, CANCEL)).toEqual({
      status: 'refused',
      reason: 'denied',
    });
  });

  it('refuses a missing task', async () => {
    const task = {...(await storeTask()), id: 'missing'};

    expect(await sendAction(task, CANCEL)).toEqual({
      status: 'refused',
      reason: 'notFound',
    });
  });

  it.each([
    ['a consumer', null],
    ['a technician of another branch', 'technician'],
  ])('refuses to assign %s', async (_description, role) => {
    const assignee = await createSignedInClient(role, OTHER_BRANCH_ID);

    const outcome = await sendAction(await storeTask(), {
      type: 'assign',
      assigneeId: assignee.id,
    });

    expect(outcome).toEqual({status: 'refused', reason: 'invalid'});
  });

  it.each([
    {type: 'start'},
    {type: 'release', reason: 'no_access'},
    {type: 'assign'},
  ])('rejects action %j', async action => {
    await expectErrorCode(
      sendAction(await storeTask(), action),
      'invalid-argument',
    );
  });
});
