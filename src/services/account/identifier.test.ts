import { formatIdentifier } from './identifier';

it('lets a long email address wrap at its punctuation', () => {
  expect(formatIdentifier('lakshmi.subrahmanyam@padak.test')).toBe(
    'lakshmi\u200B.subrahmanyam\u200B@padak\u200B.test',
  );
});

it('leaves a short email address unchanged', () => {
  expect(formatIdentifier('shah@padak.test')).toBe('shah@padak.test');
});
