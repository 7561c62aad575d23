import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readFile } from './paperHelpers.ts';

const HEADER = ['Question', 'A', 'B', 'Answer'];
const ROW = ['Which?', 'first', 'second', 'B'];

function createWorkbook(rows, sheetOptions = {}) {
  return writeXlsxFile(rows, sheetOptions).toBuffer();
}

async function createEditedWorkbook(partName, editXml) {
  const parts = unzipSync(await createWorkbook([HEADER, ROW]));
  parts[partName] = strToU8(editXml(strFromU8(parts[partName])));
  return Buffer.from(zipSync(parts, { level: 1 }));
}

function readWorkbook(bytes, options?) {
  return readFile('questions.xlsx', bytes, options);
}

it.each([
  ['50%', { value: 0.5, format: '0%' }],
  ['1/2', { value: 0.5, format: '# ?/?' }],
  ['2.50', { value: 2.5, format: '0.00' }],
  ['₹1,250', { value: 1250, format: '"₹"#,##0' }],
  ['0.3', { value: 0.1 + 0.2 }],
  ['123456789012', { value: 123456789012 }],
  ['0', { value: 0 }],
  ['TRUE', { value: true }],
])('reads a cell that displays %s', async (expectedText, cell) => {
  const { questions } = await readWorkbook(
    await createWorkbook([HEADER, ['Which?', cell, 'other', 'A']]),
  );

  expect(questions[0].options).toEqual([expectedText, 'other']);
});

it('reports a fraction that became a date, with its row below a title', async () => {
  const date = { value: new Date('2027-02-01'), format: 'dd-mmm' };

  const file = await readWorkbook(
    await createWorkbook([
      ['Quiz'],
      [],
      HEADER,
      ROW,
      ['Half?', date, '2', 'A'],
    ]),
  );

  expect(file).toMatchObject({
    keys: [1],
    errors: [
      {
        row: 5,
        message: expect.stringContaining(
          'Option A ("01-Feb") was turned into a date',
        ),
      },
    ],
  });
});

it('ignores a date in a column that is not imported', async () => {
  const date = { value: new Date('2027-02-01'), format: 'dd-mmm' };

  const file = await readWorkbook(
    await createWorkbook([
      [...HEADER, 'Checked on'],
      [...ROW, date],
    ]),
  );

  expect(file).toMatchObject({ keys: [1], errors: [] });
});

it('keeps a superscript', async () => {
  const bytes = await createEditedWorkbook('xl/sharedStrings.xml', xml =>
    xml.replace(
      '<t>first</t>',
      '<r><t>10</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>-3</t></r>',
    ),
  );

  expect((await readWorkbook(bytes)).questions[0].options[0]).toBe('10⁻³');
});

it.each([
  ['<u/>', 'has underlining'],
  ['<vertAlign val="subscript"/>', 'has raised or lowered text'],
])('reports a word formatted with %s', async (formatting, expectedMessage) => {
  const bytes = await createEditedWorkbook('xl/sharedStrings.xml', xml =>
    xml.replace(
      '<t>first</t>',
      `<r><t>the </t></r><r><rPr>${formatting}</rPr><t>word</t></r>`,
    ),
  );

  expect((await readWorkbook(bytes)).errors[0].message).toContain(
    expectedMessage,
  );
});

it('reports a formula error', async () => {
  const bytes = await createEditedWorkbook('xl/worksheets/sheet1.xml', xml =>
    xml.replace(
      /<c r="C2".*?<\/c>/,
      '<c r="C2" t="e"><f>-x</f><v>#NAME?</v></c>',
    ),
  );

  expect((await readWorkbook(bytes)).errors).toEqual([
    {
      row: 2,
      message: expect.stringContaining('Option B holds a spreadsheet formula'),
    },
  ]);
});

it('reports a row with a pasted picture', async () => {
  const picture = {
    content: Buffer.from('png'),
    contentType: 'image/png',
    width: 10,
    height: 10,
    dpi: 96,
    anchor: { row: 3, column: 1 },
  };

  const file = await readWorkbook(
    await createWorkbook([HEADER, ROW, ROW], { images: [picture] }),
  );

  expect(file.errors).toEqual([
    { row: 3, message: expect.stringContaining('A picture is pasted') },
  ]);
});

it('finds the questions behind a sheet of instructions', async () => {
  const bytes = await createWorkbook([
    { sheet: 'Notes', data: [['Read this first']] },
    { sheet: 'Class 6', data: [HEADER, ROW] },
  ]);

  expect(await readWorkbook(bytes)).toMatchObject({
    table: { sheet: 'Class 6' },
    keys: [1],
  });
});

const TWO_QUESTION_SHEETS = [
  { sheet: 'Class 6', data: [HEADER, ROW] },
  { sheet: 'Class 7', data: [HEADER, ROW, ROW] },
];

it('asks for the sheet when several have questions', async () => {
  const bytes = await createWorkbook(TWO_QUESTION_SHEETS);

  expect((await readWorkbook(bytes)).errors[0].message).toContain(
    'Several sheets have questions (Class 6, Class 7)',
  );
});

it('reads the chosen sheet', async () => {
  const bytes = await createWorkbook(TWO_QUESTION_SHEETS);

  expect((await readWorkbook(bytes, { sheet: 'Class 7' })).keys).toEqual([
    1, 1,
  ]);
});

it('refuses a workbook that expands beyond the limit', async () => {
  const bytes = await createEditedWorkbook(
    'xl/sharedStrings.xml',
    xml => xml + ' '.repeat(21 * 1024 * 1024),
  );

  expect((await readWorkbook(bytes)).errors[0].message).toContain(
    'expands to more than 20 MB',
  );
});

it('refuses an entry that is larger than it declares', async () => {
  const bytes = Buffer.from(
    zipSync({ 'xl/workbook.xml': new Uint8Array(1024 * 1024) }),
  );
  const uncompressedSizeOffset = bytes.indexOf('504b0102', 0, 'hex') + 24;
  bytes.writeUInt32LE(100, uncompressedSizeOffset);

  expect((await readWorkbook(bytes)).errors[0].message).toContain(
    'The workbook is damaged',
  );
});

it("refuses a cell in a sheet's last column", async () => {
  const bytes = await createEditedWorkbook('xl/worksheets/sheet1.xml', xml =>
    xml.replace(
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
    ),
  );

  expect((await readWorkbook(bytes)).errors[0].message).toBe(
    'The file has more than 100 columns.',
  );
});
