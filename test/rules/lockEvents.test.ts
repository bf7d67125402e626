import {LOGGED_LOCK_ACTIONS} from '../../src/domain/lockEvent';
import {DAY_MS} from '../../src/domain/time';
import {
  FUTURE_TIME,
  INVALID_TARGET_CASES,
  prepareLockEvent,
} from './support/clientWrites';
import {
  expectOverridesDenied,
  isWriteAllowed,
  overrideFields,
  setUpRulesProject,
} from './support/rulesProject';

setUpRulesProject();

describe('creating a lock event', () => {
  it.each([
    ...LOGGED_LOCK_ACTIONS.map(action => [`action ${action}`, {action}]),
    ['a failed result', {result: 'failed'}],
    ['a time one day ago', {at: new Date(Date.now() - DAY_MS)}],
  ])('is allowed with %s', async (_description, overrides) => {
    const write = overrideFields(await prepareLockEvent('owner'), overrides);

    expect(await isWriteAllowed('owner', write)).toBe(true);
  });

  it.each([
    ...INVALID_TARGET_CASES,
    ['a forged user', {userId: 'technician'}],
    ['the network channel', {channel: 'network'}],
    ['an unknown action', {action: 'ring'}],
    ['a boolean result', {result: true}],
    ['a numeric time', {at: Date.now()}],
    ['a future time', {at: FUTURE_TIME}],
  ])('is denied with %s', async (_description, overrides) => {
    await expectOverridesDenied(
      'owner',
      await prepareLockEvent('owner'),
      overrides,
    );
  });
});
