import {screen} from '@testing-library/react-native';
import {getAdmin} from '../../support/admin';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {createTestAccount, createTestDepot} from '../../support/testDepot';

async function submitCredentials({email, password}) {
  await enterText('Work email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

describe('sign-in screen', () => {
  it('ignores case and surrounding spaces in the email', async () => {
    const user = await (await createTestDepot()).addUser();
    await renderApp();

    await submitCredentials({...user, email: `  ${user.email.toUpperCase()} `});

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });

  it('refuses a consumer account', async () => {
    const consumer = await createTestAccount();
    await renderApp();

    await submitCredentials(consumer);

    expect(await screen.findByText('Operator account required.')).toBeVisible();
  });

  it('refuses an unknown account', async () => {
    await renderApp();

    await submitCredentials({
      email: 'nobody@operator.example',
      password: 'secret',
    });

    expect(await screen.findByText('Operator account required.')).toBeVisible();
  });

  it('reports a wrong password', async () => {
    const user = await (await createTestDepot()).addUser();
    await renderApp();

    await submitCredentials({...user, password: 'incorrect'});

    expect(await screen.findByText(/Wrong email or password/)).toBeVisible();
  });

  it('reports a disabled account', async () => {
    const user = await (await createTestDepot()).addUser();
    await getAdmin().auth.updateUser(user.id, {disabled: true});
    await renderApp();

    await submitCredentials(user);

    expect(await screen.findByText(/This account is disabled/)).toBeVisible();
  });

  it('reports a missing connection', async () => {
    const phone = await renderApp();
    phone.disconnect();

    await submitCredentials({
      email: 'sam@operator.example',
      password: 'secret',
    });

    expect(await screen.findByText(/Cannot reach the server/)).toBeVisible();
  });

  it.each([
    ['', 'secret', 'Enter your work email.'],
    ['sam@', 'secret', 'Enter a full address, like name@operator.example.'],
    ['sam@operator.example', '', 'Enter your password.'],
  ])(
    'validates email %p and password %p',
    async (email, password, expectedMessage) => {
      await renderApp();

      await submitCredentials({email, password});

      expect(await screen.findByText(expectedMessage)).toBeVisible();
    },
  );

  it('sends a password reset link to the typed email', async () => {
    const user = await (await createTestDepot()).addUser();
    await renderApp();
    await enterText('Work email', user.email);

    await pressButton('Forgot password?');
    await pressButton('Send reset link');

    expect(
      await screen.findByText(
        `If ${user.email} has an account, a reset link is on its way.`,
      ),
    ).toBeVisible();
  });
});

describe('branch picker', () => {
  async function signInWithTwoBranches() {
    const north = await createTestDepot({branchName: 'North'});
    const south = await createTestDepot({branchName: 'South'});
    const user = await north.addUser({
      branchIds: [north.branchId, south.branchId],
      defaultBranchId: south.branchId,
    });
    const phone = await renderApp();
    await submitCredentials(user);
    return {north, phone};
  }

  it('preselects the default branch', async () => {
    await signInWithTwoBranches();

    expect(await screen.findByRole('radio', {name: 'South'})).toBeChecked();
  });

  it('opens the depot of the chosen branch', async () => {
    const {north, phone} = await signInWithTwoBranches();

    await pressControl('radio', 'North');
    await pressButton('Continue');

    expect(
      await phone.waitForState(state => state.directory.activeDepotId),
    ).toBe(north.depotId);
  });
});
