import {switchDepot} from '../../../src/store/directory/directory.thunks';
import {selectKpis} from '../../../src/store/kpis/kpis.slice';
import {refreshKpis} from '../../../src/store/kpis/kpis.thunks';
import {signOut} from '../../../src/store/session/session.thunks';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

async function startPhoneWithTwoDepots() {
  const depot = await createTestDepot();
  const otherDepot = await createTestDepot({
    branchId: depot.branchId,
    name: 'West Loop',
  });
  await depot.addVehicle();
  const phone = await startSignedInPhone(await depot.addUser());
  return {depot, otherDepot, phone};
}

describe('refreshKpis', () => {
  it('drops a reply that arrives after a depot switch', async () => {
    const {otherDepot, phone} = await startPhoneWithTwoDepots();

    const refresh = phone.dispatch(refreshKpis());
    await phone.dispatch(switchDepot(otherDepot.depotId));
    await refresh;

    expect(selectKpis(phone.getState())).toBeNull();
  });

  it('drops a reply that arrives after a sign-out', async () => {
    const {phone} = await startPhoneWithTwoDepots();

    const refresh = phone.dispatch(refreshKpis());
    await phone.dispatch(signOut());
    await refresh;

    expect(phone.getState().kpis).toMatchObject({kpis: null, hasFailed: false});
  });

  it('stores the KPIs of each depot', async () => {
    const {depot, otherDepot, phone} = await startPhoneWithTwoDepots();
    await phone.dispatch(refreshKpis());
    await phone.dispatch(switchDepot(otherDepot.depotId));
    await phone.dispatch(refreshKpis());

    phone.disconnect();
    await phone.dispatch(switchDepot(depot.depotId));

    expect(selectKpis(phone.getState()).vehicleCount).toBe(1);
  });
});
