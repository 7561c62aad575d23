import { expect, type Page } from '@playwright/test';
import { createPattern } from './browserSteps.ts';
import type { Messages } from './scene.ts';

/** The palette mounts its distant cells in a background render. Returns at once when no palette is shown. */
export async function waitForPalette(
  page: Page,
  { attempt, questions }: Messages,
  timeoutMs: number,
): Promise<void> {
  const name = attempt.palette.title;
  const palette = page
    .getByRole('navigation', { name })
    .or(page.getByRole('dialog', { name }));
  if ((await palette.count()) === 0) {
    return;
  }
  const position = await page
    .getByText(createPattern(questions.position))
    .first()
    .innerText();
  const questionCount = Number(position.match(/\d+$/));
  await expect(
    palette.getByRole('button', { name: createPattern(attempt.palette.cell) }),
  ).toHaveCount(questionCount, { timeout: timeoutMs });
}
