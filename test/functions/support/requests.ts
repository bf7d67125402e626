import {randomUUID} from 'node:crypto';
import {BASE_TIME_MS} from '../../support/builders';
import {BRANCH_ID} from './functionsProject';
import {createImage} from './images';
import {storeVehicle} from './storedDocuments';

export const APPROVAL = {
  type: 'approve',
  severity: 'moderate',
  createsRepairTask: true,
};

function buildCommand(kind, user, {branchId, depotId, vehicleId}, payload) {
  return {
    id: randomUUID(),
    kind,
    userId: user.id,
    target: {branchId, depotId, vehicleId, vehicleCode: 'SC-1042'},
    payload,
    createdAt: BASE_TIME_MS,
  };
}

export function buildTaskCommand(user, task, action, predecessorId = null) {
  return buildCommand('taskUpdate', user, task, {
    taskId: task.id,
    category: task.category,
    action,
    baseUpdatedAt: task.updatedAt,
    predecessorId,
  });
}

export function buildReviewCommand(user, report, decision) {
  return buildCommand('damageReview', user, report, {
    reportId: report.id,
    decision,
  });
}

export async function prepareUpload(overrides = {}) {
  const bytes = await createImage(64, 48).jpeg().toBuffer();
  return {
    photoId: randomUUID(),
    branchId: BRANCH_ID,
    vehicleId: await storeVehicle(),
    ownerType: 'damage',
    ownerId: randomUUID(),
    takenAt: BASE_TIME_MS,
    base64: bytes.toString('base64'),
    ...overrides,
  };
}
