export const WAIT_TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const timeoutError = new Error(
    `Condition not met within ${timeoutMs} ms: ${getValue}`,
  );
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw timeoutError;
}
