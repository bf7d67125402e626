import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {createAuthApi} from './auth.api';
import type {Backend} from './backend.types';
import {createCommandSender} from './commands.api';
import {createDamageApi} from './damage.api';
import {createDirectoryApi} from './directory.api';
import {
  createFirebaseClient,
  type BackendServices,
  type FirebaseSettings,
} from './firebaseClient';
import {createFunctionCaller} from './functions.api';
import {createHistoryApi} from './history.api';
import {createTasksApi} from './tasks.api';
import {createVehiclesApi} from './vehicles.api';

export function createFirebaseBackend(
  settings: FirebaseSettings,
  services: BackendServices,
): Backend {
  const client = createFirebaseClient(settings, services);
  const callFunction = createFunctionCaller(client);
  return {
    auth: createAuthApi(client),
    damage: createDamageApi(client),
    directory: createDirectoryApi(client),
    history: createHistoryApi(client),
    tasks: createTasksApi(client),
    vehicles: createVehiclesApi(client),
    callFunction,
    sendCommand: createCommandSender(client, callFunction),
    async restartListenerConnection() {
      const {listenerDb} = client.getSdk();
      await disableNetwork(listenerDb);
      await enableNetwork(listenerDb);
    },
    dispose: async () => client.dispose(),
  };
}
