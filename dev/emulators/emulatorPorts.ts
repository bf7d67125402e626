export const EMULATOR_PROJECT_ID = 'demo-fleetwright';
export const EMULATOR_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 5170;

export type EmulatorPorts = ReturnType<typeof getEmulatorPorts>;

/** Assigns consecutive ports, so that one number moves the whole environment. */
export function getEmulatorPorts(basePort: number) {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    firestoreWebSocket: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
  };
}
