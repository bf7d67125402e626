import {screen, waitFor} from '@testing-library/react-native';
import {getStreetRegion} from '../../../src/domain/mapRegion';
import {selectTaskDraftPhotos} from '../../../src/store/tasks/taskDrafts.slice';
import {getAdmin, readServerDocument} from '../../support/admin';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/renderApp';
import {getPositionNorth} from '../../support/taskFixtures';
import {renderOpenTasks} from '../../support/taskScreens';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {addSourcePhoto} from '../../support/testPhotos';

let depot, vehicle, task, phone;

beforeEach(async () => {
  depot = await createTestDepot();
});

async function renderDetail({
  role = 'technician',
  vehicleFields,
  ...taskFields
} = {}) {
  vehicle = await depot.addVehicle(vehicleFields);
  task = await depot.addTask(vehicle, taskFields);
  phone = await renderOpenTasks(await depot.addUser({role}));
  await openTask();
}

const openTask = () => pressButton(/^[\w ]+, SC-1042, /);
const addColleague = () => depot.addUser({displayName: 'Luis Herrera'});
const queryButton = name => screen.queryByRole('button', {name});

async function addCompletionPhoto() {
  await addSourcePhoto(phone.device);
  await pressButton('Gallery');
  return phone.waitForState(state => selectTaskDraftPhotos(state)[0]);
}

async function readSyncedTask() {
  await phone.waitUntilSent();
  return readServerDocument(`tasks/${task.id}`);
}

describe('task detail', () => {
  it('completes with a note and a photo that survived a restart', async () => {
    await renderDetail();
    await enterText('Completion note', 'Wiped the deck');
    const photo = await addCompletionPhoto();
    await phone.flushStorage();
    await phone.restart();
    await pressTab(/^Tasks/);
    await openTask();

    await pressButton('Complete');

    expect(await readSyncedTask()).toMatchObject({
      status: 'completed',
      completionNote: 'Wiped the deck',
      completionPhotoId: photo.id,
    });
    expect(await readServerDocument(`photos/${photo.id}`)).toMatchObject({
      ownerType: 'task',
      ownerId: task.id,
    });
  });

  it('releases a started task with a reason that the next person sees', async () => {
    await renderDetail();
    await pressButton('Start');

    await pressButton('Release');
    await pressButton(/^No access/);
    await pressButton(/^Cleaning, SC-1042, .*unassigned.*No access/);

    expect(
      await screen.findByText(/^Released: No access\sSam Rivera/),
    ).toBeVisible();
    expect(await readSyncedTask()).toMatchObject({
      status: 'open',
      assigneeId: null,
      release: {reason: 'no_access'},
    });
  });

  it('explains why a colleague’s task is read-only', async () => {
    await renderDetail({assigneeId: (await addColleague()).id});

    expect(await screen.findByText(/^Assigned to Luis Herrera/)).toBeVisible();
    expect(
      queryButton(/^(Start|Complete|Release|Reassign|Cancel task)$/),
    ).toBeNull();
  });

  it('lets a supervisor assign the task', async () => {
    const colleague = await addColleague();
    await renderDetail({role: 'supervisor'});

    await pressButton('Assign');
    await pressControl('radio', 'Luis Herrera');

    expect((await readSyncedTask()).assigneeId).toBe(colleague.id);
  });

  it('lets a supervisor cancel a colleague’s task', async () => {
    await renderDetail({
      role: 'supervisor',
      assigneeId: (await addColleague()).id,
    });

    await pressButton('Cancel task');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('No open tasks.')).toBeVisible();
    expect((await readSyncedTask()).status).toBe('cancelled');
  });

  it('shows the result when a colleague completes the task', async () => {
    await renderDetail();

    await writeServerDocument(`tasks/${task.id}`, {
      status: 'completed',
      completionNote: 'Already clean',
    });

    expect(await screen.findByText('Already clean')).toBeVisible();
    expect(queryButton('Complete')).toBeNull();
  });

  it('keeps a typed note readable when the task is cancelled', async () => {
    await renderDetail();
    await enterText('Completion note', 'Wiped the deck');

    await writeServerDocument(`tasks/${task.id}`, {status: 'cancelled'});

    expect(await screen.findByText('Your note, not sent')).toBeVisible();
    expect(screen.getByText('Wiped the deck')).toBeVisible();
  });

  it('keeps an added photo viewable when the task is cancelled', async () => {
    await renderDetail();
    await addCompletionPhoto();

    await writeServerDocument(`tasks/${task.id}`, {status: 'cancelled'});

    expect(await screen.findByText('Your photo, not sent')).toBeVisible();
    expect(queryButton('Open photo 1 of 1')).toBeVisible();
  });

  it('does not label a draft as unsent when the task was completed with it', async () => {
    await renderDetail();
    await enterText('Completion note', 'Wiped the deck ');

    await writeServerDocument(`tasks/${task.id}`, {
      status: 'completed',
      completionNote: 'Wiped the deck',
    });
    await screen.findByText('Completed by');

    expect(screen.queryByText('Your note, not sent')).toBeNull();
  });

  it('centres the map on the vehicle', async () => {
    await depot.addVehicle({code: 'SC-2000', position: getPositionNorth(3000)});
    await renderDetail();

    await pressButton('Show on map');

    await waitFor(() =>
      expect(screen.getByTestId('map-view').props.region).toEqual(
        getStreetRegion(vehicle.position),
      ),
    );
  });

  it('reports a task that was deleted', async () => {
    await renderDetail();

    await getAdmin().firestore.doc(`tasks/${task.id}`).delete();

    expect(await screen.findByText('Task not found')).toBeVisible();
  });

  it.each([
    ['battery_swap', 'scooter', ['Mark as started', 'Complete', 'Start swap']],
    ['battery_swap', 'car', ['Start', 'Complete']],
    ['inspection', 'moped', ['Mark as started', 'Start inspection']],
  ])('for %s on a %s offers %j', async (category, type, expectedLabels) => {
    await renderDetail({category, vehicleFields: {type}});

    const buttons = await screen.findAllByRole('button', {
      name: /^(Start|Mark|Complete)/,
    });

    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  });
});

describe('task detail after a conflict', () => {
  beforeEach(async () => {
    await renderDetail();
    phone.disconnect();
    await pressButton('Start');
    await screen.findByText('Waiting to sync');
    await writeServerDocument(`tasks/${task.id}`, {priority: 'high'});
    phone.reconnect();
    await screen.findByText('Changed by someone else');
  });

  it('disables Complete until the conflict is resolved', () => {
    expect(queryButton('Complete')).toBeDisabled();
  });

  it('reapplies the change', async () => {
    await pressButton('Reapply');

    expect(await readSyncedTask()).toMatchObject({
      status: 'in_progress',
      priority: 'high',
    });
  });

  it('discards the change', async () => {
    await pressButton('Discard');

    await waitFor(() => expect(queryButton('Reapply')).toBeNull());
    expect((await readSyncedTask()).status).toBe('open');
  });
});

describe('the toast of a completed task', () => {
  it('sets the matching next state with one tap', async () => {
    await renderDetail({vehicleFields: {stateId: 'needs_cleaning'}});
    await pressButton('Complete');

    await pressButton('Set Available');

    await phone.waitUntilSent();
    expect((await readServerDocument(`vehicles/${vehicle.id}`)).stateId).toBe(
      'available',
    );
  });

  it('says why Available is withheld', async () => {
    await renderDetail({vehicleFields: {stateId: 'needs_cleaning'}});
    const report = await depot.addDamageReport(vehicle);
    await phone.waitForState(state => state.damage.reportsById[report.id]);

    await pressButton('Complete');

    expect(
      await screen.findByText(
        'Cleaning completed. Not set to Available: a damage report awaits review.',
      ),
    ).toBeVisible();
    expect(queryButton('Set Available')).toBeNull();
  });
});
