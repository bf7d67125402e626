import {screen} from '@testing-library/react-native';
import {MAX_BULK_VEHICLE_COUNT} from '../../../src/domain/limits';
import {
  batchVehiclesAdded,
  selectBatchVehicleIds,
} from '../../../src/store/bulk/scanBatch.slice';
import {
  pressButton,
  pressTab,
  renderSignedInApp,
} from '../../support/renderApp';
import {scanBatch, scanCode} from '../../support/scanScreens';
import {createTestDepot} from '../../support/testDepot';

async function renderBatch(scannedCodes: string[]) {
  const depot = await createTestDepot();
  const vehicles = await Promise.all(
    ['SC-1', 'SC-2'].map(code => depot.addVehicle({code})),
  );
  const phone = await renderSignedInApp(await depot.addUser());
  await scanBatch(scannedCodes);
  return {phone, vehicles};
}

describe('continuous scanning', () => {
  it('collects each vehicle once, with one haptic', async () => {
    const {phone} = await renderBatch(['SC-1', 'SC-2', 'sc 1']);

    await screen.findByText('SC-1 is already in the list');

    expect(screen.getByText('2 vehicles scanned')).toBeOnTheScreen();
    expect(phone.device.playedHaptics).toEqual(['success', 'success']);
  });

  it('removes a vehicle', async () => {
    const {phone, vehicles} = await renderBatch(['SC-1', 'SC-2']);

    await pressButton('Remove SC-1');

    expect(selectBatchVehicleIds(phone.getState())).toEqual([vehicles[1].id]);
  });

  it('restores a cleared list with Undo', async () => {
    await renderBatch(['SC-1', 'SC-2']);
    await pressButton('Clear');
    await screen.findByText('No vehicles yet');

    await pressButton('Undo');

    expect(await screen.findByText('2 vehicles scanned')).toBeOnTheScreen();
  });

  it('refuses a vehicle beyond the limit and says why', async () => {
    const {phone, vehicles} = await renderBatch(['SC-1']);
    phone.dispatch(
      batchVehiclesAdded(
        Array.from(
          {length: MAX_BULK_VEHICLE_COUNT - 1},
          (_, index) => `vehicle-${index}`,
        ),
      ),
    );

    await scanCode('SC-2');

    await screen.findByText('SC-2 was not added');
    expect(
      screen.getByText(/The list is full at 200 vehicles/),
    ).toBeOnTheScreen();
    expect(selectBatchVehicleIds(phone.getState())).not.toContain(
      vehicles[1].id,
    );
  });

  it('keeps the list across a restart', async () => {
    const {phone} = await renderBatch(['SC-1', 'SC-2']);
    await phone.flushStorage();

    await phone.restart();
    await pressTab('Scan');

    expect(await screen.findByText('2 vehicles scanned')).toBeOnTheScreen();
  });
});
