import { listAxeViolations } from '../support/axe.ts';
import { clickButton, getButton } from '../support/pageSteps.ts';
import { expect, test } from './playerTest.ts';

test('Tab skips the closed palette', async ({ exam: _exam, page }) => {
  await getButton(page, 'Next').press('Tab');

  await expect(page.locator('[role="dialog"]:focus-within')).toHaveCount(0);
});

test.describe('an open palette', () => {
  test.beforeEach(async ({ exam: _exam, page }) => {
    await getButton(page, 'All questions').press('Enter');
    await expect(page.getByRole('dialog')).toBeFocused();
  });

  test('keeps the keyboard away from the question', async ({ exam, page }) => {
    await page.keyboard.press('a');
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden="true"]:focus-within')).toHaveCount(
      0,
    );
    await clickButton(page, 'Question 2, Not visited');
    await page.keyboard.press('b');

    await expect.poll(exam.getStoredChoices).toEqual([1]);
  });

  test('returns the focus to its button on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'All questions')).toBeFocused();
  });

  test('returns the focus to its button after a cancelled submit', async ({
    page,
  }) => {
    await getButton(page, 'Submit exam').press('Enter');

    await getButton(page, 'Keep working').press('Enter');

    await expect(getButton(page, 'All questions')).toBeFocused();
  });

  test('stays closed after the window widens and narrows again', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.setViewportSize({ width: 390, height: 844 });

    await expect(getButton(page, 'All questions')).toBeVisible();
  });

  test('closes on a click above it', async ({ page }) => {
    await page.getByRole('dialog').click({ position: { x: 20, y: 20 } });

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('has no accessibility violation', async ({ page }) => {
    expect(await listAxeViolations(page)).toEqual([]);
  });
});

test('a double click on a cell does not choose the option under it', async ({
  exam: _exam,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 568 });
  await clickButton(page, 'All questions');

  await getButton(page, 'Question 2, Not visited').dblclick({ delay: 50 });

  await expect(page.getByText('Question 2 of 10')).toBeVisible();
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(4);
});

test('a double click on its button leaves the palette open', async ({
  exam: _exam,
  page,
}) => {
  await getButton(page, 'All questions').dblclick({ delay: 50 });

  await clickButton(page, 'Question 2, Not visited');

  await expect(page.getByText('Question 2 of 10')).toBeVisible();
});
