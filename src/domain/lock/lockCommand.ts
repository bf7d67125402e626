import type {LoggedLockAction} from '../lockEvent';

export type LockAction = LoggedLockAction | 'ring';

export interface LockState {
  isLocked: boolean;
  isBatteryBayOpen: boolean;
}

/** The vehicle answered that it did not execute the command. */
export type VehicleRefusalReason =
  'keyRejected' | 'keyExpired' | 'moving' | 'unsupportedAction';

const RADIO_FAILURE_REASONS = [
  'radioOff',
  'radioUnsupported',
  'permissionDenied',
  'locationOff',
  'scanThrottled',
] as const;

/** The phone cannot scan, so no vehicle was contacted. */
export type RadioFailureReason = (typeof RADIO_FAILURE_REASONS)[number];

export type LockFailureReason =
  | RadioFailureReason
  | VehicleRefusalReason
  /** Another command is using the radio. */
  | 'busy'
  /** The vehicle has no `bleId` or no `bleKeyRef`. */
  | 'noLock'
  | 'noKey'
  /** The command was not sent. */
  | 'noResponse'
  /** The command may have been executed, but no authentic response arrived. */
  | 'unconfirmed'
  /** The vehicle executed the command without reaching the requested state. */
  | 'jammed';

export type LockResult =
  {status: 'confirmed'} | {status: 'failed'; reason: LockFailureReason};

/** A cancelled command was not sent. */
export type LockOutcome = LockResult | {status: 'cancelled'};

export const LOCK_STEPS = ['scanning', 'connecting', 'confirming'] as const;
export type LockStep = (typeof LOCK_STEPS)[number];

export function hasReachedState(action: LockAction, state: LockState): boolean {
  switch (action) {
    case 'lock':
      return state.isLocked;
    case 'unlock':
      return !state.isLocked;
    case 'open_battery':
      return state.isBatteryBayOpen;
    case 'ring':
      return true;
  }
}

export function isRadioFailure(result: LockResult): boolean {
  return (
    result.status === 'failed' &&
    RADIO_FAILURE_REASONS.some(reason => reason === result.reason)
  );
}
