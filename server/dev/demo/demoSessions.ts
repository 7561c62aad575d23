import { addDays, addMinutes, differenceInMinutes } from 'date-fns';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../src/db/database.ts';
import {
  enrolments,
  examSessions,
  type ExamSessionRow,
} from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { StoredPaper } from '../../src/modules/papers/papers.queries.ts';
import { createFixtures } from '../fixtures.ts';
import { createDemoId } from './demoId.ts';

const RESULTS_DELAY_DAYS = 14;

export interface DemoSession {
  /** Identifies the session among those of its exam and class, from one start to the next. */
  name: string;
  /** The starter mock whose questions the exam paper copies. */
  mock: StoredPaper;
  startsAt: Date;
  windowMinutes: number;
  proctored: boolean;
}

export function getDemoSessionId(
  { name, mock }: Pick<DemoSession, 'name' | 'mock'>,
  generation: number,
): string {
  return createDemoId(`${name} ${mock.id} ${generation}`);
}

export async function findSession(
  database: Database,
  sessionId: string,
): Promise<ExamSessionRow | undefined> {
  const [session] = await database
    .select()
    .from(examSessions)
    .where(eq(examSessions.id, sessionId));
  return session;
}

/** Enrolment stays open through the window, so that a new user can join an exam that is open now. */
function calculateSchedule({
  startsAt,
  windowMinutes,
}: DemoSession): Partial<ExamSessionRow> {
  return {
    startsAt,
    windowMinutes,
    enrolmentClosesAt: addMinutes(startsAt, windowMinutes),
    resultsAt: addDays(startsAt, RESULTS_DELAY_DAYS),
  };
}

export async function createDemoSession(
  dependencies: Dependencies,
  id: string,
  demoSession: DemoSession,
): Promise<void> {
  const { name, mock, proctored } = demoSession;
  const { examId, classLevel, marksCorrect, marksWrong } = mock;
  const sections = mock.sections.map(
    ({ id: sectionId, paperId: _paperId, ...section }) => ({
      ...section,
      questions: mock.questions
        .filter(question => question.sectionId === sectionId)
        .map(
          ({
            id: _id,
            paperId: _sourcePaperId,
            sectionId: _sectionId,
            ...question
          }) => question,
        ),
    }),
  );
  await createFixtures(dependencies).createScheduledExam({
    id,
    examId,
    classLevel,
    proctored,
    durationMinutes: mock.durationMinutes ?? 30,
    ...calculateSchedule(demoSession),
    paper: {
      title: `Demo paper (${name})`,
      marksCorrect,
      marksWrong,
      sections,
    },
  });
}

async function hasFinishedCandidates(
  database: Database,
  session: ExamSessionRow,
): Promise<boolean> {
  const finishedCount = await database.$count(
    enrolments,
    and(
      eq(enrolments.sessionId, session.id),
      eq(enrolments.status, 'submitted'),
    ),
  );
  return finishedCount > 0 || session.resultsPublishedAt !== null;
}

function buildUnstartedFilter(sessionId: string): SQL | undefined {
  return and(
    eq(enrolments.sessionId, sessionId),
    inArray(enrolments.status, ['enrolled', 'absent']),
  );
}

/** Ends the start window now, without making anyone absent. Attempts in progress continue. */
async function closeWindow(
  database: Database,
  session: ExamSessionRow,
  now: Date,
): Promise<void> {
  const windowMinutes = Math.min(
    session.windowMinutes,
    Math.max(differenceInMinutes(now, session.startsAt), 1),
  );
  await database.delete(enrolments).where(buildUnstartedFilter(session.id));
  await database
    .update(examSessions)
    .set({ windowMinutes, enrolmentClosesAt: session.startsAt })
    .where(eq(examSessions.id, session.id));
}

/**
 * Moves a demo session to its new schedule, and returns its id.
 * No attempt is ever deleted: once someone has finished the session, it is closed and a new one replaces it.
 */
export async function renewDemoSession(
  dependencies: Dependencies,
  demoSession: DemoSession,
  generation = 0,
): Promise<string> {
  const { database, clock } = dependencies;
  const sessionId = getDemoSessionId(demoSession, generation);
  const session = await findSession(database, sessionId);
  if (!session) {
    await createDemoSession(dependencies, sessionId, demoSession);
    return sessionId;
  }
  if (await hasFinishedCandidates(database, session)) {
    await closeWindow(database, session, clock.getNow());
    return renewDemoSession(dependencies, demoSession, generation + 1);
  }
  await database
    .update(examSessions)
    .set(calculateSchedule(demoSession))
    .where(eq(examSessions.id, sessionId));
  await database
    .update(enrolments)
    .set({ status: 'enrolled' })
    .where(buildUnstartedFilter(sessionId));
  return sessionId;
}
