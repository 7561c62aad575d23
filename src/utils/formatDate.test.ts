import { i18n } from '../i18n';
import {
  countCalendarDays,
  formatDate,
  formatDateTime,
  formatFullDate,
  formatTime,
  formatTimeAgo,
  formatTimestamp,
} from './formatDate';

afterEach(() => i18n.changeLanguage('en'));

it('formats an instant in labelled IST', () => {
  expect(formatDateTime('2027-01-17T04:30:00Z')).toBe(
    'Sun 17\u00A0Jan, 10:00\u00A0am IST',
  );
});

it('includes seconds in a timestamp', () => {
  expect(formatTimestamp('2027-01-17T05:22:07Z')).toBe(
    '17\u00A0Jan, 10:52:07\u00A0am IST',
  );
});

it.each([
  ['2026-12-31T18:29:59Z', 'Thu 31\u00A0Dec'],
  ['2026-12-31T18:30:00Z', 'Fri 1\u00A0Jan'],
])('changes the date at IST midnight: %s is %s', (instant, expected) => {
  expect(formatDate(instant)).toBe(expected);
});

it.each([
  ['2027-01-16T18:30:00Z', '12:00\u00A0am'],
  ['2027-01-17T06:30:00Z', '12:00\u00A0pm'],
  ['2027-01-17T18:29:00Z', '11:59\u00A0pm'],
])('formats the time of %s as %s', (instant, expected) => {
  expect(formatTime(instant)).toBe(expected);
});

it('keeps the day of a date without a time', () => {
  expect(formatFullDate('2016-02-29')).toBe('29\u00A0Feb 2016');
});

it.each([
  ['2027-01-17T04:30:00Z', 'रवि 17\u00A0जनवरी, सुबह\u00A010:00 IST'],
  ['2027-01-17T08:30:00Z', 'रवि 17\u00A0जनवरी, दोपहर\u00A02:00 IST'],
  ['2027-01-17T11:30:00Z', 'रवि 17\u00A0जनवरी, शाम\u00A05:00 IST'],
  ['2027-01-17T15:30:00Z', 'रवि 17\u00A0जनवरी, रात\u00A09:00 IST'],
])(
  'names the part of the day in Hindi: %s is %s',
  async (instant, expected) => {
    await i18n.changeLanguage('hi');

    expect(formatDateTime(instant)).toBe(expected);
  },
);

it('counts one calendar day across IST midnight', () => {
  expect(
    countCalendarDays('2027-01-16T18:29:00Z', '2027-01-16T18:31:00Z'),
  ).toBe(1);
});

it.each([
  ['2027-01-17T06:05:00Z', 'Just now'],
  ['2027-01-17T05:59:00Z', '1 minute ago'],
  ['2027-01-17T04:00:00Z', '2 hours ago'],
  ['2027-01-16T04:00:00Z', 'Yesterday'],
  ['2027-01-11T04:00:00Z', '6 days ago'],
  ['2027-01-10T04:00:00Z', '10\u00A0Jan 2027'],
])('describes %s as "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, '2027-01-17T06:00:00Z')).toBe(expected);
});
