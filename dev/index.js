// Defines crypto.getRandomValues, so it must load before every other module.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {createDebugDependencies} from './phone/createDebugDependencies';

const dependencies = createDebugDependencies();

function DebugApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
