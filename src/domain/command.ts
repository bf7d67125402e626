import type {ReviewDecision, Severity} from './damageReport';
import type {LockEvent} from './lockEvent';
import type {DepotScope} from './organization';
import type {LocalPhoto} from './photo';
import type {
  InspectionResult,
  ReleaseReason,
  Task,
  TaskCategory,
  TaskInput,
} from './task';
import type {Vehicle} from './vehicle';
import type {StateChange} from './vehicleState';
import type {BodyArea, VehicleType} from './vehicleTypes';

export interface CommandTarget extends DepotScope {
  vehicleId: string;
  vehicleCode: string;
}

/** A write that a user made. `id` is a client UUID and the idempotency key. */
interface CommandOf<Kind extends string, Payload> {
  id: string;
  kind: Kind;
  userId: string;
  target: CommandTarget;
  payload: Payload;
  createdAt: number;
}

export type TaskAction =
  | {type: 'start'}
  | {
      type: 'complete';
      note: string;
      photo: LocalPhoto | null;
      inspection: InspectionResult[] | null;
      /** The report that this completion repairs. */
      damageReportId: string | null;
    }
  | {type: 'release'; reason: ReleaseReason}
  | {type: 'assign'; assigneeId: string | null}
  | {type: 'cancel'};

export interface TaskUpdate {
  taskId: string;
  category: TaskCategory;
  action: TaskAction;
  /** `updatedAt` of the server version that the user acted on. */
  baseUpdatedAt: number;
  /** The user's own unsynced command on this task that precedes this one. */
  predecessorId: string | null;
}

export interface DamageReportInput {
  vehicleType: VehicleType;
  area: BodyArea;
  severity: Severity | null;
  notes: string;
  photos: LocalPhoto[];
}

export type StateChangeCommand = CommandOf<
  'stateChange',
  Pick<StateChange, 'fromStateId' | 'toStateId' | 'source'>
>;
export type TaskCreateCommand = CommandOf<'taskCreate', TaskInput>;
export type TaskUpdateCommand = CommandOf<'taskUpdate', TaskUpdate>;
export type DamageReportCommand = CommandOf<'damageReport', DamageReportInput>;
export type DamageReviewCommand = CommandOf<
  'damageReview',
  {reportId: string; decision: ReviewDecision}
>;
export type LockEventCommand = CommandOf<
  'lockEvent',
  Pick<LockEvent, 'action' | 'result'>
>;

export type Command =
  | StateChangeCommand
  | TaskCreateCommand
  | TaskUpdateCommand
  | DamageReportCommand
  | DamageReviewCommand
  | LockEventCommand;

export type RefusalReason =
  'denied' | 'notFound' | 'invalid' | 'invalidPhoto' | 'alreadyReviewed';

export type RetryReason = 'unavailable' | 'unauthenticated';

export type SendOutcome =
  | {status: 'applied'}
  | {status: 'superseded'}
  | {status: 'conflict'; serverTask: Task}
  | {status: 'refused'; reason: RefusalReason}
  /** The command may have been applied. Sending it again is safe. */
  | {status: 'retryable'; reason: RetryReason};

export function getCommandTarget(vehicle: Vehicle): CommandTarget {
  return {
    branchId: vehicle.branchId,
    depotId: vehicle.depotId,
    vehicleId: vehicle.id,
    vehicleCode: vehicle.code,
  };
}

export function getFailureOutcome(
  reason: RetryReason | RefusalReason,
): SendOutcome {
  return reason === 'unavailable' || reason === 'unauthenticated'
    ? {status: 'retryable', reason}
    : {status: 'refused', reason};
}
