import './src/platform/native/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import App from './App';
import { name as appName } from './app.json';
import { requireHttpsOrigin } from './src/platform/httpClient';
import { createNativeServices } from './src/platform/native/createNativeServices';

const services = createNativeServices(requireHttpsOrigin(Config.API_URL));

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { services }),
);
