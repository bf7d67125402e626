export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds on the device's clock, which may be skewed. */
  getTimeMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}
