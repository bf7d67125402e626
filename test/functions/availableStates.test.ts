import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {getDepotKpis} from '../../functions/src/depots/getDepotKpis';
import {loadStateDefinitions} from '../../scripts/admin/stateDefinitions';
import {buildOperator, buildVehicle} from '../support/builders';
import {closeConnections} from './support/functionsProject';

// `stateDefs` is global to a project, so the handler runs in this process against its own.
const app = initializeApp({projectId: `demo-${randomUUID().slice(0, 8)}`});
const firestore = getFirestore(app);

afterAll(() =>
  Promise.all([closeConnections(), firestore.terminate(), deleteApp(app)]),
);

describe('getDepotKpis', () => {
  it("follows the operator's countsAsAvailable", async () => {
    const vehicle = buildVehicle({stateId: 'charging'});
    const {branchId, depotId} = vehicle;
    await loadStateDefinitions(firestore);
    await firestore.doc('stateDefs/charging').update({countsAsAvailable: true});
    await firestore
      .doc(`depots/${depotId}`)
      .set({branchId, name: 'River North'});
    await firestore.collection('vehicles').add(vehicle);

    const kpis = await getDepotKpis.run({
      auth: {uid: 'user-1', token: buildOperator()},
      data: {depotId},
    });

    expect(kpis.availabilityPct).toBe(100);
  });
});
