/** Reports leave the device: pass no personal data, user text or keys. */
export interface CrashReporter {
  recordError(error: unknown): void;
}
