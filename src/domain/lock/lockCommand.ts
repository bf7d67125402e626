import type {LoggedLockAction} from '../lockEvent';

export type LockAction = LoggedLockAction | 'ring';

export interface LockState {
  isLocked: boolean;
  isBatteryBayOpen: boolean;
}

/** The vehicle answered that it did not execute the command. */
export type VehicleRefusalReason =
  'keyRejected' | 'keyExpired' | 'moving' | 'unsupportedAction';

/** The vehicle executed the command without reaching the requested state. */
type MechanismFailureReason = 'jammed' | 'bayOpen';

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
  | MechanismFailureReason;

export type LockResult =
  {status: 'confirmed'} | {status: 'failed'; reason: LockFailureReason};

/** A cancelled command was not sent. */
export type LockOutcome = LockResult | {status: 'cancelled'};

export const LOCK_STEPS = ['scanning', 'connecting', 'confirming'] as const;
export type LockStep = (typeof LOCK_STEPS)[number];

/** Returns null when the reported state is the one that `action` requests. */
export function findMechanismFailure(
  action: LockAction,
  {isLocked, isBatteryBayOpen}: LockState,
): MechanismFailureReason | null {
  switch (action) {
    case 'lock':
      if (isBatteryBayOpen) {
        return 'bayOpen';
      }
      return isLocked ? null : 'jammed';
    case 'unlock':
      return isLocked ? 'jammed' : null;
    case 'open_battery':
      return isBatteryBayOpen ? null : 'jammed';
    case 'ring':
      return null;
  }
}

export function isRadioFailure(result: LockResult): boolean {
  return (
    result.status === 'failed' &&
    RADIO_FAILURE_REASONS.some(reason => reason === result.reason)
  );
}
