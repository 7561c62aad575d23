import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import starterExams from '../../server/content/exams.json';
import { translateExamText } from './examText';
import { i18n } from './index';

const CONTENT_DIRECTORY = path.join(__dirname, '../../server/content');

function listUntranslatedTexts(texts) {
  return texts.filter(text => translateExamText(text) === text);
}

beforeEach(() => i18n.changeLanguage('hi'));

it('translates a starter title', () => {
  expect(translateExamText('Mathematics Olympiad')).toBe('गणित ओलंपियाड');
});

it('keeps a title that staff have changed', () => {
  expect(translateExamText('Mathematics Olympiad 2028')).toBe(
    'Mathematics Olympiad 2028',
  );
});

it("translates every text of the server's starter exams", () => {
  const texts = starterExams.flatMap(({ title, subject, description }) => [
    title,
    subject,
    description,
  ]);

  expect(listUntranslatedTexts(texts)).toEqual([]);
});

it('translates every section name of the starter papers and syllabi', () => {
  const sectionNames = readdirSync(CONTENT_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('manifest.json'))
    .map(filePath =>
      readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8'),
    )
    .map(manifestText => JSON.parse(manifestText))
    .flatMap(({ syllabus, sections }) => [...syllabus, ...sections])
    .map(({ name }) => name);

  expect(sectionNames).toContain('Logical Reasoning');
  expect(listUntranslatedTexts(sectionNames)).toEqual([]);
});

it('keeps the capitalization of a section name in English', async () => {
  await i18n.changeLanguage('en');

  expect(translateExamText('Life science')).toBe('Life science');
});
