import starterExams from '../../server/content/exams.json';
import { translateExamText } from './examText';
import { i18n } from './index';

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

  expect(texts.filter(text => translateExamText(text) === text)).toEqual([]);
});
