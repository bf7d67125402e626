import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TASK_CATEGORIES} from '../../../domain/task';
import {
  countActiveCriteria,
  type TaskCriterion,
} from '../../../domain/vehicleFilter';
import {VEHICLE_TYPES} from '../../../domain/vehicleTypes';
import {
  Button,
  Chip,
  ChipRow,
  Section,
  SelectField,
  Sheet,
  type Option,
} from '../../../shared/components';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import {selectMatchCount} from '../../../store/map/map.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {SPACING} from '../../../theme';
import {useMapFilter} from '../hooks/useMapFilter';
import {BatteryRangeField} from './BatteryRangeField';
import {CategoryChips} from './CategoryChips';

interface FilterSheetProps {
  onClose(): void;
}

/** Each change applies at once, so the map and the count follow it. */
export function FilterSheet({onClose}: FilterSheetProps) {
  const {t} = useTranslation();
  const {filter, changeFilter, toggleVehicleType, resetFilter} = useMapFilter();
  const matchCount = useFocusedSelector(selectMatchCount);
  const taskOptions: Option<TaskCriterion>[] = [
    {value: 'off', label: t('map.filter.noTaskFilter'), icon: 'apps-outline'},
    {value: 'any', label: t('map.filter.anyTask'), icon: 'checkbox-outline'},
    ...TASK_CATEGORIES.map(category => ({
      value: category,
      label: t(`domain.taskCategory.${category}`),
      icon: TASK_CATEGORY_ICONS[category],
    })),
  ];

  return (
    <Sheet
      isVisible
      title={t('map.filter.title')}
      onClose={onClose}
      headerAccessory={
        <Button
          label={t('map.filter.reset')}
          variant="link"
          size="compact"
          isDisabled={countActiveCriteria(filter) === 0}
          onPress={resetFilter}
          style={styles.resetButton}
        />
      }
      footer={
        <Button
          label={t('map.filter.show', {count: matchCount})}
          onPress={onClose}
        />
      }
    >
      <Section title={t('map.filter.stateCategory')}>
        <ChipRow>
          <CategoryChips />
        </ChipRow>
      </Section>
      <BatteryRangeField
        range={filter.batteryRange}
        onChange={batteryRange => changeFilter({batteryRange})}
      />
      <Section title={t('map.filter.taskCategory')}>
        <SelectField
          accessibilityLabel={t('map.filter.taskCategory')}
          options={taskOptions}
          value={filter.taskCategory}
          onChange={taskCategory => changeFilter({taskCategory})}
        />
      </Section>
      <Section title={t('map.filter.vehicleType')}>
        <ChipRow>
          {VEHICLE_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`domain.vehicleType.${type}`)}
              isSelected={filter.vehicleTypes.includes(type)}
              onPress={() => toggleVehicleType(type)}
            />
          ))}
        </ChipRow>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  resetButton: {marginRight: -SPACING.md},
});
