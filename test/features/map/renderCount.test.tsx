import {act, screen} from '@testing-library/react-native';
import * as vehicleGrid from '../../../src/domain/clustering/vehicleGrid';
import * as categoryRing from '../../../src/features/map/components/CategoryRing';
import * as vehicleLabel from '../../../src/features/map/hooks/useVehicleLabel';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {pressButton, pressTab} from '../../support/renderApp';
import {createTestDepot, writeServerDocument} from '../../support/testDepot';
import {addSpacedVehicles, offsetFromCenter, openMap} from './mapScreen';

// Each vehicle marker and row calls this hook once per render, and each cluster draws one ring.
const useVehicleLabel = jest.spyOn(vehicleLabel, 'useVehicleLabel');
const renderCategoryRing = jest.spyOn(categoryRing, 'CategoryRing');
const updateGrid = jest.spyOn(vehicleGrid, 'updateGrid');

let phone, singleVehicle, clusteredVehicle;

beforeEach(async () => {
  const depot = await createTestDepot();
  [singleVehicle, , , clusteredVehicle] = await addSpacedVehicles(depot, [
    {code: 'SC-0001'},
    {code: 'SC-0002'},
    {code: 'SC-0003'},
    {code: 'SC-0004', position: offsetFromCenter(400)},
    {code: 'SC-0005', position: offsetFromCenter(400)},
    {code: 'SC-0006', position: offsetFromCenter(400, 600)},
    {code: 'SC-0007', position: offsetFromCenter(400, 600)},
  ]);
  phone = await openMap(depot);
  await screen.findByRole('button', {name: '7 in view'});
});

/** Changes `vehicle` on the server and returns what that rendered. */
async function countRenders(vehicle, fields) {
  const previousVehicle = selectVehicle(phone.getState(), vehicle.id);
  jest.clearAllMocks();
  await act(async () => {
    await writeServerDocument(`vehicles/${vehicle.id}`, fields);
    await phone.waitForState(
      state => selectVehicle(state, vehicle.id) !== previousVehicle,
    );
  });
  return {
    vehicleCodes: useVehicleLabel.mock.calls.map(([{code}]) => code),
    clusterCount: renderCategoryRing.mock.calls.length,
  };
}

describe('a change to one vehicle', () => {
  it('renders only its marker', async () => {
    expect(await countRenders(singleVehicle, {batteryPct: 7})).toEqual({
      vehicleCodes: ['SC-0001'],
      clusterCount: 0,
    });
  });

  it('renders only its cluster', async () => {
    expect(await countRenders(clusteredVehicle, {stateId: 'lost'})).toEqual({
      vehicleCodes: [],
      clusterCount: 1,
    });
  });

  it('renders only its marker and its row while the list is open', async () => {
    await pressButton('7 in view');
    await screen.findByRole('button', {name: /^SC-0007/});

    expect(await countRenders(singleVehicle, {batteryPct: 7})).toEqual({
      vehicleCodes: ['SC-0001', 'SC-0001'],
      clusterCount: 0,
    });
  });

  it('is neither clustered nor rendered while the map is hidden', async () => {
    await pressTab('Settings');

    const {vehicleCodes} = await countRenders(singleVehicle, {batteryPct: 7});

    expect(vehicleCodes).toEqual([]);
    expect(updateGrid).not.toHaveBeenCalled();
  });
});
