import type {LockFailureReason} from '../../domain/lock/lockCommand';
import type {SettingsPage} from '../../services/permissions/permissions.types';
import type {IconName} from '../../shared/components';

interface FailurePresentation {
  icon: IconName;
  /** The system settings page on which the user can remove the cause. */
  settingsPage?: SettingsPage;
  /** A retry cannot succeed. */
  isPermanent?: boolean;
}

export const LOCK_FAILURES: Record<LockFailureReason, FailurePresentation> = {
  radioOff: {icon: {mdi: 'bluetooth-off'}, settingsPage: 'bluetooth'},
  radioUnsupported: {icon: {mdi: 'bluetooth-off'}, isPermanent: true},
  permissionDenied: {icon: 'hand-left', settingsPage: 'app'},
  locationOff: {icon: {mdi: 'map-marker-off'}, settingsPage: 'location'},
  scanThrottled: {icon: 'hourglass'},
  busy: {icon: 'hourglass'},
  noLock: {icon: {mdi: 'lock-off'}, isPermanent: true},
  noKey: {icon: {mdi: 'key-remove'}},
  keyExpired: {icon: {mdi: 'key-alert'}},
  keyRejected: {icon: {mdi: 'key-alert'}},
  noResponse: {icon: {mdi: 'access-point-off'}},
  unconfirmed: {icon: {mdi: 'lock-question'}},
  moving: {icon: 'speedometer'},
  jammed: {icon: {mdi: 'lock-alert'}},
  bayOpen: {icon: {mdi: 'battery-alert'}},
  unsupportedAction: {icon: 'ban', isPermanent: true},
};
