import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../shared/components';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {
  AVAILABILITY_LISTS,
  selectVehiclesByAvailability,
  type AvailabilityList,
  type SubsetList,
} from '../vehicleSubset.selectors';

interface AvailabilityChipsProps {
  value: SubsetList;
  onChange(list: AvailabilityList): void;
}

export function AvailabilityChips({value, onChange}: AvailabilityChipsProps) {
  const {t} = useTranslation();
  const vehiclesByList = useFocusedSelector(selectVehiclesByAvailability);

  return (
    <ChipRow>
      {AVAILABILITY_LISTS.map(list => (
        <Chip
          key={list}
          label={t(`home.subset.${list}`)}
          count={vehiclesByList[list].length}
          isSelected={list === value}
          onPress={() => onChange(list)}
        />
      ))}
    </ChipRow>
  );
}
