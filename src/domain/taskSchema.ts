import Joi from 'joi';
import {MAX_NOTE_LENGTH} from './limits';
import {
  TASK_CATEGORIES,
  type TaskCategory,
  type TaskInput,
  type TaskPriority,
} from './task';
import {HOUR_MS} from './time';
import {getVehicleTypeSpec, type VehicleType} from './vehicleTypes';

export const DUE_PRESET_DELAYS_MS = [HOUR_MS, 4 * HOUR_MS];

/** A delay is counted from submission, so that a restored draft is not overdue. */
export type DueChoice =
  | {type: 'none'}
  | {type: 'delay'; delayMs: number}
  | {type: 'time'; timeMs: number};

export interface TaskFormValues {
  category: TaskCategory | null;
  priority: TaskPriority;
  due: DueChoice;
  assigneeId: string | null;
  note: string;
}

export const DEFAULT_TASK_FORM_VALUES: TaskFormValues = {
  category: null,
  priority: 'normal',
  due: {type: 'none'},
  assigneeId: null,
  note: '',
};

export const TASK_NOTE_SCHEMA = Joi.string()
  .trim()
  .allow('')
  .max(MAX_NOTE_LENGTH);

export function createTaskSchema(nowMs: number): Joi.ObjectSchema {
  return Joi.object({
    category: Joi.valid(...TASK_CATEGORIES).required(),
    due: Joi.object({timeMs: Joi.number().greater(nowMs)}).unknown(),
    note: TASK_NOTE_SCHEMA,
  });
}

function getDueAt(due: DueChoice, nowMs: number): number | null {
  switch (due.type) {
    case 'none':
      return null;
    case 'delay':
      return nowMs + due.delayMs;
    case 'time':
      return due.timeMs;
  }
}

/** `values` must satisfy the task schema. */
export function buildTaskInput(
  {category, priority, due, assigneeId, note}: TaskFormValues,
  nowMs: number,
): TaskInput {
  if (category === null) {
    throw new Error('values.category must be a TaskCategory, received null');
  }
  return {
    category,
    priority,
    assigneeId,
    dueAt: getDueAt(due, nowMs),
    note: note.trim(),
    damageReportId: null,
  };
}

/** Returns every category, starting with those that `vehicleType` suggests. */
export function getOrderedCategories(
  vehicleType: VehicleType | undefined,
): TaskCategory[] {
  const suggestedCategories = vehicleType
    ? getVehicleTypeSpec(vehicleType).suggestedTaskCategories
    : [];
  return [...new Set([...suggestedCategories, ...TASK_CATEGORIES])];
}
