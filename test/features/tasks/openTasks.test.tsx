import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {HOUR_MS} from '../../../src/domain/time';
import {ORDER_RELEASE_DELAY_MS} from '../../../src/features/tasks/hooks/useFrozenOrder';
import * as taskCardModule from '../../../src/features/tasks/components/TaskCard';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {pressButton, pressControl, pressTab} from '../../support/renderApp';
import {selectOption} from '../../support/selectOption';
import {denyWrites, getPositionNorth} from '../../support/taskFixtures';
import {getTaskRowLabels, renderOpenTasks} from '../../support/taskScreens';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';

let depot, user;

beforeEach(async () => {
  depot = await createTestDepot();
  user = await depot.addUser();
});

/** The vehicle's code contains `distanceMeters`. */
async function addTaskAt(distanceMeters, overrides = {}) {
  const vehicle = await depot.addVehicle({
    code: `SC-${distanceMeters}`,
    position: getPositionNorth(distanceMeters),
  });
  return depot.addTask(vehicle, overrides);
}

const getListedCodes = () =>
  getTaskRowLabels().map(label => label.split(', ')[1]);
const expectListedCodes = expectedCodes =>
  waitFor(() => expect(getListedCodes()).toEqual(expectedCodes));

describe('Open Tasks', () => {
  it('lists open and started tasks with their details, nearest first', async () => {
    const colleague = await depot.addUser({displayName: 'Luis Herrera'});
    await addTaskAt(500, {status: 'in_progress', assigneeId: colleague.id});
    await addTaskAt(100, {
      priority: 'high',
      assigneeId: user.id,
      dueAt: Date.now() - 2 * HOUR_MS,
    });
    await addTaskAt(50, {status: 'completed'});
    await addTaskAt(60, {status: 'cancelled'});

    await renderOpenTasks(user);
    await screen.findByText('2 in River North · nearest first');

    expect(getTaskRowLabels()).toEqual([
      'Cleaning, SC-100, 80%, yours, 100\u00A0m, High, 2\u00A0h overdue',
      'Cleaning, SC-500, 80%, Luis Herrera, 500\u00A0m, In progress',
    ]);
  });

  it('field case 1: lists a vehicle at (0, 0) or without coordinates last, as "No position"', async () => {
    await depot.addTask(
      await depot.addVehicle({code: 'SC-1', position: {lat: 0, lng: 0}}),
      {priority: 'high'},
    );
    await depot.addTask(await depot.addVehicle({code: 'SC-2', position: null}));
    await addTaskAt(9000);

    await renderOpenTasks(user);

    await expectListedCodes(['SC-9000', 'SC-1', 'SC-2']);
    expect(screen.getAllByText('No position')).toHaveLength(2);
  });

  it('shows "No open tasks." for a depot without any', async () => {
    await renderOpenTasks(user);

    expect(await screen.findByText('No open tasks.')).toBeVisible();
  });

  it('orders by priority until the user allows location', async () => {
    await addTaskAt(100);
    await addTaskAt(500, {priority: 'high'});
    const device = createFakeDevice();
    const {permissions} = device.services;
    permissions.statuses.location.set('requestable');
    permissions.promptResponse.set('requestable');
    await renderOpenTasks(user, device);
    await expectListedCodes(['SC-500', 'SC-100']);
    expect(screen.queryByText(/\d\sm$|^Radar$/)).toBeNull();

    permissions.promptResponse.set('granted');
    await pressButton('Allow');

    await expectListedCodes(['SC-100', 'SC-500']);
  });

  it('lists a task again, with a message, when its completion is refused', async () => {
    await addTaskAt(100);
    const phone = await renderOpenTasks(user);
    phone.network.setFaultRule(denyWrites);
    await pressButton(/^Cleaning/);

    await pressButton('Complete');

    expect(await screen.findByText(/^SC-100: not saved/)).toBeVisible();
    await expectListedCodes(['SC-100']);
  });
});

describe('Open Tasks filters', () => {
  beforeEach(async () => {
    await addTaskAt(100);
    await addTaskAt(200, {category: 'repair'});
    await addTaskAt(300, {assigneeId: user.id});
  });

  const selectCategory = label => selectOption(/^Filter by category/, label);

  it('show one category', async () => {
    await renderOpenTasks(user);

    await selectCategory('Repair');

    await expectListedCodes(['SC-200']);
  });

  it('survive a restart', async () => {
    const phone = await renderOpenTasks(user);
    await pressControl('checkbox', 'Mine 1');
    await phone.flushStorage();

    await phone.restart();
    await pressTab(/^Tasks/);

    await expectListedCodes(['SC-300']);
  });

  it('can be cleared when nothing matches', async () => {
    await renderOpenTasks(user);
    await selectCategory('Inspection');
    await screen.findByText('Your filters hide 3 open tasks.');

    await pressButton('Show all tasks');

    await expectListedCodes(['SC-100', 'SC-200', 'SC-300']);
  });
});

describe('Open Tasks during a touch', () => {
  let phone, nearestTask;

  beforeEach(async () => {
    nearestTask = await addTaskAt(100);
    await addTaskAt(300);
    await addTaskAt(500);
    phone = await renderOpenTasks(user);
    await screen.findByText(/nearest first/);
    fireEvent(screen.getByText(/^SC-300/), 'touchStart');
    phone.device.services.location.setPosition(getPositionNorth(550));
    await screen.findByText('450 m');
  });

  it('keeps its order while the user moves', () => {
    expect(getListedCodes()).toEqual(['SC-100', 'SC-300', 'SC-500']);
  });

  it('removes a task that a colleague closes', async () => {
    await writeServerDocument(`tasks/${nearestTask.id}`, {status: 'completed'});

    await expectListedCodes(['SC-300', 'SC-500']);
  });

  it('reorders after the touch ends', async () => {
    fireEvent(screen.getByText(/^SC-300/), 'touchEnd');
    phone.device.services.clock.advanceTime(ORDER_RELEASE_DELAY_MS);

    await expectListedCodes(['SC-500', 'SC-300', 'SC-100']);
  });
});

describe('Open Tasks rendering', () => {
  let phone, task, renderSpy;

  beforeEach(async () => {
    renderSpy = jest.spyOn(taskCardModule, 'TaskCard');
    task = await addTaskAt(100);
    await addTaskAt(300);
    phone = await renderOpenTasks(user);
    await screen.findByText('300 m');
  });

  afterEach(() => renderSpy.mockRestore());

  const getRenderedTaskIds = () =>
    renderSpy.mock.calls.map(([props]) => props.task.id);

  function raisePriority() {
    const {tasksById, subscribedAt} = phone.getState().tasks;
    const tasks = Object.values({
      ...tasksById,
      [task.id]: {...task, priority: 'high'},
    });
    phone.dispatch(openTasksReceived({tasks, subscribedAt}));
  }

  it('renders only the row of a changed task', () => {
    renderSpy.mockClear();

    act(raisePriority);

    expect(getRenderedTaskIds()).toEqual([task.id]);
  });

  it('renders no row for a location fix within 20 m', () => {
    renderSpy.mockClear();

    act(() => phone.device.services.location.setPosition(getPositionNorth(15)));

    expect(getRenderedTaskIds()).toEqual([]);
  });

  it('renders no row while the tab is hidden', async () => {
    await pressTab(/^Settings/);
    renderSpy.mockClear();

    act(raisePriority);

    expect(getRenderedTaskIds()).toEqual([]);
  });
});
