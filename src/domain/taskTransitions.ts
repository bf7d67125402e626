import type {TaskAction, TaskCreateCommand, TaskUpdateCommand} from './command';
import type {Operator} from './organization';
import {isTaskOpen, type Task} from './task';

export const MAX_MUTATION_ID_COUNT = 20;

export type Actor = Pick<Operator, 'id' | 'role'>;

/** Supervisor actions write another user's document, so a function runs them. */
export function isSupervisorAction(actionType: TaskAction['type']): boolean {
  return actionType === 'assign' || actionType === 'cancel';
}

export function canApplyTaskAction(
  task: Task,
  actionType: TaskAction['type'],
  actor: Actor,
): boolean {
  if (!isTaskOpen(task)) {
    return false;
  }
  const isOwner = task.assigneeId === actor.id;
  const isClaimable = isOwner || task.assigneeId === null;
  switch (actionType) {
    case 'start':
      return isClaimable && task.status === 'open';
    case 'complete':
      return isClaimable;
    case 'release':
      return isOwner;
    case 'assign':
    case 'cancel':
      return actor.role === 'supervisor';
  }
}

/** The ID of `command` becomes the task ID, which makes creation idempotent. */
export function buildTaskFromCommand(command: TaskCreateCommand): Task {
  return {
    ...command.payload,
    id: command.id,
    branchId: command.target.branchId,
    depotId: command.target.depotId,
    vehicleId: command.target.vehicleId,
    status: 'open',
    createdBy: command.userId,
    createdAt: command.createdAt,
    release: null,
    completionNote: null,
    completionPhotoId: null,
    inspection: null,
    completedAt: null,
    cancelledBy: null,
    mutationIds: [command.id],
    updatedAt: 0,
  };
}

/** Returns the fields that `command` changes. The server sets `updatedAt`. */
export function getTaskChanges(
  task: Task,
  command: TaskUpdateCommand,
): Partial<Task> {
  return {
    ...getActionChanges(task, command),
    mutationIds: [...task.mutationIds, command.id].slice(
      -MAX_MUTATION_ID_COUNT,
    ),
  };
}

function getActionChanges(
  task: Task,
  {payload: {action}, userId, createdAt}: TaskUpdateCommand,
): Partial<Task> {
  switch (action.type) {
    case 'start':
      return {status: 'in_progress', assigneeId: userId};
    case 'complete':
      return {
        status: 'completed',
        assigneeId: userId,
        completedAt: createdAt,
        completionNote: action.note || null,
        completionPhotoId: action.photo?.id ?? null,
        inspection: action.inspection,
      };
    case 'release':
      return {
        status: 'open',
        assigneeId: null,
        release: {reason: action.reason, userId, at: createdAt},
      };
    case 'assign':
      return {
        status: action.assigneeId === task.assigneeId ? task.status : 'open',
        assigneeId: action.assigneeId,
      };
    case 'cancel':
      return {status: 'cancelled', cancelledBy: userId};
  }
}

/**
 * Decides, inside a transaction, what to do with `command`. A newer
 * `updatedAt` is a conflict unless the command's own predecessor caused it.
 */
export function evaluateTaskUpdate(
  serverTask: Task,
  command: TaskUpdateCommand,
  actor: Actor,
): 'applicable' | 'alreadyApplied' | 'conflict' | 'forbidden' {
  if (serverTask.mutationIds.includes(command.id)) {
    return 'alreadyApplied';
  }
  const {action, baseUpdatedAt, predecessorId} = command.payload;
  const isChangedByOthers =
    serverTask.updatedAt > baseUpdatedAt &&
    serverTask.mutationIds.at(-1) !== predecessorId;
  if (isChangedByOthers) {
    return 'conflict';
  }
  return canApplyTaskAction(serverTask, action.type, actor)
    ? 'applicable'
    : 'forbidden';
}
