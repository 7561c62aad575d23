import { randomUUID } from 'node:crypto';
import type { PaperFixture, PaperValues } from '../../dev/fixtures.ts';
import type { ExamSessionRow, StudentRow } from '../../src/db/schema/index.ts';
import type {
  CorrectionInput,
  SessionResults,
} from '../../src/modules/results/results.admin.schemas.ts';
import type { ResultStats } from '../../src/modules/results/results.schemas.ts';
import type { ApiClient } from '../support/apiClient.ts';
import { enrolCandidate, type ExamCandidate } from '../support/candidate.ts';
import type { TestServer } from '../support/testServer.ts';

/** One character per question: the letter of the chosen option, or `-` for none. The fixtures' key is A. */
type Answers = string;

export type CandidateValues =
  Answers | (Partial<StudentRow> & { answers: Answers; timesSec?: number[] });

export interface Attempted {
  client: ApiClient;
  attemptId: string;
}

export interface Cohort<Name extends string> {
  session: ExamSessionRow;
  paper: PaperFixture;
  candidates: Record<Name, ExamCandidate>;
  administrator: ApiClient;
  /** `/admin/sessions/:id/results` */
  resultsPath: string;
  publishResults(): Promise<void>;
  republishResults(): Promise<void>;
  correctKey(
    questionIndex: number,
    correction: Partial<CorrectionInput>,
  ): Promise<void>;
  saveVerdict(name: Name, verdict: 'cleared' | 'disqualified'): Promise<void>;
  getSessionResults(): Promise<SessionResults>;
  /** One field of each candidate's stats. */
  collectStats<Field extends keyof ResultStats>(
    field: Field,
  ): Promise<Record<string, ResultStats[Field]>>;
}

export function createResponses(
  paper: PaperFixture,
  answers: Answers,
  updatedAt: Date,
  timesSec: number[] = [],
): object[] {
  return [...answers].flatMap((letter, index) =>
    letter === '-'
      ? []
      : [
          {
            questionId: paper.questions[index]?.id,
            chosenIndex: 'ABCDE'.indexOf(letter),
            markedForReview: false,
            timeSpentSec: timesSec[index] ?? 30,
            updatedAt,
          },
        ],
  );
}

export async function getStats({
  client,
  attemptId,
}: Attempted): Promise<ResultStats> {
  return (await client.get(`/attempts/${attemptId}/stats`).expect(200)).body;
}

/** Starts and submits a mock, and advances the clock by a minute so that attempts have an order. */
export async function takeMock(
  { clock }: TestServer,
  client: ApiClient,
  paper: PaperFixture,
  answers: Answers,
  timesSec?: number[],
): Promise<Attempted> {
  const attemptId = randomUUID();
  await client
    .post('/attempts', { id: attemptId, deviceId: 'phone', paperId: paper.id })
    .expect(200);
  const submittedAt = new Date(clock.getNow().getTime() + 60_000);
  clock.setTime(submittedAt);
  const responses = createResponses(paper, answers, submittedAt, timesSec);
  await client
    .post(`/attempts/${attemptId}/submit`, {
      deviceId: 'phone',
      reason: 'manual',
      submittedAt,
      responses,
    })
    .expect(200);
  return { client, attemptId };
}

/** Has each named student sit a new session, whose results are then due on 2027-01-24. */
export async function sitExam<Name extends string>(
  server: TestServer,
  paperValues: PaperValues | number,
  valuesByName: Record<Name, CandidateValues>,
): Promise<Cohort<Name>> {
  const scheduledExam = await server.fixtures.createScheduledExam({
    paper:
      typeof paperValues === 'number'
        ? { sections: [{ questions: paperValues }] }
        : paperValues,
  });
  const { session, paper } = scheduledExam;
  const candidateEntries = await Promise.all(
    Object.entries<CandidateValues>(valuesByName).map(
      async ([name, values]) => {
        const { answers, timesSec, ...studentValues } =
          typeof values === 'string' ? { answers: values } : values;
        const candidate = await enrolCandidate(server, scheduledExam, {
          name,
          ...studentValues,
        });
        await candidate.startAttempt().expect(200);
        await candidate
          .submitAttempt({
            responses: createResponses(
              paper,
              answers,
              server.clock.getNow(),
              timesSec,
            ),
          })
          .expect(200);
        return [name, candidate] as const;
      },
    ),
  );
  const candidates = Object.fromEntries(candidateEntries) as Record<
    Name,
    ExamCandidate
  >;
  const administrator = await server.signInStaff();
  const resultsPath = `/admin/sessions/${session.id}/results`;

  return {
    ...scheduledExam,
    candidates,
    administrator,
    resultsPath,
    async publishResults() {
      server.clock.setTime(session.resultsAt);
      await server.runJobs();
    },
    async republishResults() {
      await administrator
        .post(`${resultsPath}/republish`, { reason: 'Challenges upheld' })
        .expect(200);
      await server.runJobs();
    },
    async correctKey(questionIndex, correction) {
      const path = `/admin/sessions/${session.id}/key-corrections/${paper.questions[questionIndex]?.id}`;
      await administrator
        .put(path, {
          rule: 'acceptOptions',
          reason: 'A misprint',
          ...correction,
        })
        .expect(200);
    },
    async saveVerdict(name, verdict) {
      await administrator
        .put(
          `/admin/proctoring/attempts/${candidates[name].attemptId}/verdict`,
          { verdict, reason: 'Reviewed' },
        )
        .expect(200);
    },
    getSessionResults: async () =>
      (await administrator.get(resultsPath).expect(200)).body,
    async collectStats(field) {
      const entries = candidateEntries.map(
        async ([name, { client, attemptId }]) => [
          name,
          (await client.get(`/attempts/${attemptId}/stats`)).body[field],
        ],
      );
      return Object.fromEntries(await Promise.all(entries));
    },
  };
}

/** Asha scores 2 and Bala 1, out of 2. */
export function sitSmallExam(
  server: TestServer,
): Promise<Cohort<'Asha' | 'Bala'>> {
  return sitExam(server, 2, { Asha: 'AA', Bala: 'AB' });
}

export async function createPublishedCohort<Name extends string>(
  ...values: Parameters<typeof sitExam<Name>>
): Promise<Cohort<Name>> {
  const cohort = await sitExam<Name>(...values);
  await cohort.publishResults();
  return cohort;
}

/** Asha, Bala, Chitra and Dev score 3, 2, 1 and 0, out of 3. */
export function publishRankedCohort(
  server: TestServer,
): Promise<Cohort<'Asha' | 'Bala' | 'Chitra' | 'Dev'>> {
  return createPublishedCohort(server, 3, {
    Asha: 'AAA',
    Bala: 'BAA',
    Chitra: 'BBA',
    Dev: 'C-B',
  });
}
