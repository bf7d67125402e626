import {createServer} from 'node:net';
import {
  DEFAULT_BASE_PORT,
  EMULATOR_HOST,
  getEmulatorPorts,
} from './emulatorPorts';

const PORT_RANGE_SIZE = 10;
const MAX_RANGE_COUNT = 9;

export function getConfiguredBasePort(): number {
  return Number(process.env.FLEETWRIGHT_BASE_PORT ?? DEFAULT_BASE_PORT);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, EMULATOR_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findBusyPort(basePort: number): Promise<number | null> {
  for (const port of Object.values(getEmulatorPorts(basePort))) {
    if (!(await isPortFree(port))) {
      return port;
    }
  }
  return null;
}

/** Finds a free range above the one that `npm run dev` uses. */
export async function findFreeBasePort(): Promise<number> {
  const devBasePort = getConfiguredBasePort();
  for (let rangeIndex = 1; rangeIndex <= MAX_RANGE_COUNT; rangeIndex++) {
    const basePort = devBasePort + rangeIndex * PORT_RANGE_SIZE;
    if ((await findBusyPort(basePort)) === null) {
      return basePort;
    }
  }
  throw new Error(
    `No free port range above ${devBasePort}. Set FLEETWRIGHT_BASE_PORT to another port.`,
  );
}
