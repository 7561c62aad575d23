import path from 'node:path';
import { openPath, pressButton, pressControl } from './browserSteps.ts';
import { resizeWindow } from './captureVariants.ts';
import { signInStaff } from './dataSteps.ts';
import { LONG_PAPER } from './longContent.ts';
import { combineSteps, getPathParam, type Step } from './scene.ts';

export function openConsole(pagePath: string): Step {
  return combineSteps(signInStaff(), openPath(`/admin/${pagePath}`));
}

export const openDrawer = combineSteps(
  ({ page }) => resizeWindow(page, 390),
  pressButton('Open the menu'),
  ({ page }) => page.getByRole('dialog').waitFor(),
);

/** The drawer has its own account menu, which mounts closed whenever the window becomes narrow. */
export const reopenAccountMenuOnResize: Step = ({ page }) =>
  page.evaluate(() =>
    new MutationObserver(() =>
      document
        .querySelector<HTMLElement>('[role=dialog] [aria-expanded=false]')
        ?.click(),
    ).observe(document.body, { childList: true, subtree: true }),
  );

export const waitForAlert: Step = ({ page }) =>
  page.getByRole('alert').first().waitFor();

/** Cancels the notification's auto-close timeout, as a pointer over it does. */
export const holdNotification: Step = async ({ page }) => {
  await page.getByRole('alert').dispatchEvent('mouseover');
};

export const expireSession: Step = ({ page }) => page.context().clearCookies();

export const refetchQueries: Step = ({ page }) =>
  page.evaluate(() => dispatchEvent(new Event('visibilitychange')));

/** Waits for a warning above the page's title. */
export const waitForPageWarning: Step = ({ page }) =>
  page.locator('[role=status] + * h1').waitFor();

export const runJobs: Step = ({ server }) => server.runJobs();

/** A capture moves the pointer away, so the tooltip is opened by keyboard focus. */
export function openTooltip(buttonName: string): Step {
  return async ({ page }) => {
    await page.getByRole('button', { name: buttonName }).focus();
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Tab');
    await page.getByRole('tooltip', { name: buttonName }).waitFor();
  };
}

export function selectOption(label: string, optionLabel: string): Step {
  return ({ page }) =>
    page.getByLabel(label, { exact: true }).selectOption(optionLabel);
}

export function chooseMenuItem(buttonName: string, itemName: string): Step {
  return combineSteps(
    pressButton(buttonName),
    pressControl('menuitem', itemName),
  );
}

/** Captures the menu that the previous step opened, then closes it. */
export function captureMenu(stateName: string): Step {
  return async ({ page, captureVariants }) => {
    await page.getByRole('menu').waitFor();
    await captureVariants(stateName, { isFullPage: true });
    await page.keyboard.press('Escape');
    await page.getByRole('menu').waitFor({ state: 'hidden' });
  };
}

export function failScript(moduleName: string): Step {
  return ({ page }) =>
    page.route(`**/${moduleName}-*.js`, route => route.abort());
}

export function chooseQuestionFile(...lines: string[]): Step {
  return ({ page }) =>
    page.getByLabel('Question file').setInputFiles({
      name: 'questions.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
}

export const chooseOversizedFile = chooseQuestionFile('A'.repeat(6_000_000));

export const chooseTwoSheetFile: Step = ({ page }) =>
  page
    .getByLabel('Question file')
    .setInputFiles(path.join(import.meta.dirname, '../admin/twoSheets.xlsx'));

/** Sets `:draftId`. The first question has an image without a description, which prevents publishing. */
export const createLongDraft: Step = async context => {
  const [image] = context.data.mocks.flatMap(({ questions }) =>
    questions.flatMap(question => question.image ?? []),
  );
  const { id } = await context.server.fixtures.createPaper({
    ...LONG_PAPER,
    examId: getPathParam(context, 'rmoExamId'),
    publishedAt: null,
    sections: [
      {
        name: 'Pictures',
        questions: [
          {
            text: 'What is $\\frac{3}{4}$ of the largest number?',
            image: image && { ...image, description: '' },
          },
        ],
      },
      ...LONG_PAPER.sections.slice(0, 1),
    ],
  });
  context.pathParams.draftId = id;
};

export const editDraftAsOtherAuthor: Step = async context => {
  const author = await context.server.signInStaff('author');
  const paperPath = `/admin/papers/${getPathParam(context, 'draftId')}`;
  const [question] = (await author.get(paperPath)).body.questions;
  await author
    .put(`${paperPath}/questions/${question.id}`, {
      ...question,
      text: 'What is half of the largest number?',
    })
    .expect(200);
};

export const deleteQuestionAsOtherAuthor: Step = async context => {
  const author = await context.server.signInStaff('author');
  const paperPath = `/admin/papers/${getPathParam(context, 'draftId')}`;
  const [question] = (await author.get(paperPath)).body.questions;
  await author
    .delete(`${paperPath}/questions/${question.id}?version=${question.version}`)
    .expect(200);
};

export const openDroppedQuestion: Step = ({ page }) =>
  page
    .getByRole('row', { name: 'Dropped' })
    .getByRole('button', { name: 'Correct key…' })
    .click();
