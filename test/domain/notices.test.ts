import {
  findRemovedReportIds,
  findReportEvents,
  findTaskEvents,
  groupNoticeEvents,
  MAX_REMINDER_COUNT,
  planReminders,
} from '../../src/domain/notices';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {BASE_TIME_MS, buildDamageReport, buildTask} from '../support/builders';

const USER_ID = 'user';
const DOCUMENT_ID = 'document-1';

/** Null overrides leave the document out of that snapshot. */
function buildChange(buildDocument, previousOverrides, currentOverrides) {
  const buildSnapshot = overrides =>
    overrides
      ? {[DOCUMENT_ID]: buildDocument({id: DOCUMENT_ID, ...overrides})}
      : {};
  return {
    previous: buildSnapshot(previousOverrides),
    current: buildSnapshot(currentOverrides),
  };
}

describe('findTaskEvents', () => {
  const assigned = {assigneeId: USER_ID, mutationIds: [DOCUMENT_ID]};
  const findEvents = (previous, current) =>
    findTaskEvents(
      buildChange(buildTask, previous, current),
      USER_ID,
      new Set(['own-command']),
    );

  it.each([
    ['a new task for the user', null, assigned],
    ['a reassignment to the user', {assigneeId: 'colleague'}, assigned],
    [
      'the assignment of a task that the user created',
      {createdBy: USER_ID},
      {...assigned, createdBy: USER_ID, mutationIds: [DOCUMENT_ID, 'assign']},
    ],
  ])('reports %s', (_name, previous, current) => {
    expect(findEvents(previous, current)).toMatchObject([
      {kind: 'taskAssigned'},
    ]);
  });

  it.each([
    ['a task for a colleague', null, {assigneeId: 'colleague'}],
    ['a task that was already assigned', assigned, {...assigned, note: 'New'}],
    ['a task that the user started', {}, {...assigned, status: 'in_progress'}],
    ['a task that the user created', null, {...assigned, createdBy: USER_ID}],
    ['a self-assignment', {}, {...assigned, mutationIds: ['own-command']}],
  ])('ignores %s', (_name, previous, current) => {
    expect(findEvents(previous, current)).toEqual([]);
  });
});

describe('findReportEvents', () => {
  const own = {reporterId: USER_ID};
  const approved = {status: 'approved', reviewerId: 'colleague'};
  const critical = {severity: 'critical'};
  const findEvents = (previous, current, role = 'supervisor') =>
    findReportEvents(buildChange(buildDamageReport, previous, current), {
      id: USER_ID,
      role,
    });

  it.each([
    ['an approval', own, {...own, ...approved, ...critical}, 'reportApproved'],
    ['new critical damage', null, critical, 'criticalDamage'],
    ['a rise to critical', {}, {...approved, ...critical}, 'criticalDamage'],
  ])('reports %s once', (_name, previous, current, expectedKind) => {
    expect(findEvents(previous, current)).toMatchObject([{kind: expectedKind}]);
  });

  it.each([
    ['an earlier approval', {...own, ...approved}, {...own, ...approved}],
    ['the approval of a colleague’s report', {}, approved],
    ['a self-review', own, {...own, ...approved, reviewerId: USER_ID}],
    ['severe damage', null, {severity: 'severe'}],
    ['known critical damage', critical, {...critical, ...approved}],
    ['the user’s critical report', null, {...own, ...critical}],
    [
      'the user’s rise to critical',
      {},
      {...critical, ...approved, reviewerId: USER_ID},
    ],
  ])('ignores %s', (_name, previous, current) => {
    expect(findEvents(previous, current)).toEqual([]);
  });

  it('does not report critical damage to a technician', () => {
    expect(findEvents(null, critical, 'technician')).toEqual([]);
  });
});

describe('findRemovedReportIds', () => {
  it.each([
    [{reporterId: USER_ID}, [DOCUMENT_ID]],
    [{reporterId: USER_ID, status: 'approved'}, []],
    [{reporterId: 'colleague'}, []],
  ])('for a removed report with %j returns %j', (overrides, expectedIds) => {
    const change = buildChange(buildDamageReport, overrides, null);

    expect(findRemovedReportIds(change, USER_ID)).toEqual(expectedIds);
  });
});

describe('groupNoticeEvents', () => {
  it('counts the events of each kind and keeps the first', () => {
    const events = [
      {kind: 'taskAssigned', task: buildTask()},
      {kind: 'criticalDamage', report: buildDamageReport()},
      {kind: 'taskAssigned', task: buildTask()},
    ];

    expect(groupNoticeEvents(events)).toEqual([
      {firstEvent: events[0], eventCount: 2},
      {firstEvent: events[1], eventCount: 1},
    ]);
  });
});

describe('planReminders', () => {
  it.each([
    {dueMinute: 60, nowMinute: 0, expectedMinutes: [45]},
    {dueMinute: 10, nowMinute: 0, expectedMinutes: [10]},
    {dueMinute: 60, nowMinute: 50, expectedMinutes: []},
    {dueMinute: -5, nowMinute: 0, expectedMinutes: []},
  ])(
    'at minute $nowMinute plans $expectedMinutes for a task due at minute $dueMinute',
    ({dueMinute, nowMinute, expectedMinutes}) => {
      const getTimeMs = minute => BASE_TIME_MS + minute * MINUTE_MS;
      const tasks = [buildTask({dueAt: getTimeMs(dueMinute)}), buildTask()];

      const reminders = planReminders(tasks, getTimeMs(nowMinute));

      expect(reminders.map(({remindAt}) => remindAt)).toEqual(
        expectedMinutes.map(getTimeMs),
      );
    },
  );

  it('drops the latest reminder when there are too many', () => {
    const tasks = Array.from(
      {length: MAX_REMINDER_COUNT + 1},
      (_value, index) =>
        buildTask({dueAt: BASE_TIME_MS + (100 - index) * HOUR_MS}),
    );

    const reminders = planReminders(tasks, BASE_TIME_MS);

    expect(reminders.map(({task}) => task)).toEqual(tasks.slice(1).reverse());
  });
});
