import {randomUUID} from 'node:crypto';
import {
  buildTaskWrite,
  parseSnapshot,
} from '../../../functions/src/common/documents';
import {
  parseDamageReport,
  serializeDamageReport,
} from '../../../src/domain/documents/damageReportDocument';
import {parseTask} from '../../../src/domain/documents/taskDocument';
import {buildDamageReport, buildTask} from '../../support/builders';
import {admin, BRANCH_ID} from './functionsProject';

export async function storeDocument(collectionId, fields) {
  const id = randomUUID();
  await admin.firestore.collection(collectionId).doc(id).set(fields);
  return id;
}

export function fetchSnapshot(collectionId, id) {
  return admin.firestore.collection(collectionId).doc(id).get();
}

export function storeDepot() {
  return storeDocument('depots', {branchId: BRANCH_ID, name: 'River North'});
}

export function storeVehicle(overrides = {}) {
  return storeDocument('vehicles', {
    branchId: BRANCH_ID,
    depotId: 'depot-1',
    code: 'SC-1042',
    type: 'scooter',
    stateId: 'available',
    ...overrides,
  });
}

export async function fetchTask(taskId) {
  return parseSnapshot(await fetchSnapshot('tasks', taskId), parseTask);
}

export async function storeTask(overrides = {}) {
  const task = buildTask({branchId: BRANCH_ID, ...overrides});
  return fetchTask(await storeDocument('tasks', buildTaskWrite(task)));
}

export function updateTask(taskId, changes) {
  return admin.firestore.doc(`tasks/${taskId}`).update(buildTaskWrite(changes));
}

export async function fetchReport(reportId) {
  return parseSnapshot(
    await fetchSnapshot('damageReports', reportId),
    parseDamageReport,
  );
}

export async function storeReport(overrides = {}) {
  const report = buildDamageReport({
    branchId: BRANCH_ID,
    vehicleId: await storeVehicle(),
    ...overrides,
  });
  return fetchReport(
    await storeDocument('damageReports', serializeDamageReport(report)),
  );
}
