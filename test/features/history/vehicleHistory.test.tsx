import {screen, waitFor} from '@testing-library/react-native';
import {getCommandTarget} from '../../../src/domain/command';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import {setVehicleStates} from '../../../src/store/fleet/fleet.thunks';
import {enqueueCommands} from '../../../src/store/outbox/outbox.thunks';
import {selectTask} from '../../../src/store/tasks/tasks.selectors';
import {BASE_TIME_MS} from '../../support/builders';
import {addLockEvent, addStateChange} from '../../support/historyEvents';
import {UNAVAILABLE} from '../../support/networkProxy';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {openVehicleProfile} from '../../support/vehicleScreens';

const TITLE_PATTERN =
  /^(Set to |New task: |Completed: |Cancelled: |Damage report|Locked|Unlock)/;

let depot, vehicle, user, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  user = await depot.addUser({displayName: 'Sam Rivera'});
  phone = await renderSignedInApp(user);
  await openVehicleProfile(vehicle.code);
});

const getTime = (minuteCount: number) => BASE_TIME_MS + minuteCount * MINUTE_MS;
const getTitles = () =>
  screen.queryAllByText(TITLE_PATTERN).map(({props}) => props.children);
const setState = stateId =>
  phone.dispatch(setVehicleStates([{vehicleId: vehicle.id, stateId}]));

describe('the history', () => {
  it('lists every kind of entry, newest first', async () => {
    await addStateChange(vehicle, {toStateId: 'damaged', at: getTime(3)});
    await addLockEvent(vehicle, {
      action: 'unlock',
      result: 'failed',
      at: getTime(5),
    });
    await depot.addTask(vehicle, {
      category: 'repair',
      status: 'completed',
      createdAt: getTime(2),
      completedAt: getTime(6),
    });
    await depot.addDamageReport(vehicle, {
      status: 'approved',
      severity: 'minor',
      createdAt: getTime(1),
      reviewedAt: getTime(4),
    });

    await pressButton('History');
    await screen.findByText('Damage reported');

    expect(getTitles()).toEqual([
      'Completed: Repair',
      'Unlock failed',
      'Damage report approved',
      'Set to Damaged',
      'New task: Repair',
      'Damage reported',
    ]);
  });

  it('shows the author, day and time of an entry', async () => {
    const at = new Date(2025, 2, 4, 8, 52).getTime();
    await addStateChange(vehicle, {
      userId: user.id,
      fromStateId: 'charging',
      at,
    });

    await pressButton('History');

    expect(
      await screen.findByText('Sam Rivera · was Charging'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: '4 Mar 2025'})).toBeOnTheScreen();
    expect(screen.getByText('08:52')).toBeOnTheScreen();
  });

  it('attributes a network lock event to the platform', async () => {
    await addLockEvent(vehicle, {channel: 'network', userId: null});

    await pressButton('History');

    expect(
      await screen.findByText('Fleet platform · over the network'),
    ).toBeOnTheScreen();
  });

  it('opens the task of an entry', async () => {
    await depot.addTask(vehicle, {category: 'cleaning'});
    await pressButton('History');

    await pressButton(/New task: Cleaning/);

    expect(
      await screen.findByRole('button', {name: 'Start'}),
    ).toBeOnTheScreen();
  });

  it('opens a completed task offline', async () => {
    await depot.addTask(vehicle, {
      category: 'cleaning',
      status: 'completed',
      completedAt: getTime(1),
      completionNote: 'Deck washed',
    });
    await pressButton('History');
    await screen.findByText('Completed: Cleaning');
    phone.disconnect();

    await pressButton(/Completed: Cleaning/);
    await screen.findByRole('heading', {name: 'Cleaning'});

    expect(screen.getByText('Deck washed')).toBeOnTheScreen();
  });

  it('opens the damage report of an entry', async () => {
    await depot.addDamageReport(vehicle, {notes: 'Cracked deck'});
    await pressButton('History');

    await pressButton(/Damage reported/);
    await waitFor(() =>
      expect(screen.queryByRole('heading', {name: 'History'})).toBeNull(),
    );

    expect(await screen.findByText('Cracked deck')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await pressButton('History');

    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  });

  it('loads without a tap when the phone reconnects', async () => {
    await addLockEvent(vehicle, {action: 'lock'});
    phone.disconnect();
    await pressButton('History');
    await screen.findByText('History needs a connection');

    phone.reconnect();

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    await addLockEvent(vehicle, {action: 'lock'});
    phone.network.setFaultRule(url => url.includes(':runQuery') && UNAVAILABLE);
    await pressButton('History');
    await screen.findByText('History did not load');
    phone.network.setFaultRule(null);

    await pressButton('Retry');

    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });
});

describe('an unsent command', () => {
  it('is listed as waiting to sync', async () => {
    const {id: taskId, category} = await depot.addTask(vehicle, {
      category: 'cleaning',
    });
    const {updatedAt} = await phone.waitForState(state =>
      selectTask(state, taskId),
    );
    const target = getCommandTarget(vehicle);
    const action = {type: 'complete', note: '', photo: null, inspection: null};
    phone.disconnect();
    await phone.dispatch(
      enqueueCommands([
        {kind: 'lockEvent', target, payload: {action: 'unlock', result: 'ok'}},
        {
          kind: 'taskUpdate',
          target,
          payload: {
            taskId,
            category,
            action,
            baseUpdatedAt: updatedAt,
            predecessorId: null,
          },
        },
      ]),
    );
    await setState('in_transit');

    await pressButton('History');
    await screen.findByText('Unlocked');

    expect(getTitles()).toEqual([
      'Set to In transit',
      'Completed: Cleaning',
      'Unlocked',
    ]);
    expect(screen.getAllByText('Waiting to sync')).toHaveLength(3);
  });

  describe('that is sent after the history has loaded', () => {
    beforeEach(async () => {
      await addLockEvent(vehicle, {action: 'lock', at: Date.now() - HOUR_MS});
      phone.network.setFaultRule(url => url.includes(':commit') && UNAVAILABLE);
      await setState('in_transit');
      await pressButton('History');
      await screen.findByText('Locked');
      await screen.findByText('Waiting to sync');
    });

    async function sendOutbox() {
      phone.disconnect();
      phone.reconnect();
      await phone.waitForState(state => state.outbox.length === 0);
      await waitFor(() =>
        expect(screen.queryByText('Waiting to sync')).toBeNull(),
      );
    }

    it('stays in the timeline when accepted', async () => {
      await sendOutbox();

      expect(getTitles()).toEqual(['Set to In transit', 'Locked']);
    });

    it('leaves the timeline when refused', async () => {
      const {branchId, depotId} = await createTestDepot();
      await writeServerDocument(`vehicles/${vehicle.id}`, {branchId, depotId});

      await sendOutbox();

      expect(getTitles()).toEqual(['Locked']);
    });
  });
});
