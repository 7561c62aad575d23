import { clickButton, waitForServiceWorker } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { answerQuestions, createFigure } from './playerSteps.ts';

test('takes a cached mock with a figure offline, and scores it on reconnect', async ({
  context,
  page,
  server,
  signInStudent,
}) => {
  const image = await createFigure(server);
  const paper = await server.fixtures.createPaper({
    sections: [{ questions: [{ image }, {}, {}] }],
  });
  const student = await server.fixtures.createStudent();
  const client = await server.signInStudent(student);
  await signInStudent(student);
  const imageDownload = page.waitForEvent('requestfinished', request =>
    request.url().endsWith(image.id),
  );
  await page.goto(`/practice/mocks/${paper.id}`);
  await imageDownload;
  await waitForServiceWorker(page);

  await context.setOffline(true);
  await page.reload();
  await clickButton(page, 'Start test');
  await expect(page.locator('img[src^="blob:"]')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await answerQuestions(page, ['A', 'A']);
  await clickButton(page, 'Submit');
  await clickButton(page, 'Submit test');
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Some answers are not sent yet')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(async () => (await client.get('/attempts')).body.items)
    .toMatchObject([{ status: 'submitted', score: 2 }]);
});
