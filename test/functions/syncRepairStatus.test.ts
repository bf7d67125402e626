import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import {getRepairChanges} from '../../functions/src/damage/repairChanges';
import {BASE_TIME_MS, buildDamageReport, buildTask} from '../support/builders';
import {closeConnections} from './support/functionsProject';
import {
  fetchReport,
  storeReport,
  storeTask,
  updateTask,
} from './support/storedDocuments';

const POLL_INTERVAL_MS = 50;
const COMPLETION = {status: 'completed', completedAt: BASE_TIME_MS};

/** Closes a report's repair task, and returns the report once it has changed. */
async function closeRepairTask(reportStatus, taskChanges) {
  const task = await storeTask();
  const report = await storeReport({
    status: reportStatus,
    repairTaskId: task.id,
  });
  await updateTask(task.id, {damageReportId: report.id, ...taskChanges});
  while (isDeepStrictEqual(await fetchReport(report.id), report)) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  return fetchReport(report.id);
}

afterAll(closeConnections);

describe('syncRepairStatus', () => {
  it('resolves an approved report when its repair task is completed', async () => {
    const report = await closeRepairTask('approved', COMPLETION);

    expect(report).toMatchObject({repairedAt: BASE_TIME_MS, isResolved: true});
  });

  it('keeps a repaired pending report in review', async () => {
    const report = await closeRepairTask('pending', COMPLETION);

    expect(report).toMatchObject({
      status: 'pending',
      repairedAt: BASE_TIME_MS,
      isResolved: false,
    });
  });

  it('unlinks a cancelled repair task', async () => {
    const report = await closeRepairTask('approved', {status: 'cancelled'});

    expect(report).toMatchObject({
      repairTaskId: null,
      repairedAt: null,
      isResolved: false,
    });
  });
});

describe('getRepairChanges', () => {
  it('links the task that completed the repair', () => {
    const task = buildTask(COMPLETION);

    const changes = getRepairChanges(
      buildDamageReport({status: 'approved'}),
      task,
    );

    expect(changes.repairTaskId).toBe(task.id);
  });

  it.each([
    ['a rejected report', {status: 'rejected', isResolved: true}, COMPLETION],
    ['a second repair', {repairedAt: BASE_TIME_MS - 1}, COMPLETION],
    [
      'the cancellation of another task',
      {repairTaskId: randomUUID()},
      {status: 'cancelled'},
    ],
  ])('ignores %s', (_description, report, task) => {
    expect(
      getRepairChanges(buildDamageReport(report), buildTask(task)),
    ).toBeNull();
  });
});
