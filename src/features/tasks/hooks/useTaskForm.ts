import {useFormik} from 'formik';
import type {TaskInput} from '../../../domain/task';
import {
  buildTaskInput,
  createTaskSchema,
  DEFAULT_TASK_FORM_VALUES,
  type TaskFormValues,
} from '../../../domain/taskSchema';
import {validateWithSchema} from '../../../shared/validateWithSchema';
import {getServerTimeMs} from '../../../store/connection/connection.thunks';
import {selectBranchOperators} from '../../../store/directory/directory.selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectIsSupervisor} from '../../../store/session/session.slice';

interface TaskFormOptions {
  initialValues?: Partial<TaskFormValues>;
  onSubmit(input: TaskInput): Promise<unknown>;
}

export type TaskForm = ReturnType<typeof useTaskForm>;

/** The Formik state behind `TaskFields`. */
export function useTaskForm({initialValues, onSubmit}: TaskFormOptions) {
  const dispatch = useAppDispatch();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const operators = useAppSelector(selectBranchOperators);
  const getNowMs = () => dispatch(getServerTimeMs());

  return useFormik<TaskFormValues>({
    initialValues: {...DEFAULT_TASK_FORM_VALUES, ...initialValues},
    validate: values =>
      validateWithSchema(createTaskSchema(getNowMs()), values),
    onSubmit(values) {
      // A restored draft can name an assignee that the form no longer offers.
      const isAssignable =
        isSupervisor && operators.some(({id}) => id === values.assigneeId);
      const assigneeId = isAssignable ? values.assigneeId : null;
      return onSubmit(buildTaskInput({...values, assigneeId}, getNowMs()));
    },
  });
}
