import type {DamageReport} from '../../../src/domain/damageReport';
import type {Task} from '../../../src/domain/task';

/**
 * Returns what `closedTask` changes in its `report`, or null for no change.
 * Idempotent, because a trigger event can be delivered more than once.
 */
export function getRepairChanges(
  report: DamageReport,
  closedTask: Task,
): Partial<DamageReport> | null {
  if (report.isResolved || report.repairedAt !== null) {
    return null;
  }
  if (closedTask.status === 'cancelled') {
    return report.repairTaskId === closedTask.id ? {repairTaskId: null} : null;
  }
  return {
    repairTaskId: closedTask.id,
    repairedAt: closedTask.completedAt ?? closedTask.updatedAt,
    // A pending report stays in the review queue.
    isResolved: report.status === 'approved',
  };
}
