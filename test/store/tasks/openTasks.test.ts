import {randomUUID} from 'node:crypto';
import {
  buildTaskInput,
  DEFAULT_TASK_FORM_VALUES,
} from '../../../src/domain/taskSchema';
import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {discardOutboxItem} from '../../../src/store/outbox/outbox.thunks';
import {createTasks, updateTask} from '../../../src/store/tasks/tasks.thunks';
import {readServerDocument} from '../../support/admin';
import {
  COMPLETE_ACTION,
  denyWrites,
  getOpenTaskIds,
} from '../../support/taskFixtures';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let vehicle, task, phone;

beforeEach(async () => {
  const depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  task = await depot.addTask(vehicle);
  phone = await startSignedInPhone(await depot.addUser({role: 'supervisor'}));
});

/** Returns an array that receives each change in whether `taskId` is listed. */
function recordListing(taskId = task.id) {
  const history = [getOpenTaskIds(phone).includes(taskId)];
  phone.getStore().subscribe(() => {
    const isListed = getOpenTaskIds(phone).includes(taskId);
    if (isListed !== history.at(-1)) {
      history.push(isListed);
    }
  });
  return history;
}

const completeTask = (taskId = task.id) =>
  phone.dispatch(updateTask(taskId, COMPLETE_ACTION));
const closeOnServer = () =>
  writeServerDocument(`tasks/${task.id}`, {status: 'completed'});
const waitForEmptyOutbox = () =>
  phone.waitForState(state => state.outbox.length === 0);
const waitForDelivery = status =>
  phone.waitForState(state =>
    state.outbox.find(({delivery}) => delivery.status === status),
  );
const blockListeners = () =>
  phone.network.setFaultRule(url => url.includes('/Listen/') && 'drop');

describe('a closed task never returns to the open tasks', () => {
  it.each([COMPLETE_ACTION, {type: 'cancel'}])(
    'after action $type is made offline and synced',
    async action => {
      const history = recordListing();
      phone.disconnect();

      await phone.dispatch(updateTask(task.id, action));
      phone.reconnect();
      await waitForEmptyOutbox();

      expect(history).toEqual([true, false]);
    },
  );

  it('after a restart with the completion still queued', async () => {
    await phone.flushStorage();
    phone.disconnect();
    await completeTask();

    await phone.restart();
    await phone.waitForState(state => state.tasks.tasksById[task.id]);
    const history = recordListing();
    phone.reconnect();
    await waitForEmptyOutbox();

    expect(history).toEqual([false]);
  });

  it('between the acknowledgement and the snapshot', async () => {
    const history = recordListing();
    blockListeners();
    phone.network.stallConnections();

    await completeTask();
    await waitForDelivery('acknowledged');

    expect(phone.getState().tasks.tasksById[task.id].status).toBe('open');
    expect(history).toEqual([true, false]);
  });

  it('when a colleague closed it while the phone was offline', async () => {
    const history = recordListing();
    phone.disconnect();
    await closeOnServer();

    phone.reconnect();
    await phone.waitForState(state => !state.tasks.tasksById[task.id]);

    expect(history).toEqual([true, false]);
  });

  it('when its completion conflicts with a colleague’s before the snapshot arrives', async () => {
    const history = recordListing();
    phone.disconnect();
    await completeTask();
    await closeOnServer();

    phone.reconnect();
    blockListeners();
    const {command} = await waitForDelivery('conflict');
    await phone.dispatch(discardOutboxItem(command.id));

    expect(history).toEqual([true, false]);
  });

  it('when it was both created and completed offline', async () => {
    const taskId = randomUUID();
    const input = buildTaskInput(
      {...DEFAULT_TASK_FORM_VALUES, category: 'repair'},
      0,
    );
    const history = recordListing(taskId);
    phone.disconnect();
    await phone.dispatch(createTasks([{taskId, vehicleId: vehicle.id, input}]));
    await completeTask(taskId);

    phone.reconnect();
    await waitForEmptyOutbox();

    expect(history).toEqual([false, true, false]);
    expect((await readServerDocument(`tasks/${taskId}`)).status).toBe(
      'completed',
    );
  });
});

describe('a refused completion', () => {
  it('lists the task again and raises an alert', async () => {
    const history = recordListing();
    phone.network.setFaultRule(denyWrites);

    await completeTask();
    await waitForEmptyOutbox();

    expect(history).toEqual([true, false, true]);
    expect(selectAlerts(phone.getState())).toMatchObject([{cause: 'denied'}]);
  });
});
