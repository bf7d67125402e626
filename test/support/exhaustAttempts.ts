import {getRetryDelayMs, MAX_ATTEMPT_COUNT} from '../../src/domain/outbox';
import type {TestPhone} from './testPhone';

/** Skips the retry delays of the first outbox item until it is marked failed. */
export async function exhaustAttempts(phone: TestPhone) {
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    await phone.waitForState(
      ({outbox}) => outbox[0].delivery.attemptCount >= attemptCount,
    );
    phone.device.services.clock.advanceTime(getRetryDelayMs(attemptCount));
  }
  await phone.waitForState(
    ({outbox}) => outbox[0].delivery.status === 'failed',
  );
}
