import {REPORT_STATUSES, SEVERITIES, type DamageReport} from '../damageReport';
import {getVehicleTypeSpec, VEHICLE_TYPES} from '../vehicleTypes';
import {
  convertTimesToDates,
  readEnum,
  readList,
  readString,
  readTime,
  type DocumentFields,
} from './fields';

/** Returns null when an ID field, `vehicleType` or `status` is unusable. */
export function parseDamageReport(
  id: string,
  fields: DocumentFields,
): DamageReport | null {
  const branchId = readString(fields.branchId);
  const depotId = readString(fields.depotId);
  const vehicleId = readString(fields.vehicleId);
  const vehicleType = readEnum(fields.vehicleType, VEHICLE_TYPES);
  const status = readEnum(fields.status, REPORT_STATUSES);
  if (!branchId || !depotId || !vehicleId || !vehicleType || !status) {
    return null;
  }
  return {
    id,
    branchId,
    depotId,
    vehicleId,
    vehicleType,
    status,
    vehicleCode: readString(fields.vehicleCode) ?? '',
    reporterId: readString(fields.reporterId) ?? '',
    area:
      readEnum(fields.area, getVehicleTypeSpec(vehicleType).areas) ?? 'other',
    severity: readEnum(fields.severity, SEVERITIES),
    notes: readString(fields.notes) ?? '',
    photoIds: readList(fields.photoIds, readString),
    createdAt: readTime(fields.createdAt) ?? 0,
    reviewId: readString(fields.reviewId),
    reviewerId: readString(fields.reviewerId),
    reviewedAt: readTime(fields.reviewedAt),
    rejectReason: readString(fields.rejectReason),
    repairTaskId: readString(fields.repairTaskId),
    repairedAt: readTime(fields.repairedAt),
    isResolved: fields.isResolved === true,
  };
}

/** Serializes a report or its changes. */
export function serializeDamageReport({
  id: _id,
  ...report
}: Partial<DamageReport>): DocumentFields {
  return convertTimesToDates(report, ['createdAt', 'reviewedAt', 'repairedAt']);
}
