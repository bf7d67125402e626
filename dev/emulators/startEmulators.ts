import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {EMULATOR_PROJECT_ID} from './emulatorPorts';
import {findBusyPort} from './portAllocation';
import {writeEmulatorProject} from './writeEmulatorProject';

const READY_MESSAGE = 'All emulators ready';

export interface RunningEmulators {
  stop(): Promise<void>;
}

async function checkPrerequisites(basePort: number): Promise<void> {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java was not found on PATH. The Firestore emulator needs a JDK.',
    );
  }
  const busyPort = await findBusyPort(basePort);
  if (busyPort !== null) {
    throw new Error(
      `Port ${busyPort} is in use. Stop its process or set FLEETWRIGHT_BASE_PORT.`,
    );
  }
}

/** Starts the Auth, Firestore and Functions emulators with empty databases. */
export async function startEmulators(
  basePort: number,
): Promise<RunningEmulators> {
  await checkPrerequisites(basePort);
  const projectDirectory = await writeEmulatorProject(basePort);
  // The CLI keeps one locator file per project ID in TMPDIR; instances must not share it.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'fleetwright-'));
  const logPath = path.join(projectDirectory, 'emulators.log');
  const logStream = createWriteStream(logPath);

  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
    ],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // The emulator starts a process for each concurrent request, 50 by default.
        FUNCTIONS_EMULATOR_PARALLEL: '3',
        METADATA_SERVER_DETECTION: 'none',
        TMPDIR: temporaryDirectory,
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second SIGINT, from the terminal, would make the CLI orphan its Java process.
      detached: true,
    },
  );
  cli.stdout.pipe(logStream, {end: false});
  cli.stderr.pipe(logStream, {end: false});
  const interruptCli = () => cli.killed || cli.kill('SIGINT');
  process.once('exit', interruptCli);

  await new Promise<void>((resolve, reject) => {
    cli.stdout.on(
      'data',
      (chunk: Buffer) => chunk.includes(READY_MESSAGE) && resolve(),
    );
    cli.once('error', () =>
      reject(
        new Error(
          'The Firebase CLI was not found on PATH. Run: npm install --global firebase-tools',
        ),
      ),
    );
    cli.once('exit', exitCode =>
      reject(
        new Error(`The emulators exited with code ${exitCode}. See ${logPath}`),
      ),
    );
  });

  const exited = once(cli, 'exit');
  return {
    async stop() {
      interruptCli();
      await exited;
      await rm(temporaryDirectory, {recursive: true, force: true});
    },
  };
}
