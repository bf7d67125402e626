import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Browser} from 'playwright-core';
import {EMULATOR_HOST} from '../../dev/emulators/emulatorPorts';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutablePath(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  if (CHROMIUM_PATH && !existsSync(CHROMIUM_PATH)) {
    throw new Error(`CHROMIUM_PATH does not exist: ${CHROMIUM_PATH}`);
  }
  const executablePath =
    CHROMIUM_PATH ||
    PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Launches a headless Chromium that can reach only the loopback address. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findExecutablePath(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${EMULATOR_HOST}`,
      '--disable-gpu',
      '--font-render-hinting=none',
    ],
  });
}
