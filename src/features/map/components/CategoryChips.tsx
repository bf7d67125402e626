import {useTranslation} from 'react-i18next';
import {
  STATE_CATEGORIES,
  type StateCategory,
} from '../../../domain/vehicleState';
import {Chip} from '../../../shared/components';
import {selectMatches} from '../../../store/map/map.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {useMapFilter} from '../hooks/useMapFilter';

interface CategoryChipProps {
  category: StateCategory;
}

function CategoryChip({category}: CategoryChipProps) {
  const {t} = useTranslation();
  const {filter, toggleCategory} = useMapFilter();
  const vehicleCount = useFocusedSelector(
    state => selectMatches(state).categoryCounts[category],
  );
  return (
    <Chip
      label={t(`domain.stateCategory.${category}`)}
      count={vehicleCount}
      dotTone={category}
      isSelected={filter.stateCategories.includes(category)}
      onPress={() => toggleCategory(category)}
    />
  );
}

export function CategoryChips() {
  return STATE_CATEGORIES.map(category => (
    <CategoryChip key={category} category={category} />
  ));
}
