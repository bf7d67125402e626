import {screen} from '@testing-library/react-native';
import {submitDamageDraft} from '../../../src/store/damage/damage.thunks';
import {selectTask} from '../../../src/store/tasks/tasks.selectors';
import {completeTask} from '../../../src/store/tasks/taskCompletion.thunks';
import {readVehicleDocuments} from '../../support/admin';
import {BASE_TIME_MS} from '../../support/builders';
import {saveDamageDraft} from '../../support/damageDrafts';
import {openDamageTab, pressText} from '../../support/damageScreens';
import {pressButton, renderSignedInApp} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

const APPROVED = {status: 'approved', severity: 'moderate'};

let depot, vehicle, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({code: 'SC-1042'});
  phone = await renderSignedInApp(await depot.addUser());
});

async function addRepairTask() {
  const report = await depot.addDamageReport(vehicle, APPROVED);
  const task = await depot.addTask(vehicle, {
    category: 'repair',
    damageReportId: report.id,
  });
  await phone.waitForState(state => selectTask(state, task.id));
  return task;
}

describe('the Damage tab', () => {
  it('says that a vehicle has no damage', async () => {
    await openDamageTab('SC-1042');

    expect(screen.getByText('No unrepaired damage')).toBeOnTheScreen();
  });

  it('shows a queued report with its local photos', async () => {
    phone.disconnect();
    await phone.dispatch(
      submitDamageDraft(await saveDamageDraft(phone, vehicle)),
    );
    await openDamageTab('SC-1042');

    await pressText('Waiting to sync');

    expect(
      await screen.findByRole('button', {name: 'Open photo 1 of 2'}),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Photos sent: 0 of 2/)).toBeOnTheScreen();
  });

  it('shows a rejected report with its reviewer and reason', async () => {
    await depot.addDamageReport(vehicle, {
      status: 'rejected',
      isResolved: true,
      rejectReason: 'Only dirt',
      reviewerId: phone.getState().session.operator.id,
      reviewedAt: BASE_TIME_MS,
    });
    await openDamageTab('SC-1042');

    await pressText('Only dirt');

    expect(await screen.findByText('Rejected by Sam Rivera')).toBeOnTheScreen();
  });

  it('shows the damage as repaired when a colleague completes its task', async () => {
    const task = await addRepairTask();
    const colleaguePhone = await startSignedInPhone(await depot.addUser());
    await openDamageTab('SC-1042');
    await screen.findByText('Approved');

    await colleaguePhone.dispatch(completeTask(task.id));

    expect(await screen.findByText('Repaired')).toBeOnTheScreen();
    expect(screen.getByText('No unrepaired damage')).toBeOnTheScreen();
  });

  it('shows the user’s own repair at once while offline', async () => {
    const task = await addRepairTask();
    await openDamageTab('SC-1042');
    await screen.findByText('Approved');
    phone.disconnect();

    await phone.dispatch(completeTask(task.id));

    expect(await screen.findByText('Repaired')).toBeOnTheScreen();
  });
});

describe('an approved report', () => {
  it('creates a linked repair task', async () => {
    const report = await depot.addDamageReport(vehicle, APPROVED);
    await openDamageTab('SC-1042');

    await pressButton('Deck, damage reported');
    await pressButton('Create repair task');
    await pressButton('Create task');

    expect(
      await waitUntil(
        async () => (await readVehicleDocuments('tasks', vehicle.id))[0],
      ),
    ).toMatchObject({category: 'repair', damageReportId: report.id});
  });

  it('links to its open repair task instead of offering another', async () => {
    await addRepairTask();
    await openDamageTab('SC-1042');

    await pressButton('Deck, damage reported');

    expect(
      await screen.findByRole('button', {name: 'Repair task, Open'}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Create repair task')).not.toBeOnTheScreen();
  });
});
