import {
  areRangesEqual,
  FULL_BATTERY_RANGE,
  LOW_BATTERY_RANGE,
  type VehicleFilter,
} from '../../../domain/vehicleFilter';
import type {StateCategory} from '../../../domain/vehicleState';
import type {VehicleType} from '../../../domain/vehicleTypes';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  mapFilterChanged,
  mapFilterReset,
  selectMapFilter,
} from '../../../store/map/mapFilters.slice';

function toggleMember<Member>(members: Member[], member: Member): Member[] {
  return members.includes(member)
    ? members.filter(other => other !== member)
    : [...members, member];
}

export function useMapFilter() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectMapFilter);
  const isLowBatteryOnly = areRangesEqual(
    filter.batteryRange,
    LOW_BATTERY_RANGE,
  );

  function changeFilter(changes: Partial<VehicleFilter>) {
    dispatch(mapFilterChanged(changes));
  }

  return {
    filter,
    isLowBatteryOnly,
    changeFilter,
    resetFilter: () => dispatch(mapFilterReset()),
    toggleCategory: (category: StateCategory) =>
      changeFilter({
        stateCategories: toggleMember(filter.stateCategories, category),
      }),
    toggleVehicleType: (type: VehicleType) =>
      changeFilter({vehicleTypes: toggleMember(filter.vehicleTypes, type)}),
    toggleLowBattery: () =>
      changeFilter({
        batteryRange: isLowBatteryOnly ? FULL_BATTERY_RANGE : LOW_BATTERY_RANGE,
      }),
  };
}
