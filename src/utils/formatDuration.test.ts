import { i18n } from '../i18n';
import { formatCountdown, formatDuration } from './formatDuration';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  [0, '0 s'],
  [3100, '51 min 40 s'],
  [3600, '1 h'],
  [3925, '1 h 5 min'],
  [180_000, '2 days 2 h'],
])('formats a duration of %d s as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [3900, '1 घंटा 5 मिनट'],
  [7200, '2 घंटे'],
])('uses the Hindi plural for %d s: "%s"', async (durationSec, expected) => {
  await i18n.changeLanguage('hi');

  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [2538, '42:18'],
  [3738, '1:02:18'],
  [90_000, '25:00:00'],
  [0.2, '00:01'],
  [-5, '00:00'],
])('formats a countdown of %d s as %s', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});
