import { describe, expect, it } from 'vitest';
import { readCsv, readFile } from './paperHelpers.ts';

const HEADER = 'Question,A,B,C,D,Answer';
const CAPITAL_ROW = 'Capital of Goa?,Margao,Panaji,Vasco,Ponda,B';
const CAPITAL_QUESTION = {
  text: 'Capital of Goa?',
  options: ['Margao', 'Panaji', 'Vasco', 'Ponda'],
  correctIndex: 1,
};

describe('layout', () => {
  it.each([
    'question,opt1,opt2,opt3,opt4,correct option',
    'Question Text,Option 1,Option 2,Option 3,Option 4,Correct Answer (A-D)',
    ' QUESTION ,option_a,option_b,option_c,option_d,Ans.',
    'Stem,Choice (A),Choice (B),Choice (C),Choice (D),Key',
    'Question,Answer 1,Answer 2,Answer 3,Answer 4,Correct',
    'प्रश्न,विकल्प 1,विकल्प 2,विकल्प 3,विकल्प 4,उत्तर',
  ])('recognizes the header %s', async header => {
    expect(await readCsv([header, CAPITAL_ROW])).toMatchObject({
      questions: [CAPITAL_QUESTION],
      errors: [],
    });
  });

  it.each([';', '\t', '|'])(
    'detects the delimiter %j below a title with commas',
    async delimiter => {
      const lines = [HEADER, CAPITAL_ROW].map(line =>
        line.replaceAll(',', delimiter),
      );

      const { questions } = await readCsv([
        `Quiz${', part'.repeat(20)}`,
        ...lines,
      ]);

      expect(questions).toMatchObject([CAPITAL_QUESTION]);
    },
  );

  it('reads a byte order mark, CRLF line ends and no-break spaces', async () => {
    const { questions } = await readCsv([
      `\ufeff${HEADER}\r`,
      `${CAPITAL_ROW.replaceAll(' ', '\u00a0')}\r`,
    ]);

    expect(questions).toMatchObject([CAPITAL_QUESTION]);
  });

  it('orders options by their headers, not by their columns', async () => {
    const { questions } = await readCsv([
      'Answer,D,C,B,A,Q,Question',
      'B,Ponda,Vasco,Panaji,Margao,1,Capital of Goa?',
    ]);

    expect(questions).toMatchObject([CAPITAL_QUESTION]);
  });

  it('numbers rows as a spreadsheet does, past titles, empty rows and multi-line cells', async () => {
    const { errors } = await readCsv([
      'Class 6 quiz',
      '',
      HEADER,
      '"Two',
      'lines",w,x,y,z,A',
      ',,,,,',
      'No key,w,x,y,z,',
    ]);

    expect(errors).toEqual([{ row: 6, message: 'The answer is missing.' }]);
  });

  it('skips a repeated header', async () => {
    expect(
      await readCsv([HEADER, CAPITAL_ROW, HEADER, CAPITAL_ROW]),
    ).toMatchObject({ keys: [1, 1], errors: [] });
  });

  it('continues a section through empty Section cells', async () => {
    const { questions } = await readCsv([
      `Section,${HEADER}`,
      `India,${CAPITAL_ROW}`,
      `,${CAPITAL_ROW}`,
    ]);

    expect(questions.map(question => question.section)).toEqual([
      'India',
      'India',
    ]);
  });

  it('reads a file without a header through a column mapping', async () => {
    const columns = [
      'text',
      'optionA',
      'optionB',
      'optionC',
      'optionD',
      'answer',
    ];

    const { questions } = await readCsv([CAPITAL_ROW], { columns });

    expect(questions).toMatchObject([CAPITAL_QUESTION]);
  });

  it.each([
    'What does "big" mean?',
    "'+' means add. Find 2 + 3.",
    '<b> & </b>',
  ])('keeps the text %s', async text => {
    const { questions } = await readCsv([HEADER, `${text},w,x,y,z,A`]);

    expect(questions[0].text).toBe(text);
  });

  it.each([
    ['No column was found for: Answer', ['Question,A,B,C,D', CAPITAL_ROW]],
    [
      'More than one column is read as Option B',
      ['Question,A,B,B,D,Answer', CAPITAL_ROW],
    ],
    [
      'Column 5 ("Otpion D") looks like an option',
      ['Question,A,B,C,Otpion D,Answer', CAPITAL_ROW],
    ],
    [
      'Column 2 ("opt0") looks like an option',
      ['Question,opt0,opt1,opt2,opt3,Answer', CAPITAL_ROW],
    ],
    [
      'Column 5 ("4th option") looks like an option',
      ['Question,A,B,C,4th option,Answer', CAPITAL_ROW],
    ],
    [
      'A second header row has different columns',
      [HEADER, CAPITAL_ROW, 'Question,B,A,C,D,Answer', CAPITAL_ROW],
    ],
    [
      'is not closed properly',
      [HEADER, '"Unclosed,w,x,y,z,A', '"Next",w,x,y,z,B'],
    ],
  ])('reads no question and reports: %s', async (expectedMessage, lines) => {
    expect(await readCsv(lines)).toMatchObject({
      questions: [],
      errors: [{ message: expect.stringContaining(expectedMessage) }],
    });
  });
});

describe('invalid rows', () => {
  it.each([
    ['Which?,w,x,y,z,"A,C"', 'names more than one option'],
    ['Which?,w,x,y,z,E', 'matches none of the 4 options'],
    ['Which?,w,x,y,z,B) y', 'matches none of the 4 options'],
    ['Which?,w,,y,z,C', 'Option B is empty'],
    ['Which?,w,,,,A', 'this one has 1'],
    [',w,x,y,z,A', 'The question is empty'],
    ['Red, or blue?,w,x,y,A,B', 'more cells than the header'],
    ['Half?,01-Feb,2,3,4,A', 'Option A ("01-Feb") was turned into a date'],
    [
      'Half?,15/16,01/02/2027,3,4,B',
      'Option B ("01/02/2027") was turned into a date',
    ],
    ['Flag?,#NAME?,x,y,z,A', 'was changed to #NAME?'],
    ['2 Ã— 3?,w,x,y,z,A', 'damaged characters'],
    ['Find $\\frac{1}$,w,x,y,z,A', 'Missing argument'],
  ])('reports %s', async (line, expectedMessage) => {
    expect(
      await readCsv([HEADER, CAPITAL_ROW, CAPITAL_ROW, line]),
    ).toMatchObject({
      keys: [1, 1],
      errors: [{ row: 4, message: expect.stringContaining(expectedMessage) }],
    });
  });

  it.each([
    ['Answer 2', 'C', 'more than one answer (B, C)'],
    ['Option F', 'Mapusa', 'at most 5 options'],
    ['Skill', 'hard', 'The skill "hard"'],
    ['Topic', 'x'.repeat(81), 'longer than 80 characters'],
  ])('reports an invalid %s cell', async (header, value, expectedMessage) => {
    const { errors } = await readCsv([
      `${HEADER},${header}`,
      `${CAPITAL_ROW},${value}`,
    ]);

    expect(errors).toEqual([
      { row: 2, message: expect.stringContaining(expectedMessage) },
    ]);
  });
});

describe('file limits', () => {
  it('reads 2,000 questions', async () => {
    const { questions } = await readCsv([
      HEADER,
      ...Array(2000).fill(CAPITAL_ROW),
    ]);

    expect(questions).toHaveLength(2000);
  });

  it.each([
    [
      'more than 2,000 questions',
      'a.csv',
      [HEADER, ...Array(2001).fill(CAPITAL_ROW)],
    ],
    ['larger than 5 MB', 'a.csv', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    ['The file is empty', 'a.csv', []],
    ['has no questions', 'a.csv', [HEADER]],
    ['not UTF-8', 'a.csv', Buffer.from(`${HEADER}\n90°,w,x,y,z,A`, 'latin1')],
    ['not UTF-8', 'a.txt', Buffer.from(HEADER, 'utf16le')],
    ['.docx files are not supported', 'a.docx', [HEADER]],
    ['not an .xlsx workbook', 'a.xlsx', [HEADER]],
    ['has no header row', 'a.txt', ['Some notes.']],
  ])('reports "%s" for %s', async (expectedMessage, fileName, content) => {
    const { errors } = await readFile(fileName, content);

    expect(errors).toEqual([
      { row: null, message: expect.stringContaining(expectedMessage) },
    ]);
  });
});
