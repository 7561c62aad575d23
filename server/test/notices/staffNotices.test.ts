import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, signInStaff, signInNewStudent } = await setUpServer();
const text = { title: 'Holiday', body: 'The help desk is closed on Monday.' };
const tomorrow = '2027-01-18T04:30:00.000Z';
let administrator;

beforeEach(async () => {
  administrator = await signInStaff();
});

async function postNotice(values?) {
  const { body } = await administrator
    .post('/admin/notices', { ...text, ...values })
    .expect(201);
  return body;
}

it('publishes a notice at once by default', async () => {
  const hindi = { title: 'छुट्टी', body: 'सोमवार को सहायता बंद रहेगी।' };
  const client = await signInNewStudent();

  const { id } = await postNotice({ hindi });

  expect((await client.get(`/notices/${id}`)).body).toMatchObject({
    ...text,
    hindi,
    examId: null,
    publishedAt: '2027-01-17T04:30:00.000Z',
  });
});

it.each([
  ['title', { title: ' ' }],
  ['body', { body: 'a'.repeat(4001) }],
  ['hindi.body', { hindi: { title: 'छुट्टी' } }],
  ['examId', { examId: randomUUID() }],
  ['classLevel', { classLevel: 11 }],
  ['publishedAt', { publishedAt: '2026-01-18T04:30:00Z' }],
])('refuses an invalid %s', async (field, values) => {
  const response = await administrator.post('/admin/notices', {
    ...text,
    ...values,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field }] },
  });
});

it('refuses a class that the exam does not have', async () => {
  const exam = await fixtures.createExam({ minClass: 5 });

  const response = await administrator.post('/admin/notices', {
    ...text,
    examId: exam.id,
    classLevel: 4,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'classLevel' }] },
  });
});

it('publishes a scheduled notice early, to another audience', async () => {
  const { id } = await postNotice({ publishedAt: tomorrow });

  const { body } = await administrator.patch(`/admin/notices/${id}`, {
    publishedAt: null,
    classLevel: 7,
  });

  expect(body).toMatchObject({ isPublished: true, classLevel: 7 });
});

it('keeps the schedule when only the text changes', async () => {
  const { id } = await postNotice({ publishedAt: tomorrow });

  const { body } = await administrator.patch(`/admin/notices/${id}`, {
    title: 'Closed',
  });

  expect(body).toMatchObject({
    title: 'Closed',
    isPublished: false,
    publishedAt: tomorrow,
  });
});

it.each([{ classLevel: 7 }, { publishedAt: tomorrow }])(
  'refuses the change %o to a published notice',
  async changes => {
    const { id } = await postNotice();

    expect(
      await administrator.patch(`/admin/notices/${id}`, changes),
    ).toMatchObject({ status: 409, body: { code: 'notice_published' } });
  },
);

it('deletes a notice that a student has read', async () => {
  const client = await signInNewStudent();
  const { id } = await postNotice();
  await client.post(`/notices/${id}/read`).expect(204);

  await administrator.delete(`/admin/notices/${id}`).expect(204);

  expect((await client.get('/notices')).body.items).toEqual([]);
});

it('audits each change', async () => {
  const { id } = await postNotice();
  await administrator.patch(`/admin/notices/${id}`, { title: 'Closed' });
  await administrator.delete(`/admin/notices/${id}`);

  const { body } = await administrator.get('/admin/audit-entries');

  expect(body.items).toMatchObject([
    { action: 'notice.deleted', targetId: id },
    { action: 'notice.updated', details: { title: 'Closed' } },
    { action: 'notice.published', details: text },
  ]);
});

it('counts the audience', async () => {
  const session = await fixtures.createSession();
  const student = await fixtures.createStudent();
  await fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  await fixtures.createStudent();
  await fixtures.createStudent({ classLevel: 7 });

  const responses = await Promise.all(
    ['', 'classLevel=6', `examId=${session.examId}`].map(query =>
      administrator.get(`/admin/notice-audience?${query}`),
    ),
  );

  expect(responses.map(({ body }) => body.studentCount)).toEqual([3, 2, 1]);
});
