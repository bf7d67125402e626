import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {taskFiltersChanged} from '../../../src/store/tasks/taskFilters.slice';
import {updateTask} from '../../../src/store/tasks/tasks.thunks';
import {
  addTaskAt,
  buildPosition,
  renderRadar,
} from '../../support/radarScenario';
import {pressButton} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

/** A cleaning task is 100 m east of the user, and a repair 110 m west. */
async function renderTwoTargets() {
  const depot = await createTestDepot();
  const nearest = await addTaskAt(depot, {eastMeters: 100});
  await addTaskAt(depot, {
    code: 'SC-2000',
    eastMeters: -110,
    category: 'repair',
  });
  const phone = await renderRadar(await depot.addUser());
  await screen.findByText('100 m');
  return {
    ...nearest,
    phone,
    moveUser: eastMeters =>
      phone.device.services.location.setPosition(buildPosition({eastMeters})),
  };
}

describe('radar target', () => {
  it('stays within 20 m of movement, while its distance follows each fix', async () => {
    const {moveUser} = await renderTwoTargets();

    moveUser(-19);

    expect(await screen.findByText('120 m')).toBeVisible();
    expect(screen.getByText('Cleaning')).toBeVisible();
  });

  it('becomes the nearest task after more than 20 m of movement', async () => {
    const {moveUser} = await renderTwoTargets();

    moveUser(-21);

    expect(await screen.findByText('89 m')).toBeVisible();
    expect(screen.getByText('Repair')).toBeVisible();
  });

  it('stays on the task chosen with Next when the order changes', async () => {
    const {moveUser} = await renderTwoTargets();
    await pressButton('Next');

    moveUser(-50);

    expect(await screen.findByText('60 m')).toBeVisible();
    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  it('returns to the nearest task after the last', async () => {
    await renderTwoTargets();
    await pressButton('Next');
    await screen.findByText('2 of 2');

    await pressButton('Next');

    expect(await screen.findByText('Cleaning')).toBeVisible();
  });

  it('is the next task on return from a vehicle whose task was completed offline', async () => {
    const {phone, task} = await renderTwoTargets();
    phone.disconnect();
    await pressButton('Go');
    await screen.findByRole('heading', {name: 'SC-1042'});

    await phone.dispatch(
      updateTask(task.id, {
        type: 'complete',
        note: '',
        photo: null,
        inspection: null,
      }),
    );
    await pressButton('Back');

    expect(await screen.findByText('1 of 1')).toBeVisible();
    expect(screen.getByText('Repair')).toBeVisible();
  });

  it('follows the list’s filter until its chip is pressed', async () => {
    const {phone} = await renderTwoTargets();
    phone.dispatch(taskFiltersChanged({category: 'repair'}));
    await screen.findByText('110 m');

    await pressButton('Remove filter: Repair');

    expect(await screen.findByText('100 m')).toBeVisible();
  });
});

describe('radar direction', () => {
  it('follows the compass', async () => {
    const {phone} = await renderTwoTargets();
    await screen.findByText('To your right · GPS ±6 m');

    phone.device.headingDegrees.set(90);

    expect(await screen.findByText(/^Straight ahead/)).toBeVisible();
  });

  it('is north-up without a compass, and says so', async () => {
    const {phone} = await renderTwoTargets();
    await screen.findByText(/^To your right/);

    phone.device.headingDegrees.set(null);

    expect(await screen.findByText('No compass: north is up')).toBeVisible();
    expect(screen.getByText(/^To the east/)).toBeVisible();
  });

  it('is spoken with the task and its distance', async () => {
    await renderTwoTargets();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Next');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Repair, SC-2000. 110\u00A0m. To your left',
      ),
    );
  });
});

describe('radar arrival', () => {
  it('is shown with a haptic', async () => {
    const {phone, moveUser} = await renderTwoTargets();

    moveUser(92);

    expect(await screen.findByText('You’re here')).toBeVisible();
    await waitFor(() =>
      expect(phone.device.playedHaptics).toEqual(['success']),
    );
  });

  it('offers to ring the vehicle', async () => {
    const {phone, vehicle, moveUser} = await renderTwoTargets();
    expect(screen.queryByRole('button', {name: 'Ring'})).toBeNull();

    moveUser(92);
    await pressButton('Ring');

    await screen.findByText('SC-1042 is ringing');
    expect(
      phone.device.services.bluetooth.getLock(vehicle.bleId).executedActions,
    ).toEqual(['ring']);
  });
});
