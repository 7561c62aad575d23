import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import { describeContract } from './describeContract';

describeContract('notices', backend => {
  it('lists notices newest first, with their read state', async () => {
    const { api } = await backend.signInStudent();
    const { id } = await backend.createNotice({ title: 'First' });
    await backend.createNotice({ title: 'Second' });

    await api.post('/notices/{id}/read', { params: { id } });

    expect(await api.get('/notices')).toMatchObject({
      items: [
        { title: 'Second', isRead: false },
        { title: 'First', isRead: true },
      ],
      unreadCount: 1,
    });
  });

  it('marks all notices as read', async () => {
    const { api } = await backend.signInStudent();
    await backend.createNotice();

    await api.post('/notices/read-all');

    expect(await api.get('/notices')).toMatchObject({ unreadCount: 0 });
  });

  it("refuses another class's notice", async () => {
    const { api } = await backend.signInStudent();
    const { id } = await backend.createNotice({ classLevel: 7 });

    await expect(
      api.get('/notices/{id}', { params: { id } }),
    ).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  it("sets the student's pushToken", async () => {
    const { api, student } = await backend.signInStudent();
    const token = 'ab'.repeat(32);
    await api.post('/auth/login', {
      body: {
        identifier: student.identifier,
        password: FIXTURE_PASSWORD,
        deviceId: 'phone',
      },
    });

    await api.post('/devices/push-token', {
      body: { deviceId: 'phone', subscription: { channel: 'apns', token } },
    });

    expect(await api.get('/account')).toMatchObject({
      students: [{ pushToken: token }],
    });
  });

  it('lists upcoming exams for reminders', async () => {
    const { api, student } = await backend.signInStudent();
    const startsAt = '2027-01-24T04:30:00.000Z';
    const { enrolmentId } = await backend.enrolInExam(student, { startsAt });

    expect((await api.get('/account/upcoming-exams')).items).toEqual([
      {
        enrolmentId,
        studentId: student.id,
        examTitle: 'Mathematics Olympiad',
        startsAt,
      },
    ]);
  });
});
