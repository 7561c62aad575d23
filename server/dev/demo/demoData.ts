import { addDays, addMinutes, startOfMinute, subMinutes } from 'date-fns';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../src/db/database.ts';
import {
  enrolments,
  exams,
  papers,
  type StudentRow,
} from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { runJobsOnce } from '../../src/jobs/worker.ts';
import { autoSubmitOverdueAttempts } from '../../src/modules/attempts/autoSubmit.ts';
import { importStarterContent } from '../../src/modules/papers/content/importStarterContent.ts';
import {
  loadStoredPaper,
  type StoredPaper,
} from '../../src/modules/papers/papers.queries.ts';
import { renewDemoNotices } from './demoNotices.ts';
import {
  createDemoSession,
  findSession,
  getDemoSessionId,
  renewDemoSession,
  type DemoSession,
} from './demoSessions.ts';
import { simulateExamAttempts } from './simulatedAttempts.ts';
import { simulateMockHistory } from './simulatedMocks.ts';
import { simulateProctoring } from './simulatedProctoring.ts';
import { createSimulatedStudents } from './simulatedStudents.ts';
import { createTestStaff, createTestStudent } from './testLogins.ts';

const TEST_CLASS = 6;
const SIMULATED_STUDENT_COUNT = 2000;
const MOCK_COHORT_SIZE = 40;
const OPEN_WINDOW_MINUTES = 8 * 60;

/** The test student's past exams. The proctored one is recent, so its result is awaited and its flags can be reviewed. */
const PAST_SESSIONS = [
  {
    examCode: 'ENG',
    ageDays: 16,
    cohortSize: SIMULATED_STUDENT_COUNT,
    proctored: false,
  },
  { examCode: 'TALENT', ageDays: 45, cohortSize: 400, proctored: false },
  { examCode: 'ASTRO', ageDays: 5, cohortSize: 24, proctored: true },
];

export type StarterMock = StoredPaper & { examCode: string };

type PlannedSession = DemoSession & { enrolsTestStudent: boolean };

export interface DemoData {
  simulatedStudentIds: string[];
  /** The open sessions whose results are published as soon as they are finished, by id. */
  quickSessions: Map<string, DemoSession>;
}

/** The oldest published mock of each exam and class. */
export async function loadStarterMocks(
  database: Database,
): Promise<StarterMock[]> {
  const rows = await database
    .selectDistinctOn([exams.displayOrder, papers.classLevel], {
      paperId: papers.id,
      examCode: exams.code,
    })
    .from(papers)
    .innerJoin(exams, eq(exams.id, papers.examId))
    .where(and(eq(papers.kind, 'mock'), isNotNull(papers.publishedAt)))
    .orderBy(exams.displayOrder, papers.classLevel, papers.createdAt);
  return Promise.all(
    rows.map(async ({ paperId, examCode }) => ({
      ...(await loadStoredPaper(database, paperId)),
      examCode,
    })),
  );
}

/** 10:00 IST on the day that is `dayCount` days after `now`. */
function calculateStartsAt(now: Date, dayCount: number): Date {
  return new Date(addDays(now, dayCount).setUTCHours(4, 30, 0, 0));
}

/** Every exam and class has an upcoming session, a week apart by exam. Some also have one today. */
function planSessions(
  mock: StarterMock,
  examIndex: number,
  now: Date,
): PlannedSession[] {
  const { examCode } = mock;
  const isTestClass = mock.classLevel === TEST_CLASS;
  const openedAt = subMinutes(startOfMinute(now), 10);
  const openSession = {
    mock,
    windowMinutes: OPEN_WINDOW_MINUTES,
    proctored: false,
    enrolsTestStudent: isTestClass,
  };
  const sessionsByExamCode: Record<string, PlannedSession[]> = {
    MATH: [{ ...openSession, name: 'open', startsAt: openedAt }],
    SCI: isTestClass
      ? [
          {
            ...openSession,
            name: 'open, proctored',
            startsAt: addMinutes(openedAt, 4),
            proctored: true,
          },
        ]
      : [],
    CYBER: [
      {
        ...openSession,
        name: 'quick result',
        startsAt: addMinutes(openedAt, 8),
        enrolsTestStudent: false,
      },
    ],
    GK: isTestClass
      ? [
          {
            ...openSession,
            name: 'starts soon',
            startsAt: addMinutes(now, 30),
            windowMinutes: 30,
            proctored: true,
          },
        ]
      : [],
  };
  const upcomingSession = {
    name: 'upcoming',
    mock,
    startsAt: calculateStartsAt(now, 8 + 7 * examIndex),
    windowMinutes: 30,
    proctored: true,
    enrolsTestStudent: isTestClass && examCode === 'ENG',
  };
  return [upcomingSession, ...(sessionsByExamCode[examCode] ?? [])];
}

async function createPastSessions(
  dependencies: Dependencies,
  mocks: StarterMock[],
  testStudent: StudentRow,
  simulatedStudentIds: string[],
): Promise<void> {
  const { database, clock } = dependencies;
  for (const { examCode, ageDays, cohortSize, proctored } of PAST_SESSIONS) {
    const mock = mocks.find(
      candidate =>
        candidate.examCode === examCode && candidate.classLevel === TEST_CLASS,
    );
    if (!mock) {
      continue;
    }
    const demoSession = {
      name: 'past',
      mock,
      startsAt: calculateStartsAt(clock.getNow(), -ageDays),
      windowMinutes: 15,
      proctored,
    };
    const sessionId = getDemoSessionId(demoSession, 0);
    if (await findSession(database, sessionId)) {
      continue;
    }
    await createDemoSession(dependencies, sessionId, demoSession);
    const attemptIds = await simulateExamAttempts(database, sessionId, [
      ...simulatedStudentIds.slice(0, cohortSize),
      testStudent.id,
    ]);
    if (proctored) {
      await simulateProctoring(dependencies, attemptIds);
    }
  }
}

/** Renews the open and upcoming sessions, and returns the quick ones. */
export async function renewSchedule(
  dependencies: Dependencies,
  mocks: StarterMock[],
  testStudent: StudentRow,
): Promise<DemoData['quickSessions']> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  // An attempt that ran out while the server was stopped must count as finished, so that its session is replaced.
  await autoSubmitOverdueAttempts(database, now);
  const examCodes = [...new Set(mocks.map(({ examCode }) => examCode))];
  const quickSessions = new Map<string, DemoSession>();
  for (const demoSession of mocks.flatMap(mock =>
    planSessions(mock, examCodes.indexOf(mock.examCode), now),
  )) {
    const sessionId = await renewDemoSession(dependencies, demoSession);
    if (
      demoSession.enrolsTestStudent &&
      testStudent.classLevel === TEST_CLASS
    ) {
      await database
        .insert(enrolments)
        .values({ studentId: testStudent.id, sessionId, createdAt: now })
        .onConflictDoNothing();
    }
    if (demoSession.name === 'quick result') {
      quickSessions.set(sessionId, demoSession);
    }
  }
  return quickSessions;
}

/** Creates what is missing and moves the demo schedule to the present. It keeps whatever users have added. */
export async function renewDemoData(
  dependencies: Dependencies,
): Promise<DemoData> {
  const { database, clock } = dependencies;
  await importStarterContent(database, clock.getNow());
  await createTestStaff(dependencies);
  const testStudent = await createTestStudent(dependencies);
  const simulatedStudentIds = await createSimulatedStudents(
    database,
    SIMULATED_STUDENT_COUNT,
    clock.getNow(),
  );
  const mocks = await loadStarterMocks(database);
  await createPastSessions(
    dependencies,
    mocks,
    testStudent,
    simulatedStudentIds,
  );
  const practisedMock = mocks.find(
    ({ classLevel }) => classLevel === TEST_CLASS,
  );
  if (practisedMock) {
    await simulateMockHistory(
      dependencies,
      practisedMock,
      testStudent,
      simulatedStudentIds.slice(0, MOCK_COHORT_SIZE),
    );
  }

  const quickSessions = await renewSchedule(dependencies, mocks, testStudent);
  await runJobsOnce(dependencies);
  await renewDemoNotices(dependencies);
  return { simulatedStudentIds, quickSessions };
}
