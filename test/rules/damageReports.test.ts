import {randomUUID} from 'node:crypto';
import {SEVERITIES} from '../../src/domain/damageReport';
import {MAX_REPORT_PHOTO_COUNT} from '../../src/domain/limits';
import {VEHICLE_TYPES} from '../../src/domain/vehicleTypes';
import {
  FUTURE_TIME,
  INVALID_TARGET_CASES,
  LONGEST_NOTE,
  OVERSIZED_TEXT,
  prepareDamageReport,
} from './support/clientWrites';
import {
  expectOverridesDenied,
  isWriteAllowed,
  setUpRulesProject,
} from './support/rulesProject';

setUpRulesProject();

describe('creating a damage report', () => {
  it.each([
    ...SEVERITIES.map(severity => [`severity ${severity}`, {severity}]),
    ...VEHICLE_TYPES.map(vehicleType => [`type ${vehicleType}`, {vehicleType}]),
    ['no severity from a technician', {severity: null}],
    ['the longest notes', {notes: LONGEST_NOTE}],
  ])('is allowed with %s', async (_description, report) => {
    const write = await prepareDamageReport('owner', {report});

    expect(await isWriteAllowed('owner', write)).toBe(true);
  });

  it.each([
    ...INVALID_TARGET_CASES,
    ['a forged reporter', {reporterId: 'technician'}],
    ['an approved status', {status: 'approved'}],
    ['a reviewer', {reviewerId: 'supervisor'}],
    ['a repair time', {repairedAt: new Date()}],
    ['the resolved flag', {isResolved: true}],
    ['an unknown severity', {severity: 'fatal'}],
    ['another vehicle type', {vehicleType: 'car'}],
    ['an oversized vehicle code', {vehicleCode: OVERSIZED_TEXT}],
    ['a numeric area', {area: 7}],
    ['oversized notes', {notes: OVERSIZED_TEXT}],
    ['a future createdAt', {createdAt: FUTURE_TIME}],
    ['a photo that was not uploaded', {photoIds: ['photo-1', 'missing']}],
    ['a repeated photo', {photoIds: ['photo-1', 'photo-1']}],
    ['a string as photoIds', {photoIds: 'photo-1'}],
  ])('is denied with %s', async (_description, overrides) => {
    await expectOverridesDenied(
      'owner',
      await prepareDamageReport('owner'),
      overrides,
    );
  });

  it('requires a severity from a supervisor', async () => {
    await expectOverridesDenied(
      'supervisor',
      await prepareDamageReport('supervisor'),
      {severity: null},
    );
  });

  it.each([
    [0, false],
    [1, true],
    [MAX_REPORT_PHOTO_COUNT, true],
    [MAX_REPORT_PHOTO_COUNT + 1, false],
  ])('with %i photos is allowed: %p', async (photoCount, expected) => {
    const photoIds = Array.from({length: photoCount}, () => randomUUID());
    const write = await prepareDamageReport('owner', {report: {photoIds}});

    expect(await isWriteAllowed('owner', write)).toBe(expected);
  });

  it.each([
    [{}, true],
    [{uploaderId: 'technician'}, false],
    [{vehicleId: 'vehicle-2'}, false],
    [{branchId: 'branch-3'}, false],
  ])(
    'with photo manifest overrides %j is allowed: %p',
    async (manifest, expected) => {
      const write = await prepareDamageReport('owner', {manifest});

      expect(await isWriteAllowed('owner', write)).toBe(expected);
    },
  );

  it("cannot use another report's photos", async () => {
    const write = await prepareDamageReport('owner');
    const path = `damageReports/${randomUUID()}`;

    expect(await isWriteAllowed('owner', {...write, path})).toBe(false);
    expect(await isWriteAllowed('owner', write)).toBe(true);
  });
});
