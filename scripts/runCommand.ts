import {execFileSync} from 'node:child_process';

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the command's stdout. A failure throws with its stderr. */
export function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}
