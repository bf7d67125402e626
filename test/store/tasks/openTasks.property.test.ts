import fc from 'fast-check';
import {getSendableItems} from '../../../src/domain/outbox';
import {isTaskOpen} from '../../../src/domain/task';
import {
  buildTaskInput,
  DEFAULT_TASK_FORM_VALUES,
} from '../../../src/domain/taskSchema';
import {
  buildTaskFromCommand,
  evaluateTaskUpdate,
  getTaskChanges,
} from '../../../src/domain/taskTransitions';
import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {applySendOutcome} from '../../../src/store/outbox/applySendOutcome';
import {selectUnsentCount} from '../../../src/store/outbox/outbox.selectors';
import {discardOutboxItem} from '../../../src/store/outbox/outbox.thunks';
import {startOverlayRelease} from '../../../src/store/outbox/overlayRelease.listener';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {createTasks, updateTask} from '../../../src/store/tasks/tasks.thunks';
import {buildOperator, buildTask} from '../../support/builders';
import {COMPLETE_ACTION, getOpenTaskIds} from '../../support/taskFixtures';
import {createOfflineStore} from './createOfflineStore';

const PROPERTY_OPTIONS = {seed: 20260115, numRuns: 400};
const TASK_IDS = ['existing', 'new'];
const COLLEAGUE = buildOperator({id: 'user-2', role: 'supervisor'});
const TASK_INPUT = buildTaskInput(
  {...DEFAULT_TASK_FORM_VALUES, category: 'repair'},
  0,
);

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      'createLocally',
      'updateLocally',
      'updateAsColleague',
      'sendCommand',
      'sendWithLostReply',
      'deliverSnapshot',
      'discardConflicts',
    ),
    taskId: fc.constantFrom(...TASK_IDS),
    action: fc.constantFrom(
      {type: 'start'},
      COMPLETE_ACTION,
      {type: 'release', reason: 'no_access'},
      {type: 'assign', assigneeId: null},
      {type: 'cancel'},
    ),
  }),
  {minLength: 10, maxLength: 30},
);

/** Runs the real store while the steps decide when replies and snapshots arrive. */
function createSimulation() {
  const existingTask = buildTask({id: 'existing'});
  const {store, services, operator} = createOfflineStore({
    tasks: [existingTask],
  });
  const serverTasksById = new Map([[existingTask.id, existingTask]]);
  const getServerOpenTasks = () =>
    [...serverTasksById.values()].filter(isTaskOpen);
  let serverTimeMs = existingTask.updatedAt;
  startOverlayRelease(store, services);

  function writeTask(task) {
    serverTasksById.set(task.id, {...task, updatedAt: ++serverTimeMs});
  }

  function commitCommand(command, actor) {
    if (command.kind === 'taskCreate') {
      if (!serverTasksById.has(command.id)) {
        writeTask(buildTaskFromCommand(command));
      }
      return {status: 'applied'};
    }
    const serverTask = serverTasksById.get(command.payload.taskId);
    const evaluation = evaluateTaskUpdate(serverTask, command, actor);
    if (evaluation === 'applicable') {
      writeTask({...serverTask, ...getTaskChanges(serverTask, command)});
    }
    return (
      {
        conflict: {status: 'conflict', serverTask},
        forbidden: {status: 'refused', reason: 'denied'},
      }[evaluation] ?? {status: 'applied'}
    );
  }

  const getNextCommand = () =>
    getSendableItems(store.getState().outbox)[0]?.command;

  const steps = {
    createLocally: () =>
      serverTasksById.has('new') ||
      store.dispatch(
        createTasks([
          {taskId: 'new', vehicleId: 'vehicle-1', input: TASK_INPUT},
        ]),
      ),
    updateLocally: ({taskId, action}) =>
      store.dispatch(updateTask(taskId, action)),
    updateAsColleague({taskId, action}) {
      if (serverTasksById.has(taskId)) {
        const payload = {taskId, action, baseUpdatedAt: serverTimeMs};
        commitCommand(
          {id: `foreign-${serverTimeMs}`, userId: COLLEAGUE.id, payload},
          COLLEAGUE,
        );
      }
    },
    async sendCommand() {
      const command = getNextCommand();
      if (command) {
        await store.dispatch(
          applySendOutcome(command.id, commitCommand(command, operator)),
        );
      }
    },
    sendWithLostReply() {
      const command = getNextCommand();
      if (command) {
        commitCommand(command, operator);
      }
    },
    deliverSnapshot: ({subscribedAt = 1}) =>
      store.dispatch(
        openTasksReceived({tasks: getServerOpenTasks(), subscribedAt}),
      ),
    discardConflicts: () =>
      Promise.all(
        store
          .getState()
          .outbox.map(({command}) =>
            store.dispatch(discardOutboxItem(command.id)),
          ),
      ),
  };
  return {store, steps, getServerOpenTasks, serverTasksById};
}

describe('open tasks, over any sequence of actions and deliveries', () => {
  it('never list a task again while it is closed on the server', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async sequence => {
        const {store, steps, serverTasksById} = createSimulation();
        const relistedTaskIds = [];
        let previousIds = getOpenTaskIds(store);
        store.subscribe(() => {
          const currentIds = getOpenTaskIds(store);
          relistedTaskIds.push(
            ...currentIds.filter(
              id =>
                !previousIds.includes(id) &&
                serverTasksById.has(id) &&
                !isTaskOpen(serverTasksById.get(id)),
            ),
          );
          previousIds = currentIds;
        });

        for (const step of sequence) {
          await steps[step.name](step);
        }

        expect(relistedTaskIds).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ));

  it('exclude a task that the user closed, unless an alert says otherwise', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async sequence => {
        const {store, steps} = createSimulation();
        const closedTaskIds = new Set();

        for (const step of sequence) {
          const isSaved = await steps[step.name](step);
          if (
            step.name === 'updateLocally' &&
            isSaved &&
            ['complete', 'cancel'].includes(step.action.type)
          ) {
            closedTaskIds.add(step.taskId);
          }
          for (const {command} of selectAlerts(store.getState())) {
            closedTaskIds.delete(command.payload.taskId);
          }

          expect(
            getOpenTaskIds(store).filter(id => closedTaskIds.has(id)),
          ).toEqual([]);
        }
      }),
      PROPERTY_OPTIONS,
    ));

  it('equal the server’s once the outbox is drained', () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, async sequence => {
        const {store, steps, getServerOpenTasks} = createSimulation();
        for (const step of sequence) {
          await steps[step.name](step);
        }

        while (selectUnsentCount(store.getState()) > 0) {
          await steps.sendCommand();
          await steps.discardConflicts();
        }
        steps.deliverSnapshot({subscribedAt: Number.MAX_SAFE_INTEGER});

        expect(getOpenTaskIds(store)).toEqual(
          getServerOpenTasks().map(task => task.id),
        );
      }),
      PROPERTY_OPTIONS,
    ));
});
