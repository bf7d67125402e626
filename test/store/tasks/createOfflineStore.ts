import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';
import {createAppStore} from '../../../src/store/createAppStore';
import {fleetLoaded} from '../../../src/store/fleet/fleet.slice';
import {depotOpened, sessionStarted} from '../../../src/store/rootActions';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {buildOperator, buildVehicle} from '../../support/builders';

/** The real store of a signed-in supervisor, without listeners or a backend. */
export function createOfflineStore({
  tasks = [],
  vehicles = [buildVehicle({id: 'vehicle-1'})],
}) {
  const {services} = createFakeDevice();
  const {store} = createAppStore(services);
  const operator = buildOperator({role: 'supervisor'});
  store.dispatch(sessionStarted({operator, storedSlices: {}}));
  store.dispatch(
    depotOpened({branchId: 'branch-1', depotId: 'depot-1', storedSlices: {}}),
  );
  store.dispatch(fleetLoaded({vehicles, cursorMs: 1}));
  store.dispatch(openTasksReceived({tasks, subscribedAt: 1}));
  return {store, services, operator};
}
