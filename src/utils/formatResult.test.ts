import { calculateFillRatio, formatPercentile } from './formatResult';

it.each([
  [100, '100'],
  [99.9995, '99.9'],
  [90.1224411, '90.1'],
  [2.3, '2.3'],
  [0.05, '0'],
])('truncates the percentile %d to %s', (percentile, expected) => {
  expect(formatPercentile(percentile)).toBe(expected);
});

it.each([
  [7, 10, 0.7],
  [-1.5, 10, 0],
  [0, 0, 0],
])('fills %d of %d as %d', (value, maximum, expected) => {
  expect(calculateFillRatio(value, maximum)).toBe(expected);
});
