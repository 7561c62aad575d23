import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { clickButton, getButton } from '../support/pageSteps.ts';
import { chooseMenuItem } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

const HEADER = 'Question,A,B,C,Answer';
const VALID_ROW = 'Capital of Goa?,Margao,Panaji,Vasco,B';
const INVALID_ROW = 'Half of 1?,01-Feb,2,3,A';

test.beforeEach(async ({ page, server, signInStaff }) => {
  const exam = await server.fixtures.createExam();
  await signInStaff('author');
  await page.goto(`/admin/papers/import?examId=${exam.id}&classLevel=6`);
});

function chooseFile(page, name, buffer) {
  return page
    .getByLabel('Question file')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer });
}

function chooseCsv(page, lines) {
  return chooseFile(page, 'questions.csv', Buffer.from(lines.join('\n')));
}

test('the import reports the outcome of each row', async ({ page }) => {
  await chooseCsv(page, ['Class 6 quiz', HEADER, VALID_ROW, INVALID_ROW]);

  await expect(page.getByRole('row', { name: /^3 Capital/ })).toContainText(
    'Ready',
  );
  await expect(page.getByRole('row', { name: /^4 Half/ })).toContainText(
    'was turned into a date',
  );
});

test('the valid rows are imported once the invalid ones are left out', async ({
  page,
}) => {
  await chooseCsv(page, [HEADER, VALID_ROW, INVALID_ROW]);
  await expect(page.getByText('1 question ready')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();

  await page.getByLabel('Leave out 1 row with a problem').check();
  await clickButton(page, 'Continue');
  await page.getByLabel('Title').fill('Round one');
  await clickButton(page, 'Import 1 question');

  await expect(page.getByRole('heading', { name: 'Round one' })).toBeVisible();
  await expect(page.getByLabel('Option B is correct')).toBeChecked();
});

test('an ambiguous key waits for the author to choose', async ({ page }) => {
  await chooseCsv(page, [HEADER, 'Symbol of carbon?,C,Ca,Co,C']);

  await expect(page.getByText('Row 2 means option C, “Co”')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
  await page.getByRole('radio', { name: 'The option’s text' }).check();

  await expect(page.getByRole('cell', { name: 'A · C' })).toBeVisible();
});

test('an unrecognized column is mapped by hand', async ({ page }) => {
  await chooseCsv(page, ['Sawal,A,B,C,Answer', VALID_ROW]);
  await expect(
    page.getByText('No column was found for: Question'),
  ).toBeVisible();

  await page.getByLabel('Field of Sawal').selectOption('Question');

  await expect(page.getByText('1 question ready')).toBeVisible();
});

test('an image that the file names is uploaded during the import', async ({
  page,
}) => {
  await chooseCsv(page, [`${HEADER},Image`, `${VALID_ROW},map.svg`]);

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose images');
  await (
    await fileChooser
  ).setFiles({
    name: 'map.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"/>',
    ),
  });

  await expect(page.getByText('1 question ready')).toBeVisible();
});

test('an unsupported file type is reported with its cause', async ({
  page,
}) => {
  await chooseFile(page, 'questions.docx', Buffer.from('text'));

  await expect(page.getByText('.docx files are not supported')).toBeVisible();
});

test('an exported workbook imports into an existing paper', async ({
  page,
  server,
}) => {
  const paper = await server.fixtures.createPaper();
  await page.goto(`/admin/papers/${paper.id}`);
  const pendingDownload = page.waitForEvent('download');
  await chooseMenuItem(page, 'Export', 'Excel');
  const download = await pendingDownload;

  await chooseMenuItem(page, 'More paper actions', 'Import questions');
  await chooseFile(
    page,
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await clickButton(page, 'Import 10 questions');

  await expect(page.getByText('20 questions · 20 marks')).toBeVisible();
});

test('the chosen sheet of a workbook is read', async ({ page }) => {
  await page
    .getByLabel('Question file')
    .setInputFiles(path.join(import.meta.dirname, 'twoSheets.xlsx'));

  await page.getByLabel('Sheet').selectOption('Class 7 second round, reserve');

  await expect(page.getByText('2 questions ready')).toBeVisible();
});
