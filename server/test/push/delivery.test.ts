import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import {
  accountSessions,
  pushDeliveries,
  pushSubscriptions,
} from '../../src/db/schema/index.ts';
import { runJobsOnce } from '../../src/jobs/worker.ts';
import {
  claimDeliveries,
  insertDeliveries,
} from '../../src/modules/push/push.queries.ts';
import { sitExam } from '../results/cohort.ts';
import { createMockCandidate, startExamAttempt } from '../support/candidate.ts';
import { startMockPushService } from '../support/mockPushService.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { signInDevice } from './pushDevice.ts';

const pushService = await startMockPushService();
const server = await setUpServer({
  dependencies: { webPushGateway: pushService.gateway },
});
const { clock, fixtures, runJobs } = server;
const { database } = server.dependencies;

beforeEach(pushService.resetState);
afterAll(pushService.close);

async function subscribeDevice(student?, overrides?) {
  const device = await signInDevice(
    server,
    student ?? (await fixtures.createStudent()),
  );
  await device
    .registerToken(pushService.createSubscription(), overrides)
    .expect(204);
  return device;
}

async function publishNotice(values?) {
  const notice = await fixtures.createNotice(values);
  await runJobs();
  return notice;
}

async function runJobsAfterMinutes(minutes) {
  clock.advanceSeconds(minutes * 60);
  await runJobs();
}

function listMessages() {
  return pushService.messages.map(({ payload }) => JSON.parse(payload));
}

describe('recipients', () => {
  it("include each of the account's devices, once", async () => {
    const student = await fixtures.createStudent();
    const token = 'ab'.repeat(32);
    await subscribeDevice(student);
    await subscribeDevice(student, {
      subscription: { channel: 'apns', token },
    });

    const notice = await publishNotice();
    await runJobsAfterMinutes(10);

    expect(listMessages()).toEqual([
      {
        noticeId: notice.id,
        studentIds: [student.id],
        title: 'Exam day tips',
        body: 'Charge your phone the night before.',
      },
    ]);
    expect(server.sentMessages).toMatchObject([{ channel: 'push', to: token }]);
  });

  it('share one message when they are siblings', async () => {
    const { accountId, ...student } = await fixtures.createStudent();
    const twin = await fixtures.createStudent({ accountId });
    await fixtures.createStudent({ accountId, classLevel: 4 });
    await subscribeDevice(twin);

    await publishNotice({ classLevel: 6 });

    expect(listMessages()).toMatchObject([
      { studentIds: [student.id, twin.id] },
    ]);
  });

  it('exclude a student who turned notifications off', async () => {
    await subscribeDevice(
      await fixtures.createStudent({ notifyEnabled: false }),
    );

    await publishNotice();

    expect(listMessages()).toEqual([]);
  });

  it('exclude a student whose deletion is pending', async () => {
    const student = await fixtures.createStudent();
    await fixtures.createStudent({
      accountId: student.accountId,
      classLevel: 4,
    });
    const { client } = await subscribeDevice(student);
    await client
      .post('/deletion-requests', {
        password: FIXTURE_PASSWORD,
        studentId: student.id,
      })
      .expect(201);

    await publishNotice({ classLevel: 6 });

    expect(listMessages()).toEqual([]);
  });

  it('of published results are the candidates', async () => {
    const cohort = await sitExam(server, 1, { Asha: 'A' });
    await subscribeDevice(cohort.candidates.Asha.student);
    await subscribeDevice();

    await cohort.publishResults();

    expect(listMessages()).toMatchObject([
      {
        title: 'Mathematics Olympiad results are out',
        studentIds: [cohort.candidates.Asha.student.id],
      },
    ]);
  });

  it('can exceed one batch', async () => {
    const { accountId } = await fixtures.createStudent();
    const now = clock.getNow();
    const sessions = await database
      .insert(accountSessions)
      .values(
        Array(600).fill({
          accountId,
          isPersistent: true,
          createdAt: now,
          expiresAt: new Date('2028-01-01'),
        }),
      )
      .returning();
    await database.insert(pushSubscriptions).values(
      sessions.map(({ id }) => ({
        accountSessionId: id,
        accountId,
        channel: 'apns',
        token: id,
        language: 'en',
        registeredAt: now,
      })),
    );

    await publishNotice();

    expect(server.sentMessages).toHaveLength(600);
    expect(new Set(server.sentMessages.map(({ to }) => to)).size).toBe(600);
  });
});

describe('the message', () => {
  it("is in the device's language", async () => {
    await subscribeDevice(undefined, { language: 'hi' });

    await publishNotice({
      hindi: { title: 'छुट्टी', body: 'सोमवार को छुट्टी है।' },
    });
    await publishNotice({ title: 'English only' });

    expect(listMessages()).toMatchObject([
      { title: 'छुट्टी' },
      { title: 'English only' },
    ]);
  });

  it('cuts a long body between words', async () => {
    await subscribeDevice();

    await publishNotice({ body: 'सूचना\n\n'.repeat(500) });

    expect(listMessages()[0].body).toBe(`${'सूचना '.repeat(32)}सूचना…`);
  });
});

describe('sending', () => {
  it('waits for the time of a scheduled notice', async () => {
    await subscribeDevice();
    await publishNotice({ publishedAt: new Date('2027-01-17T05:30:00Z') });
    expect(listMessages()).toHaveLength(0);

    await runJobsAfterMinutes(60);

    expect(listMessages()).toHaveLength(1);
  });

  it("waits until a sibling's exam has ended", async () => {
    const { student } = await startExamAttempt(server);
    await fixtures.createStudent({
      accountId: student.accountId,
      classLevel: 4,
    });
    await subscribeDevice(student);
    await publishNotice({ classLevel: 4 });
    await runJobsAfterMinutes(59);
    expect(listMessages()).toHaveLength(0);

    await runJobsAfterMinutes(1);

    expect(listMessages()).toHaveLength(1);
  });

  it('does not wait for a mock', async () => {
    const candidate = await createMockCandidate(server);
    await candidate.startAttempt().expect(200);
    await subscribeDevice(candidate.student);

    await publishNotice();

    expect(listMessages()).toHaveLength(1);
  });

  it('is skipped on a server without push keys', async () => {
    const { client } = await subscribeDevice();
    await fixtures.createNotice();

    await runJobsOnce({
      ...server.dependencies,
      webPushGateway: null,
      apnsGateway: null,
    });

    expect(await database.$count(pushDeliveries)).toBe(0);
    expect((await client.get('/notices')).body.unreadCount).toBe(1);
  });
});

describe('a failed delivery', () => {
  beforeEach(async () => {
    await subscribeDevice();
  });

  it('is retried after a minute, for its device only', async () => {
    await subscribeDevice(undefined, {
      subscription: { channel: 'apns', token: 'ab'.repeat(32) },
    });
    pushService.response = { status: 503 };
    await publishNotice();
    pushService.resetState();
    await runJobs();
    expect(listMessages()).toHaveLength(0);

    await runJobsAfterMinutes(1);

    expect(listMessages()).toHaveLength(1);
    expect(server.sentMessages).toHaveLength(1);
  });

  it('is dropped after 8 tries, and keeps its subscription', async () => {
    pushService.response = { status: 503 };
    await publishNotice();

    for (let index = 0; index < 9; index++) {
      await runJobsAfterMinutes(300);
    }

    expect(listMessages()).toHaveLength(8);
    expect(await database.$count(pushSubscriptions)).toBe(1);
  });

  it('removes a subscription that is gone', async () => {
    pushService.response = { status: 410 };

    await publishNotice();

    expect(await database.$count(pushSubscriptions)).toBe(0);
  });

  it('is not retried once the notice is deleted', async () => {
    pushService.response = { status: 503 };
    const { id } = await publishNotice();
    const administrator = await server.signInStaff();
    await administrator.delete(`/admin/notices/${id}`).expect(204);

    await runJobsAfterMinutes(1);

    expect(listMessages()).toHaveLength(1);
    expect(await database.$count(pushDeliveries)).toBe(0);
  });

  it('is not retried once the device has signed out', async () => {
    pushService.response = { status: 503 };
    await publishNotice();
    await database.delete(accountSessions);

    await runJobsAfterMinutes(1);

    expect(listMessages()).toHaveLength(1);
    expect(await database.$count(pushDeliveries)).toBe(0);
  });

  it('is repeated when its worker crashed after the claim', async () => {
    const notice = await fixtures.createNotice();
    await insertDeliveries(database, notice.id, clock.getNow());
    await claimDeliveries(database, 1, clock.getNow());

    await runJobsAfterMinutes(1);

    expect(listMessages()).toHaveLength(1);
  });
});
