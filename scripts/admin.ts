import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {runAdminCommand} from './admin/adminCommands';
import type {AdminServices} from './admin/operatorAccess';
import {runScript} from './runScript';

/** Authenticates with Application Default Credentials. */
function connectProject(projectId: string): AdminServices {
  const app = initializeApp({projectId});
  return {auth: getAuth(app), firestore: getFirestore(app)};
}

runScript(async () => {
  console.log(await runAdminCommand(process.argv.slice(2), connectProject));
});
