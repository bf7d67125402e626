import type {LoggedLockAction} from '../../domain/lockEvent';
import type {IconName} from '../../shared/components';

export const FILLED_ACTION_ICONS: Record<LoggedLockAction, IconName> = {
  lock: {mdi: 'lock'},
  unlock: {mdi: 'lock-open-variant'},
  open_battery: {mdi: 'battery-sync'},
};
