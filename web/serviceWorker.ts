import { clientsClaim } from 'workbox-core';
import {
  cleanupOutdatedCaches,
  PrecacheFallbackPlugin,
  precacheAndRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';
import { isFaceDetectionAsset } from './proctor/faceDetectionAssets';
import { handleNotificationClick, handlePush } from './push/workerHandlers';
import { SERVER_PATHS } from './serverPaths';

declare const self: ServiceWorkerGlobalScope;

const NAVIGATION_TIMEOUT_SECONDS = 3;

/** A proxy answers 502 or 503 while the server is down, which is an outage too. */
async function rejectServerError({
  response,
}: {
  response: Response;
}): Promise<Response> {
  if (response.status >= 500) {
    throw new Error(`navigation failed with status ${response.status}`);
  }
  return response;
}

// A page comes from the network, so that a reload gets a new release, and otherwise from the precache.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
      plugins: [
        { fetchDidSucceed: rejectServerError },
        new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
      ],
    }),
    { denylist: [SERVER_PATHS] },
  ),
);

precacheAndRoute(self.__WB_MANIFEST);
cleanupOutdatedCaches();

// Only proctored exams need these files, so they are cached on first use.
registerRoute(
  ({ url }) => isFaceDetectionAsset(url.pathname),
  new CacheFirst({ cacheName: 'face-detection' }),
);

self.addEventListener('push', event => event.waitUntil(handlePush(event)));
self.addEventListener('notificationclick', event =>
  event.waitUntil(handleNotificationClick(event)),
);

// There is no `skipWaiting`: an update activates only after every tab has closed, so it never
// reloads a running exam or deletes the files that the exam's release still needs.
clientsClaim();
