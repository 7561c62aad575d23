import { describeFormula, getSpokenText } from './spokenText';

it.each([
  ['\\frac{3}{4}', '3 over 4'],
  ['\\dfrac12', '1 over 2'],
  ['\\frac{x+1}{2}', '(x plus 1) over 2'],
  ['\\frac{\\sqrt{3}}{2}', 'square root of 3 over 2'],
  ['\\frac{1}{x_{1}^{2}}', '1 over x 1 squared'],
  ['\\sqrt[3]{27}', 'root 3 of 27'],
  ['a^2 + b^3 = 2^{10}', 'a squared plus b cubed equals 2 to the power 10'],
  ['\\angle A = 60^\\circ', 'angle A equals 60 degrees'],
  ['6 \\times 4 \\div 2 \\leq 12', '6 times 4 divided by 2 is at most 12'],
  ['2 \\pi r', '2 pi r'],
  ['5\\,\\text{cm}', '5 cm'],
])('speaks %s as "%s"', (tex, expected) => {
  expect(describeFormula(tex)).toBe(expected);
});

it('speaks a formula within its sentence', () => {
  expect(getSpokenText('Add $\\frac{1}{2}$ to it.')).toBe(
    'Add 1 over 2 to it.',
  );
});
