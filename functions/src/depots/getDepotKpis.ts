import {getFirestore} from 'firebase-admin/firestore';
import {computeDepotKpis} from '../../../src/domain/kpis';
import {STATE_IDS, type StateId} from '../../../src/domain/vehicleState';
import {defineCallable} from '../common/defineCallable';
import {depotRequestSchema} from '../common/schemas';
import {createDepotAggregator} from './depotAggregator';
import {authorizeDepot} from './depotQueries';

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
    const availableStateIds = await fetchAvailableStateIds();
    // A read-only transaction gives all counts one snapshot, and takes no locks.
    return getFirestore().runTransaction(
      transaction =>
        computeDepotKpis(
          createDepotAggregator(transaction, scope),
          availableStateIds,
        ),
      {readOnly: true},
    );
  },
);
