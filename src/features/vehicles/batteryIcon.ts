import {isBatteryLow} from '../../domain/vehicle';
import type {IconName} from '../../shared/components';

const FULL_BATTERY_ICON_PCT = 75;

export function getBatteryIcon(batteryPct: number | null): IconName {
  if (batteryPct === null) {
    return 'help-circle-outline';
  }
  if (isBatteryLow(batteryPct)) {
    return 'battery-dead-outline';
  }
  return batteryPct < FULL_BATTERY_ICON_PCT ? 'battery-half' : 'battery-full';
}
