import { isOlderVersion } from './version';

it.each([
  ['1.0.0', '1.0.0', false],
  ['1.0', '1.0.0', false],
  ['1.0.0', '1.0.1', true],
  ['1.9.0', '1.10.0', true],
  ['2.0.0', '1.10.5', false],
])('compares %s with the minimum %s', (version, minimumVersion, expected) => {
  expect(isOlderVersion(version, minimumVersion)).toBe(expected);
});
