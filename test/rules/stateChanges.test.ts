import {MINUTE_MS} from '../../src/domain/time';
import {BASE_TIME_MS} from '../support/builders';
import {
  INVALID_TARGET_CASES,
  OVERSIZED_TEXT,
  prepareStateChange,
} from './support/clientWrites';
import {
  isWriteAllowed,
  overrideFields,
  setUpRulesProject,
  storeDocument,
} from './support/rulesProject';

setUpRulesProject();

async function expectBatchOverridesDenied(recordOverrides, updateOverrides) {
  const {record, update} = await prepareStateChange('owner');
  const invalidWrites = [
    overrideFields(record, recordOverrides),
    overrideFields(update, updateOverrides),
  ];
  expect(await isWriteAllowed('owner', ...invalidWrites)).toBe(false);
  expect(await isWriteAllowed('owner', record, update)).toBe(true);
}

describe('a state change', () => {
  it.each(['record', 'update'])(
    'is denied when only its %s is written',
    async writeName => {
      const writes = await prepareStateChange('owner');

      expect(await isWriteAllowed('owner', writes[writeName])).toBe(false);
      expect(await isWriteAllowed('owner', writes.record, writes.update)).toBe(
        true,
      );
    },
  );

  it.each([
    ...INVALID_TARGET_CASES,
    ['an unknown source', {source: 'import'}],
    ['an oversized fromStateId', {fromStateId: OVERSIZED_TEXT}],
  ])('is denied when the record has %s', async (_description, overrides) => {
    await expectBatchOverridesDenied(overrides, {});
  });

  it.each([
    ['telemetry', {batteryPct: 100}],
    ['the branch', {branchId: 'branch-3'}],
    ['the key reference', {bleKeyRef: 'key-of-another-vehicle'}],
    ['a state other than the recorded one', {stateId: 'stolen'}],
    ['a user other than the recorded one', {stateChangedBy: 'technician'}],
    [
      'a time other than the recorded one',
      {stateChangedAt: new Date(BASE_TIME_MS)},
    ],
    ['a client time as updatedAt', {updatedAt: new Date()}],
    ['no updatedAt', {updatedAt: undefined}],
  ])(
    'is denied when the vehicle update sets %s',
    async (_description, overrides) => {
      await expectBatchOverridesDenied({}, overrides);
    },
  );

  it.each([
    ['a forged user', {userId: 'technician'}, {stateChangedBy: 'technician'}],
    ['an undefined state', {toStateId: 'impounded'}, {stateId: 'impounded'}],
    ['a numeric time', {at: BASE_TIME_MS}, {stateChangedAt: BASE_TIME_MS}],
  ])(
    'is denied when both writes have %s',
    async (_description, recordOverrides, updateOverrides) => {
      await expectBatchOverridesDenied(recordOverrides, updateOverrides);
    },
  );

  it.each([
    [-1, false],
    [0, false],
    [1, true],
  ])(
    'made %i ms after the stored one is allowed: %p',
    async (offsetMs, expected) => {
      const {record, update} = await prepareStateChange('owner', {
        at: new Date(BASE_TIME_MS + offsetMs),
        vehicle: {stateChangedAt: new Date(BASE_TIME_MS)},
      });

      expect(await isWriteAllowed('owner', record, update)).toBe(expected);
    },
  );

  it.each([
    [1, true],
    [4, false],
  ])('dated %i min ahead is allowed: %p', async (minuteCount, expected) => {
    const {record, update} = await prepareStateChange('owner', {
      at: new Date(Date.now() + minuteCount * MINUTE_MS),
    });

    expect(await isWriteAllowed('owner', record, update)).toBe(expected);
  });

  it.each([
    ['changed state', {stateId: 'in_rental'}],
    ['moved to another depot', {depotId: 'depot-2'}],
    ['a null stateChangedAt', {stateChangedAt: null}],
  ])('is allowed when the vehicle has %s', async (_description, vehicle) => {
    const {record, update} = await prepareStateChange('owner', {vehicle});

    expect(await isWriteAllowed('owner', record, update)).toBe(true);
  });

  it('cannot reuse a stored record', async () => {
    const {record, update} = await prepareStateChange('owner');
    await storeDocument(record.path, record.fields);

    expect(await isWriteAllowed('owner', update)).toBe(false);
    expect(await isWriteAllowed('owner', record, update)).toBe(false);
  });

  it('cannot update a second vehicle under the same record', async () => {
    const {record, update} = await prepareStateChange('owner');
    const {path} = (await prepareStateChange('owner')).update;

    expect(
      await isWriteAllowed('owner', record, update, {...update, path}),
    ).toBe(false);
    expect(await isWriteAllowed('owner', record, update)).toBe(true);
  });
});
