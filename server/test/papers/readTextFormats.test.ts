import { describe, expect, it } from 'vitest';
import { readFile } from './paperHelpers.ts';

function readText(lines) {
  return readFile('questions.txt', lines);
}

describe('Aiken', () => {
  const VALID_LINES = ['Is 2 < 3 & 4 > 1?', 'A) Yes', 'B) No', 'ANSWER: A'];

  it('keeps markup characters as text', async () => {
    expect(await readText(VALID_LINES)).toMatchObject({
      format: 'aiken',
      questions: [
        { text: 'Is 2 < 3 & 4 > 1?', options: ['Yes', 'No'], correctIndex: 0 },
      ],
    });
  });

  it('reads other option markers, empty lines and an explanation', async () => {
    const { questions } = await readText([
      'What comes next?',
      '2, 4, 6',
      '',
      '(a) 7',
      'b. 8',
      '',
      'Ans: (b)',
      'Explanation: Add 2.',
    ]);

    expect(questions).toMatchObject([
      {
        text: 'What comes next?\n2, 4, 6',
        options: ['7', '8'],
        correctIndex: 1,
        explanation: 'Add 2.',
      },
    ]);
  });

  it.each(['Ans. (b)', 'Ans:- b', 'Answer - B', 'Answer: B) y'])(
    'reads the key line %s',
    async keyLine => {
      expect(await readText(['Which?', 'A) x', 'B) y', keyLine])).toMatchObject(
        { keys: [1], errors: [] },
      );
    },
  );

  it('does not take initials for an option', async () => {
    const { questions } = await readText([
      ...VALID_LINES,
      'A. P. J. Abdul Kalam was a',
      'A. scientist',
      'B. singer',
      'ANSWER: A',
    ]);

    expect(questions[1]).toMatchObject({
      text: 'A. P. J. Abdul Kalam was a',
      options: ['scientist', 'singer'],
    });
  });

  it.each([
    ['not followed by a line such as', ['Which?', 'A) x', 'B) y']],
    [
      'not exactly one of the letters A, B',
      ['Which?', 'A) x', 'B) y', 'ANSWER: C'],
    ],
    [
      'not exactly one of the letters A, B',
      ['Which?', 'A) x', 'B) y', 'ANSWER: A', 'ANSWER: B'],
    ],
    ['lettered A, C', ['Which?', 'A) x', 'C) y', 'ANSWER: C']],
    [
      'option C on a line of its own',
      ['Which?', 'A) x', 'B) y  C) z', 'ANSWER: A'],
    ],
    ['No options follow', ['Class 6 quiz', '']],
  ])(
    'reports "%s" and reads the next question',
    async (expectedMessage, lines) => {
      expect(await readText([...lines, ...VALID_LINES])).toMatchObject({
        questions: [{ text: 'Is 2 < 3 & 4 > 1?' }],
        errors: [{ row: 1, message: expect.stringContaining(expectedMessage) }],
      });
    },
  );
});

describe('GIFT', () => {
  it.each([
    [
      '::Sum::Solve: 2 + 2 = ? {~3#No =4#Two twos ~5}',
      {
        text: 'Solve: 2 + 2 = ?',
        options: ['3', '4', '5'],
        correctIndex: 1,
        explanation: 'Two twos',
      },
    ],
    [
      'Ice sinks.{F#It floats.}',
      {
        options: ['True', 'False'],
        correctIndex: 1,
        explanation: 'It floats.',
      },
    ],
    [
      'The Sun is a {=star ~planet} near us.',
      { text: 'The Sun is a _____ near us.', correctIndex: 0 },
    ],
    [
      'Which? {~\\{ ~a\\=b =\\#1 ####Because.}',
      { options: ['{', 'a=b', '#1'], correctIndex: 2, explanation: 'Because.' },
    ],
    ['Which? {~%-25%x ~%100%y}', { options: ['x', 'y'], correctIndex: 1 }],
    [
      'Is $$x \\ne \\frac\\{1\\}\\{2\\}$$?{T}',
      { text: 'Is $x \\ne \\frac{1}{2}$?' },
    ],
    [
      '[html]<p>Is 2<sup>3</sup> &lt; 9?</p><p>Think.</p>{=<b>Yes</b> ~No}',
      { text: 'Is 2³ < 9?\nThink.', options: ['Yes', 'No'] },
    ],
  ])('reads %s', async (line, expectedQuestion) => {
    expect(await readText([line])).toMatchObject({
      format: 'gift',
      questions: [expectedQuestion],
      errors: [],
    });
  });

  it('uses the category as the section, and skips comments', async () => {
    const { questions } = await readText([
      '$CATEGORY: $course$/top/Space',
      '',
      '// Checked',
      'Mars is red. {',
      '// Easy',
      'TRUE}',
    ]);

    expect(questions).toMatchObject([
      { section: 'Space', text: 'Mars is red.', correctIndex: 0 },
    ]);
  });

  it.each([
    ['Capital of Goa? {=Panaji =Panjim}', 'Short-answer'],
    ['Value of pi? {#3.14:0.01}', 'Numerical'],
    ['Match. {=Goa -> Panaji =Assam -> Dispur}', 'Matching'],
    ['Describe rain. {}', 'Essay'],
    ['Primes? {~%50%2 ~%50%3 ~4}', 'Multiple-answer'],
    ['Primes? {=2 =3 ~4}', 'Multiple-answer'],
    ['Best? {=x ~%50%y ~z}', 'partial-credit'],
    ['Which? {~x ~y}', 'No option is marked correct'],
    ['Which? {=1 ~2 ~3 ~4 ~5 ~6}', 'this one has 6'],
    ['Which? {=x ~y', 'exactly one { … }'],
    ['Find $\\frac{1}{2}$. {=x ~y}', 'exactly one { … }'],
    ['[html]Name it. <img src\\="a.png"> {=x ~y}', '<img> cannot be kept'],
    ['Read the passage.', 'no answers'],
  ])('reports %s', async (line, expectedMessage) => {
    expect(await readText(['Ice floats.{T}', '', line])).toMatchObject({
      keys: [0],
      errors: [{ row: 3, message: expect.stringContaining(expectedMessage) }],
    });
  });
});
