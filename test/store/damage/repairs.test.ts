import {selectUnresolvedReports} from '../../../src/store/damage/damage.selectors';
import {unresolvedReportsReceived} from '../../../src/store/damage/damage.slice';
import {applySendOutcome} from '../../../src/store/outbox/applySendOutcome';
import {startOverlayRelease} from '../../../src/store/outbox/overlayRelease.listener';
import {completeTask} from '../../../src/store/tasks/taskCompletion.thunks';
import {openTasksReceived} from '../../../src/store/tasks/tasks.slice';
import {buildDamageReport, buildTask} from '../../support/builders';
import {createOfflineStore} from '../tasks/createOfflineStore';

const report = buildDamageReport({branchId: 'branch-1', status: 'approved'});
const task = buildTask({category: 'repair', damageReportId: report.id});
let store;

const getItem = () => store.getState().outbox[0];
const receiveReports = reports =>
  store.dispatch(unresolvedReportsReceived({reports, subscribedAt: 1}));

beforeEach(async () => {
  const offlineStore = createOfflineStore({tasks: [task]});
  store = offlineStore.store;
  startOverlayRelease(store, offlineStore.services);
  receiveReports([report]);
  await store.dispatch(completeTask(task.id));
});

async function closeTaskOnServer(sendOutcome) {
  await store.dispatch(applySendOutcome(getItem().command.id, sendOutcome));
  store.dispatch(openTasksReceived({tasks: [], subscribedAt: 1}));
}

describe('the completion of a repair task', () => {
  it('keeps its report repaired after the task has left the mirror', async () => {
    await closeTaskOnServer({status: 'applied'});

    expect(selectUnresolvedReports(store.getState())).toEqual([]);
  });

  it('is mirrored once the trigger has resolved its report', async () => {
    await closeTaskOnServer({status: 'applied'});

    receiveReports([]);

    expect(getItem().delivery.status).toBe('mirrored');
  });

  it('leaves its report unrepaired when the task was cancelled first', async () => {
    await closeTaskOnServer({
      status: 'conflict',
      serverTask: {...task, status: 'cancelled'},
    });

    expect(selectUnresolvedReports(store.getState())).toEqual([report]);
  });
});
