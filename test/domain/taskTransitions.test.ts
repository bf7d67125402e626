import {
  buildTaskFromCommand,
  canApplyTaskAction,
  evaluateTaskUpdate,
  getTaskChanges,
  MAX_MUTATION_ID_COUNT,
} from '../../src/domain/taskTransitions';
import {buildOperator, buildTask} from '../support/builders';

const ACTION_TYPES = ['start', 'complete', 'release', 'assign', 'cancel'];
const COMMAND_FIELDS = {
  id: 'command-1',
  userId: 'user-1',
  createdAt: 500,
  target: {branchId: 'branch-1', depotId: 'depot-1', vehicleId: 'vehicle-1'},
};

function buildCommand(action, payload = {}) {
  return {
    ...COMMAND_FIELDS,
    payload: {action, baseUpdatedAt: 100, predecessorId: null, ...payload},
  };
}

describe('canApplyTaskAction', () => {
  it.each([
    ['technician', 'open', null, ['start', 'complete']],
    ['technician', 'open', 'user-1', ['start', 'complete', 'release']],
    ['technician', 'in_progress', 'user-1', ['complete', 'release']],
    ['technician', 'open', 'user-2', []],
    ['technician', 'in_progress', 'user-2', []],
    ['supervisor', 'open', null, ['start', 'complete', 'assign', 'cancel']],
    ['supervisor', 'in_progress', 'user-2', ['assign', 'cancel']],
    ['supervisor', 'completed', 'user-1', []],
    ['supervisor', 'cancelled', 'user-1', []],
  ])(
    'for a %s, status %s and assignee %s allows %j',
    (role, status, assigneeId, expectedTypes) => {
      const task = buildTask({status, assigneeId});

      const allowedTypes = ACTION_TYPES.filter(type =>
        canApplyTaskAction(task, type, buildOperator({role})),
      );

      expect(allowedTypes).toEqual(expectedTypes);
    },
  );
});

describe('buildTaskFromCommand', () => {
  it('creates an open task with the ID and author of the command', () => {
    const command = {...COMMAND_FIELDS, payload: {category: 'repair'}};

    expect(buildTaskFromCommand(command)).toMatchObject({
      id: 'command-1',
      category: 'repair',
      status: 'open',
      createdBy: 'user-1',
      mutationIds: ['command-1'],
    });
  });
});

describe('getTaskChanges', () => {
  it.each([
    [{type: 'start'}, {status: 'in_progress', assigneeId: 'user-1'}],
    [
      {type: 'complete', note: 'Done', photo: {id: 'photo-1'}},
      {
        status: 'completed',
        assigneeId: 'user-1',
        completedAt: 500,
        completionNote: 'Done',
        completionPhotoId: 'photo-1',
      },
    ],
    [
      {type: 'complete', note: '', photo: null},
      {completionNote: null, completionPhotoId: null},
    ],
    [
      {type: 'release', reason: 'no_access'},
      {
        status: 'open',
        assigneeId: null,
        release: {reason: 'no_access', userId: 'user-1', at: 500},
      },
    ],
    [{type: 'cancel'}, {status: 'cancelled', cancelledBy: 'user-1'}],
  ])('applies %j', (action, expectedChanges) => {
    expect(getTaskChanges(buildTask(), buildCommand(action))).toMatchObject(
      expectedChanges,
    );
  });

  it.each([
    ['user-2', 'in_progress'],
    ['user-3', 'open'],
    [null, 'open'],
  ])(
    'assigning a task that user-2 started to %s gives status %s',
    (assigneeId, expectedStatus) => {
      const task = buildTask({status: 'in_progress', assigneeId: 'user-2'});

      expect(
        getTaskChanges(task, buildCommand({type: 'assign', assigneeId})),
      ).toMatchObject({assigneeId, status: expectedStatus});
    },
  );

  it('drops the oldest mutation ID at the limit', () => {
    const mutationIds = Array.from(
      {length: MAX_MUTATION_ID_COUNT},
      (_value, index) => `earlier-${index}`,
    );

    const changes = getTaskChanges(
      buildTask({mutationIds}),
      buildCommand({type: 'start'}),
    );

    expect(changes.mutationIds).toEqual([...mutationIds.slice(1), 'command-1']);
  });
});

describe('evaluateTaskUpdate', () => {
  it.each([
    ['applicable', {updatedAt: 100}],
    ['applicable', {updatedAt: 200, mutationIds: ['predecessor']}],
    ['conflict', {updatedAt: 200, mutationIds: ['foreign']}],
    ['conflict', {updatedAt: 200, mutationIds: ['predecessor', 'foreign']}],
    ['alreadyApplied', {updatedAt: 200, mutationIds: ['command-1', 'foreign']}],
    ['forbidden', {updatedAt: 100, assigneeId: 'user-2'}],
  ])('returns %s for server fields %j', (expectedResult, serverFields) => {
    const command = buildCommand(
      {type: 'start'},
      {predecessorId: 'predecessor'},
    );

    expect(
      evaluateTaskUpdate(buildTask(serverFields), command, buildOperator()),
    ).toBe(expectedResult);
  });
});
