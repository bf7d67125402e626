import fc from 'fast-check';
import {isTaskOpen} from '../../../src/domain/task';
import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {selectUnsentCount} from '../../../src/store/outbox/outbox.selectors';
import {COMPLETE_ACTION, getOpenTaskIds} from '../../support/taskFixtures';
import {createSimulation} from './createSimulation';

const PROPERTY_OPTIONS = {seed: 20260115, numRuns: 400};
const TASK_IDS = ['existing', 'new'];

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      'createLocally',
      'updateLocally',
      'updateAsColleague',
      'sendCommand',
      'sendWithLostReply',
      'deliverSnapshot',
      'restartListener',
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
        steps.restartListener();

        expect(getOpenTaskIds(store)).toEqual(
          getServerOpenTasks().map(task => task.id),
        );
      }),
      PROPERTY_OPTIONS,
    ));
});
