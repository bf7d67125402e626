/** The `bleKeyRef` that the simulated lock advertising `bleId` is keyed with. */
export function getSimulatedKeyRef(bleId: string): string {
  return `key-${bleId}`;
}
