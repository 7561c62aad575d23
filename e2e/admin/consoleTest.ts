import type { Page } from '@playwright/test';
import { recordConsoleProblems } from '../support/consoleProblems.ts';
import { test as baseTest } from '../support/test.ts';

export { expect, FIXTURE_PASSWORD } from '../support/test.ts';

/**
 * A worker's tests share one page, because a new window with an empty cache costs more than most tests.
 * Cookies, viewport and colour scheme are reset. A test that changes other browser state uses `openDevice`.
 */
export const test = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser, workerServer }, provide) => {
      const context = await browser.newContext({
        baseURL: workerServer.origin,
        locale: 'en-IN',
        // Not IST, and with daylight saving time.
        timezoneId: 'America/New_York',
        reducedMotion: 'reduce',
      });
      await provide(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],

  page: async (
    { colorScheme, consoleProblems, viewport, workerPage: page },
    provide,
  ) => {
    const context = page.context();
    recordConsoleProblems(context, consoleProblems);
    await page.emulateMedia({ colorScheme });
    if (viewport) {
      await page.setViewportSize(viewport);
    }
    await provide(page);
    context.removeAllListeners('console');
    context.removeAllListeners('weberror');
    // Unloads the console. Unlike about:blank, a same-origin document keeps the renderer process.
    await page.goto('/favicon.svg');
    await context.clearCookies();
  },
});
