import {getFirestore} from 'firebase-admin/firestore';
import {computeDepotKpis, type DepotTotals} from '../../../src/domain/kpis';
import type {DepotScope} from '../../../src/domain/organization';
import {STATE_IDS, type StateId} from '../../../src/domain/vehicleState';
import {defineCallable} from '../common/defineCallable';
import {depotRequestSchema} from '../common/schemas';
import {authorizeDepot} from './depotQueries';
import {
  countOpenTaskVehicles,
  countVehiclesByStateId,
  sumBatteryLevels,
} from './depotTotals';

async function fetchAvailableStateIds(): Promise<StateId[]> {
  const {docs} = await getFirestore()
    .collection('stateDefs')
    .where('countsAsAvailable', '==', true)
    .get();
  return STATE_IDS.filter(stateId => docs.some(({id}) => id === stateId));
}

/** The read-only transaction gives all counts one snapshot, and takes no locks. */
function fetchDepotTotals(scope: DepotScope): Promise<DepotTotals> {
  return getFirestore().runTransaction(
    async transaction => {
      const [
        vehicleCountByStateId,
        battery,
        openTaskVehicleCount,
        availableStateIds,
      ] = await Promise.all([
        countVehiclesByStateId(transaction, scope),
        sumBatteryLevels(transaction, scope),
        countOpenTaskVehicles(transaction, scope),
        fetchAvailableStateIds(),
      ]);
      return {
        vehicleCountByStateId,
        battery,
        openTaskVehicleCount,
        availableStateIds,
      };
    },
    {readOnly: true},
  );
}

export const getDepotKpis = defineCallable<'getDepotKpis'>(
  depotRequestSchema,
  async ({depotId}, caller) => {
    const scope = await authorizeDepot(caller, depotId);
    return computeDepotKpis(await fetchDepotTotals(scope));
  },
);
