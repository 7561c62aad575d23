import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RuntimeProvider } from '../src/components/RuntimeProvider';
import { i18n } from '../src/i18n';
import { startRuntime } from '../src/store/runtime';
import { ThemeProvider } from '../src/theme';
import { createTestServices, type TestServices } from './createTestServices';
import { createFakeServer, type FakeServer } from './fakeServer';
import { signInAccount } from './fakeServer/authRoutes';
import type { FakeAccount } from './fakeServer/state';
import { createTestDevice, type TestDevice } from './testDevice';

export interface RenderOptions {
  server?: FakeServer;
  /** Pass one to set its clock, storage or connectivity before the app starts. */
  device?: TestDevice;
  /** Starts signed in to a new account with one Class 6 student. */
  signedIn?: boolean;
  signedInAs?: FakeAccount;
  /** Replaces members of the services, in restarts too. */
  services?: Partial<TestServices>;
}

export interface RenderedApp {
  server: FakeServer;
  /** Change its connectivity and app state through the methods below, which wait for React. */
  device: TestDevice;
  /** Those of the current run. */
  services: TestServices;
  setOnline(isOnline: boolean): Promise<void>;
  setAppState(state: 'active' | 'background'): Promise<void>;
  /** Moves the server's and the device's clocks. Timers notice it at their next tick. */
  advanceTime(durationMs: number): Promise<void>;
  /** Kills the app with no chance to clean up, and opens it again on the same storage. */
  restart(options?: { downtimeMs?: number }): Promise<void>;
}

async function storeSession(
  server: FakeServer,
  device: TestDevice,
  account: FakeAccount,
): Promise<void> {
  const runtime = await startRuntime(createTestServices(device));
  await runtime.accountStore
    .getState()
    .startSession(signInAccount(server.state, account));
  await runtime.records.waitForWrites();
  device.killApp();
  runtime.dispose();
}

export async function renderOnDevice(
  renderRoot: (services: TestServices) => ReactElement,
  {
    server = createFakeServer(),
    device = createTestDevice(server),
    ...options
  }: RenderOptions = {},
): Promise<RenderedApp> {
  async function launchApp(): Promise<TestServices> {
    const services = { ...createTestServices(device), ...options.services };
    const restored = new Promise<void>(resolve => {
      services.hideSplashScreen = resolve;
    });
    render(renderRoot(services));
    await act(() => restored);
    return services;
  }

  const account =
    options.signedInAs ?? (options.signedIn && server.fixtures.createAccount());
  if (account) {
    await storeSession(server, device, account);
  }

  const app: RenderedApp = {
    server,
    device,
    services: await launchApp(),
    setOnline: isOnline => act(async () => device.setOnline(isOnline)),
    setAppState: state => act(async () => device.setAppState(state)),
    advanceTime: async durationMs =>
      server.clock.setTime(server.clock.getTime() + durationMs),
    async restart({ downtimeMs = 0 } = {}) {
      device.killApp();
      screen.unmount();
      await app.advanceTime(downtimeMs);
      app.services = await launchApp();
    },
  };
  return app;
}

/** Renders one component with the runtime, the theme and the translations, but no navigator. */
export function renderWithRuntime(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderedApp> {
  return renderOnDevice(
    services => (
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <RuntimeProvider services={services}>{element}</RuntimeProvider>
        </ThemeProvider>
      </I18nextProvider>
    ),
    options,
  );
}
