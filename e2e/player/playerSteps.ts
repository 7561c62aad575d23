import type { Page } from '@playwright/test';
import type { QuestionRow } from '../../server/src/db/schema/index.ts';
import {
  createImageRow,
  insertImage,
} from '../../server/src/modules/papers/images/images.service.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { clickButton } from '../support/pageSteps.ts';

const FIGURE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80"><circle cx="60" cy="40" r="30"/></svg>';

export async function createFigure(
  server: TestServer,
): Promise<NonNullable<QuestionRow['image']>> {
  const imageRow = await createImageRow(Buffer.from(FIGURE_SVG));
  await insertImage(server.dependencies.database, imageRow);
  return { id: imageRow.id, width: 120, height: 80, description: 'A circle' };
}

/** Answers consecutive questions, and stays on the last of them. */
export async function answerQuestions(
  page: Page,
  letters: string[],
): Promise<void> {
  for (const [index, letter] of letters.entries()) {
    if (index > 0) {
      await clickButton(page, 'Next');
    }
    await page.getByRole('radio', { name: `${letter}.` }).click();
  }
}
