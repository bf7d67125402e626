/** How long a code must be out of view before it counts as a new scan. */
export const RESCAN_DELAY_MS = 1500;

/** Returns a predicate that is true for the first frame of each appearance of a code. */
export function createFrameFilter() {
  const lastSeenAtByText = new Map<string, number>();

  return function isNewScan(text: string, nowMs: number): boolean {
    for (const [seenText, lastSeenAt] of lastSeenAtByText) {
      if (nowMs - lastSeenAt >= RESCAN_DELAY_MS) {
        lastSeenAtByText.delete(seenText);
      }
    }
    const isNew = !lastSeenAtByText.has(text);
    lastSeenAtByText.set(text, nowMs);
    return isNew;
  };
}
