import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { getStats, takeMock } from './cohort.ts';

const server = await setUpServer();

const createQuestions = (topics: string[]) => topics.map(topic => ({ topic }));

/** Grammar has 5 questions, Reading 3 and Spelling 2. Spaces in `answers` separate them. */
async function analyzeAnswers(answers: string, timesSec?: number[]) {
  const paper = await server.fixtures.createPaper({
    sections: [
      {
        name: 'Grammar',
        advice: 'Read aloud.',
        questions: createQuestions([
          'Tenses',
          'Tenses',
          'Tenses',
          'Articles',
          'Nouns',
        ]),
      },
      {
        name: 'Reading',
        advice: 'Underline clues.',
        questions: createQuestions(['Poems', 'Stories', 'Notices']),
      },
      { name: 'Spelling', questions: createQuestions(['Plurals', 'Plurals']) },
    ],
  });
  const client = await server.signInNewStudent();
  return getStats(
    await takeMock(
      server,
      client,
      paper,
      answers.replaceAll(' ', ''),
      timesSec,
    ),
  );
}

it('names the best section as the strength', async () => {
  const { findings } = await analyzeAnswers('AAAAB AAA AB');

  expect(findings.strength).toEqual({
    name: 'Reading',
    correct: 3,
    questionCount: 3,
  });
});

it('names a topic as the strength when no section is strong', async () => {
  const { findings } = await analyzeAnswers('AAABB BBB BB');

  expect(findings.strength).toEqual({
    name: 'Tenses',
    correct: 3,
    questionCount: 3,
  });
});

it('reports the two weakest sections, the weakest first', async () => {
  const { findings } = await analyzeAnswers('ABBBB BB- AB');

  expect(findings.weakSections.map(({ name }) => name)).toEqual([
    'Reading',
    'Grammar',
  ]);
});

it("joins the weak sections' advice as the feedback", async () => {
  const { feedback } = await analyzeAnswers('ABBBB BB- AB');

  expect(feedback).toBe('Underline clues.\n\nRead aloud.');
});

it('never calls a topic weak on one question', async () => {
  const { findings, questions } = await analyzeAnswers('AB-BB AAA AA');

  expect(findings.weakSections[0]?.topics).toEqual([
    { name: 'Tenses', missedQuestionIds: [questions[1]?.id, questions[2]?.id] },
  ]);
});

it('never calls a section weak on one question', async () => {
  const { findings } = await analyzeAnswers('AAAAA AAA AB');

  expect(findings).toMatchObject({ summary: 'mixed', weakSections: [] });
});

it('finds nothing to improve in a full score', async () => {
  expect(await analyzeAnswers('AAAAA AAA AA')).toMatchObject({
    feedback: '',
    findings: { summary: 'fullScore', weakSections: [], missedQuestionIds: [] },
  });
});

it('claims no strength for a zero', async () => {
  const { findings } = await analyzeAnswers('BBBBB BBB B-');

  expect(findings).toMatchObject({
    summary: 'noneCorrect',
    strength: null,
    weakSections: [{ name: 'Grammar' }, { name: 'Reading' }],
  });
});

it('infers no weakness from a blank paper', async () => {
  expect(await analyzeAnswers('----- --- --')).toMatchObject({
    accuracy: 0,
    findings: {
      summary: 'blank',
      strength: null,
      weakSections: [],
      rushedQuestionIds: [],
    },
  });
});

it("measures time against the student's own average when there is no cohort", async () => {
  const { findings, questions } = await analyzeAnswers(
    'BBBAA AAA AA',
    [5, 30, 55, 5, 55],
  );

  expect(findings).toMatchObject({
    rushedQuestionIds: [questions[0]?.id],
    slowQuestionIds: [questions[2]?.id],
    easyMissedQuestionIds: [],
  });
});
