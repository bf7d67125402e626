import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TASK_CATEGORIES, type TaskCategory} from '../../../domain/task';
import {Chip, SelectField} from '../../../shared/components';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectTaskFilters,
  taskFiltersChanged,
  type TaskFilters,
} from '../../../store/tasks/taskFilters.slice';
import {selectTaskCounts} from '../../../store/tasks/taskList.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

/** Memoized, because the screen renders for every location fix. */
export const TaskFilterBar = memo(function FilterBar() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectTaskFilters);
  const counts = useFocusedSelector(selectTaskCounts);
  const changeFilters = (changes: Partial<TaskFilters>) =>
    dispatch(taskFiltersChanged(changes));

  return (
    <View style={styles.row}>
      <Chip
        label={t('tasks.list.all')}
        count={counts.allCount}
        isSelected={!filters.isMineOnly}
        onPress={() => changeFilters({isMineOnly: false})}
      />
      <Chip
        label={t('tasks.list.mine')}
        count={counts.mineCount}
        isSelected={filters.isMineOnly}
        onPress={() => changeFilters({isMineOnly: true})}
      />
      <SelectField<TaskCategory | 'any'>
        variant="chip"
        isHighlighted={filters.category !== null}
        accessibilityLabel={t('tasks.list.categoryFilter')}
        options={[
          {
            value: 'any',
            label: t('tasks.list.anyCategory'),
            icon: 'grid-outline',
            count: counts.anyCategoryCount,
          },
          ...TASK_CATEGORIES.map(category => ({
            value: category,
            label: t(`domain.taskCategory.${category}`),
            icon: TASK_CATEGORY_ICONS[category],
            count: counts.countByCategory[category] ?? 0,
          })),
        ]}
        value={filters.category ?? 'any'}
        onChange={value =>
          changeFilters({category: value === 'any' ? null : value})
        }
        style={styles.category}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  category: {flex: 1},
});
