import {reapplyOutboxItem} from '../../../src/store/outbox/outbox.thunks';
import {selectTask} from '../../../src/store/tasks/tasks.selectors';
import {updateTask} from '../../../src/store/tasks/tasks.thunks';
import {readServerDocument} from '../../support/admin';
import {COMPLETE_ACTION} from '../../support/taskFixtures';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let depot, task, user, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  task = await depot.addTask(await depot.addVehicle());
  user = await depot.addUser();
  phone = await startSignedInPhone(user);
});

const readServerTask = () => readServerDocument(`tasks/${task.id}`);
const findConflict = state =>
  state.outbox.find(({delivery}) => delivery.status === 'conflict');

describe('task updates', () => {
  it('applies Start and then Complete, both queued offline', async () => {
    phone.disconnect();
    await phone.dispatch(updateTask(task.id, {type: 'start'}));
    await phone.dispatch(updateTask(task.id, COMPLETE_ACTION));

    phone.reconnect();
    await phone.waitUntilSent();

    expect(await readServerTask()).toMatchObject({
      status: 'completed',
      assigneeId: user.id,
    });
  });

  it('gives the task to one of two simultaneous Starts and a conflict to the other', async () => {
    const phones = [phone, await startSignedInPhone(await depot.addUser())];

    await Promise.all(
      phones.map(({dispatch}) =>
        dispatch(updateTask(task.id, {type: 'start'})),
      ),
    );
    const losingPhone = await waitUntil(() =>
      phones.find(({getState}) => findConflict(getState())),
    );

    const winningPhone = phones.find(candidate => candidate !== losingPhone);
    expect(await readServerTask()).toMatchObject({
      status: 'in_progress',
      assigneeId: winningPhone.getState().session.operator.id,
    });
  });

  it('sends a queued Complete once its conflicting Start is reapplied', async () => {
    phone.disconnect();
    await phone.dispatch(updateTask(task.id, {type: 'start'}));
    await phone.dispatch(updateTask(task.id, COMPLETE_ACTION));
    await writeServerDocument(`tasks/${task.id}`, {priority: 'high'});
    phone.reconnect();
    const {command} = await phone.waitForState(findConflict);

    phone.dispatch(reapplyOutboxItem(command.id));
    await phone.waitUntilSent();

    expect(await readServerTask()).toMatchObject({
      status: 'completed',
      priority: 'high',
    });
  });

  it('queues one command for two immediate completions', async () => {
    phone.disconnect();

    const results = await Promise.all([
      phone.dispatch(updateTask(task.id, COMPLETE_ACTION)),
      phone.dispatch(updateTask(task.id, COMPLETE_ACTION)),
    ]);

    expect(results).toEqual([true, false]);
    expect(phone.getState().outbox).toHaveLength(1);
  });

  it('does not let a technician cancel', async () => {
    const isSaved = await phone.dispatch(updateTask(task.id, {type: 'cancel'}));

    expect(isSaved).toBe(false);
    expect(selectTask(phone.getState(), task.id).status).toBe('open');
  });
});
