import {useTranslation} from 'react-i18next';
import {AppText, Chip, ChipRow} from '../../../shared/components';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectTaskFilters,
  taskFiltersChanged,
  type TaskFilters,
} from '../../../store/tasks/taskFilters.slice';

/** The task list's filters that are on. Pressing one removes it. */
export function ActiveFilters() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {category, isMineOnly} = useAppSelector(selectTaskFilters);

  function renderChip(label: string, changes: Partial<TaskFilters>) {
    return (
      <Chip
        label={label}
        accessibilityLabel={t('radar.filters.remove', {filter: label})}
        trailingIcon="close"
        onPress={() => dispatch(taskFiltersChanged(changes))}
      />
    );
  }

  if (!category && !isMineOnly) {
    return null;
  }
  return (
    <ChipRow isScrollable>
      <AppText variant="caption" color="onHeaderSecondary">
        {t('radar.filters.label')}
      </AppText>
      {isMineOnly && renderChip(t('tasks.list.mine'), {isMineOnly: false})}
      {category &&
        renderChip(t(`domain.taskCategory.${category}`), {category: null})}
    </ChipRow>
  );
}
