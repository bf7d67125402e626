import {functions} from '../firebase.json';
import {bundleFunctions} from './bundleFunctions';
import {runScript} from './runScript';

runScript(async () => {
  await bundleFunctions('functions/src/index.ts', functions.source);
  console.log(`Wrote ${functions.source}`);
});
