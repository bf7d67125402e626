import {getFirestore} from 'firebase-admin/firestore';
import {parseVehicle} from '../../../src/domain/documents/vehicleDocument';
import {computeDepotKpis} from '../../../src/domain/kpis';
import type {DepotScope} from '../../../src/domain/organization';
import {OPEN_TASK_STATUSES} from '../../../src/domain/task';
import type {Vehicle} from '../../../src/domain/vehicle';
import {STATE_IDS, type StateId} from '../../../src/domain/vehicleState';
import {defineCallable} from '../common/defineCallable';
import {parseSnapshot} from '../common/documents';
import {depotRequestSchema} from '../common/schemas';
import {authorizeDepot, buildDepotQuery} from './depotQueries';

/** Selects the counted fields and those without which a vehicle is skipped. */
async function fetchVehicles(scope: DepotScope): Promise<Vehicle[]> {
  const {docs} = await buildDepotQuery('vehicles', scope)
    .select('stateId', 'batteryPct', 'branchId', 'depotId', 'code', 'type')
    .get();
  return docs.flatMap(snapshot => parseSnapshot(snapshot, parseVehicle) ?? []);
}

async function fetchOpenTaskVehicleIds(
  scope: DepotScope,
): Promise<Set<string>> {
  const {docs} = await buildDepotQuery('tasks', scope)
    .where('status', 'in', OPEN_TASK_STATUSES)
    .select('vehicleId')
    .get();
  return new Set(docs.map(snapshot => snapshot.get('vehicleId')));
}

async function fetchAvailableStateIds(): Promise<StateId[]> {
  const {docs} = await getFirestore()
    .collection('stateDefs')
    .where('countsAsAvailable', '==', true)
    .get();
  return STATE_IDS.filter(stateId => docs.some(({id}) => id === stateId));
}

export const getDepotKpis = defineCallable<'getDepotKpis'>(
  depotRequestSchema,
  async ({depotId}, caller) => {
    const scope = await authorizeDepot(caller, depotId);
    const [vehicles, openTaskVehicleIds, availableStateIds] = await Promise.all(
      [
        fetchVehicles(scope),
        fetchOpenTaskVehicleIds(scope),
        fetchAvailableStateIds(),
      ],
    );
    return computeDepotKpis({vehicles, openTaskVehicleIds, availableStateIds});
  },
  {memory: '1GiB', concurrency: 8},
);
