import { describe, expect, it } from 'vitest';
import { createPublishedCohort, sitExam } from '../results/cohort.ts';
import { createExamCandidate, enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();

async function listNotices({ client }) {
  return (await client.get('/notices').expect(200)).body.items;
}

describe('results', () => {
  it('are announced to each candidate at publication, with the attempt', async () => {
    const cohort = await sitExam(server, 1, { Asha: 'A' });
    expect(await listNotices(cohort.candidates.Asha)).toEqual([]);

    await cohort.publishResults();

    expect(await listNotices(cohort.candidates.Asha)).toMatchObject([
      {
        kind: 'resultPublished',
        title: 'Mathematics Olympiad results are out',
        hindi: { title: 'Mathematics Olympiad के नतीजे आ गए' },
        attemptId: cohort.candidates.Asha.attemptId,
      },
    ]);
  });

  it('are not announced to an absent student', async () => {
    const cohort = await sitExam(server, 1, { Asha: 'A' });
    const absentCandidate = await enrolCandidate(server, cohort);

    await cohort.publishResults();

    expect(await listNotices(absentCandidate)).toEqual([]);
  });

  it('are announced again only to students whose result changed', async () => {
    const cohort = await createPublishedCohort(server, 3, {
      Asha: 'AAA',
      Bala: 'B--',
    });

    await cohort.correctKey(0, { acceptedIndexes: [0, 1] });
    await cohort.republishResults();

    expect(await listNotices(cohort.candidates.Asha)).toMatchObject([
      { kind: 'resultPublished' },
    ]);
    expect(await listNotices(cohort.candidates.Bala)).toMatchObject([
      { kind: 'resultRevised' },
      { kind: 'resultPublished' },
    ]);
  });
});

describe('a session change', () => {
  async function prepareSession() {
    const candidate = await createExamCandidate(server, {
      startsAt: new Date('2027-01-24T04:30:00Z'),
    });
    const administrator = await server.signInStaff();
    return {
      candidate,
      administrator,
      path: `/admin/sessions/${candidate.session.id}`,
    };
  }

  it('announces a new start in IST', async () => {
    const { candidate, administrator, path } = await prepareSession();

    await administrator
      .patch(path, { startsAt: '2027-01-25T10:30:00Z' })
      .expect(200);

    const [notice] = await listNotices(candidate);
    expect(notice.body).toMatch(/Monday,? 25 January, 4:00\spm IST/);
    expect(notice.hindi.body).toMatch(/सोमवार,? 25 जनवरी, शाम 4:00 IST/);
  });

  it('is not announced to a student who enrols afterwards', async () => {
    const { candidate, administrator, path } = await prepareSession();
    await administrator
      .patch(path, { startsAt: '2027-01-25T10:30:00Z' })
      .expect(200);

    expect(await listNotices(await enrolCandidate(server, candidate))).toEqual(
      [],
    );
  });

  it('is not announced when the start is unchanged', async () => {
    const { candidate, administrator, path } = await prepareSession();

    await administrator.patch(path, { windowMinutes: 30 }).expect(200);

    expect(await listNotices(candidate)).toEqual([]);
  });

  it('announces a cancellation, although it deletes the enrolments', async () => {
    const { candidate, administrator, path } = await prepareSession();

    await administrator.delete(path).expect(204);

    expect(await listNotices(candidate)).toMatchObject([
      { title: 'Mathematics Olympiad is cancelled' },
    ]);
  });
});
