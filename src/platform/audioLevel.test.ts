import { calculateLevelDbfs } from './audioLevel';

it.each([
  ['a full-scale square wave', [1, -1, 1, -1], 0],
  ['a square wave at a tenth of full scale', [0.1, -0.1], -20],
  ['a full-scale sine wave', [0, 1, 0, -1], -3],
  ['clipped samples', [1.5, -1.5], 0],
  ['digital silence', [0, 0], -100],
  ['an empty buffer', [], -100],
])('measures %s', (_name, samples, expectedDbfs) => {
  expect(calculateLevelDbfs(Float32Array.from(samples))).toBe(expectedDbfs);
});
