import type {LockAction} from '../../domain/lock/lockCommand';
import type {IconName} from '../../shared/components';

export const FILLED_ACTION_ICONS: Record<LockAction, IconName> = {
  lock: {mdi: 'lock'},
  unlock: {mdi: 'lock-open-variant'},
  open_battery: {mdi: 'battery-sync'},
  ring: 'volume-high',
};
