import '../src/platform/native/polyfills';
import { createElement } from 'react';
import { AppRegistry, LogBox } from 'react-native';
import Config from 'react-native-config';
import App from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { createDevPushGateway } from './createDevPushGateway';

// Android reaches this address after `adb reverse tcp:4000 tcp:4000`.
const DEV_SERVER_ORIGIN = 'http://localhost:4000';

// react-native-modal calls this API whenever a modal opens, and has no option against it.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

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
