import type {DamageReportCommand, DamageReviewCommand} from './command';
import type {DamageReport} from './damageReport';

export function buildReportFromCommand(
  command: DamageReportCommand,
): DamageReport {
  const {photos, ...details} = command.payload;
  return {
    ...command.target,
    ...details,
    id: command.id,
    reporterId: command.userId,
    photoIds: photos.map(photo => photo.id),
    createdAt: command.createdAt,
    status: 'pending',
    reviewId: null,
    reviewerId: null,
    reviewedAt: null,
    rejectReason: null,
    repairTaskId: null,
    repairedAt: null,
    isResolved: false,
  };
}

/** Returns the fields that `command` changes. Its ID names the repair task. */
export function getReviewChanges(
  command: DamageReviewCommand,
): Partial<DamageReport> {
  const {decision} = command.payload;
  const review = {
    reviewId: command.id,
    reviewerId: command.userId,
    reviewedAt: command.createdAt,
  };
  if (decision.type === 'reject') {
    return {
      ...review,
      status: 'rejected',
      rejectReason: decision.reason,
      isResolved: true,
    };
  }
  return {
    ...review,
    status: 'approved',
    severity: decision.severity,
    repairTaskId: decision.createsRepairTask ? command.id : null,
  };
}
