import {useState} from 'react';
import type {VehicleSubset} from '../../../shared/navigation.types';
import {selectActiveDepot} from '../../../store/directory/directory.selectors';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {
  selectSubsetVehicleIds,
  type AvailabilityList,
} from '../vehicleSubset.selectors';

export function useVehicleSubset(subset: VehicleSubset) {
  const [availabilityList, setAvailabilityList] =
    useState<AvailabilityList>('unavailable');
  const [previewVehicleId, setPreviewVehicleId] = useState<string | null>(null);
  const list = subset === 'availability' ? availabilityList : subset;

  return {
    list,
    vehicleIds: useFocusedSelector(state =>
      selectSubsetVehicleIds(state, list),
    ),
    depotName: useAppSelector(selectActiveDepot)?.name,
    isFleetLoaded: useAppSelector(selectIsFleetLoaded),
    previewVehicleId,
    setAvailabilityList,
    setPreviewVehicleId,
  };
}
