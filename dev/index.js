import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import App from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { createDevPushGateway } from './createDevPushGateway';

// Android reaches this address after `adb reverse tcp:4000 tcp:4000`.
const DEV_SERVER_ORIGIN = 'http://localhost:4000';

const serverOrigin = Config.API_URL || DEV_SERVER_ORIGIN;
const nativeServices = createNativeServices(serverOrigin);
const services = {
  ...nativeServices,
  pushGateway: createDevPushGateway(serverOrigin, nativeServices.connectivity),
};

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, { services }),
);
