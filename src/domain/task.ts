import type {ChecklistItemId} from './vehicleTypes';

export const TASK_CATEGORIES = [
  'cleaning',
  'battery_swap',
  'inspection',
  'maintenance',
  'relocation',
  'repair',
  'charging',
  'collection',
  'deployment',
  'search',
  'iot_check',
  'other',
] as const;
export type TaskCategory = (typeof TASK_CATEGORIES)[number];

export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

export const TASK_STATUSES = [
  'open',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const OPEN_TASK_STATUSES: readonly TaskStatus[] = [
  'open',
  'in_progress',
];

export const RELEASE_REASONS = [
  'not_found',
  'no_access',
  'needs_parts',
] as const;
export type ReleaseReason = (typeof RELEASE_REASONS)[number];

export interface InspectionResult {
  itemId: ChecklistItemId;
  result: 'passed' | 'failed';
  damageReportId: string | null;
}

export interface TaskRelease {
  reason: ReleaseReason;
  userId: string;
  at: number;
}

/** The fields that the creator of a task chooses. */
export interface TaskInput {
  category: TaskCategory;
  priority: TaskPriority;
  assigneeId: string | null;
  dueAt: number | null;
  note: string;
  /** The report that is marked repaired when this task is completed. */
  damageReportId: string | null;
}

export interface Task extends TaskInput {
  id: string;
  branchId: string;
  depotId: string;
  vehicleId: string;
  status: TaskStatus;
  createdBy: string;
  createdAt: number;
  release: TaskRelease | null;
  completionNote: string | null;
  completionPhotoId: string | null;
  inspection: InspectionResult[] | null;
  completedAt: number | null;
  cancelledBy: string | null;
  /** IDs of the most recent commands applied to the task, oldest first. */
  mutationIds: string[];
  updatedAt: number;
}

export function isTaskOpen(task: Pick<Task, 'status'>): boolean {
  return OPEN_TASK_STATUSES.includes(task.status);
}
