import {randomUUID} from 'node:crypto';
import {serverTimestamp} from 'firebase/firestore/lite';
import {serializeDamageReport} from '../../../src/domain/documents/damageReportDocument';
import {serializeTask} from '../../../src/domain/documents/taskDocument';
import {MAX_NOTE_LENGTH} from '../../../src/domain/limits';
import {getTaskChanges} from '../../../src/domain/taskTransitions';
import {HOUR_MS} from '../../../src/domain/time';
import {
  BASE_TIME_MS,
  buildDamageReport,
  buildTask,
} from '../../support/builders';
import {BRANCH_ID, storeDocument} from './rulesProject';

// Each `prepare` function stores what a write depends on, and returns the valid write.

export const LONGEST_NOTE = 'é'.repeat(MAX_NOTE_LENGTH);
export const OVERSIZED_TEXT = 'x'.repeat(MAX_NOTE_LENGTH + 1);
export const FUTURE_TIME = new Date(Date.now() + HOUR_MS);

async function storeVehicle(overrides = {}) {
  const scope = {branchId: BRANCH_ID, depotId: 'depot-1'};
  const vehicleId = randomUUID();
  await storeDocument(`vehicles/${vehicleId}`, {
    ...scope,
    code: 'SC-1042',
    type: 'scooter',
    stateId: 'available',
    batteryPct: 80,
    updatedAt: new Date(BASE_TIME_MS),
    ...overrides,
  });
  return {...scope, vehicleId};
}

export async function prepareStateChange(
  userId,
  {at = new Date(), vehicle = {}} = {},
) {
  const target = await storeVehicle(vehicle);
  await storeDocument('stateDefs/damaged', {countsAsAvailable: false});
  const changeId = randomUUID();
  return {
    record: {
      path: `stateChanges/${changeId}`,
      fields: {
        ...target,
        fromStateId: 'available',
        toStateId: 'damaged',
        userId,
        at,
        source: 'online',
      },
    },
    update: {
      path: `vehicles/${target.vehicleId}`,
      isUpdate: true,
      fields: {
        stateId: 'damaged',
        stateChangedAt: at,
        stateChangedBy: userId,
        stateChangeId: changeId,
        updatedAt: serverTimestamp(),
      },
    },
  };
}

function buildTaskWrite(taskId, task) {
  return {
    path: `tasks/${taskId}`,
    fields: {...serializeTask(task), updatedAt: serverTimestamp()},
  };
}

export async function prepareTaskCreate(userId) {
  const id = randomUUID();
  const target = await storeVehicle();
  return buildTaskWrite(
    id,
    buildTask({...target, createdBy: userId, mutationIds: [id]}),
  );
}

export async function prepareTaskUpdate(userId, action, taskOverrides = {}) {
  const task = buildTask({
    assigneeId: 'owner',
    mutationIds: ['command-1'],
    ...taskOverrides,
  });
  const {path, fields} = buildTaskWrite(task.id, task);
  await storeDocument(path, fields);
  const command = {
    id: randomUUID(),
    userId,
    createdAt: Date.now(),
    payload: {action},
  };
  return {
    ...buildTaskWrite(task.id, getTaskChanges(task, command)),
    isUpdate: true,
  };
}

export async function prepareDamageReport(
  userId,
  {report: reportOverrides = {}, manifest = {}} = {},
) {
  const report = buildDamageReport({
    reporterId: userId,
    severity: 'minor',
    photoIds: ['photo-1', 'photo-2'],
    ...reportOverrides,
  });
  const target = await storeVehicle({type: report.vehicleType});
  await storeDocument(`photoManifests/${report.id}`, {
    branchId: target.branchId,
    vehicleId: target.vehicleId,
    uploaderId: userId,
    photoIds: report.photoIds,
    ...manifest,
  });
  return {
    path: `damageReports/${report.id}`,
    fields: serializeDamageReport({...report, ...target}),
  };
}

export async function prepareLockEvent(userId) {
  return {
    path: `lockEvents/${randomUUID()}`,
    fields: {
      ...(await storeVehicle()),
      userId,
      action: 'unlock',
      channel: 'bluetooth',
      result: 'ok',
      at: new Date(),
    },
  };
}

/** Overrides that make any new document invalid when `owner` writes it. */
export const INVALID_TARGET_CASES = [
  ['an extra field', {isAdmin: true}],
  ['a branch that the author is not in', {branchId: 'branch-2'}],
  ['a branch that the vehicle is not in', {branchId: 'branch-3'}],
  ['an unknown vehicle', {vehicleId: 'missing'}],
  ['a missing depotId', {depotId: undefined}],
  ['a numeric depotId', {depotId: 7}],
  ['an oversized depotId', {depotId: OVERSIZED_TEXT}],
];
