// The entry point of debug builds: native adapters, the fake billing service and the local server.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createNativeAdapters } from '../adapters/native/createNativeAdapters';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createFakeBilling } from './fakes/fakeBilling';
import { API_PORT } from './ports';

const nativeAdapters = createNativeAdapters(`http://localhost:${API_PORT}`);
const adapters = { ...nativeAdapters, billing: createFakeBilling(nativeAdapters.clock) };

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
