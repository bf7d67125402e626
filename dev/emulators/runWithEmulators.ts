import {findFreeBasePort} from './portAllocation';
import {startEmulators} from './startEmulators';

/**
 * Runs `task` against fresh emulators on a free port range. Child processes
 * find that range in FLEETWRIGHT_BASE_PORT.
 */
export async function runWithEmulators<Result>(
  task: (basePort: number) => Promise<Result>,
): Promise<Result> {
  const basePort = await findFreeBasePort();
  const emulators = await startEmulators(basePort);
  process.env.FLEETWRIGHT_BASE_PORT = String(basePort);
  try {
    return await task(basePort);
  } finally {
    await emulators.stop();
  }
}
