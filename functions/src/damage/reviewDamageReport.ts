import {getFirestore, type Transaction} from 'firebase-admin/firestore';
import Joi from 'joi';
import {
  getCommandTarget,
  type DamageReviewCommand,
  type SendOutcome,
} from '../../../src/domain/command';
import {
  isSevere,
  SEVERITIES,
  type DamageReport,
  type ReviewDecision,
  type Severity,
} from '../../../src/domain/damageReport';
import {getReviewChanges} from '../../../src/domain/damageTransitions';
import {
  parseDamageReport,
  serializeDamageReport,
} from '../../../src/domain/documents/damageReportDocument';
import {parseVehicle} from '../../../src/domain/documents/vehicleDocument';
import {MAX_NOTE_LENGTH} from '../../../src/domain/limits';
import type {Task} from '../../../src/domain/task';
import {buildTaskFromCommand} from '../../../src/domain/taskTransitions';
import type {Vehicle} from '../../../src/domain/vehicle';
import {
  assertBranchMember,
  assertSupervisorCommand,
  type Caller,
} from '../common/access';
import {defineCallable} from '../common/defineCallable';
import {buildTaskWrite, getReference, parseSnapshot} from '../common/documents';
import {buildCommandSchema, idSchema} from '../common/schemas';

const commandSchema = buildCommandSchema('damageReview', {
  reportId: idSchema,
  decision: Joi.alternatives().conditional('.type', {
    is: 'approve',
    then: {
      type: 'approve',
      severity: Joi.valid(...SEVERITIES),
      createsRepairTask: Joi.boolean(),
    },
    otherwise: {
      type: Joi.valid('approve', 'reject'),
      reason: Joi.string().max(MAX_NOTE_LENGTH).pattern(/\S/, 'non-blank'),
    },
  }),
});

function buildRepairTask(
  command: DamageReviewCommand,
  vehicle: Vehicle,
  severity: Severity,
): Task {
  return buildTaskFromCommand({
    ...command,
    kind: 'taskCreate',
    target: getCommandTarget(vehicle),
    payload: {
      category: 'repair',
      priority: isSevere(severity) ? 'high' : 'normal',
      assigneeId: null,
      dueAt: null,
      note: '',
      damageReportId: command.payload.reportId,
    },
  });
}

/**
 * Approval resolves a report that was repaired while pending, unless
 * `decision` orders another repair.
 */
function getEarlyRepairChanges(
  report: DamageReport,
  decision: ReviewDecision,
): Partial<DamageReport> {
  if (report.repairedAt === null || decision.type === 'reject') {
    return {};
  }
  return decision.createsRepairTask
    ? {repairedAt: null}
    : {repairTaskId: report.repairTaskId, isResolved: true};
}

async function applyReview(
  transaction: Transaction,
  command: DamageReviewCommand,
  caller: Caller,
): Promise<SendOutcome> {
  const {reportId, decision} = command.payload;
  const reportReference = getReference('damageReports', reportId);
  const report = parseSnapshot(
    await transaction.get(reportReference),
    parseDamageReport,
  );
  if (!report) {
    return {status: 'refused', reason: 'notFound'};
  }
  assertBranchMember(caller, report.branchId);
  if (report.status !== 'pending') {
    return report.reviewId === command.id
      ? {status: 'applied'}
      : {status: 'refused', reason: 'alreadyReviewed'};
  }

  if (decision.type === 'approve' && decision.createsRepairTask) {
    const vehicle = parseSnapshot(
      await transaction.get(getReference('vehicles', report.vehicleId)),
      parseVehicle,
    );
    if (vehicle?.branchId !== report.branchId) {
      return {status: 'refused', reason: 'notFound'};
    }
    const taskReference = getReference('tasks', command.id);
    if ((await transaction.get(taskReference)).exists) {
      return {status: 'refused', reason: 'invalid'};
    }
    transaction.create(
      taskReference,
      buildTaskWrite(buildRepairTask(command, vehicle, decision.severity)),
    );
  }
  transaction.update(
    reportReference,
    serializeDamageReport({
      ...getReviewChanges(command),
      ...getEarlyRepairChanges(report, decision),
    }),
  );
  return {status: 'applied'};
}

export const reviewDamageReport = defineCallable<'reviewDamageReport'>(
  commandSchema,
  (command, caller) => {
    assertSupervisorCommand(caller, command);
    // The review time is a compliance record, so the server's clock sets it.
    return getFirestore().runTransaction(transaction =>
      applyReview(transaction, {...command, createdAt: Date.now()}, caller),
    );
  },
);
