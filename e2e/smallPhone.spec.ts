import { expect } from '@playwright/test';
import { test } from './player/playerTest.ts';
import { waitForServiceWorker } from './support/pageSteps.ts';

test.use({ viewport: { width: 320, height: 568 } });

test('the offline banner moves no option', async ({
  page,
  context,
  exam: _exam,
}) => {
  const option = page.getByRole('radio', { name: 'A.' });
  const onlineBox = await option.boundingBox();

  await waitForServiceWorker(page);
  await context.setOffline(true);
  await option.click();
  await expect(page.getByText(/^Saving offline/)).toBeVisible();

  expect((await option.boundingBox())?.y).toBe(onlineBox?.y);
});
