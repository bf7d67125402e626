import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {setVehicleStates} from '../../../src/store/fleet/fleet.thunks';
import {readServerDocument, readVehicleDocuments} from '../../support/admin';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let depot, vehicle, phone;

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle({stateId: 'available'});
  phone = await startSignedInPhone(await depot.addUser());
});

const setState = (targetPhone, stateId) =>
  targetPhone.dispatch(setVehicleStates([{vehicleId: vehicle.id, stateId}]));
const getVehicle = targetPhone =>
  selectVehicle(targetPhone.getState(), vehicle.id);

describe('a state change', () => {
  it('is shown before it is sent', async () => {
    phone.disconnect();

    await setState(phone, 'in_transit');

    expect(getVehicle(phone).stateId).toBe('in_transit');
  });

  it('is sent after a restart', async () => {
    phone.disconnect();
    await setState(phone, 'in_transit');

    await phone.restart();
    phone.reconnect();
    await phone.waitUntilSent();

    expect(
      await readVehicleDocuments('stateChanges', vehicle.id),
    ).toMatchObject([{toStateId: 'in_transit', source: 'offline_sync'}]);
  });

  it('never shows the old state between the tap and the snapshot', async () => {
    const shownStateIds = new Set();
    phone
      .getStore()
      .subscribe(() => shownStateIds.add(getVehicle(phone).stateId));

    await setState(phone, 'in_transit');
    await phone.waitForState(state => state.outbox.length === 0);

    expect([...shownStateIds]).toEqual(['in_transit']);
  });

  it('is superseded by a later change from a colleague', async () => {
    phone.disconnect();
    await setState(phone, 'in_transit');
    const colleaguePhone = await startSignedInPhone(await depot.addUser());
    colleaguePhone.device.services.clock.advanceTime(5000);
    await setState(colleaguePhone, 'damaged');
    await colleaguePhone.waitUntilSent();

    phone.reconnect();
    await phone.waitUntilSent();

    expect(selectAlerts(phone.getState())).toMatchObject([
      {cause: 'superseded'},
    ]);
    expect(await readServerDocument(`vehicles/${vehicle.id}`)).toMatchObject({
      stateId: 'damaged',
    });
  });

  it('field case 10: loses to its undo made in the same millisecond', async () => {
    const colleaguePhone = await startSignedInPhone(await depot.addUser());
    const frozenClock = jest
      .spyOn(phone.device.services.clock, 'getTimeMs')
      .mockReturnValue(Date.now());

    await phone.dispatch(setVehicleStates(await setState(phone, 'damaged')));
    frozenClock.mockRestore();
    const undoneAt = getVehicle(phone).stateChangedAt;
    await colleaguePhone.waitForState(
      () => getVehicle(colleaguePhone).stateChangedAt === undoneAt,
    );

    expect([
      getVehicle(phone).stateId,
      getVehicle(colleaguePhone).stateId,
    ]).toEqual(['available', 'available']);
  });
});
