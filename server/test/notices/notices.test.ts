import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, clock, signInStudent, signInNewStudent } =
  await setUpServer();

async function listTitles(client) {
  const { body } = await client.get('/notices').expect(200);
  return body.items.map(({ title }) => title);
}

describe('the list', () => {
  it('is newest first', async () => {
    await fixtures.createNotice({ title: 'Today' });
    await fixtures.createNotice({
      title: 'Yesterday',
      publishedAt: new Date('2027-01-16T04:30:00Z'),
    });
    await fixtures.createNotice({ title: 'Today, later' });

    expect(await listTitles(await signInNewStudent())).toEqual([
      'Today, later',
      'Today',
      'Yesterday',
    ]);
  });

  it("omits another class's notice", async () => {
    await fixtures.createNotice({ title: 'Class 6', classLevel: 6 });
    const { id } = await fixtures.createNotice({ classLevel: 7 });
    const client = await signInNewStudent();

    expect(await listTitles(client)).toEqual(['Class 6']);
    await client.get(`/notices/${id}`).expect(404);
    await client.post(`/notices/${id}/read`).expect(404);
  });

  it("has an exam's notice only for students enrolled in it", async () => {
    const session = await fixtures.createSession();
    const student = await fixtures.createStudent();
    await fixtures.createEnrolment({
      studentId: student.id,
      sessionId: session.id,
    });
    await fixtures.createNotice({ examId: session.examId });

    expect(await listTitles(await signInStudent(student))).toEqual([
      'Exam day tips',
    ]);
    expect(await listTitles(await signInNewStudent())).toEqual([]);
  });

  it('hides a scheduled notice until its time', async () => {
    const { id } = await fixtures.createNotice({
      publishedAt: new Date('2027-01-18T04:30:00Z'),
    });
    const client = await signInNewStudent();
    expect(await listTitles(client)).toEqual([]);
    await client.get(`/notices/${id}`).expect(404);

    clock.setTime('2027-01-18T04:30:00Z');

    expect(await listTitles(client)).toEqual(['Exam day tips']);
  });

  it('starts 30 days before the student joined', async () => {
    await fixtures.createNotice({
      title: '29 days',
      publishedAt: new Date('2026-12-19T04:30:00Z'),
    });
    await fixtures.createNotice({
      title: '31 days',
      publishedAt: new Date('2026-12-17T04:30:00Z'),
    });

    expect(await listTitles(await signInNewStudent())).toEqual(['29 days']);
  });

  it('counts unread notices beyond the page', async () => {
    await fixtures.createNotice();
    await fixtures.createNotice();

    const { body } = await (await signInNewStudent()).get('/notices?limit=1');

    expect(body).toMatchObject({
      items: [{}],
      nextCursor: '1',
      unreadCount: 2,
    });
  });
});

describe('read state', () => {
  it('belongs to one sibling', async () => {
    const { id } = await fixtures.createNotice();
    const student = await fixtures.createStudent();
    const client = await signInStudent(student);
    const sibling = await signInNewStudent({ accountId: student.accountId });

    await client.post(`/notices/${id}/read`).expect(204);

    expect((await client.get('/notices')).body).toMatchObject({
      items: [{ isRead: true }],
      unreadCount: 0,
    });
    expect((await sibling.get('/notices')).body).toMatchObject({
      items: [{ isRead: false }],
      unreadCount: 1,
    });
  });

  it('accepts a repeated request', async () => {
    const { id } = await fixtures.createNotice();
    const client = await signInNewStudent();
    await client.post(`/notices/${id}/read`).expect(204);

    expect((await client.post(`/notices/${id}/read`)).status).toBe(204);
  });

  it('is not set on a scheduled notice by marking all as read', async () => {
    await fixtures.createNotice();
    await fixtures.createNotice({
      publishedAt: new Date('2027-01-18T04:30:00Z'),
    });
    const client = await signInNewStudent();

    await client.post('/notices/read-all').expect(204);
    clock.setTime('2027-01-18T04:30:00Z');

    expect((await client.get('/notices')).body.items).toMatchObject([
      { isRead: false },
      { isRead: true },
    ]);
  });

  it('is in the data export', async () => {
    await fixtures.createNotice();
    const client = await signInNewStudent();
    await client.post('/notices/read-all');

    const { body } = await client.get('/account/export').expect(200);

    expect(JSON.parse(body).students[0].notices).toMatchObject([
      { title: 'Exam day tips', readAt: '2027-01-17T04:30:00.000Z' },
    ]);
  });
});
