import {
  RELEASE_REASONS,
  TASK_CATEGORIES,
  TASK_PRIORITIES,
  TASK_STATUSES,
  type InspectionResult,
  type Task,
  type TaskRelease,
} from '../task';
import {getVehicleTypeSpec, VEHICLE_TYPES} from '../vehicleTypes';
import {
  convertTimesToDates,
  isRecord,
  readEnum,
  readList,
  readString,
  readTime,
  type DocumentFields,
} from './fields';

const CHECKLIST_ITEM_IDS = VEHICLE_TYPES.flatMap(type =>
  getVehicleTypeSpec(type).checklist.map(item => item.id),
);

function readRelease(value: unknown): TaskRelease | null {
  if (!isRecord(value)) {
    return null;
  }
  const reason = readEnum(value.reason, RELEASE_REASONS);
  const userId = readString(value.userId);
  return reason && userId
    ? {reason, userId, at: readTime(value.at) ?? 0}
    : null;
}

function readInspectionResult(value: unknown): InspectionResult | null {
  if (!isRecord(value)) {
    return null;
  }
  const itemId = readEnum(value.itemId, CHECKLIST_ITEM_IDS);
  const result = readEnum(value.result, ['passed', 'failed']);
  return itemId && result
    ? {itemId, result, damageReportId: readString(value.damageReportId)}
    : null;
}

/** Returns null when an ID field or `status` is unusable. */
export function parseTask(id: string, fields: DocumentFields): Task | null {
  const branchId = readString(fields.branchId);
  const depotId = readString(fields.depotId);
  const vehicleId = readString(fields.vehicleId);
  const status = readEnum(fields.status, TASK_STATUSES);
  if (!branchId || !depotId || !vehicleId || !status) {
    return null;
  }
  const updatedAt = readTime(fields.updatedAt) ?? 0;
  return {
    id,
    branchId,
    depotId,
    vehicleId,
    status,
    category: readEnum(fields.category, TASK_CATEGORIES) ?? 'other',
    priority: readEnum(fields.priority, TASK_PRIORITIES) ?? 'normal',
    assigneeId: readString(fields.assigneeId),
    dueAt: readTime(fields.dueAt),
    note: readString(fields.note) ?? '',
    damageReportId: readString(fields.damageReportId),
    createdBy: readString(fields.createdBy) ?? '',
    createdAt: readTime(fields.createdAt) ?? updatedAt,
    release: readRelease(fields.release),
    completionNote: readString(fields.completionNote),
    completionPhotoId: readString(fields.completionPhotoId),
    inspection: fields.inspection
      ? readList(fields.inspection, readInspectionResult)
      : null,
    completedAt: readTime(fields.completedAt),
    cancelledBy: readString(fields.cancelledBy),
    mutationIds: readList(fields.mutationIds, readString),
    updatedAt,
  };
}

/** Serializes a task or its changes. The caller adds the server `updatedAt`. */
export function serializeTask({
  id: _id,
  updatedAt: _updatedAt,
  ...task
}: Partial<Task>): DocumentFields {
  const fields = convertTimesToDates(task, [
    'createdAt',
    'dueAt',
    'completedAt',
  ]);
  return task.release
    ? {...fields, release: convertTimesToDates(task.release, ['at'])}
    : fields;
}
