import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

async function renderScanner(permissionStatus = 'granted') {
  const device = createFakeDevice();
  device.services.permissions.statuses.camera.set(permissionStatus);
  const depot = await createTestDepot();
  await renderSignedInApp(await depot.addUser(), {device});
  await pressTab('Scan');
  return device;
}

const findScanner = () => screen.findByTestId('code-scanner');
const isScannerActive = () =>
  screen.queryByTestId('code-scanner', {includeHiddenElements: true}) !== null;

describe('the scanner camera', () => {
  it('asks for the permission on the first visit', async () => {
    await renderScanner('requestable');

    expect(await findScanner()).toBeOnTheScreen();
  });

  it('offers the settings and typed entry when the permission is blocked', async () => {
    const device = await renderScanner('blocked');

    await pressButton('Open Settings');

    expect(device.services.permissions.openedSettingsPages).toEqual(['app']);
    expect(screen.getByLabelText('Vehicle code')).toBeOnTheScreen();
    expect(isScannerActive()).toBe(false);
  });

  it('restarts an unavailable camera on request', async () => {
    await renderScanner();
    fireEvent(await findScanner(), 'unavailable');
    await screen.findByText('Camera not available');

    await pressButton('Try again');

    expect(await findScanner()).toBeOnTheScreen();
  });

  it.each([
    ['on another tab', () => pressTab('Settings')],
    ['in the background', device => device.isForeground.set(false)],
  ])('stops %s', async (_description, leaveScanner) => {
    const device = await renderScanner();
    await findScanner();

    await leaveScanner(device);

    await waitFor(() => expect(isScannerActive()).toBe(false));
  });

  it('switches the torch', async () => {
    await renderScanner();

    await pressButton('Turn torch on');
    expect(await findScanner()).toHaveProp('isTorchOn', true);

    await pressButton('Turn torch off');
    expect(await findScanner()).toHaveProp('isTorchOn', false);
  });

  it('keeps the torch setting for the next visit', async () => {
    await renderScanner();
    await pressButton('Turn torch on');
    await pressTab('Settings');

    await pressTab('Scan');

    expect(await findScanner()).toHaveProp('isTorchOn', true);
  });
});
