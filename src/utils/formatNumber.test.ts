import {
  formatNumber,
  formatPercent,
  formatSignedNumber,
} from './formatNumber';

it.each([
  [999, '999'],
  [1062, '1,062'],
  [200_000, '2,00,000'],
  [123_456_789, '12,34,56,789'],
  [1234.5, '1,234.5'],
  [0.1 + 0.2, '0.3'],
  [-0.25, '−0.25'],
  [-0.001, '0'],
])('formats %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

it.each([
  [3, '+3'],
  [0, '0'],
  [-1, '−1'],
])('formats %d with its sign as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

it('rounds a percentage to a whole number', () => {
  expect(formatPercent(84.85)).toBe('85%');
});
