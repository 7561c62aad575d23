import { createBrowserServices } from './createBrowserServices';
import { mountApp } from './mountApp';
import { registerServiceWorker } from './registerServiceWorker';

mountApp(createBrowserServices());
registerServiceWorker();
