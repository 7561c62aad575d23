import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { listAxeViolations } from '../support/axe.ts';
import { HEIGHT_BY_WIDTH, type Filters, type Width } from './filters.ts';
import type { CaptureOptions } from './scene.ts';
import type { Scene } from './scenes/index.ts';
import { waitForPalette } from './waitForPalette.ts';

export const SCREENSHOT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../screenshots',
);
export const STEP_TIMEOUT_MS = 60_000;

const SMALL_PHONE_WIDTH = 360;
const MAX_HEIGHT = 3600;

/** `onLayout` sets state a frame after a resize, and that can change the layout again. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    await document.fonts.ready;
  });
}

/** The app's screens scroll inside the document, so Playwright's `fullPage` misses their content. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      document.documentElement.scrollHeight - innerHeight,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

export async function resizeWindow(
  page: Page,
  width: Width,
  isFullPage = false,
): Promise<void> {
  const height = HEIGHT_BY_WIDTH[width];
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  const hiddenHeight = isFullPage ? await measureHiddenHeight(page) : 0;
  if (hiddenHeight > 0) {
    await page.setViewportSize({
      width,
      height: Math.min(height + hiddenHeight, MAX_HEIGHT),
    });
    await waitForLayout(page);
  }
}

export async function waitForContent(
  page: Page,
  loadingLabel: string,
): Promise<void> {
  await expect(
    page.getByRole('progressbar', { name: loadingLabel }),
  ).toHaveCount(0, { timeout: STEP_TIMEOUT_MS });
}

/** Saves `page` in each theme and width. Returns the axe violations of the narrowest light and the widest dark variant. */
export async function captureVariants(
  page: Page,
  fileName: string,
  { language, messages }: Pick<Scene, 'language' | 'messages'>,
  filters: Filters,
  { isFullPage, includesSmallPhone, restoreState }: CaptureOptions,
): Promise<string[]> {
  const widths = filters.widths.filter(
    width => includesSmallPhone || width !== SMALL_PHONE_WIDTH,
  );
  const axeWidths = { light: Math.min(...widths), dark: Math.max(...widths) };
  const violations: string[] = [];
  for (const theme of filters.themes) {
    await page.emulateMedia({ colorScheme: theme });
    for (const width of widths) {
      const filePath = path.join(`${language}-${theme}-${width}`, fileName);
      await resizeWindow(page, width, isFullPage);
      await restoreState?.();
      await waitForPalette(page, messages, STEP_TIMEOUT_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, filePath),
        animations: 'disabled',
      });
      if (width === axeWidths[theme]) {
        for (const violation of await listAxeViolations(page)) {
          violations.push(`${filePath} ${violation}`);
        }
      }
    }
  }
  return violations;
}
