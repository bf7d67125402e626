import {screen} from '@testing-library/react-native';
import {itemsAdded} from '../../../src/store/outbox/outbox.slice';
import {
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {createTestDepot} from '../../support/testDepot';

const ITEM_WITHOUT_PAYLOAD = {
  command: {id: 'command-1', kind: 'lockEvent', target: {}},
  delivery: {status: 'saving'},
};

let phone;

describe('a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    phone = await renderSignedInApp(await (await createTestDepot()).addUser());
    await pressTab('Settings');
    phone.dispatch(itemsAdded([ITEM_WITHOUT_PAYLOAD]));
    await pressButton(/^Outbox/);
    await screen.findByText('This screen stopped working');
  });

  it('is sent to the crash reporter', () => {
    expect(phone.device.recordedErrors).toEqual([expect.any(TypeError)]);
  });

  it('leads back to Home', async () => {
    await pressButton('Back to Home');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });
});
