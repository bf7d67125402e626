import type {Callables} from '../../../src/domain/callables';
import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getEmulatorPorts,
} from '../../emulators/emulatorPorts';

const SIGN_IN_FUNCTION_NAMES: (keyof Callables)[] = [
  'getServerTime',
  'getDepotKpis',
  'issueBleKeys',
];

/**
 * The emulator starts a process per function on its first call, which takes
 * seconds. An unauthenticated call starts that process and changes no data.
 */
export async function warmFunctions(basePort: number): Promise<void> {
  const origin = `http://${EMULATOR_HOST}:${getEmulatorPorts(basePort).functions}`;
  await Promise.all(
    SIGN_IN_FUNCTION_NAMES.map(name =>
      fetch(`${origin}/${EMULATOR_PROJECT_ID}/us-central1/${name}`, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({data: null}),
      }),
    ),
  );
}
