import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {bundleForNode} from '../../dev/bundleForNode';
import {runWithEmulators} from '../../dev/emulators/runWithEmulators';
import {runScript} from '../../scripts/runScript';
import {prepareEmulators} from '../support/prepareEmulators';

const BUNDLE_PATH = 'build/faults/faultRun.js';

runScript(() =>
  runWithEmulators(async basePort => {
    await prepareEmulators(basePort);
    await bundleForNode('test/faults/faultRun.ts', BUNDLE_PATH);
    const child = spawn(
      process.execPath,
      ['--enable-source-maps', BUNDLE_PATH],
      {stdio: 'inherit'},
    );
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
  }),
);
