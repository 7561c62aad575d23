import { timeoutManager } from '@tanstack/react-query';
import {
  createFakePushGateway,
  type FakePushGateway,
} from '../dev/fakePushGateway';
import type { Services } from '../src/platform/Services';
import { createDeviceServices } from './deviceServices';
import { createFakeFileSharer, type FakeFileSharer } from './fakeFileSharer';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakeProctor, type FakeProctor } from './fakeProctor';
import type { TestDevice } from './testDevice';

// react-query's five-minute cache timers must not keep Jest's process alive.
timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    (timer as unknown as { unref(): void }).unref();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

export interface TestServices extends Services {
  proctor: FakeProctor;
  pushGateway: FakePushGateway;
  notifier: FakeNotifier;
  fileSharer: FakeFileSharer;
}

export function createTestServices(device: TestDevice): TestServices {
  return {
    ...createDeviceServices(device),
    device: { model: 'Test phone', appVersion: '1.0.0' },
    hideSplashScreen: () => {},
    proctor: createFakeProctor(),
    pushGateway: createFakePushGateway(),
    notifier: createFakeNotifier(),
    fileSharer: createFakeFileSharer(),
    startAppUpdate: async () => {},
  };
}
