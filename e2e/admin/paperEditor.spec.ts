import { randomUUID } from 'node:crypto';
import { clickButton, getButton } from '../support/pageSteps.ts';
import { chooseMenuItem, getPageTitle, submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

const CIRCLE_FILE = {
  name: 'circle.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 60"><circle cx="30" cy="30" r="20"/></svg>',
  ),
};

test.beforeEach(({ signInStaff }) => signInStaff('author'));

async function openPaper(page, server, values = {}) {
  const paper = await server.fixtures.createPaper({
    publishedAt: null,
    sections: [
      {
        name: 'Numbers',
        questions: [{ text: 'One', correctIndex: 2 }, { text: 'Two' }],
      },
      { name: 'Shapes', questions: [{ text: 'Three' }] },
    ],
    ...values,
  });
  await page.goto(`/admin/papers/${paper.id}`);
  await expect(page.getByRole('article', { name: 'Question 1' })).toBeVisible();
  return paper;
}

function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

function getOutline(page) {
  return page
    .getByRole('navigation', { name: 'Questions in this paper' })
    .getByRole('button', { name: /^\d/ });
}

async function saveQuestion(page) {
  await clickButton(page, 'Save question');
  await expect(page.getByText('Question saved.')).toBeVisible();
}

async function saveTitle(page, title) {
  await getTextbox(page, 'Title').fill(title);
  await clickButton(page, 'Save settings');
  await expect(getPageTitle(page)).toHaveText(title);
}

async function readPaper(server, paper) {
  const author = await server.signInStaff('author');
  return (await author.get(`/admin/papers/${paper.id}`)).body;
}

test('an author writes and publishes a mock that a student receives', async ({
  page,
  server,
}) => {
  await server.fixtures.createExam();
  await page.goto('/admin/papers');

  await clickButton(page, 'Write the first paper');
  await getTextbox(page, 'Title').fill('Fractions');
  await page
    .getByLabel('Exam', { exact: true })
    .selectOption('Mathematics Olympiad');
  await page.getByLabel('Class', { exact: true }).selectOption('6');
  await page.getByLabel('Type', { exact: true }).selectOption('Mock test');
  await page.getByLabel('Marks lost for a wrong answer').fill('0.25');
  await clickButton(page, 'Create draft');
  await clickButton(page, 'Write a question');
  await getTextbox(page, 'Question').fill('What is $\\frac{1}{2}$ of 8?');
  for (const [letter, text] of Object.entries({
    A: '2',
    B: '4',
    C: '6',
    D: '16',
  })) {
    await getTextbox(page, `Option ${letter}`).fill(text);
  }
  await expect(page.getByRole('img', { name: '\\frac{1}{2}' })).toBeVisible();
  await page.getByLabel('Option B is correct').check();
  await saveQuestion(page);
  await clickButton(page, 'Publish…');
  await clickButton(page, 'Publish');
  await expect(page.getByText('Published', { exact: true })).toBeVisible();

  const student = await server.signInNewStudent();
  expect((await student.get('/papers')).body.items).toMatchObject([
    { title: 'Fractions', kind: 'mock', marksWrong: -0.25, questionCount: 1 },
  ]);
});

test('invalid TeX is explained beside its field while typing', async ({
  page,
  server,
}) => {
  await openPaper(page, server);

  await getTextbox(page, 'Option A').fill('$\\frac{1}$');

  await expect(getTextbox(page, 'Option A')).toHaveAccessibleDescription(
    /Missing argument for \\frac/,
  );
});

test('a new question has no key until the author selects one', async ({
  page,
  server,
}) => {
  await openPaper(page, server);

  await clickButton(page, 'Add question to Shapes');
  await expect(
    page.getByRole('heading', { name: 'New question' }),
  ).toBeVisible();
  await clickButton(page, 'Save question');

  await expect(page.getByText('Select the correct option.')).toBeVisible();
});

test('removing an earlier option keeps the key on its option', async ({
  page,
  server,
}) => {
  const paper = await openPaper(page, server);

  await clickButton(page, 'Remove option A');
  await saveQuestion(page);

  expect((await readPaper(server, paper)).questions[0]).toMatchObject({
    options: ['12', '13', '14'],
    correctIndex: 1,
  });
});

test('an option image without a description prevents publishing', async ({
  page,
  server,
}) => {
  await openPaper(page, server);

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add an image to option B');
  await (await fileChooser).setFiles(CIRCLE_FILE);
  await expect(
    page.getByLabel('Description of the image of option B'),
  ).toBeVisible();
  await saveQuestion(page);
  await clickButton(page, 'Publish…');

  await expect(
    page.getByRole('dialog', { name: 'Not ready to publish' }),
  ).toContainText('An image has no description');
  await expect(getButton(page, 'Publish')).toBeDisabled();
});

test('a button moves a question down', async ({ page, server }) => {
  await openPaper(page, server);

  await clickButton(page, 'Move question down');

  await expect(getOutline(page)).toHaveText(['1Two', '2One', '3Three']);
});

test('a question is dragged into another section', async ({ page, server }) => {
  await openPaper(page, server);
  const outline = getOutline(page);

  await outline.last().dragTo(outline.first());

  await expect(outline).toHaveText(['1Three', '2One', '3Two']);
});

test('a link to a deleted question opens the first one', async ({
  page,
  server,
}) => {
  const paper = await server.fixtures.createPaper({
    sections: [{ questions: [{ text: 'One' }] }],
  });

  await page.goto(`/admin/papers/${paper.id}?question=${randomUUID()}`);

  await expect(getTextbox(page, 'Question')).toHaveValue('One');
});

test('deleting the only question leaves an empty paper', async ({
  page,
  server,
}) => {
  await openPaper(page, server, { sections: [{ questions: 1 }] });

  await chooseMenuItem(page, 'More question actions', 'Delete question');
  await submitDialog(page, 'Delete question');

  await expect(page.getByText('No questions yet')).toBeVisible();
});

test('section marks change the total', async ({ page, server }) => {
  await openPaper(page, server);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page
    .getByRole('group', { name: 'Section 2' })
    .getByLabel('Marks if correct')
    .fill('4');
  await clickButton(page, 'Save settings');

  await expect(page.getByText('3 questions · 6 marks')).toBeVisible();
});

test('a second save keeps the section that the first one added', async ({
  page,
  server,
}) => {
  const paper = await openPaper(page, server);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Add section');
  const section = page.getByRole('group', { name: 'Section 3' });
  await getTextbox(section, 'Name').fill('Challenge');
  await saveTitle(page, 'First save');
  const { sections } = await readPaper(server, paper);

  await saveTitle(page, 'Second save');

  expect((await readPaper(server, paper)).sections).toMatchObject([
    { name: 'Numbers' },
    { name: 'Shapes' },
    { name: 'Challenge', id: sections[2].id },
  ]);
});

test.describe('selecting another question during an edit', () => {
  test.beforeEach(async ({ page, server }) => {
    await openPaper(page, server);
    await getTextbox(page, 'Question').fill('Edited');
    await getOutline(page).nth(1).click();
  });

  test('can be cancelled', async ({ page }) => {
    await submitDialog(page, 'Keep editing');

    await expect(getTextbox(page, 'Question')).toHaveValue('Edited');
  });

  test('can discard the edit', async ({ page }) => {
    await submitDialog(page, 'Discard changes');

    await expect(getTextbox(page, 'Question')).toHaveValue('Two');
  });
});

test("a conflicting save shows the other author's version and keeps the edits", async ({
  page,
  server,
}) => {
  const paper = await openPaper(page, server);
  const [question] = paper.questions;
  await getTextbox(page, 'Question').fill('My wording');
  const otherAuthor = await server.signInStaff('author');
  await otherAuthor.put(`/admin/papers/${paper.id}/questions/${question.id}`, {
    ...question,
    text: 'Other wording',
  });

  await clickButton(page, 'Save question');
  await expect(
    page.getByRole('region', { name: 'Their version' }),
  ).toContainText('Other wording');
  await clickButton(page, 'Keep mine');
  await saveQuestion(page);

  expect((await readPaper(server, paper)).questions[0].text).toBe('My wording');
});

test('saving a question that another author deleted adds it again', async ({
  page,
  server,
}) => {
  const paper = await openPaper(page, server);
  const [question] = paper.questions;
  await getTextbox(page, 'Question').fill('My wording');
  const otherAuthor = await server.signInStaff('author');
  await otherAuthor.delete(
    `/admin/papers/${paper.id}/questions/${question.id}?version=${question.version}`,
  );

  await clickButton(page, 'Save question');
  await expect(page.getByText('This question has been deleted.')).toBeVisible();
  await saveQuestion(page);

  await expect(getOutline(page)).toHaveText(['1Two', '2My wording', '3Three']);
});

test('an attempt that starts during an edit freezes the paper and keeps the text', async ({
  page,
  server,
}) => {
  const paper = await openPaper(page, server, { publishedAt: new Date() });
  await getTextbox(page, 'Question').fill('Too late');
  const student = await server.signInNewStudent();
  await student.post('/attempts', {
    id: randomUUID(),
    deviceId: randomUUID(),
    paperId: paper.id,
  });

  await clickButton(page, 'Save question');

  await expect(page.getByText('The questions and marks froze')).toBeVisible();
  await expect(getTextbox(page, 'Question')).toHaveValue('Too late');
});

test('the preview hides the answers until they are asked for', async ({
  page,
  server,
}) => {
  await openPaper(page, server);
  const keyMarks = page.getByRole('img', { name: 'Correct answer' });

  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(keyMarks).toHaveCount(0);
  await page.getByRole('switch', { name: 'Show answers' }).check();

  await expect(keyMarks).toHaveCount(3);
});

test('a frozen paper is duplicated to an editable draft', async ({
  page,
  server,
}) => {
  await openPaper(page, server, {
    publishedAt: new Date(),
    frozenAt: new Date(),
  });
  await expect(getTextbox(page, 'Question')).toHaveCount(0);

  await chooseMenuItem(page, 'More paper actions', 'Duplicate');

  await expect(getTextbox(page, 'Question')).toHaveValue('One');
});

test('a deleted draft leaves the list', async ({ page, server }) => {
  await openPaper(page, server);

  await chooseMenuItem(page, 'More paper actions', 'Delete draft');
  await submitDialog(page, 'Delete draft');

  await expect(page.getByText('No papers yet')).toBeVisible();
});

test('a menu with a long section name fits a narrow screen', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 1200 });
  await openPaper(page, server, {
    sections: [
      { questions: 1 },
      {
        name: 'Reading Comprehension and Everyday Mathematical Reasoning',
        questions: 1,
      },
    ],
  });

  await clickButton(page, 'More question actions');

  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
});
