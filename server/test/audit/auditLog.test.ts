import { beforeEach, expect, it } from 'vitest';
import { recordAudit } from '../../src/modules/audit/recordAudit.ts';
import { setUpServer } from '../support/setUpServer.ts';

const { dependencies, fixtures, signInStaff } = await setUpServer();
let administrator;
let author;
let student;

function addEntry(staff, time, change) {
  return recordAudit(
    dependencies.database,
    { staff, now: new Date(time) },
    { targetId: null, ...change },
  );
}

async function listActions(query) {
  const { body } = await administrator.get('/admin/audit-entries').query(query);
  return body.items.map(entry => entry.action);
}

beforeEach(async () => {
  administrator = await signInStaff();
  author = await fixtures.createStaff({ name: 'Imran Khan', role: 'author' });
  student = await fixtures.createStudent();
  await addEntry(author, '2027-01-10T00:00:00Z', {
    action: 'paper.created',
    details: { title: 'Mock test 1' },
  });
  await addEntry(author, '2027-01-11T00:00:00Z', { action: 'paper.published' });
  await addEntry(null, '2027-01-12T00:00:00Z', {
    action: 'student.classCorrected',
    studentId: student.id,
  });
});

it('lists entries newest first, with their staff member and student', async () => {
  const { body } = await administrator.get('/admin/audit-entries');

  expect(body.items).toMatchObject([
    {
      action: 'student.classCorrected',
      staff: null,
      student: { name: 'Ananya Rao' },
    },
    { action: 'paper.published' },
    {
      action: 'paper.created',
      staff: { name: 'Imran Khan' },
      student: null,
      details: { title: 'Mock test 1' },
    },
  ]);
});

it.each([
  [{ action: 'paper' }, ['paper.published', 'paper.created']],
  [{ action: 'paper.created' }, ['paper.created']],
  [
    { from: '2027-01-11T00:00:00Z', to: '2027-01-12T00:00:00Z' },
    ['paper.published'],
  ],
])('filters by %j', async (query, expectedActions) => {
  expect(await listActions(query)).toEqual(expectedActions);
});

it('filters by staff member', async () => {
  expect(await listActions({ staffId: author.id })).toEqual([
    'paper.published',
    'paper.created',
  ]);
});

it('filters by student', async () => {
  expect(await listActions({ studentId: student.id })).toEqual([
    'student.classCorrected',
  ]);
});

it('continues from nextCursor', async () => {
  const { body } = await administrator.get('/admin/audit-entries?limit=2');

  expect(await listActions({ cursor: body.nextCursor })).toEqual([
    'paper.created',
  ]);
});

it('lists the distinct actions', async () => {
  const { body } = await administrator.get('/admin/audit-actions');

  expect(body.items).toEqual([
    'paper.created',
    'paper.published',
    'student.classCorrected',
  ]);
});
