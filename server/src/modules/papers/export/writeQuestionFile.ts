import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';
import type { FileQuestion } from '../import/fileRows.ts';
import { encodeGiftText } from '../import/giftText.ts';
import {
  columnFieldSchema,
  type ColumnField,
  type FileFormat,
} from '../import/import.schemas.ts';
import { COLUMN_LABELS } from '../import/table/columnLabels.ts';
import { OPTION_FIELDS } from '../import/table/columnMapping.ts';
import { escapeCsvCell, needsCsvEscape } from '../import/table/csvEscaping.ts';
import { decideKeyConvention } from '../import/table/keyConvention.ts';
import { findCsvCellProblem } from '../import/table/readCsv.ts';
import { getOptionLetter } from '../questionRules.ts';

const OPTIONAL_COLUMN = /^(optionE|extraOption|option.Image.*)$/;
const WIDE_COLUMNS = new Set([COLUMN_LABELS.text, COLUMN_LABELS.explanation]);

// Empty rows in Text format, in which a spreadsheet leaves 1/2 as typed.
const SPARE_ROW_COUNT = 200;

export const FILE_TYPES: Record<
  FileFormat,
  { extension: string; contentType: string }
> = {
  xlsx: {
    extension: 'xlsx',
    contentType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { extension: 'csv', contentType: 'text/csv; charset=utf-8' },
  aiken: { extension: 'txt', contentType: 'text/plain; charset=utf-8' },
  gift: { extension: 'gift', contentType: 'text/plain; charset=utf-8' },
};

type TableRecord = Partial<Record<ColumnField, string | null>>;

function toTableRecord(question: FileQuestion): TableRecord {
  const { section, topic, skill, text, explanation, image } = question;
  const record: TableRecord = {
    section,
    topic,
    skill,
    text,
    explanation,
    image: image?.name,
    imageDescription: image?.description,
    answer: getOptionLetter(question.correctIndex),
  };
  OPTION_FIELDS.forEach((field, index) => {
    const optionImage = question.optionImages[index];
    record[field] = question.options[index];
    record[`${field}Image`] = optionImage?.name;
    record[`${field}ImageDescription`] = optionImage?.description;
  });
  return record;
}

/** Names the convention in the header when the letters could also be read as option texts. */
function getAnswerHeader(questions: FileQuestion[]): string {
  const keyedRows = questions.map(({ options, correctIndex }, row) => ({
    row,
    options,
    key: getOptionLetter(correctIndex),
  }));
  const { ambiguity } = decideKeyConvention(keyedRows, COLUMN_LABELS.answer);
  return ambiguity ? 'Answer letter' : COLUMN_LABELS.answer;
}

function toTable(questions: FileQuestion[]): [string[], ...string[][]] {
  const records = questions.map(toTableRecord);
  const fields = columnFieldSchema.options.filter(
    field =>
      !OPTIONAL_COLUMN.test(field) || records.some(record => record[field]),
  );
  const labels = { ...COLUMN_LABELS, answer: getAnswerHeader(questions) };
  return [
    fields.map(field => labels[field]),
    ...records.map(record => fields.map(field => record[field] ?? '')),
  ];
}

function writeCsv(questions: FileQuestion[]): string {
  const rows = toTable(questions).map(row =>
    row.map(cell =>
      needsCsvEscape(cell) || findCsvCellProblem(cell, row)
        ? escapeCsvCell(cell)
        : cell,
    ),
  );
  // Excel reads a CSV file as UTF-8 only when it has a byte order mark.
  return stringify(rows, { bom: true, quoted_match: /[;\t]/ });
}

function writeXlsx(questions: FileQuestion[]): Promise<Buffer> {
  const [headers, ...rows] = toTable(questions);
  const spareRows = Array.from({ length: SPARE_ROW_COUNT }, () =>
    headers.map(() => ''),
  );
  return writeXlsxFile(
    [
      headers.map(value => ({ value, fontWeight: 'bold' as const })),
      ...[...rows, ...spareRows].map(row =>
        row.map(value => ({ value, type: String, format: '@', wrap: true })),
      ),
    ],
    {
      sheet: 'Questions',
      stickyRowsCount: 1,
      columns: headers.map(header => ({
        width: WIDE_COLUMNS.has(header) ? 50 : 20,
      })),
    },
  ).toBuffer();
}

function writeAikenQuestion(question: FileQuestion): string {
  const lines = [
    question.text,
    ...question.options.map(
      (option, index) => `${getOptionLetter(index)}) ${option}`,
    ),
    `ANSWER: ${getOptionLetter(question.correctIndex)}`,
  ];
  return lines.map(line => `${line.replace(/\n+/g, ' ')}\n`).join('');
}

function writeGiftQuestion(
  question: FileQuestion,
  previous: FileQuestion | undefined,
): string {
  const lines = [`[plain]${encodeGiftText(question.text)} {`];
  question.options.forEach((option, index) => {
    const marker = index === question.correctIndex ? '=' : '~';
    // Without the prefix, a leading "%50%" or "[html]" would be read as syntax.
    const prefix = /^[%[]/.test(option) ? '[plain]' : '';
    lines.push(`  ${marker}${prefix}${encodeGiftText(option)}`);
  });
  if (question.explanation) {
    lines.push(`  ####[plain]${encodeGiftText(question.explanation)}`);
  }
  if (question.section && question.section !== previous?.section) {
    lines.unshift(`$CATEGORY: ${question.section.replaceAll('/', '//')}`, '');
  }
  return `${lines.join('\n')}\n}\n`;
}

/** Writes questions so that readQuestionFile returns them. Aiken and GIFT have no field for images, topics or skills. */
export async function writeQuestionFile(
  questions: FileQuestion[],
  format: FileFormat,
): Promise<Buffer> {
  switch (format) {
    case 'xlsx':
      return writeXlsx(questions);
    case 'csv':
      return Buffer.from(writeCsv(questions));
    case 'aiken':
      return Buffer.from(questions.map(writeAikenQuestion).join('\n'));
    case 'gift': {
      const blocks = questions.map((question, index) =>
        writeGiftQuestion(question, questions[index - 1]),
      );
      return Buffer.from(blocks.join('\n'));
    }
  }
}
