import type {LockAction} from '../../domain/lock/lockCommand';
import type {IconName} from '../../shared/components';

export const FILLED_ACTION_ICONS: Record<LockAction, IconName> = {
  lock: 'lock-closed',
  unlock: 'lock-open',
  open_battery: 'battery-charging',
  ring: 'volume-high',
};
