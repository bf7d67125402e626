import {screen} from '@testing-library/react-native';
import {readServerDocument} from '../support/admin';
import {startReview} from '../support/damageScreens';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';
import {createTestDepot} from '../support/testDepot';

it('check 6: a report without a severity is approved only after one is chosen', async () => {
  const depot = await createTestDepot();
  const report = await depot.addDamageReport(await depot.addVehicle(), {
    severity: null,
  });
  const supervisor = await depot.addUser({role: 'supervisor'});
  const phone = await renderSignedInApp(supervisor);
  await startReview();

  await pressButton('Approve');

  expect(await screen.findByText('How severe is it?')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Choose a severity'}),
  ).toBeDisabled();
  expect(phone.getState().outbox).toEqual([]);

  await pressControl('radio', 'Severe');
  await pressButton('Approve as severe');
  await screen.findByText('All reports reviewed');
  await phone.waitUntilSent();

  expect(await readServerDocument(`damageReports/${report.id}`)).toMatchObject({
    status: 'approved',
    severity: 'severe',
    reviewerId: supervisor.id,
  });
});
