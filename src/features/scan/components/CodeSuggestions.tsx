import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {searchVehiclesByCode} from '../../../domain/vehicleCode';
import {Section} from '../../../shared/components';
import {selectVehicles} from '../../../store/fleet/fleet.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {VehicleRow} from '../../map/components/VehicleRow';

const MAX_SUGGESTION_COUNT = 3;

interface CodeSuggestionsProps {
  input: string;
  onSelect(vehicle: Vehicle): void;
}

export function CodeSuggestions({input, onSelect}: CodeSuggestionsProps) {
  const {t} = useTranslation();
  const vehicles = useFocusedSelector(selectVehicles);
  const matches = useMemo(
    () => searchVehiclesByCode(vehicles, input),
    [vehicles, input],
  );
  if (matches.length === 0) {
    return null;
  }

  return (
    <Section
      variant="group"
      title={t('scan.entry.matches', {count: matches.length})}
      hint={
        matches.length > MAX_SUGGESTION_COUNT
          ? t('scan.entry.keepTyping')
          : undefined
      }
    >
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(vehicle => (
        <VehicleRow
          key={vehicle.id}
          vehicleId={vehicle.id}
          onPress={() => onSelect(vehicle)}
        />
      ))}
    </Section>
  );
}
