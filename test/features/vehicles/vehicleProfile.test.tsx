import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FieldValue} from 'firebase-admin/firestore';
import {AccessibilityInfo} from 'react-native';
import {
  refreshDirectory,
  switchDepot,
} from '../../../src/store/directory/directory.thunks';
import {setVehicleStates} from '../../../src/store/fleet/fleet.thunks';
import {
  getAdmin,
  readServerDocument,
  readVehicleDocuments,
} from '../../support/admin';
import {
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {
  findVehicleStatus,
  openVehicleProfile,
  pressState,
} from '../../support/vehicleScreens';

let depot, vehicle, colleague, phone, announce;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({code: 'SC-1042', stateId: 'available'});
  colleague = await depot.addUser({displayName: 'Luis Herrera'});
  phone = await renderSignedInApp(await depot.addUser());
  await openVehicleProfile('SC-1042');
  announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();
});

/** Every toast is announced, so this includes toasts that were replaced or have expired. */
const getToastMessages = () => announce.mock.calls.flat();

describe('the vehicle profile', () => {
  it('lists the 24 states with the current one checked', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(24);
    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Available',
    );
  });

  it('counts open tasks and unrepaired damage on its tabs', async () => {
    await depot.addTask(vehicle, {status: 'completed'});
    await depot.addTask(vehicle);
    await depot.addDamageReport(vehicle);
    await depot.addDamageReport(vehicle);

    expect(await screen.findByHintText('1 open task')).toHaveAccessibleName(
      'Tasks',
    );
    expect(
      await screen.findByHintText('2 unrepaired damage reports'),
    ).toHaveAccessibleName('Damage');
  });

  it('returns to the map with one Back from another tab', async () => {
    await pressTab('Tasks');
    await screen.findByRole('button', {name: 'New task'});

    await pressButton('Back');

    expect(await screen.findByRole('tab', {name: 'Map'})).toBeSelected();
  });

  it('says that a depot opened offline has not loaded', async () => {
    const {depotId} = await createTestDepot({branchId: depot.branchId});
    await phone.dispatch(refreshDirectory());
    phone.disconnect();

    await phone.dispatch(switchDepot(depotId));

    expect(
      await screen.findByText('This depot is not on your phone yet'),
    ).toBeOnTheScreen();
  });

  it('explains that the vehicle has left the depot', async () => {
    const {branchId, depotId} = depot;

    await getAdmin().firestore.doc(`vehicles/${vehicle.id}`).delete();
    await writeServerDocument(`vehicleRemovals/${vehicle.id}`, {
      branchId,
      depotId,
      vehicleId: vehicle.id,
      removedAt: FieldValue.serverTimestamp(),
    });

    expect(
      await screen.findByText('Vehicle not in this depot'),
    ).toBeOnTheScreen();
  });
});

describe('a state change', () => {
  it('is written once and shows one toast after a double tap', async () => {
    const option = screen.getByRole('radio', {name: 'Needs cleaning'});

    fireEvent.press(option);
    fireEvent.press(option);
    await findVehicleStatus('Needs cleaning');
    await phone.waitForState(state => state.outbox.length === 0);

    expect(
      await readVehicleDocuments('stateChanges', vehicle.id),
    ).toMatchObject([{toStateId: 'needs_cleaning'}]);
    expect(getToastMessages()).toEqual(['SC-1042 set to Needs cleaning']);
  });

  it('is marked as waiting to sync until the phone reconnects', async () => {
    phone.disconnect();
    await pressState('In transit');
    await findVehicleStatus('Waiting to sync');

    phone.reconnect();

    await waitFor(() =>
      expect(screen.getByRole('status')).toHaveTextContent('In transit'),
    );
  });

  it('offers no Undo when it could not be saved', async () => {
    phone.device.isDiskFull.set(true);

    await pressState('In transit');
    await screen.findByText(/storage is full/);

    expect(screen.getByRole('radio', {name: 'Available'})).toBeChecked();
    expect(getToastMessages()).toHaveLength(1);
  });

  it('is not attributed to someone else when it reverts', async () => {
    const {branchId, depotId} = await createTestDepot();
    await writeServerDocument(`vehicles/${vehicle.id}`, {branchId, depotId});

    await pressState('In transit');
    await screen.findByText(/not saved/);

    expect(getToastMessages()).toEqual([
      'SC-1042 set to In transit',
      'SC-1042: not saved. The server refused the change.',
    ]);
  });

  it('by a colleague appears with a toast that names them and the state', async () => {
    const colleaguePhone = await startSignedInPhone(colleague);

    await colleaguePhone.dispatch(
      setVehicleStates([{vehicleId: vehicle.id, stateId: 'damaged'}]),
    );

    expect(
      await screen.findByText('Luis Herrera set SC-1042 to Damaged'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Damaged'})).toBeChecked();
  });
});

describe('Undo', () => {
  /** Stops the phone's clock and holds its 5 s timers. Returns a function that fires them. */
  function pauseToastTimers() {
    const {clock} = phone.getServices();
    const {startTimer} = clock;
    const callbacks = new Set();
    jest.spyOn(clock, 'getTimeMs').mockReturnValue(Date.now());
    jest.spyOn(clock, 'startTimer').mockImplementation((delayMs, callback) => {
      if (delayMs !== 5000) {
        return startTimer(delayMs, callback);
      }
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    });
    return () => [...callbacks].forEach(callback => callback());
  }

  it('restores the previous state on the screen and the server', async () => {
    pauseToastTimers();
    await pressState('Stolen');

    await pressButton('Undo');
    await screen.findByText('SC-1042 is back to Available');
    await phone.waitUntilSent();

    expect(screen.getByRole('radio', {name: 'Available'})).toBeChecked();
    expect(await readServerDocument(`vehicles/${vehicle.id}`)).toMatchObject({
      stateId: 'available',
    });
  });

  it('expires after 5 s and leaves the new state', async () => {
    const fireToastTimers = pauseToastTimers();
    await pressState('Stolen');
    await screen.findByRole('button', {name: 'Undo'});
    await phone.waitUntilSent();

    fireToastTimers();

    await waitFor(() => expect(screen.queryByText('Undo')).toBeNull());
    expect(screen.getByRole('radio', {name: 'Stolen'})).toBeChecked();
  });

  it('does not overwrite a colleague’s newer state', async () => {
    const colleaguePhone = await startSignedInPhone(colleague);
    pauseToastTimers();
    await pressState('In transit');
    await phone.waitUntilSent();
    colleaguePhone.device.services.clock.advanceTime(5000);
    await colleaguePhone.dispatch(
      setVehicleStates([{vehicleId: vehicle.id, stateId: 'damaged'}]),
    );
    await findVehicleStatus('Damaged');

    await pressButton('Undo');

    expect(
      await screen.findByText('Not undone: SC-1042 has a newer state.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Damaged'})).toBeChecked();
  });
});
