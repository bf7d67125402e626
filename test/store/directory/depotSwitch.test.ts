import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {
  selectIsFleetLoaded,
  selectVehicles,
} from '../../../src/store/fleet/fleet.selectors';
import {selectOpenTasks} from '../../../src/store/tasks/tasks.selectors';
import {readVehicleDocuments} from '../../support/admin';
import {enqueueTask} from '../../support/phoneActions';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

let firstDepot, secondDepot, firstVehicle, phone;

const getVehicleCodes = () =>
  selectVehicles(phone.getState()).map(({code}) => code);

beforeEach(async () => {
  firstDepot = await createTestDepot({name: 'Airport'});
  secondDepot = await createTestDepot({
    name: 'Beach',
    branchId: firstDepot.branchId,
  });
  firstVehicle = await firstDepot.addVehicle({code: 'A-1'});
  await secondDepot.addVehicle({code: 'B-1'});
  phone = await startSignedInPhone(await firstDepot.addUser());
});

describe('a depot switch', () => {
  it('sends a write in flight to the depot in which it was made', async () => {
    await enqueueTask(phone, firstVehicle);

    await phone.dispatch(switchDepot(secondDepot.depotId));
    await phone.waitUntilSent();

    expect(await readVehicleDocuments('tasks', firstVehicle.id)).toMatchObject([
      {depotId: firstDepot.depotId},
    ]);
  });

  it('does not list an unsent task of the previous depot', async () => {
    phone.disconnect();
    await enqueueTask(phone, firstVehicle);

    await phone.dispatch(switchDepot(secondDepot.depotId));

    expect(selectOpenTasks(phone.getState())).toEqual([]);
  });

  it('ignores the response to a load of the previous depot', async () => {
    const fetchVehicles = jest.spyOn(
      phone.getServices().backend.vehicles,
      'fetchVehicles',
    );
    await phone.dispatch(switchDepot(secondDepot.depotId));

    await phone.dispatch(switchDepot(firstDepot.depotId));
    await fetchVehicles.mock.results[0].value;

    expect(getVehicleCodes()).toEqual(['A-1']);
  });

  it('opens the stored mirror while offline', async () => {
    await phone.dispatch(switchDepot(secondDepot.depotId));
    await phone.waitUntilLive();
    phone.disconnect();

    await phone.dispatch(switchDepot(firstDepot.depotId));

    expect(getVehicleCodes()).toEqual(['A-1']);
  });

  it('does not report a depot that was never loaded as empty while offline', async () => {
    phone.disconnect();

    await phone.dispatch(switchDepot(secondDepot.depotId));

    expect(selectIsFleetLoaded(phone.getState())).toBe(false);
  });

  it('loads the depot chosen offline on reconnection', async () => {
    phone.disconnect();
    await phone.dispatch(switchDepot(secondDepot.depotId));

    phone.reconnect();
    await phone.waitUntilLive();

    expect(getVehicleCodes()).toEqual(['B-1']);
  });
});
