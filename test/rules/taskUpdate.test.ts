import {randomUUID} from 'node:crypto';
import {RELEASE_REASONS} from '../../src/domain/task';
import {MAX_MUTATION_ID_COUNT} from '../../src/domain/taskTransitions';
import {getVehicleTypeSpec, VEHICLE_TYPES} from '../../src/domain/vehicleTypes';
import {
  FUTURE_TIME,
  LONGEST_NOTE,
  OVERSIZED_TEXT,
  prepareTaskUpdate,
} from './support/clientWrites';
import {
  BRANCH_ID,
  expectOverridesDenied,
  isWriteAllowed,
  setUpRulesProject,
  storeDocument,
} from './support/rulesProject';

const START = {type: 'start'};
const COMPLETE = {type: 'complete', note: '', photo: null, inspection: null};
const RELEASE = {type: 'release', reason: 'no_access'};
const PASSED_ITEM = {itemId: 'brakes', result: 'passed', damageReportId: null};

async function isActionAllowed(caller, action, taskOverrides) {
  return isWriteAllowed(
    caller,
    await prepareTaskUpdate(caller, action, taskOverrides),
  );
}

async function storeTaskPhoto(taskId, overrides = {}) {
  const id = randomUUID();
  await storeDocument(`photos/${id}`, {
    ownerType: 'task',
    ownerId: taskId,
    uploaderId: 'owner',
    ...overrides,
  });
  return {id};
}

setUpRulesProject();

describe('a task transition', () => {
  it.each([
    ['start', 'open', 'owner', true],
    ['start', 'open', null, true],
    ['start', 'open', 'technician', false],
    ['start', 'in_progress', 'owner', false],
    ['start', 'completed', 'owner', false],
    ['complete', 'open', null, true],
    ['complete', 'in_progress', 'owner', true],
    ['complete', 'in_progress', 'technician', false],
    ['complete', 'completed', 'owner', false],
    ['complete', 'cancelled', 'owner', false],
    ['release', 'open', 'owner', true],
    ['release', 'in_progress', 'owner', true],
    ['release', 'open', null, false],
    ['release', 'in_progress', 'technician', false],
    ['release', 'completed', 'owner', false],
  ])(
    '%s by owner, with status %s and assignee %s, is allowed: %p',
    async (type, status, assigneeId, expected) => {
      const action = [START, COMPLETE, RELEASE].find(
        candidate => candidate.type === type,
      );

      expect(await isActionAllowed('owner', action, {status, assigneeId})).toBe(
        expected,
      );
    },
  );

  it('cannot claim an unassigned task of another branch', async () => {
    expect(
      await isActionAllowed('otherBranch', START, {assigneeId: null}),
    ).toBe(false);
  });

  it.each([{type: 'cancel'}, {type: 'assign', assigneeId: 'technician'}])(
    '$type is denied to a supervisor who bypasses the function',
    async action => {
      expect(
        await isActionAllowed('supervisor', action, {assigneeId: 'supervisor'}),
      ).toBe(false);
    },
  );

  it.each([
    [START, {}],
    [COMPLETE, {assigneeId: '', mutationIds: null}],
    [RELEASE, {assigneeId: 'owner', externalId: 17}],
  ])(
    '%j is allowed on a minimal platform task with %j',
    async (action, fields) => {
      const write = await prepareTaskUpdate('owner', action, {mutationIds: []});
      await storeDocument(write.path, {
        branchId: BRANCH_ID,
        depotId: 'depot-1',
        vehicleId: 'vehicle-1',
        status: 'open',
        ...fields,
      });

      expect(await isWriteAllowed('owner', write)).toBe(true);
    },
  );

  it('is allowed when the mutation list is full', async () => {
    const mutationIds = Array.from({length: MAX_MUTATION_ID_COUNT}, () =>
      randomUUID(),
    );

    expect(await isActionAllowed('owner', START, {mutationIds})).toBe(true);
  });
});

describe.each([START, COMPLETE, RELEASE])('$type', action => {
  it.each([
    ['an extra field', {isAdmin: true}],
    ['a changed note', {note: 'Edited'}],
    ['a changed branch', {branchId: 'branch-3'}],
    ['another assignee', {assigneeId: 'technician'}],
    ['a client time as updatedAt', {updatedAt: new Date()}],
    ['no new mutation ID', {mutationIds: undefined}],
    ['two new mutation IDs', {mutationIds: ['command-2', 'command-3']}],
    ['an oversized mutation ID', {mutationIds: [OVERSIZED_TEXT]}],
  ])('is denied with %s', async (_description, overrides) => {
    await expectOverridesDenied(
      'owner',
      await prepareTaskUpdate('owner', action),
      overrides,
    );
  });
});

describe('a completion', () => {
  it.each(VEHICLE_TYPES)(
    'is allowed with a note, a photo and a failed %s checklist',
    async vehicleType => {
      const id = randomUUID();
      const action = {
        ...COMPLETE,
        note: LONGEST_NOTE,
        photo: await storeTaskPhoto(id),
        inspection: getVehicleTypeSpec(vehicleType).checklist.map(item => ({
          itemId: item.id,
          result: 'failed',
          damageReportId: randomUUID(),
        })),
      };

      expect(await isActionAllowed('owner', action, {id})).toBe(true);
    },
  );

  it.each([
    [12, true],
    [13, false],
  ])(
    'with a photo and %i failed items is allowed: %p',
    async (itemCount, expected) => {
      const id = randomUUID();
      const failedItem = {
        ...PASSED_ITEM,
        result: 'failed',
        damageReportId: 'report-1',
      };
      const action = {
        ...COMPLETE,
        note: 'Done',
        photo: await storeTaskPhoto(id),
        inspection: Array(itemCount).fill(failedItem),
      };

      expect(await isActionAllowed('owner', action, {id})).toBe(expected);
    },
  );

  it.each([
    ['an oversized note', {completionNote: OVERSIZED_TEXT}],
    ['a numeric note', {completionNote: 7}],
    ['no time', {completedAt: null}],
    ['a future time', {completedAt: FUTURE_TIME}],
    ['a photo that was not uploaded', {completionPhotoId: 'missing'}],
    ['a string as inspection', {inspection: ''}],
    [
      'an unknown inspection result',
      {inspection: [PASSED_ITEM, {...PASSED_ITEM, result: 'skipped'}]},
    ],
    [
      'an extra inspection field',
      {inspection: [{...PASSED_ITEM, comment: ''}]},
    ],
    [
      'an oversized inspection item',
      {inspection: [{...PASSED_ITEM, itemId: OVERSIZED_TEXT}]},
    ],
  ])('is denied with %s', async (_description, overrides) => {
    await expectOverridesDenied(
      'owner',
      await prepareTaskUpdate('owner', COMPLETE),
      overrides,
    );
  });

  it.each([
    ['another uploader', {uploaderId: 'technician'}],
    ['another task', {ownerId: 'task-2'}],
    ['a report', {ownerType: 'damage'}],
  ])('is denied with the photo of %s', async (_description, photoOverrides) => {
    const id = randomUUID();
    const foreignPhoto = await storeTaskPhoto(id, photoOverrides);
    const action = {...COMPLETE, photo: await storeTaskPhoto(id)};
    const write = await prepareTaskUpdate('owner', action, {id});

    await expectOverridesDenied('owner', write, {
      completionPhotoId: foreignPhoto.id,
    });
  });
});

describe('a release', () => {
  it.each(RELEASE_REASONS)('is allowed with reason %s', async reason => {
    expect(await isActionAllowed('owner', {...RELEASE, reason})).toBe(true);
  });

  it.each([
    ['an unknown reason', {reason: 'raining'}],
    ['a forged user', {userId: 'technician'}],
    ['a future time', {at: FUTURE_TIME}],
    ['an extra field', {comment: ''}],
  ])('is denied with %s', async (_description, overrides) => {
    const write = await prepareTaskUpdate('owner', RELEASE);

    await expectOverridesDenied('owner', write, {
      release: {...write.fields.release, ...overrides},
    });
  });
});
