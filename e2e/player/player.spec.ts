import { listAxeViolations } from '../support/axe.ts';
import { clickButton, waitForServiceWorker } from '../support/pageSteps.ts';
import { answerQuestions } from './playerSteps.ts';
import { expect, test } from './playerTest.ts';

test('acceptance 6: auto-submits the exam when the timer reaches 0', async ({
  advanceSeconds,
  exam,
  page,
}) => {
  await answerQuestions(page, ['B']);

  await advanceSeconds(3600);

  await expect(
    page.getByRole('heading', { name: 'Time is up, Ananya!' }),
  ).toBeVisible();
  expect(await exam.getAttempt()).toMatchObject({ status: 'autoSubmitted' });
});

test('acceptance 7: resumes a force-closed exam with 3 answers and less time', async ({
  context,
  exam,
  page,
  server,
}) => {
  await answerQuestions(page, ['A', 'B', 'C']);

  await page.close();
  server.clock.advanceSeconds(601);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');

  await expect(reopenedPage).toHaveURL(
    `/attempts/${(await exam.getAttempt()).id}`,
  );
  await expect(reopenedPage.getByRole('timer')).toHaveText(/^49:\d\d$/);
  await expect(
    reopenedPage.getByRole('radio', { name: 'C. 15' }),
  ).toBeChecked();
  await clickButton(reopenedPage, 'All questions');
  await expect(
    reopenedPage.getByRole('button', { name: /, Answered$/ }),
  ).toHaveCount(3);
});

test('acceptance 8: uploads 2 offline answers on reconnect and clears the banner', async ({
  context,
  exam,
  page,
}) => {
  await waitForServiceWorker(page);
  await context.setOffline(true);
  await answerQuestions(page, ['B', 'D']);
  await expect(page.getByText('Saving offline')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Saving offline')).toBeHidden();
  await expect.poll(exam.getStoredChoices).toEqual([1, 3]);
});

test('resumes after a reload during a server outage, and after another once it ends', async ({
  context,
  exam,
  page,
}) => {
  await context.route('**/api/**', route => route.abort());
  await answerQuestions(page, ['C']);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'C. 13' })).toBeChecked();
  await context.unrouteAll();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'C. 13' })).toBeChecked();
  await expect.poll(exam.getStoredChoices).toEqual([2]);
});

test('opens no second player in a second tab', async ({ context, exam }) => {
  const secondTab = await context.newPage();

  await secondTab.goto(`/attempts/${(await exam.getAttempt()).id}`);

  await expect(
    secondTab.getByRole('heading', {
      name: 'This test is open in another tab',
    }),
  ).toBeVisible();
});

test("stays in the exam when the browser's back button is pressed", async ({
  context,
  exam,
  page,
}) => {
  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expect(reopenedPage.getByRole('timer')).toBeVisible();

  await reopenedPage.goBack();

  await expect(
    reopenedPage.getByText('Submit your exam before you leave.'),
  ).toBeVisible();
  await expect(reopenedPage).toHaveURL(
    `/attempts/${(await exam.getAttempt()).id}`,
  );
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe across an option opens the next question and chooses nothing', async ({
    context,
    exam,
    page,
  }) => {
    const { y } = await page.getByRole('radio', { name: 'B.' }).boundingBox();
    const session = await context.newCDPSession(page);

    await session.send('Input.synthesizeScrollGesture', {
      x: 320,
      y: y + 20,
      xDistance: -200,
      gestureSourceType: 'touch',
    });

    await expect(
      page.getByRole('heading', { name: 'Question 2 of 10' }),
    ).toBeVisible();
    await expect(page.getByText('All answers saved')).toBeVisible();
    expect(await exam.getStoredChoices()).toEqual([]);
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('finishes an exam by keyboard alone', async ({ exam, page }) => {
    for (const key of [
      'b',
      'ArrowRight',
      'd',
      'm',
      'ArrowRight',
      'a',
      'Backspace',
      'ArrowLeft',
      'c',
      's',
    ]) {
      await page.keyboard.press(key);
    }
    await expect(
      page.getByRole('button', { name: 'Submit exam' }),
    ).toBeFocused();
    await page.keyboard.press('Enter');

    await expect(
      page.getByRole('heading', { name: 'Well done, Ananya!' }),
    ).toBeVisible();
    expect(await exam.getStoredChoices()).toEqual([1, 2]);
  });

  test('chooses the focused option with Space', async ({ exam, page }) => {
    await page.getByRole('radio', { name: 'D.' }).press('Space');

    await expect.poll(exam.getStoredChoices).toEqual([3]);
  });

  test('ignores shortcuts while a dialog is open', async ({ exam, page }) => {
    await clickButton(page, 'Submit');
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.keyboard.press('a');
    await clickButton(page, 'Submit exam');

    await expect(
      page.getByRole('heading', { name: 'Well done, Ananya!' }),
    ).toBeVisible();
    expect(await exam.getStoredChoices()).toEqual([]);
  });

  test('has no accessibility violation once an answer is saved', async ({
    exam,
    page,
  }) => {
    await answerQuestions(page, ['A']);
    await expect.poll(exam.getStoredChoices).toEqual([0]);

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
