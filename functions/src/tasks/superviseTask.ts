import {getFirestore, type Transaction} from 'firebase-admin/firestore';
import Joi from 'joi';
import type {
  SendOutcome,
  TaskAction,
  TaskUpdateCommand,
} from '../../../src/domain/command';
import {parseOperator} from '../../../src/domain/documents/organizationDocuments';
import {parseTask} from '../../../src/domain/documents/taskDocument';
import {TASK_CATEGORIES} from '../../../src/domain/task';
import {
  evaluateTaskUpdate,
  getTaskChanges,
} from '../../../src/domain/taskTransitions';
import {
  assertBranchMember,
  assertSupervisorCommand,
  type Caller,
} from '../common/access';
import {defineCallable} from '../common/defineCallable';
import {buildTaskWrite, getReference, parseSnapshot} from '../common/documents';
import {buildCommandSchema, idSchema, timeSchema} from '../common/schemas';

const commandSchema = buildCommandSchema('taskUpdate', {
  taskId: idSchema,
  category: Joi.valid(...TASK_CATEGORIES),
  action: Joi.alternatives().conditional('.type', {
    is: 'assign',
    then: {type: 'assign', assigneeId: idSchema.allow(null)},
    otherwise: {type: Joi.valid('assign', 'cancel')},
  }),
  baseUpdatedAt: timeSchema,
  predecessorId: idSchema.allow(null),
});

async function isAssigneeAllowed(
  transaction: Transaction,
  action: TaskAction,
  branchId: string,
): Promise<boolean> {
  if (action.type !== 'assign' || action.assigneeId === null) {
    return true;
  }
  const assignee = parseSnapshot(
    await transaction.get(getReference('users', action.assigneeId)),
    parseOperator,
  );
  return assignee !== null && assignee.branchIds.includes(branchId);
}

async function applyTaskCommand(
  transaction: Transaction,
  command: TaskUpdateCommand,
  caller: Caller,
): Promise<SendOutcome> {
  const {taskId, action} = command.payload;
  const taskReference = getReference('tasks', taskId);
  const task = parseSnapshot(await transaction.get(taskReference), parseTask);
  if (!task) {
    return {status: 'refused', reason: 'notFound'};
  }
  assertBranchMember(caller, task.branchId);

  switch (evaluateTaskUpdate(task, command, caller)) {
    case 'alreadyApplied':
      return {status: 'applied'};
    case 'conflict':
      return {status: 'conflict', serverTask: task};
    case 'forbidden':
      return {status: 'refused', reason: 'denied'};
    case 'applicable':
      if (!(await isAssigneeAllowed(transaction, action, task.branchId))) {
        return {status: 'refused', reason: 'invalid'};
      }
      transaction.update(
        taskReference,
        buildTaskWrite(getTaskChanges(task, command)),
      );
      return {status: 'applied'};
  }
}

export const superviseTask = defineCallable<'superviseTask'>(
  commandSchema,
  (command, caller) => {
    assertSupervisorCommand(caller, command);
    return getFirestore().runTransaction(transaction =>
      applyTaskCommand(transaction, command, caller),
    );
  },
);
