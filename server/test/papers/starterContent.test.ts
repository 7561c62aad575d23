import { expect, it } from 'vitest';
import {
  CONTENT_DIRECTORY,
  listClassContent,
  readExamDefinitions,
  readFigures,
  readManifest,
  readSourceFile,
} from '../../src/modules/papers/content/contentFiles.ts';
import { normalizeImage } from '../../src/modules/papers/images/normalizeImage.ts';
import { renderQuestionFormulas } from '../../src/modules/papers/questionRules.ts';
import { readFile } from './paperHelpers.ts';

async function readPaper(content, fileName) {
  const { bytes } = await readSourceFile(content.directory, fileName);
  return readFile(fileName, bytes);
}

async function readPair(content) {
  const sample = await readPaper(content, 'sample.csv');
  const mock = await readPaper(content, 'mock.csv');
  return {
    ...content,
    sample,
    mock,
    manifest: await readManifest(content),
    figures: await readFigures(content),
    questions: [...sample.questions, ...mock.questions],
  };
}

const exams = await readExamDefinitions(CONTENT_DIRECTORY);
const pairs = await Promise.all(
  exams
    .flatMap(exam => listClassContent(CONTENT_DIRECTORY, exam))
    .map(readPair),
);
const allQuestions = pairs.flatMap(pair => pair.questions);

function findFailingPairs(isValid) {
  return pairs.filter(pair => !isValid(pair)).map(pair => pair.key);
}

it('covers the 64 exam-and-class pairs of the eight exams', () => {
  expect(
    exams.map(exam => `${exam.code} ${exam.minClass}-${exam.maxClass}`),
  ).toEqual([
    'MATH 1-10',
    'SCI 1-10',
    'GK 1-10',
    'ENG 1-10',
    'CYBER 1-10',
    'TALENT 5-10',
    'ASTRO 6-10',
    'RMO 8-10',
  ]);
  expect(pairs).toHaveLength(64);
});

it('has no row or formula that the import rejects', () => {
  const errors = pairs.flatMap(({ key, sample, mock }) =>
    [...sample.errors, ...mock.errors].map(error => ({ key, ...error })),
  );

  expect(errors).toEqual([]);
});

it('has at least 5 sample questions and 15 mock questions in each pair', () => {
  expect(
    findFailingPairs(
      ({ sample, mock }) =>
        sample.questions.length >= 5 && mock.questions.length >= 15,
    ),
  ).toEqual([]);
});

it("divides each mock into its manifest's three or four sections", () => {
  const failingPairs = findFailingPairs(({ manifest, mock }) => {
    const names = [
      ...new Set(mock.questions.map(question => question.section)),
    ];
    return (
      [3, 4].includes(names.length) &&
      names.join() === manifest.sections.map(section => section.name).join()
    );
  });

  expect(failingPairs).toEqual([]);
});

it('gives each mock a duration and advice for every section', () => {
  expect(
    findFailingPairs(
      ({ manifest }) =>
        manifest.durationMinutes >= 15 &&
        manifest.sections.every(section => section.advice),
    ),
  ).toEqual([]);
});

it('uses negative marks in TALENT, ASTRO and RMO only', () => {
  const hasNegativeMarks = pair => pair.manifest.marksWrong < 0;

  expect(
    findFailingPairs(
      pair => hasNegativeMarks(pair) === /^(talent|astro|rmo)/.test(pair.key),
    ),
  ).toEqual([]);
});

it("takes every topic from the pair's syllabus", () => {
  const failingPairs = findFailingPairs(({ manifest, questions }) => {
    const topics = manifest.syllabus.flatMap(section => section.topics);
    return questions.every(question => topics.includes(question.topic));
  });

  expect(failingPairs).toEqual([]);
});

it('gives every question a skill, an explanation and four different options', () => {
  const incompleteQuestions = allQuestions.filter(
    ({ skill, explanation, options }) =>
      !skill || !explanation || new Set(options).size !== 4,
  );

  expect(incompleteQuestions).toEqual([]);
});

it('repeats no question', () => {
  const signatures = allQuestions.map(
    ({ text, image, options, correctIndex }) =>
      [text, image?.description, options[correctIndex]]
        .join('|')
        .toLowerCase()
        .replace(/\s+/g, ' '),
  );

  expect(
    signatures.filter(
      (signature, index) => signatures.indexOf(signature) !== index,
    ),
  ).toEqual([]);
});

it('has no formula wider than a small phone', async () => {
  const rendered = await Promise.all(allQuestions.map(renderQuestionFormulas));

  const wideSources = rendered
    .flatMap(({ formulas }) => Object.entries(formulas))
    .filter(([, formula]) => formula.widthEm > 15)
    .map(([source]) => source);
  expect(wideSources).toEqual([]);
});

it('has a described figure in at least 60 questions', () => {
  const images = allQuestions.flatMap(question => question.image ?? []);

  expect(images.length).toBeGreaterThanOrEqual(60);
  expect(images.filter(image => !image.description)).toEqual([]);
});

it('has pictures in every pair of Class 1 and 2', () => {
  expect(
    findFailingPairs(
      ({ classLevel, figures }) => classLevel > 2 || figures.length >= 5,
    ),
  ).toEqual([]);
});

it('has exactly the figure files that its questions name', () => {
  const failingPairs = findFailingPairs(({ figures, questions }) => {
    const names = new Set(questions.flatMap(({ image }) => image?.name ?? []));
    return (
      names.size === figures.length &&
      figures.every(({ fileName }) => names.has(`figures/${fileName}`))
    );
  });

  expect(failingPairs).toEqual([]);
});

it('rasterizes every figure to under 50 KB', async () => {
  const images = await Promise.all(
    pairs
      .flatMap(pair => pair.figures)
      .map(({ bytes }) => normalizeImage(bytes)),
  );

  expect(Math.max(...images.map(image => image.bytes.length))).toBeLessThan(
    50_000,
  );
});

it.each([0, 1, 2, 3])(
  'puts at most 35 percent of the keys at option index %i',
  optionIndex => {
    const keyCount = allQuestions.filter(
      question => question.correctIndex === optionIndex,
    ).length;

    expect(keyCount / allQuestions.length).toBeLessThanOrEqual(0.35);
  },
);
