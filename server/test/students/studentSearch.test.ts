import { beforeEach, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, signInStaff } = await setUpServer();
let administrator;
let student;

async function searchNames(query) {
  const { body } = await administrator.get('/admin/students').query(query);
  return body.items.map(({ name }) => name);
}

beforeEach(async () => {
  administrator = await signInStaff();
  student = await fixtures.createStudent({ identifier: '+919876543210' });
  await fixtures.createStudent({
    accountId: student.accountId,
    name: 'Kabir Rao',
    classLevel: 4,
  });
  await fixtures.createStudent({
    identifier: 'farah@example.com',
    name: 'Zoya Khan',
    school: 'Lake View School',
    state: 'Kerala',
  });
});

it.each([
  [{}, ['Zoya Khan', 'Kabir Rao', 'Ananya Rao']],
  [{ search: 'anya r' }, ['Ananya Rao']],
  [{ search: 'lake view' }, ['Zoya Khan']],
  [{ search: '098765 43210' }, ['Kabir Rao', 'Ananya Rao']],
  [{ search: 'FARAH@' }, ['Zoya Khan']],
  [{ search: '%' }, []],
  [{ search: 'Rao', classLevel: 4 }, ['Kabir Rao']],
  [{ state: 'Kerala' }, ['Zoya Khan']],
])('finds the students for %j', async (query, expectedNames) => {
  expect(await searchNames(query)).toEqual(expectedNames);
});

it('finds a student by id', async () => {
  expect(await searchNames({ search: student.id })).toEqual(['Ananya Rao']);
});

it("shows a student's account and siblings", async () => {
  const { body } = await administrator.get(`/admin/students/${student.id}`);

  expect(body).toMatchObject({
    identifier: '+919876543210',
    guardianName: 'Lakshmi Rao',
    siblings: [{ name: 'Kabir Rao', classLevel: 4 }],
  });
});
