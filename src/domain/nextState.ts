import {isSevere, type DamageReport} from './damageReport';
import type {Task, TaskCategory} from './task';
import type {Vehicle} from './vehicle';
import {getStateCategory, type StateId} from './vehicleState';

const NEXT_STATE_ID_BY_CATEGORY: Record<TaskCategory, StateId | null> = {
  cleaning: 'available',
  battery_swap: 'available',
  inspection: 'available',
  maintenance: 'available',
  relocation: 'available',
  repair: 'available',
  charging: 'available',
  collection: 'in_transit',
  deployment: 'available',
  search: 'available',
  iot_check: 'available',
  other: null,
};

/** States that record an operator's decision, which no task reverses. */
const PROTECTED_STATE_IDS: readonly StateId[] = [
  'retired',
  'on_hold',
  'new_unregistered',
  'reserved_ops',
];

/** States that name outstanding work, with the task categories that do that work. */
const RESOLVING_CATEGORIES_BY_STATE_ID: Partial<
  Record<StateId, readonly TaskCategory[]>
> = {
  needs_cleaning: ['cleaning'],
  needs_swap: ['battery_swap', 'charging'],
  charging: ['battery_swap', 'charging', 'deployment'],
  in_inspection: ['inspection'],
  in_maintenance: ['maintenance', 'repair'],
  in_workshop: ['maintenance', 'repair', 'deployment'],
  out_of_zone: ['relocation', 'deployment'],
  needs_relocation: ['relocation', 'deployment'],
  in_transit: ['relocation', 'deployment'],
  in_storage: ['relocation', 'deployment'],
  missing_gps: ['iot_check', 'search'],
};

export type StateBlocker =
  | {reason: 'rented' | 'severeDamage' | 'unreviewedDamage'}
  | {reason: 'currentState'; stateId: StateId}
  | {reason: 'openTask'; category: TaskCategory};

export interface WithheldState {
  status: 'withheld';
  stateId: StateId;
  blocker: StateBlocker;
}

export type NextState =
  | {status: 'offered'; stateId: StateId}
  /** The category has no matching state, or the vehicle is already in it. */
  | {status: 'unchanged'}
  | WithheldState;

export interface VehicleCondition {
  vehicle: Pick<Vehicle, 'stateId' | 'rentalStatus'>;
  /** Reports that are neither rejected nor repaired. */
  unresolvedReports: readonly Pick<DamageReport, 'severity' | 'status'>[];
  otherOpenTasks: readonly Pick<Task, 'category'>[];
}

function findStateChangeBlocker({
  vehicle: {stateId, rentalStatus},
}: VehicleCondition): StateBlocker | undefined {
  if (
    getStateCategory(stateId) === 'problem' ||
    PROTECTED_STATE_IDS.includes(stateId)
  ) {
    return {reason: 'currentState', stateId};
  }
  return rentalStatus === 'rented' ? {reason: 'rented'} : undefined;
}

function findAvailabilityBlocker(
  category: TaskCategory,
  {vehicle: {stateId}, unresolvedReports, otherOpenTasks}: VehicleCondition,
): StateBlocker | undefined {
  const [otherTask] = otherOpenTasks;
  const resolvingCategories = RESOLVING_CATEGORIES_BY_STATE_ID[stateId];
  if (
    unresolvedReports.some(
      ({severity, status}) => status === 'approved' && isSevere(severity),
    )
  ) {
    return {reason: 'severeDamage'};
  }
  if (unresolvedReports.some(report => report.status === 'pending')) {
    return {reason: 'unreviewedDamage'};
  }
  if (otherTask) {
    return {reason: 'openTask', category: otherTask.category};
  }
  return resolvingCategories && !resolvingCategories.includes(category)
    ? {reason: 'currentState', stateId}
    : undefined;
}

/** Returns the state that follows a completed task of `category`, or why it is withheld. */
export function getNextState(
  category: TaskCategory,
  condition: VehicleCondition,
): NextState {
  const stateId = NEXT_STATE_ID_BY_CATEGORY[category];
  if (stateId === null || stateId === condition.vehicle.stateId) {
    return {status: 'unchanged'};
  }
  const blocker =
    findStateChangeBlocker(condition) ??
    (stateId === 'available'
      ? findAvailabilityBlocker(category, condition)
      : undefined);
  return blocker
    ? {status: 'withheld', stateId, blocker}
    : {status: 'offered', stateId};
}
