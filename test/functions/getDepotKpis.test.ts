import {loadStateDefinitions} from '../../scripts/admin/stateDefinitions';
import {
  admin,
  closeConnections,
  createSignedInClient,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {storeDepot, storeTask, storeVehicle} from './support/storedDocuments';

let technician;
let depotId;

function storeVehicles(vehicles) {
  return Promise.all(
    vehicles.map(vehicle => storeVehicle({depotId, ...vehicle})),
  );
}

function fetchKpis() {
  return technician.callFunction('getDepotKpis', {depotId});
}

beforeAll(async () => {
  await loadStateDefinitions(admin.firestore);
  technician = await createSignedInClient('technician');
});
beforeEach(async () => {
  depotId = await storeDepot();
});
afterAll(closeConnections);

describe('getDepotKpis', () => {
  it('returns 66.7% for 6 available vehicles among 10 with 1 retired', async () => {
    const stateIds = [
      ...Array(4).fill('available'),
      'in_rental',
      'low_battery_ok',
      'reserved_ops',
      'needs_swap',
      'damaged',
      'retired',
    ];
    await storeVehicles(stateIds.map(stateId => ({stateId})));

    expect(await fetchKpis()).toMatchObject({
      availabilityPct: 66.7,
      categoryCounts: {
        functional: 7,
        service: 1,
        location: 0,
        problem: 1,
        other: 1,
      },
    });
  });

  it('averages the battery levels as the app displays them', async () => {
    await storeVehicles(
      [104, -1, null, 0, '50'].map(batteryPct => ({batteryPct})),
    );

    expect((await fetchKpis()).averageBatteryPct).toBe(50);
  });

  it('counts each vehicle with an open or started task once', async () => {
    const vehicleIds = await storeVehicles([{}, {}, {}]);
    const tasks = [
      {vehicleId: vehicleIds[0], status: 'open'},
      {vehicleId: vehicleIds[0], status: 'open'},
      {vehicleId: vehicleIds[1], status: 'in_progress'},
      {vehicleId: vehicleIds[2], status: 'completed'},
      {vehicleId: vehicleIds[2], status: 'cancelled'},
    ];
    await Promise.all(tasks.map(task => storeTask({depotId, ...task})));

    expect((await fetchKpis()).openTaskVehicleCount).toBe(2);
  });

  it('counts an unrecognised or missing state as unknown', async () => {
    const stateIds = ['available', 'unknown', 'impounded', null];
    await storeVehicles(stateIds.map(stateId => ({stateId})));

    expect(await fetchKpis()).toMatchObject({
      availabilityPct: 25,
      categoryCounts: {other: 3},
    });
  });

  it('counts no vehicle of another branch or depot', async () => {
    await storeVehicles([
      {},
      {branchId: OTHER_BRANCH_ID},
      {depotId: 'depot-2'},
    ]);

    expect((await fetchKpis()).vehicleCount).toBe(1);
  });

  it('returns null percentages for an empty depot', async () => {
    expect(await fetchKpis()).toMatchObject({
      vehicleCount: 0,
      availabilityPct: null,
      averageBatteryPct: null,
    });
  });
});
