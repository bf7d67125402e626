import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runWithEmulators} from '../dev/emulators/runWithEmulators';
import {runScript} from '../scripts/runScript';
import {prepareEmulators} from './support/prepareEmulators';

async function runJest(basePort: number) {
  await prepareEmulators(basePort);
  const jestProcess = spawn(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
  const [exitCode] = await once(jestProcess, 'exit');
  return exitCode ?? 1;
}

runScript(() => runWithEmulators(runJest));
