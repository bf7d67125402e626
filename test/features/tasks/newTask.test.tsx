import {fireEvent, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../../src/domain/time';
import {readVehicleDocuments} from '../../support/admin';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/renderApp';
import {selectOption} from '../../support/selectOption';
import {openVehicleTasksTab, renderOpenTasks} from '../../support/taskScreens';
import {createTestDepot} from '../../support/testDepot';

let depot, vehicle;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  await depot.addTask(vehicle, {category: 'cleaning'});
});

async function openForm() {
  await openVehicleTasksTab();
  await pressButton('New task');
}

async function renderForm(role = 'technician') {
  const phone = await renderOpenTasks(await depot.addUser({role}));
  await openForm();
  return phone;
}

async function pickDueTime(timeMs) {
  await pressControl('checkbox', 'Pick a time');
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', timeMs);
}

async function readCreatedTasks(phone) {
  await screen.findByText('Task created for SC-1042.');
  await phone.waitUntilSent();
  const tasks = await readVehicleDocuments('tasks', vehicle.id);
  return tasks.filter(task => task.category !== 'cleaning');
}

describe('New task', () => {
  it('saves every field and returns to the profile', async () => {
    const colleague = await depot.addUser({displayName: 'Luis Herrera'});
    const dueAt = Date.now() + DAY_MS;
    const phone = await renderForm('supervisor');
    await pressControl('radio', 'Repair');
    await pressControl('radio', 'High');
    await pickDueTime(dueAt);
    await selectOption(/^Assignee/, 'Luis Herrera');
    await enterText('Note', '  Loose stem ');

    await pressButton('Create task');

    const [task] = await readCreatedTasks(phone);
    expect({...task, dueAt: task.dueAt.toMillis()}).toMatchObject({
      category: 'repair',
      priority: 'high',
      assigneeId: colleague.id,
      note: 'Loose stem',
      dueAt,
    });
    expect(
      screen.getByRole('button', {name: /^Repair, .*Luis Herrera/}),
    ).toBeVisible();
  });

  it('creates one task for a double tap', async () => {
    const phone = await renderForm();
    await pressControl('radio', 'Repair');
    const submitButton = screen.getByRole('button', {name: 'Create task'});

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    expect(await readCreatedTasks(phone)).toHaveLength(1);
  });

  it('offers a technician no assignee', async () => {
    await renderForm();

    await screen.findByLabelText('Note');

    expect(screen.queryByText('Assignee')).toBeNull();
  });

  it('names each invalid field and saves nothing', async () => {
    const phone = await renderForm();
    await pickDueTime(Date.now() - DAY_MS);
    await enterText('Note', 'x'.repeat(1002));

    await pressButton('Create task');

    expect(await screen.findByText('Choose a category.')).toBeVisible();
    expect(screen.getByText(/That time has passed/)).toBeVisible();
    expect(screen.getByText('Too long. Remove 2 characters.')).toBeVisible();
    expect(phone.getState().outbox).toEqual([]);
  });

  it('warns about an open task of the same category', async () => {
    await renderForm();

    await pressControl('radio', 'Cleaning');

    expect(
      await screen.findByText('SC-1042 already has an open task: Cleaning.'),
    ).toBeVisible();
  });

  it('restores typed text after leaving and restarting', async () => {
    const phone = await renderForm();
    await pressControl('radio', 'Repair');
    await enterText('Note', 'Loose stem');
    await pressButton('Close');
    await phone.flushStorage();

    await phone.restart();
    await pressTab(/^Tasks/);
    await openForm();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
      'Loose stem',
    );
    expect(screen.getByRole('radio', {name: 'Repair'})).toBeChecked();
  });

  it('starts empty after its draft was submitted', async () => {
    await renderForm();
    await pressControl('radio', 'Repair');
    await enterText('Note', 'Loose stem');
    await pressButton('Create task');

    await pressButton('New task');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
  });
});
