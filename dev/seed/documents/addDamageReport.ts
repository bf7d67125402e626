import {isSevere, type DamageReport} from '../../../src/domain/damageReport';
import {buildReportFromCommand} from '../../../src/domain/damageTransitions';
import {serializeDamageReport} from '../../../src/domain/documents/damageReportDocument';
import {HOUR_MS} from '../../../src/domain/time';
import type {ReportSpec, VehicleContext} from '../seed.types';
import {addPhoto} from './addPhoto';
import {addTask} from './addTask';

const REVIEW_DELAY_MS = 2 * HOUR_MS;

/** Adds the repair task of an approval, and returns the fields of the review. */
function addReview(
  context: VehicleContext,
  reportId: string,
  spec: ReportSpec,
): Partial<DamageReport> {
  const ageMs = spec.ageMs - REVIEW_DELAY_MS;
  const review = {reviewerId: 'supervisor', reviewedAt: context.now - ageMs};
  if (spec.status === 'rejected') {
    return {
      ...review,
      status: 'rejected',
      reviewId: context.faker.string.uuid(),
      rejectReason: spec.rejectReason,
      isResolved: true,
    };
  }
  const isRepaired = spec.status === 'repaired';
  const repairTask = addTask(context, {
    category: 'repair',
    priority: isSevere(spec.severity) ? 'high' : 'normal',
    note: spec.notes,
    damageReportId: reportId,
    ageMs,
    ...(isRepaired && {
      status: 'completed',
      assigneeId: 'tomasz',
      completionNote: 'Part replaced and tested.',
    }),
  });
  return {
    ...review,
    status: 'approved',
    reviewId: repairTask.id,
    repairTaskId: repairTask.id,
    repairedAt: repairTask.completedAt,
    isResolved: isRepaired,
  };
}

export function addDamageReport(
  context: VehicleContext,
  spec: ReportSpec,
): void {
  const {data, faker, now, scope, vehicle} = context;
  const {area, severity, notes, reporterId, focus, damage} = spec;
  const id = faker.string.uuid();
  const createdAt = now - spec.ageMs;
  const backdrop = faker.helpers.arrayElement(['stone', 'brick'] as const);
  const photoIds = [true, false].map(isCloseUp =>
    addPhoto(
      context,
      {
        ownerType: 'damage',
        ownerId: id,
        uploaderId: reporterId,
        takenAt: createdAt,
      },
      {type: vehicle.type, backdrop, focus, damage, isCloseUp},
    ),
  );
  const report: DamageReport = {
    ...buildReportFromCommand({
      id,
      kind: 'damageReport',
      userId: reporterId,
      createdAt,
      target: {...scope, vehicleCode: vehicle.code},
      payload: {
        vehicleType: vehicle.type,
        area,
        severity,
        notes,
        photos: photoIds.map(photoId => ({id: photoId, takenAt: createdAt})),
      },
    }),
    ...(spec.status !== 'pending' && addReview(context, id, spec)),
  };
  data.documents.set(`damageReports/${id}`, serializeDamageReport(report));
}
