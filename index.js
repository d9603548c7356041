// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createNativeAdapters } from './adapters/native/createNativeAdapters';
import { App } from './App';
import { apiBaseUrl, name as appName } from './app.json';

const adapters = createNativeAdapters(apiBaseUrl);

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
