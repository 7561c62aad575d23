import { availableParallelism } from 'node:os';
import path from 'node:path';
import {
  chromium,
  expect,
  type Browser,
  type Page,
  type Request,
} from '@playwright/test';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { OUTPUT_DIRECTORY } from '../support/buildApps.ts';
import { createHeadlessShellOptions } from '../support/chromium.ts';
import {
  listFakeMediaArguments,
  writeFakeMedia,
} from '../support/fakeMedia.ts';
import {
  captureVariants,
  resizeWindow,
  SCREENSHOT_DIRECTORY,
  STEP_TIMEOUT_MS,
  waitForContent,
} from './captureVariants.ts';
import { HEIGHT_BY_WIDTH, type Filters } from './filters.ts';
import { combineSteps } from './scene.ts';
import type { SceneData } from './sceneData.ts';
import { listScenes, type Scene } from './scenes/index.ts';

/** More than the cores, because a scene also waits for frames and retry delays. */
const MAX_WORKER_COUNT = Math.min(availableParallelism() + 2, 8);

interface RunOptions {
  server: TestServer;
  data: SceneData;
  filters: Filters;
}

function launchBrowser(): Promise<Browser> {
  return chromium.launch(
    createHeadlessShellOptions([
      '--use-fake-ui-for-media-stream',
      ...listFakeMediaArguments(OUTPUT_DIRECTORY),
    ]),
  );
}

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', request => {
    // A navigation drops the previous document's requests without an event.
    if (request.isNavigationRequest()) {
      requests.clear();
    } else if (request.url().includes('/api/')) {
      requests.add(request);
    }
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return requests;
}

/** Returns the scene's problems: axe violations, and the error of a step that failed. */
async function runScene(
  browser: Browser,
  { name, language, messages, width, steps }: Scene,
  { server, data, filters }: RunOptions,
): Promise<string[]> {
  const context = await browser.newContext({
    baseURL: server.origin,
    locale: `${language}-IN`,
    permissions: ['camera', 'microphone', 'notifications'],
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    viewport: { width, height: HEIGHT_BY_WIDTH[width] },
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  const page = await context.newPage();
  const pendingRequests = trackPendingRequests(page);
  const problems: string[] = [];
  try {
    await combineSteps(...steps)({
      page,
      server,
      data,
      pathParams: { ...data.pathParams },
      pendingRequests,
      async captureVariants(stateName, options) {
        await page.mouse.move(0, 0);
        if (!options.isLoading) {
          await waitForContent(page, messages.common.loading);
        }
        await expect
          .poll(() => pendingRequests.size, { timeout: STEP_TIMEOUT_MS })
          .toBe(0);
        const fileName = `${name}-${stateName}.png`;
        problems.push(
          ...(await captureVariants(
            page,
            fileName,
            { language, messages },
            filters,
            options,
          )),
        );
        await resizeWindow(page, width);
      },
    });
  } catch (error) {
    problems.push(`${name} (${language}) ${error}`);
    await page.screenshot({
      path: path.join(
        SCREENSHOT_DIRECTORY,
        'failures',
        `${name}-${language}.png`,
      ),
    });
  }
  await context.close();
  return problems;
}

/** Runs the scenes that match `options.filters` and returns the number of problems. */
export async function runScenes(options: RunOptions): Promise<number> {
  const scenes = listScenes(options.filters);
  const sceneIterator = scenes.values();
  let problemCount = 0;

  async function runWorker(): Promise<void> {
    const browser = await launchBrowser();
    for (const scene of sceneIterator) {
      const problems = await runScene(browser, scene, options);
      problemCount += problems.length;
      console.log(
        [`${scene.name} (${scene.language})`, ...problems].join(
          '\n  Problem: ',
        ),
      );
    }
    await browser.close();
  }

  await writeFakeMedia(OUTPUT_DIRECTORY);
  const workerCount = Math.min(scenes.length, MAX_WORKER_COUNT);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return problemCount;
}
