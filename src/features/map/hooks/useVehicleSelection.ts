import {useCallback, useMemo, useState} from 'react';
import {MAX_BULK_VEHICLE_COUNT} from '../../../domain/limits';

/** A selection of at most `MAX_BULK_VEHICLE_COUNT` of `vehicleIds`. */
export function useVehicleSelection(vehicleIds: string[]) {
  const [checkedIds, setCheckedIds] = useState<Set<string> | null>(null);
  const selectedIds = useMemo(
    () => (checkedIds ? vehicleIds.filter(id => checkedIds.has(id)) : []),
    [checkedIds, vehicleIds],
  );
  if (checkedIds && checkedIds.size > selectedIds.length) {
    // A vehicle that left the list must not count toward the limit.
    setCheckedIds(new Set(selectedIds));
  }

  const toggleVehicle = useCallback((vehicleId: string) => {
    setCheckedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(vehicleId) && nextIds.size < MAX_BULK_VEHICLE_COUNT) {
        nextIds.add(vehicleId);
      }
      return nextIds;
    });
  }, []);

  return {
    /** Null outside select mode. */
    checkedIds,
    selectedIds,
    toggleVehicle,
    selectNone: () => setCheckedIds(new Set()),
    selectAll: () =>
      setCheckedIds(new Set(vehicleIds.slice(0, MAX_BULK_VEHICLE_COUNT))),
    stopSelecting: () => setCheckedIds(null),
  };
}
