// Hermes has no crypto.getRandomValues, which uuid needs. This import must stay first.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/adapters/native';
import { App } from './src/app/App';

function PhoneApp() {
  return createElement(App, { adapters: nativeAdapters });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
