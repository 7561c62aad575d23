import App from '../App';
import {
  renderOnDevice,
  type RenderedApp,
  type RenderOptions,
} from './renderWithRuntime';

/** Renders the whole app on a simulated phone, against the fake server. */
export function renderApp(options?: RenderOptions): Promise<RenderedApp> {
  return renderOnDevice(services => <App services={services} />, options);
}
