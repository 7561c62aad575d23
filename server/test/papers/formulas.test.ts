import { expect, it } from 'vitest';
import { renderFormulas } from '../../src/modules/papers/tex/formulas.ts';

it('measures a formula in em, with its depth below the baseline', async () => {
  const formulas = await renderFormulas('Take $\\frac{1}{2}$ of it.');

  expect(formulas).toMatchObject({
    '\\frac{1}{2}': { widthEm: 0.794, heightEm: 1.21, depthEm: 0.345 },
  });
});

it.each([
  '\\sqrt[3]{\\frac{x^2+1}{2}}',
  '\\overline{AB} \\parallel \\overrightarrow{PQR}',
  '\\text{<a href="javascript:x">}',
])('emits only path elements for %s', async source => {
  const formulas = await renderFormulas(`$${source}$`);

  expect(formulas[source].svg).toMatch(
    /^<svg xmlns="[^"]+" viewBox="[-\d. ]+">(<path fill="currentColor" d="[-\d a-zM]+"\/>)+<\/svg>$/,
  );
});

it.each(['It costs \\$5 or \\$10.', 'It costs $5.', 'Which key types $?'])(
  'finds no formula in "%s"',
  async text => {
    expect(await renderFormulas(text)).toEqual({});
  },
);

it.each([
  ['$\\mmlToken{mi}[href="javascript:x"]{a}$', '\\mmlToken is not supported'],
  ['$\\def\\a{\\a}\\a$', '\\def is not supported'],
  ['$\\frac{1}$', 'Missing argument for \\frac'],
  ['$50% of x$', 'Write \\% instead'],
  ['$₹5$', '"₹" cannot be drawn in a formula'],
  ['$a\\\\b$', 'cannot contain a line break'],
  ['$\\,$', 'It is empty'],
  ['It costs $5 and $10.', 'would be read as a formula'],
  ['Use $A$1 here.', 'would be read as a formula'],
  ['$$x^2$$', 'single $ signs'],
  ['What is $\\frac{1}{2} of 8?', 'no closing $'],
])('rejects %s', async (text, expectedMessage) => {
  await expect(renderFormulas(text)).rejects.toThrow(expectedMessage);
});

it.each([
  ['longer than 300 characters', `$${'x'.repeat(301)}$`],
  ['too large for a phone', `$${'x+'.repeat(40)}x$`],
  ['at most 40 formulas', '$x$ '.repeat(41)],
])('enforces the limit "%s"', async (expectedMessage, text) => {
  await expect(renderFormulas(text)).rejects.toThrow(expectedMessage);
});
