import { expect, it } from 'vitest';
import { calculateSchoolKey } from '../../src/modules/enrolments/schoolKey.ts';

const school = {
  school: "St. Mary's School",
  city: 'New Delhi',
  state: 'Delhi',
};

it('ignores case, spacing and punctuation', () => {
  expect(
    calculateSchoolKey({
      ...school,
      school: 'ST MARY’S  school',
      city: 'new-delhi',
    }),
  ).toBe(calculateSchoolKey(school));
});

it('separates schools of one name in two cities', () => {
  expect(calculateSchoolKey({ ...school, city: 'Dwarka' })).not.toBe(
    calculateSchoolKey(school),
  );
});

it('separates Devanagari names that differ only in a vowel sign', () => {
  expect(calculateSchoolKey({ ...school, school: 'कमल विद्यालय' })).not.toBe(
    calculateSchoolKey({ ...school, school: 'कोमल विद्यालय' }),
  );
});
