import { createBrowserServices } from '../web/createBrowserServices';
import { mountApp } from '../web/mountApp';

mountApp({ ...createBrowserServices() });
