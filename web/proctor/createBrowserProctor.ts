import { combineCaptureSources } from '../../src/platform/captureSources';
import type { AppPresence, Proctor } from '../../src/platform/Proctor';
import { createBrowserCamera } from './browserCamera';
import { createBrowserMicrophone } from './browserMicrophone';
import { checkPermissions, requestPermissions } from './browserPermissions';

function getPresence(isFocused: boolean): AppPresence {
  if (document.visibilityState === 'hidden') {
    return 'background';
  }
  return isFocused ? 'foreground' : 'unfocused';
}

function subscribeToPresence(
  listener: (presence: AppPresence) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function reportPresence(isFocused: boolean): void {
    const presence = getPresence(isFocused);
    // A reload hides the page too. Timers don't run after it, so a reload is never reported.
    setTimeout(() => {
      if (!signal.aborted) {
        listener(presence);
      }
    });
  }

  document.addEventListener(
    'visibilitychange',
    () => reportPresence(document.hasFocus()),
    { signal },
  );
  window.addEventListener('blur', () => reportPresence(false), { signal });
  window.addEventListener('focus', () => reportPresence(true), { signal });
  reportPresence(document.hasFocus());
  return () => controller.abort();
}

/** A page cannot block screenshots, so this only keeps the screen awake. */
function protectScreen(): () => void {
  let wakeLock: Promise<WakeLockSentinel | null> | undefined;

  // The browser drops the lock when the page is hidden, and refuses it in battery saver mode.
  function requestWakeLock(): void {
    if (document.visibilityState === 'visible') {
      wakeLock = navigator.wakeLock?.request('screen').catch(() => null);
    }
  }

  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', requestWakeLock);
    wakeLock?.then(sentinel => sentinel?.release());
  };
}

export function createBrowserProctor(): Proctor {
  const camera = createBrowserCamera();
  return {
    checkPermissions,
    requestPermissions,
    openSettings: null,
    subscribeToPresence,
    startCapture: combineCaptureSources(camera, createBrowserMicrophone()),
    protectScreen,
    Preview: camera.Preview,
  };
}
