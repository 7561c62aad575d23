import { getFirstName } from './names';

it.each([
  ['Ananya Rao', 'Ananya'],
  ['K. S. Ramesh', 'Ramesh'],
  ['K Ramesh', 'Ramesh'],
  ['मीरा नायर', 'मीरा'],
  ['A.', 'A.'],
])('returns the first name of %s', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});
