import { clickButton } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { createFigure } from './playerSteps.ts';

test.use({ hasTouch: true });

test('a pinch to twice the distance doubles the enlarged picture', async ({
  context,
  page,
  server,
  signInStudent,
}) => {
  const paper = await server.fixtures.createPaper({
    kind: 'sample',
    durationMinutes: null,
    sections: [{ questions: [{ image: await createFigure(server) }] }],
  });
  await signInStudent(await server.fixtures.createStudent());
  await page.goto(`/practice/samples/${paper.id}`);
  await clickButton(page, 'Enlarge the picture');
  const picture = page.getByRole('dialog').getByLabel('A circle');
  await picture.waitFor();
  const session = await context.newCDPSession(page);

  for (const [type, positions] of [
    ['touchStart', [120, 270]],
    ['touchMove', [45, 345]],
    ['touchEnd', []],
  ]) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((x, id) => ({ id, x, y: 400 })),
    });
  }

  await expect
    .poll(async () => (await picture.boundingBox()).width)
    .toBeCloseTo(716, 0);
});
