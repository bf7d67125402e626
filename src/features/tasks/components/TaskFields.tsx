import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TASK_PRIORITIES} from '../../../domain/task';
import {getOrderedCategories} from '../../../domain/taskSchema';
import type {VehicleType} from '../../../domain/vehicleTypes';
import {
  FieldError,
  NoteField,
  OptionGrid,
  Section,
  SelectField,
} from '../../../shared/components';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import {selectBranchOperators} from '../../../store/directory/directory.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectIsSupervisor} from '../../../store/session/session.slice';
import type {TaskForm} from '../hooks/useTaskForm';
import {DueField} from './DueField';

const UNASSIGNED_VALUE = 'unassigned';

interface TaskFieldsProps {
  form: TaskForm;
  /** Its suggested categories are listed first. */
  vehicleType?: VehicleType;
  /** Shown below the categories. */
  categoryNotice?: ReactNode;
}

export function TaskFields({
  form,
  vehicleType,
  categoryNotice,
}: TaskFieldsProps) {
  const {t} = useTranslation();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const operators = useAppSelector(selectBranchOperators);
  const {values, errors, setFieldValue} = form;
  const assignee = operators.find(({id}) => id === values.assigneeId);

  return (
    <>
      <Section title={t('tasks.field.category')}>
        {form.submitCount > 0 && errors.category ? (
          <FieldError message={t('tasks.form.categoryRequired')} />
        ) : null}
        <OptionGrid
          accessibilityLabel={t('tasks.field.category')}
          columnCount={3}
          options={getOrderedCategories(vehicleType).map(category => ({
            value: category,
            label: t(`domain.taskCategory.${category}`),
            icon: TASK_CATEGORY_ICONS[category],
          }))}
          value={values.category}
          onChange={category => setFieldValue('category', category)}
        />
        {categoryNotice}
      </Section>
      <Section title={t('tasks.field.priority')}>
        <OptionGrid
          accessibilityLabel={t('tasks.field.priority')}
          options={TASK_PRIORITIES.map(priority => ({
            value: priority,
            label: t(`domain.taskPriority.${priority}`),
          }))}
          value={values.priority}
          onChange={priority => setFieldValue('priority', priority)}
        />
      </Section>
      <DueField
        value={values.due}
        errorMessage={errors.due && t('tasks.form.dueInPast')}
        onChange={due => setFieldValue('due', due)}
      />
      {isSupervisor && (
        <Section title={t('tasks.field.assignee')}>
          <SelectField
            accessibilityLabel={t('tasks.field.assignee')}
            options={[
              {
                value: UNASSIGNED_VALUE,
                label: t('tasks.form.anyone'),
                icon: 'people-outline',
              },
              ...operators.map(({id, displayName}) => ({
                value: id,
                label: displayName,
                icon: 'person-outline' as const,
              })),
            ]}
            value={assignee?.id ?? UNASSIGNED_VALUE}
            onChange={value =>
              setFieldValue(
                'assigneeId',
                value === UNASSIGNED_VALUE ? null : value,
              )
            }
          />
        </Section>
      )}
      <NoteField
        label={t('tasks.field.note')}
        placeholder={t('tasks.form.notePlaceholder')}
        value={values.note}
        onChangeText={form.handleChange('note')}
      />
    </>
  );
}
