import type {LoggedLockAction} from '../domain/lockEvent';
import type {TaskCategory} from '../domain/task';
import type {StateId} from '../domain/vehicleState';
import type {VehicleType} from '../domain/vehicleTypes';
import type {IconName} from './components/ui/Icon';

export const VEHICLE_TYPE_ICONS: Record<VehicleType, IconName> = {
  scooter: {mdi: 'scooter'},
  ebike: {mdi: 'bicycle'},
  moped: {mdi: 'moped'},
  car: {mdi: 'car-hatchback'},
};

export const TASK_CATEGORY_ICONS: Record<TaskCategory, IconName> = {
  cleaning: {mdi: 'spray-bottle'},
  battery_swap: {mdi: 'battery-sync'},
  inspection: {mdi: 'clipboard-check-outline'},
  maintenance: {mdi: 'cog-outline'},
  relocation: {mdi: 'map-marker-right'},
  repair: {mdi: 'wrench'},
  charging: {mdi: 'ev-station'},
  collection: {mdi: 'truck-outline'},
  deployment: {mdi: 'map-marker-plus'},
  search: {mdi: 'magnify'},
  iot_check: {mdi: 'chip'},
  other: {mdi: 'dots-horizontal'},
};

export const STATE_ICONS: Record<StateId, IconName> = {
  available: 'checkmark-circle',
  reserved_ops: 'bookmark',
  in_rental: 'person',
  low_battery_ok: 'battery-half',
  needs_cleaning: 'sparkles',
  needs_swap: 'battery-dead',
  in_inspection: 'clipboard',
  in_maintenance: 'build',
  in_workshop: 'construct',
  charging: 'flash',
  out_of_zone: 'exit',
  needs_relocation: 'move',
  in_transit: 'bus',
  in_storage: 'cube',
  missing_gps: 'locate',
  damaged: 'warning',
  vandalised: 'hammer',
  stolen: 'alert-circle',
  lost: 'help-circle',
  iot_fault: 'hardware-chip',
  retired: 'archive',
  new_unregistered: 'add-circle',
  on_hold: 'pause-circle',
  unknown: 'help',
};

export const LOCK_ACTION_ICONS: Record<LoggedLockAction, IconName> = {
  lock: 'lock-closed-outline',
  unlock: 'lock-open-outline',
  open_battery: 'battery-charging-outline',
};
