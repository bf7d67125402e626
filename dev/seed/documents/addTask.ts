import {serializeTask} from '../../../src/domain/documents/taskDocument';
import type {InspectionResult, Task} from '../../../src/domain/task';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import {
  getVehicleTypeSpec,
  type VehicleType,
} from '../../../src/domain/vehicleTypes';
import type {TaskSpec, VehicleContext} from '../seed.types';

const DUE_TIME_STEP_MS = 5 * MINUTE_MS;
const MAX_TASK_DURATION_MS = 3 * HOUR_MS;

function buildPassedInspection(type: VehicleType): InspectionResult[] {
  return getVehicleTypeSpec(type).checklist.map(({id}) => ({
    itemId: id,
    result: 'passed',
    damageReportId: null,
  }));
}

function roundDueTime(time: number): number {
  return Math.round(time / DUE_TIME_STEP_MS) * DUE_TIME_STEP_MS;
}

export function addTask(
  {data, faker, now, scope, vehicle}: VehicleContext,
  spec: TaskSpec,
): Task {
  const {category, status = 'open', dueInMs, releaseReason} = spec;
  const ageMs =
    spec.ageMs ?? faker.number.int({min: 2 * HOUR_MS, max: 9 * HOUR_MS});
  const createdAt = now - ageMs;
  const isUpdated = status !== 'open' || releaseReason;
  const updatedAt = isUpdated
    ? createdAt + Math.min(Math.round(ageMs / 2), MAX_TASK_DURATION_MS)
    : createdAt;
  const isCompleted = status === 'completed';
  const id = faker.string.uuid();
  const task: Task = {
    ...scope,
    id,
    category,
    status,
    priority: spec.priority ?? 'normal',
    assigneeId: spec.assigneeId ?? null,
    dueAt: dueInMs === undefined ? null : roundDueTime(now + dueInMs),
    note: spec.note ?? '',
    damageReportId: spec.damageReportId ?? null,
    createdBy: 'supervisor',
    createdAt,
    release: releaseReason
      ? {reason: releaseReason, userId: 'colleague', at: updatedAt}
      : null,
    completionNote: spec.completionNote ?? null,
    completionPhotoId: null,
    inspection:
      isCompleted && category === 'inspection'
        ? buildPassedInspection(vehicle.type)
        : null,
    completedAt: isCompleted ? updatedAt : null,
    cancelledBy: status === 'cancelled' ? 'supervisor' : null,
    mutationIds: [id],
    updatedAt,
  };
  data.documents.set(`tasks/${id}`, {
    ...serializeTask(task),
    updatedAt: new Date(updatedAt),
  });
  return task;
}
