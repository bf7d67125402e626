import {parseArgs} from 'node:util';
import {runScript} from '../scripts/runScript';
import {getConfiguredBasePort} from './emulators/portAllocation';
import {startPreviewEnvironment} from './preview/server/startPreviewEnvironment';
import {readFleetFeed} from './seed/readFleetFeed';
import {startTelemetrySimulation} from './seed/simulateTelemetry';
import {TEST_USERS} from './testUsers';

function printLogins(): void {
  const emailWidth = Math.max(...TEST_USERS.map(user => user.email.length));
  for (const {email, password, displayName, role} of TEST_USERS) {
    console.log(
      `  ${email.padEnd(emailWidth)}  ${password}  ${displayName}, ${role ?? 'no operator account'}`,
    );
  }
}

runScript(async () => {
  const {values} = parseArgs({options: {fleet: {type: 'string'}}});
  const feed =
    values.fleet === undefined ? undefined : await readFleetFeed(values.fleet);
  const basePort = getConfiguredBasePort();

  console.log('Starting the emulators and building the preview…');
  const {url} = await startPreviewEnvironment(basePort, feed);
  if (!feed) {
    startTelemetrySimulation(basePort);
  }

  console.log(`\nFleetwright is running at ${url}\n\nTest logins:`);
  printLogins();
  console.log('\nPress Ctrl-C to stop.');
  // `runScript` exits on a signal, and the emulators stop with this process.
  await new Promise(() => {});
});
