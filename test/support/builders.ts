import {randomUUID} from 'node:crypto';
import {getSimulatedKeyRef} from '../../dev/bluetooth/simulatedKeyRef';
import type {DamageReport} from '../../src/domain/damageReport';
import type {Operator} from '../../src/domain/organization';
import type {Task} from '../../src/domain/task';
import type {Vehicle} from '../../src/domain/vehicle';

export const BASE_TIME_MS = Date.UTC(2026, 0, 15, 9, 0);
export const DEPOT_CENTER = {lat: 41.892, lng: -87.634};

export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    id: 'user-1',
    email: 'technician@operator.example',
    displayName: 'Test Technician',
    role: 'technician',
    branchIds: ['branch-1'],
    defaultBranchId: 'branch-1',
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const id = overrides.id ?? randomUUID();
  const bleId = overrides.bleId ?? `FW${id.slice(-8).toUpperCase()}`;
  return {
    id,
    branchId: 'branch-1',
    depotId: 'depot-1',
    code: 'SC-1042',
    type: 'scooter',
    stateId: 'available',
    stateChangedAt: BASE_TIME_MS,
    stateChangedBy: null,
    batteryPct: 80,
    chargeStatus: 'not_charging',
    rentalStatus: 'available',
    position: DEPOT_CENTER,
    lastSeenAt: BASE_TIME_MS,
    bleId,
    bleKeyRef: getSimulatedKeyRef(bleId),
    updatedAt: BASE_TIME_MS,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    branchId: 'branch-1',
    depotId: 'depot-1',
    vehicleId: 'vehicle-1',
    category: 'cleaning',
    priority: 'normal',
    status: 'open',
    assigneeId: null,
    dueAt: null,
    note: '',
    damageReportId: null,
    createdBy: 'user-1',
    createdAt: BASE_TIME_MS,
    release: null,
    completionNote: null,
    completionPhotoId: null,
    inspection: null,
    completedAt: null,
    cancelledBy: null,
    mutationIds: [],
    updatedAt: BASE_TIME_MS,
    ...overrides,
  };
}

export function buildDamageReport(
  overrides: Partial<DamageReport> = {},
): DamageReport {
  return {
    id: randomUUID(),
    branchId: 'branch-1',
    depotId: 'depot-1',
    vehicleId: 'vehicle-1',
    vehicleCode: 'SC-1042',
    vehicleType: 'scooter',
    reporterId: 'user-1',
    area: 'deck',
    severity: null,
    notes: '',
    photoIds: [],
    createdAt: BASE_TIME_MS,
    status: 'pending',
    reviewId: null,
    reviewerId: null,
    reviewedAt: null,
    rejectReason: null,
    repairTaskId: null,
    repairedAt: null,
    isResolved: false,
    ...overrides,
  };
}
