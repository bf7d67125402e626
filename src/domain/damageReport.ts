import type {BodyArea, VehicleType} from './vehicleTypes';

export const SEVERITIES = ['minor', 'moderate', 'severe', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const REPORT_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export interface DamageReport {
  id: string;
  branchId: string;
  depotId: string;
  vehicleId: string;
  vehicleCode: string;
  vehicleType: VehicleType;
  reporterId: string;
  area: BodyArea;
  severity: Severity | null;
  notes: string;
  photoIds: string[];
  createdAt: number;
  status: ReportStatus;
  /** ID of the review command, which makes a repeated review idempotent. */
  reviewId: string | null;
  reviewerId: string | null;
  reviewedAt: number | null;
  rejectReason: string | null;
  repairTaskId: string | null;
  repairedAt: number | null;
  /** True once rejected or repaired. Phones mirror the unresolved reports. */
  isResolved: boolean;
}

export type ReviewDecision =
  | {type: 'approve'; severity: Severity; createsRepairTask: boolean}
  | {type: 'reject'; reason: string};

export function isSevere(severity: Severity | null): boolean {
  return severity === 'severe' || severity === 'critical';
}

/** 1 for minor to 4 for critical, and 0 without a severity. */
export function getSeverityLevel(severity: Severity | null): number {
  return severity ? SEVERITIES.indexOf(severity) + 1 : 0;
}

/** Returns `reports` with the most severe first, then the oldest. */
export function sortReportsByUrgency(
  reports: readonly DamageReport[],
): DamageReport[] {
  return [...reports].sort(
    (first, second) =>
      getSeverityLevel(second.severity) - getSeverityLevel(first.severity) ||
      first.createdAt - second.createdAt,
  );
}

/** A report that was repaired before its review is still pending. */
export function getDisplayStatus({
  status,
  repairedAt,
}: DamageReport): ReportStatus | 'repaired' {
  return status === 'approved' && repairedAt !== null ? 'repaired' : status;
}
