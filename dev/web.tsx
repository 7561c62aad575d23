import { createBrowserServices } from '../web/createBrowserServices';
import { mountApp } from '../web/mountApp';
import { createDevPushGateway } from './createDevPushGateway';
import { createPageNotifier } from './pageNotifier.web';

const browserServices = createBrowserServices();

mountApp({
  ...browserServices,
  pushGateway: createDevPushGateway('', browserServices.connectivity),
  notifier: createPageNotifier(),
});
