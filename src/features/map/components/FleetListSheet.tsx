import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {OptionGrid} from '../../../shared/components';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {
  selectActiveCriterionCount,
  selectMatches,
} from '../../../store/map/map.selectors';
import {VehicleListSheet} from './VehicleListSheet';

const LIST_SCOPES = ['inView', 'depot'] as const;
type ListScope = (typeof LIST_SCOPES)[number];

interface FleetListSheetProps {
  vehiclesInView: Vehicle[];
  onClose(): void;
}

/** With a filter it opens on the whole depot, so that a bulk action omits no match. */
export function FleetListSheet({vehiclesInView, onClose}: FleetListSheetProps) {
  const {t} = useTranslation();
  const store = useAppStore();
  const isFiltered = useAppSelector(selectActiveCriterionCount) > 0;
  const [depotVehicles] = useState(
    () => selectMatches(store.getState()).vehicles,
  );
  const [scope, setScope] = useState<ListScope>(
    isFiltered || vehiclesInView.length === 0 ? 'depot' : 'inView',
  );
  const vehiclesByScope = {inView: vehiclesInView, depot: depotVehicles};
  const title = t(isFiltered ? 'map.list.filteredTitle' : 'map.list.title');

  return (
    <VehicleListSheet
      title={title}
      vehicles={vehiclesByScope[scope]}
      onClose={onClose}
    >
      <OptionGrid<ListScope>
        accessibilityLabel={title}
        options={LIST_SCOPES.map(value => ({
          value,
          label: t(`map.list.scope.${value}`, {
            value: vehiclesByScope[value].length,
          }),
        }))}
        value={scope}
        onChange={setScope}
      />
    </VehicleListSheet>
  );
}
