import {screen} from '@testing-library/react-native';
import {reviewDamageReport} from '../../../src/store/damage/damage.thunks';
import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {startReview} from '../../support/damageScreens';
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let depot, vehicle, criticalReport, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({code: 'SC-1042'});
  await depot.addDamageReport(vehicle, {area: 'deck', severity: 'minor'});
  criticalReport = await depot.addDamageReport(vehicle, {
    area: 'stem',
    severity: 'critical',
  });
  phone = await renderSignedInApp(await depot.addUser({role: 'supervisor'}));
  await startReview();
  await screen.findByRole('button', {name: 'Approve', disabled: false});
});

const readCriticalReport = () =>
  readServerDocument(`damageReports/${criticalReport.id}`);

async function waitUntilReviewed() {
  await screen.findByText('SC-1042 · Deck');
  await phone.waitUntilSent();
}

async function rejectOnAnotherPhone() {
  const otherPhone = await startSignedInPhone(
    await depot.addUser({role: 'supervisor'}),
  );
  await otherPhone.dispatch(
    reviewDamageReport(criticalReport.id, {
      type: 'reject',
      reason: 'Duplicate',
    }),
  );
  await otherPhone.waitUntilSent();
}

describe('a review', () => {
  it('approves the worst report with a repair task, and opens the next', async () => {
    await pressButton('Approve');
    await waitUntilReviewed();

    expect(screen.getByText('1 of 1 waiting')).toBeOnTheScreen();
    expect(await readVehicleDocuments('tasks', vehicle.id)).toMatchObject([
      {category: 'repair', damageReportId: criticalReport.id},
    ]);
  });

  it('approves with a corrected severity and without a repair task', async () => {
    await pressControl('radio', 'Moderate');
    await pressControl('switch', 'Create repair task');
    await pressButton('Approve');
    await waitUntilReviewed();

    expect(await readCriticalReport()).toMatchObject({
      status: 'approved',
      severity: 'moderate',
      repairTaskId: null,
    });
  });

  it('disables the next report’s buttons for the second tap of a double tap', async () => {
    jest
      .spyOn(phone.device.services.clock, 'startTimer')
      .mockReturnValue(() => {});

    await pressButton('Approve');
    await screen.findByText('SC-1042 · Deck');

    expect(screen.getByRole('button', {name: 'Approve'})).toBeDisabled();
  });

  it('refuses a blank rejection reason', async () => {
    await pressButton('Reject');
    await enterText('Reason', '   ');
    await pressButton('Reject report');

    expect(
      await screen.findByText('Choose or type a reason.'),
    ).toBeOnTheScreen();
    expect(phone.getState().outbox).toEqual([]);
  });

  it('adds a quick reason to the typed text', async () => {
    await pressButton('Reject');
    await enterText('Reason', 'Checked on site.');
    await pressControl('checkbox', 'Normal wear');
    await pressButton('Reject report');
    await waitUntilReviewed();

    expect(await readCriticalReport()).toMatchObject({
      status: 'rejected',
      rejectReason: 'Checked on site. Normal wear.',
    });
  });

  it('shows a decision that another supervisor makes meanwhile', async () => {
    await rejectOnAnotherPhone();

    expect(
      await screen.findByText(/has already reviewed this report/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
    expect(screen.getByText('Next report')).toBeOnTheScreen();
  });

  it('tells the supervisor whose simultaneous decision arrived second', async () => {
    phone.disconnect();
    await pressButton('Approve');
    await rejectOnAnotherPhone();

    phone.reconnect();

    expect(
      await screen.findByRole('alert', {
        name: /Another supervisor already reviewed it/,
      }),
    ).toBeOnTheScreen();
    expect(await readCriticalReport()).toMatchObject({status: 'rejected'});
    expect(await readVehicleDocuments('tasks', vehicle.id)).toEqual([]);
  });
});
