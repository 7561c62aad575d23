import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { TEMPLATE_QUESTIONS } from '../../src/modules/papers/export/templateQuestions.ts';
import {
  FILE_TYPES,
  writeQuestionFile,
} from '../../src/modules/papers/export/writeQuestionFile.ts';
import { readFile } from './paperHelpers.ts';

const FRAGMENTS = [
  ...`A B C 0 1 2 1/2 15-Aug #NAME? = + - @ ' " , ; | { } ~ # :: // %50% [html] <b> &amp; ₹ गणित \\n A) ANSWER: _x0041_`.split(
    ' ',
  ),
  ' ',
  ' \\$ ',
  ' $\\frac{1}{2} \\ne x$ ',
];

function createQuestionArbitrary(fragments) {
  const text = fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 4 })
    .map(parts => parts.join('').trim())
    .filter(Boolean);
  return fc.array(text, { minLength: 2, maxLength: 5 }).chain(options =>
    fc.record({
      text,
      explanation: text,
      options: fc.constant(options),
      correctIndex: fc.nat(options.length - 1),
      section: fc.constantFrom('Numbers', 'Yes/No'),
      topic: fc.constantFrom(null, 'Fractions'),
      skill: fc.constantFrom(null, 'recall'),
    }),
  );
}

async function writeAndRead(questions, format) {
  return readFile(
    `paper.${FILE_TYPES[format].extension}`,
    await writeQuestionFile(questions, format),
  );
}

const CORE_FIELDS = ['text', 'options', 'correctIndex'];
const GIFT_FIELDS = [...CORE_FIELDS, 'explanation', 'section'];
const TABLE_FIELDS = [...GIFT_FIELDS, 'topic', 'skill'];

it.each([
  ['xlsx', TABLE_FIELDS, [...FRAGMENTS, '\n'], 15],
  ['csv', TABLE_FIELDS, [...FRAGMENTS, '\n'], 100],
  ['gift', GIFT_FIELDS, [...FRAGMENTS, '\n'], 100],
  ['aiken', CORE_FIELDS, FRAGMENTS, 100],
])(
  'reads back any questions written as %s',
  async (format, fields, fragments, numRuns) => {
    const pickFields = question => fields.map(field => question[field]);
    await fc.assert(
      fc.asyncProperty(
        fc.array(createQuestionArbitrary(fragments), { minLength: 1 }),
        async values => {
          const questions = values.map(question => ({
            ...question,
            image: null,
            optionImages: [],
          }));

          const file = await writeAndRead(questions, format);

          expect(file.errors).toEqual([]);
          expect(file.questions.map(pickFields)).toEqual(
            questions.map(pickFields),
          );
        },
      ),
      { numRuns, seed: 1 },
    );
  },
);

it.each(['xlsx', 'csv', 'aiken', 'gift'])(
  'reads the %s template',
  async format => {
    expect(await writeAndRead(TEMPLATE_QUESTIONS, format)).toMatchObject({
      keys: [1, 2],
      errors: [],
    });
  },
);

it('exports a letter key that is also the text of another option unambiguously', async () => {
  const question = {
    ...TEMPLATE_QUESTIONS[0],
    options: ['C', 'Ca', 'Co', 'Cl'],
    correctIndex: 2,
  };

  expect((await writeAndRead([question], 'csv')).keys).toEqual([2]);
});

it('writes no CSV cell that a spreadsheet would evaluate', async () => {
  const question = {
    ...TEMPLATE_QUESTIONS[0],
    options: ['=1+1', '@SUM(A1)', '-x', '-5'],
  };

  const [, record] = parse(await writeQuestionFile([question], 'csv'));

  expect(record.slice(6, 10)).toEqual(["'=1+1", "'@SUM(A1)", "'-x", '-5']);
});

it('writes an XLSX file whose cells another reader sees as text', async () => {
  const question = {
    ...TEMPLATE_QUESTIONS[0],
    options: ['=1+1', '1/2', '007', '50%'],
  };

  const [, row] = await readSheet(await writeQuestionFile([question], 'xlsx'));

  expect(row.slice(6, 10)).toEqual(['=1+1', '1/2', '007', '50%']);
});
