export const LOGGED_LOCK_ACTIONS = ['lock', 'unlock', 'open_battery'] as const;
export type LoggedLockAction = (typeof LOGGED_LOCK_ACTIONS)[number];

export interface LockEvent {
  id: string;
  vehicleId: string;
  /** Null for an event that the operator's platform wrote. */
  userId: string | null;
  action: LoggedLockAction;
  channel: 'network' | 'bluetooth';
  result: 'ok' | 'failed';
  at: number;
}
