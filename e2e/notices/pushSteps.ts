import type { Page, Worker } from '@playwright/test';
import type { MockPushService } from '../../server/test/support/mockPushService.ts';
import { signIn } from '../accounts/accountSteps.ts';
import { expect } from '../support/test.ts';

export interface SubscribedBrowser {
  /** Passes the push service's oldest message to the service worker, and waits until it is handled. */
  deliverPush(): Promise<void>;
  listNotifications(): Promise<{ title: string; body: string }[]>;
  clickNotification(): Promise<void>;
  worker: Worker;
}

/** The worker globals that the steps use. The DOM library has no types for them. */
declare const registration: ServiceWorkerRegistration;
declare const NotificationEvent: new (
  type: string,
  init: { notification?: Notification },
) => Event;

declare const PushEvent: {
  prototype: { waitUntil(promise: Promise<void>): void };
};

/** Runs in the service worker. `handled` settles with the promise that the next push handler passes to `waitUntil`. */
function observeNextPush(): { handled: Promise<void> } {
  const { waitUntil } = PushEvent.prototype;
  const handled = new Promise<void>(resolve => {
    PushEvent.prototype.waitUntil = function (promise) {
      waitUntil.call(this, promise);
      resolve(promise);
    };
  });
  return { handled };
}

/** Runs in the service worker. A test cannot click the system's notification, so it dispatches the click's event. */
async function dispatchNotificationClick(): Promise<void> {
  const [notification] = await registration.getNotifications();
  await new Promise(resolve => {
    const event = new NotificationEvent('notificationclick', { notification });
    // The real method throws for an event that a script created.
    dispatchEvent(Object.assign(event, { waitUntil: resolve }));
  });
}

/** Signs in with the form, and waits until the app has registered a subscription at the mock push service. */
export async function subscribeBrowser(
  page: Page,
  pushService: MockPushService,
  identifier: string,
): Promise<SubscribedBrowser> {
  const context = page.context();
  await context.grantPermissions(['notifications']);
  // Chromium subscribes only at Google's push service, which tests do not reach.
  await context.addInitScript(subscription => {
    Object.assign(PushManager.prototype, {
      subscribe: async () => ({ ...subscription, toJSON: () => subscription }),
    });
  }, pushService.createSubscription());
  const devToolsSession = await context.newCDPSession(page);
  let registrationId = '';
  devToolsSession.on(
    'ServiceWorker.workerRegistrationUpdated',
    ({ registrations }) => {
      registrationId = registrations[0]?.registrationId ?? registrationId;
    },
  );
  await devToolsSession.send('ServiceWorker.enable');

  const startedWorker = context.waitForEvent('serviceworker');
  await page.goto('/');
  const response = page.waitForResponse('**/devices/push-token');
  await signIn(page, identifier);
  expect((await response).status()).toBe(204);
  const worker = await startedWorker;
  const { origin } = new URL(page.url());

  return {
    worker,
    async deliverPush() {
      expect(pushService.messages).not.toEqual([]);
      const data = pushService.messages.shift()?.payload ?? '';
      const push = await worker.evaluateHandle(observeNextPush);
      await devToolsSession.send('ServiceWorker.deliverPushMessage', {
        origin,
        registrationId,
        data,
      });
      await push.evaluate(({ handled }) => handled);
    },
    listNotifications: () =>
      worker.evaluate(async () =>
        (await registration.getNotifications()).map(({ title, body }) => ({
          title,
          body,
        })),
      ),
    clickNotification: () => worker.evaluate(dispatchNotificationClick),
  };
}
