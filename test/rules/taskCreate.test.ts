import {randomUUID} from 'node:crypto';
import {TASK_CATEGORIES, TASK_PRIORITIES} from '../../src/domain/task';
import {
  FUTURE_TIME,
  INVALID_TARGET_CASES,
  LONGEST_NOTE,
  OVERSIZED_TEXT,
  prepareTaskCreate,
} from './support/clientWrites';
import {
  BRANCH_ID,
  expectOverridesDenied,
  isWriteAllowed,
  OTHER_BRANCH_ID,
  overrideFields,
  setUpRulesProject,
  storeDocument,
} from './support/rulesProject';

setUpRulesProject();

beforeAll(async () => {
  await storeDocument('users/technician', {branchIds: [BRANCH_ID]});
  await storeDocument('users/otherBranch', {branchIds: [OTHER_BRANCH_ID]});
});

describe('creating a task', () => {
  it.each([
    ...TASK_CATEGORIES.map(category => [`category ${category}`, {category}]),
    ...TASK_PRIORITIES.map(priority => [`priority ${priority}`, {priority}]),
    ['the longest note', {note: LONGEST_NOTE}],
    ['a due time', {dueAt: FUTURE_TIME}],
  ])('is allowed with %s', async (_description, overrides) => {
    const write = await prepareTaskCreate('owner');

    expect(
      await isWriteAllowed('owner', overrideFields(write, overrides)),
    ).toBe(true);
  });

  it.each([
    ...INVALID_TARGET_CASES,
    ['a forged creator', {createdBy: 'supervisor'}],
    ['an assignee named by a technician', {assigneeId: 'technician'}],
    ['an unknown category', {category: 'painting'}],
    ['an unknown priority', {priority: 'urgent'}],
    ['an oversized note', {note: OVERSIZED_TEXT}],
    ['a list as note', {note: ['text']}],
    ['a string as dueAt', {dueAt: 'tomorrow'}],
    ['a closed status', {status: 'completed'}],
    ['a completion time', {completedAt: new Date()}],
    ['a cancelling user', {cancelledBy: 'supervisor'}],
    ['a future createdAt', {createdAt: FUTURE_TIME}],
    ['a client time as updatedAt', {updatedAt: new Date()}],
    ['foreign mutation IDs', {mutationIds: ['command-1']}],
    ['an unknown damage report', {damageReportId: 'missing'}],
  ])('is denied with %s', async (_description, overrides) => {
    await expectOverridesDenied(
      'owner',
      await prepareTaskCreate('owner'),
      overrides,
    );
  });

  it.each(['otherBranch', 'consumer'])(
    'is denied to a supervisor who assigns it to %s',
    async assigneeId => {
      const write = overrideFields(await prepareTaskCreate('supervisor'), {
        assigneeId: 'technician',
      });

      await expectOverridesDenied('supervisor', write, {assigneeId});
    },
  );

  it.each([
    ['the same vehicle', true, {}],
    ['another vehicle', false, {vehicleId: 'vehicle-2'}],
    ['another branch', false, {branchId: OTHER_BRANCH_ID}],
  ])(
    'for a report of %s is allowed: %p',
    async (_description, expected, reportOverrides) => {
      const damageReportId = randomUUID();
      const write = overrideFields(await prepareTaskCreate('owner'), {
        damageReportId,
      });
      await storeDocument(`damageReports/${damageReportId}`, {
        branchId: BRANCH_ID,
        vehicleId: write.fields.vehicleId,
        ...reportOverrides,
      });

      expect(await isWriteAllowed('owner', write)).toBe(expected);
    },
  );
});
