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
import {applySendOutcome} from '../../../src/store/outbox/applySendOutcome';
import {discardOutboxItem} from '../../../src/store/outbox/outbox.thunks';
import {startOverlayRelease} from '../../../src/store/outbox/overlayRelease.listener';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {createTasks, updateTask} from '../../../src/store/tasks/tasks.thunks';
import {buildOperator, buildTask} from '../../support/builders';
import {createOfflineStore} from './createOfflineStore';

const COLLEAGUE = buildOperator({id: 'user-2', role: 'supervisor'});
const TASK_INPUT = buildTaskInput(
  {...DEFAULT_TASK_FORM_VALUES, category: 'repair'},
  0,
);

/** Runs the real store while the steps decide when replies and snapshots arrive. */
export function createSimulation() {
  const existingTask = buildTask({id: 'existing'});
  const {store, services, operator} = createOfflineStore({
    tasks: [existingTask],
  });
  const serverTasksById = new Map([[existingTask.id, existingTask]]);
  const getServerOpenTasks = () =>
    [...serverTasksById.values()].filter(isTaskOpen);
  let serverTimeMs = existingTask.updatedAt;
  let deviceTimeMs = existingTask.updatedAt;
  let subscribedAt = deviceTimeMs;
  services.clock.getTimeMs = () => deviceTimeMs;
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
    deliverSnapshot: () =>
      store.dispatch(
        openTasksReceived({tasks: getServerOpenTasks(), subscribedAt}),
      ),
    restartListener() {
      subscribedAt = ++deviceTimeMs;
      steps.deliverSnapshot();
    },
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
