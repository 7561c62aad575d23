import type { Page } from '@playwright/test';

declare global {
  interface Window {
    openedTracks: MediaStreamTrack[];
  }
}

/** Call before navigation. The other functions here read `window.openedTracks`. */
export async function recordOpenedTracks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.openedTracks = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
      navigator.mediaDevices,
    );
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.openedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

export function listLiveTrackKinds(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.openedTracks
      .filter(track => track.readyState === 'live')
      .map(track => track.kind)
      .sort(),
  );
}

/** Ends the live track of `trackKind`, as the browser does for an unplugged device. */
export async function endTrack(
  page: Page,
  trackKind: 'audio' | 'video',
): Promise<void> {
  const trackHandle = await page.waitForFunction(
    expectedKind =>
      window.openedTracks.findLast(
        ({ kind, readyState }) =>
          kind === expectedKind && readyState === 'live',
      ),
    trackKind,
  );
  await trackHandle.evaluate(track => {
    track?.stop();
    track?.dispatchEvent(new Event('ended'));
  });
}
