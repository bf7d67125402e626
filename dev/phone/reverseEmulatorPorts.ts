import {runCommand} from '../../scripts/runCommand';
import {runScript} from '../../scripts/runScript';
import {DEFAULT_BASE_PORT, getEmulatorPorts} from '../emulators/emulatorPorts';

// Forwards each Android device's loopback ports to the Firebase emulators.
runScript(async () => {
  const {auth, firestore, functions} = getEmulatorPorts(DEFAULT_BASE_PORT);
  const ports = [auth, firestore, functions];
  const serialNumbers =
    runCommand('adb', ['devices']).match(/^\S+(?=\tdevice\b)/gm) ?? [];

  for (const serialNumber of serialNumbers) {
    for (const port of ports) {
      const socket = `tcp:${port}`;
      runCommand('adb', ['-s', serialNumber, 'reverse', socket, socket]);
    }
    console.log(`Forwarded ports ${ports.join(', ')} from ${serialNumber}`);
  }
});
