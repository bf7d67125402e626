import type {DamageReport} from './damageReport';
import type {LockEvent} from './lockEvent';
import type {Task} from './task';
import type {StateChange} from './vehicleState';

/** One row of a vehicle's timeline. `id` is unique across the kinds. */
export type HistoryEntry = {id: string; at: number} & (
  | {kind: 'stateChange'; stateChange: StateChange}
  | {kind: 'taskCreated' | 'taskCompleted' | 'taskCancelled'; task: Task}
  | {kind: 'damageReported' | 'damageReviewed'; report: DamageReport}
  | {kind: 'lockEvent'; lockEvent: LockEvent}
);
