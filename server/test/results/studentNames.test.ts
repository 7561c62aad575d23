import { expect, it } from 'vitest';
import { abbreviateName } from '../../src/modules/results/studentNames.ts';

it.each([
  ['Meera nair', 'Meera N.'],
  ['Tenzin', 'Tenzin'],
  ['K.S. Ramesh', 'Ramesh S.'],
  ['अनन्या सिंह', 'अनन्या सिं.'],
  ['கோ. கௌசல்யா', 'கௌசல்யா கோ.'],
  ['Md. Salim Khan', 'Salim K.'],
  ['Om Joshi', 'Om J.'],
  ['Meera,Nair', 'Meera N.'],
  ['Meera9876543210 (Nair)', 'Meera N.'],
])('abbreviates %s as %s', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});
