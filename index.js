// Defines crypto.getRandomValues, so it must load before every other module.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createDeviceDependencies} from './src/app/createDeviceDependencies';
import {readFirebaseOptions} from './src/config/buildConfig';
import {
  reportUncaughtErrors,
  reportUnhandledRejections,
} from './src/services/crashReporter/crashReporter.service';
import {createFirebaseBackend} from './src/services/firebase/backend.service';

const device = createDeviceDependencies();
reportUncaughtErrors(device.crashReporter);
reportUnhandledRejections(device.crashReporter);

const dependencies = {
  ...device,
  backend: createFirebaseBackend({options: readFirebaseOptions()}, device),
};

function ReleaseApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
