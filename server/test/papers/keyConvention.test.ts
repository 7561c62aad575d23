import { expect, it } from 'vitest';
import { readCsv } from './paperHelpers.ts';

const HEADER = 'Question,A,B,C,D,Answer';
const CAPITAL_ROW = 'Capital of Goa?,Margao,Panaji,Vasco,Ponda,B';
const CARBON_ROW = 'Symbol of carbon?,C,Ca,Co,Cl,C';

it.each([
  ['b', 'letter'],
  ['(B)', 'letter'],
  ['Option B', 'letter'],
  ['B) Panaji', 'letter'],
  ['2', 'number'],
  ['2.0', 'number'],
  ['opt2', 'number'],
  ['panaji', 'text'],
])('reads the key %s as a %s', async (key, keyConvention) => {
  const file = await readCsv([
    HEADER,
    `Capital of Goa?,Margao,Panaji,Vasco,Ponda,${key}`,
  ]);

  expect(file).toMatchObject({ keyConvention, keys: [1] });
});

it('reads C as a letter when the other keys are letters', async () => {
  expect((await readCsv([HEADER, CARBON_ROW, CAPITAL_ROW])).keys).toEqual([
    2, 1,
  ]);
});

it('reads C as text when the other keys are text', async () => {
  expect(
    (await readCsv([HEADER, CARBON_ROW, 'Symbol of iron?,I,Fe,Ir,In,Fe'])).keys,
  ).toEqual([0, 1]);
});

it('asks when letters and text both fit and disagree', async () => {
  expect(await readCsv([HEADER, CARBON_ROW])).toMatchObject({
    questions: [],
    keyAmbiguity: {
      row: 2,
      key: 'C',
      readings: [
        { convention: 'letter', option: 'Co' },
        { convention: 'text', option: 'C' },
      ],
    },
  });
});

it('applies the chosen convention', async () => {
  expect(
    (await readCsv([HEADER, CARBON_ROW], { keyConvention: 'text' })).keys,
  ).toEqual([0]);
});

it('does not ask when the conventions that fit agree', async () => {
  expect((await readCsv([HEADER, '1 + 2?,1,2,3,4,3'])).keys).toEqual([2]);
});

it('asks when only one mistyped key separates numbers from text', async () => {
  const file = await readCsv([
    HEADER,
    ...Array(9).fill('1 + 1?,2,3,4,5,2'),
    '2 + 2?,2,4,6,8,3',
  ]);

  expect(file.keyAmbiguity.readings).toMatchObject([
    { convention: 'number' },
    { convention: 'text' },
  ]);
});

it('asks before it counts from 0', async () => {
  const file = await readCsv([HEADER, 'First,w,x,y,z,0', 'Last,w,x,y,z,3']);

  expect(file.keyAmbiguity.readings).toMatchObject([
    { convention: 'zeroBasedNumber', option: 'z' },
    { convention: 'number', option: 'y' },
  ]);
});

it('reads a letter column and a text column only where they agree', async () => {
  const file = await readCsv([
    `${HEADER},Correct answer`,
    `${CAPITAL_ROW},Panaji`,
    `${CAPITAL_ROW},Vasco`,
  ]);

  expect(file).toMatchObject({ keys: [1], errors: [{ row: 3 }] });
});

it('asks where a column named "index" counts from', async () => {
  const file = await readCsv([
    'Question,A,B,C,D,correctIndex',
    'Which?,w,x,y,z,2',
  ]);

  expect(file.keyAmbiguity.readings).toMatchObject([
    { option: 'x' },
    { option: 'y' },
  ]);
});

it("reports a row that does not follow the file's convention", async () => {
  const file = await readCsv([
    HEADER,
    CAPITAL_ROW,
    CAPITAL_ROW,
    'Which?,w,x,y,z,2',
  ]);

  expect(file).toMatchObject({
    keys: [1, 1],
    errors: [{ row: 4, message: expect.stringContaining('an option letter') }],
  });
});

it('distinguishes options that differ only in case', async () => {
  expect((await readCsv([HEADER, 'Cobalt?,CO,Co,Cb,Ct,Co'])).keys).toEqual([1]);
});
