import {screen} from '@testing-library/react-native';
import {refreshSession} from '../../../src/store/session/session.thunks';
import {DARK_COLORS} from '../../../src/theme';
import {getAdmin} from '../../support/admin';
import {enqueueStateChange} from '../../support/phoneActions';
import {
  pressButton,
  pressControl,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

let user, vehicle, phone;

beforeEach(async () => {
  const depot = await createTestDepot({name: 'Airport'});
  await createTestDepot({name: 'Beach', branchId: depot.branchId});
  vehicle = await depot.addVehicle();
  user = await depot.addUser();
  phone = await renderSignedInApp(user);
  await pressTab('Settings');
});

describe('Settings', () => {
  it('switches the depot', async () => {
    await pressButton(/^Branch and depot/);

    await pressControl('radio', 'Beach');

    expect(await screen.findByText('Chicago · Beach')).toBeVisible();
  });

  it('applies the dark theme', async () => {
    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it('keeps the chosen language after a restart', async () => {
    await pressControl('radio', 'Français');
    await phone.flushStorage();

    await phone.restart();

    expect(await screen.findByRole('tab', {name: 'Réglages'})).toBeVisible();
  });

  it('follows the first supported language of the phone', async () => {
    phone.device.languageCodes.set(['de', 'es', 'en']);

    await phone.restart();

    expect(await screen.findByRole('tab', {name: 'Ajustes'})).toBeVisible();
  });

  it('warns before signing out with unsent work', async () => {
    phone.disconnect();
    await enqueueStateChange(phone, vehicle, 'in_transit');

    await pressButton('Sign out');

    expect(
      await screen.findByText(/^1 change has not been sent/),
    ).toBeOnTheScreen();
  });

  it('returns to the sign-in screen after signing out', async () => {
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Work email')).toBeVisible();
  });
});

describe('a refused token refresh', () => {
  it('is explained on the sign-in screen', async () => {
    await getAdmin().auth.updateUser(user.id, {disabled: true});

    await phone.dispatch(refreshSession());

    expect(
      await screen.findByText(
        'You were signed out because your account was disabled.',
      ),
    ).toBeVisible();
  });
});
