import type {Task} from '../../domain/task';

interface TaskClosure {
  userId: string | null;
  at: number;
}

/** Returns who closed `task` and when, or null while it is open. */
export function getTaskClosure(task: Task): TaskClosure | null {
  switch (task.status) {
    case 'completed':
      return {userId: task.assigneeId, at: task.completedAt ?? task.updatedAt};
    case 'cancelled':
      return {userId: task.cancelledBy, at: task.updatedAt};
    default:
      return null;
  }
}
