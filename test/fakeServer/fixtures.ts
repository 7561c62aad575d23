import { addDays, addMinutes } from 'date-fns';
import type { Schemas } from '../../src/services/api';
import { createId } from '../../src/services/createId';
import {
  buildMarkingScheme,
  buildPaper,
  type PaperValues,
} from './paperFixtures';
import { findOrRefuse } from './route';
import type {
  FakeAccount,
  FakeAttempt,
  FakeNotice,
  FakePaper,
  FakeState,
} from './state';

export const FIXTURE_PASSWORD = 'fixture-password';

type Student = Schemas['Student'];
type Session = Schemas['ExamSession'];
type EnrolmentValues = Partial<Schemas['Enrolment']> & {
  studentId: string;
  sessionId: string;
};
type AttemptValues = Partial<FakeAttempt> & { studentId: string };

/** Adds records to the fake's state, with the defaults of the real server's fixtures. A missing parent is created. */
export interface Fixtures {
  /** One Class 6 student by default; `students: []` leaves the profile to be set up. */
  createAccount(
    values?: Partial<Omit<FakeAccount, 'students'>> & {
      students?: Partial<Student>[];
    },
  ): FakeAccount;
  createExam(values?: Partial<Schemas['Exam']>): Schemas['Exam'];
  /** Unproctored, for Class 6, starting now, with a 15-minute window, 60 minutes long and results after 7 days. */
  createSession(values?: Partial<Session>): Session;
  /** A 30-minute Class 6 mock of 10 questions, marked +1 and 0. */
  createPaper(values?: PaperValues): FakePaper;
  createScheduledExam(values?: Partial<Session> & { paper?: PaperValues }): {
    session: Session;
    paper: FakePaper;
  };
  createEnrolment(values: EnrolmentValues): Schemas['Enrolment'];
  /** Takes `paperId` or `enrolmentId`. In progress on another device by default. */
  createAttempt(values: AttemptValues): FakeAttempt;
  /** An announcement to all students, published now. */
  createNotice(values?: Partial<FakeNotice>): FakeNotice;
}

export function buildStudent(
  accountId: string,
  now: string,
  values: Partial<Student>,
): Student {
  return {
    id: createId(),
    authUserId: accountId,
    name: 'Ananya Rao',
    classLevel: 6,
    school: 'Green Valley School',
    state: 'Karnataka',
    city: 'Mysuru',
    dob: '2015-06-14',
    guardianName: 'Lakshmi Rao',
    pushToken: null,
    notifyEnabled: true,
    showNameOnLeaderboard: false,
    classLocked: false,
    pendingDeletion: null,
    createdAt: now,
    ...values,
  };
}

export function buildEnrolment(
  state: FakeState,
  now: string,
  values: EnrolmentValues,
): Schemas['Enrolment'] {
  const session = findOrRefuse(
    state.sessions,
    ({ id }) => id === values.sessionId,
  );
  const exam = findOrRefuse(state.exams, ({ id }) => id === session.examId);
  return {
    id: createId(),
    status: 'enrolled',
    createdAt: now,
    attemptId: null,
    session,
    exam,
    ...values,
  };
}

export function buildAttempt(
  state: FakeState,
  values: AttemptValues & { startedAt: string },
): FakeAttempt {
  const session = state.enrolments.find(
    ({ id }) => id === values.enrolmentId,
  )?.session;
  const paper = findOrRefuse(state.papers, ({ id, kind, sessionId }) =>
    session
      ? sessionId === session.id
      : id === values.paperId && kind === 'mock',
  );
  const exam = findOrRefuse(state.exams, ({ id }) => id === paper.examId);
  const durationMinutes =
    session?.durationMinutes ?? paper.durationMinutes ?? 0;
  return {
    id: createId(),
    paperId: paper.id,
    enrolmentId: null,
    kind: session ? 'exam' : 'mock',
    examId: exam.id,
    examTitle: exam.title,
    title: session ? exam.title : paper.title,
    proctored: session?.proctored ?? false,
    resultsAt: session?.resultsAt ?? null,
    deadline: addMinutes(values.startedAt, durationMinutes).toISOString(),
    submittedAt: null,
    finalizedAt: null,
    reopenedAt: null,
    status: 'inProgress',
    submitReason: null,
    score: null,
    timeUsedSec: null,
    deviceId: 'another-device',
    backgroundCount: 0,
    responses: [],
    questionOrder: paper.questions.map(({ id }) => id),
    ...values,
  };
}

export function createFixtures(
  state: FakeState,
  getTime: () => number,
): Fixtures {
  const getNow = (): string => new Date(getTime()).toISOString();

  function addRecord<Item>(items: Item[], item: Item): Item {
    items.push(item);
    return item;
  }

  const fixtures: Fixtures = {
    createAccount: ({ id = createId(), students = [{}], ...values } = {}) =>
      addRecord(state.accounts, {
        id,
        identifier: `${id}@example.com`,
        password: FIXTURE_PASSWORD,
        pendingDeletion: null,
        students: students.map(student => buildStudent(id, getNow(), student)),
        ...values,
      }),

    createExam: values =>
      addRecord(state.exams, {
        id: createId(),
        code: 'MATH',
        title: 'Mathematics Olympiad',
        subject: 'Mathematics',
        minClass: 1,
        maxClass: 10,
        description: 'Numbers, shapes and reasoning.',
        ...values,
      }),

    createSession({
      examId = fixtures.createExam().id,
      startsAt: start = getNow(),
      windowMinutes = 15,
      ...values
    } = {}) {
      const startsAt = new Date(start).toISOString();
      return addRecord(state.sessions, {
        id: createId(),
        examId,
        classLevel: 6,
        startsAt,
        windowMinutes,
        windowEndsAt: addMinutes(startsAt, windowMinutes).toISOString(),
        durationMinutes: 60,
        enrolmentClosesAt: startsAt,
        resultsAt: addDays(startsAt, 7).toISOString(),
        resultsHeld: false,
        proctored: false,
        markingScheme: null,
        overlaps: [],
        ...values,
      });
    },

    createPaper: ({ examId = fixtures.createExam().id, ...values } = {}) =>
      addRecord(state.papers, buildPaper({ examId, ...values })),

    createScheduledExam({ paper: paperValues, ...sessionValues } = {}) {
      const session = fixtures.createSession(sessionValues);
      const { id: sessionId, examId, classLevel } = session;
      const paper = fixtures.createPaper({
        kind: 'exam',
        title: 'Main paper',
        durationMinutes: null,
        sessionId,
        examId,
        classLevel,
        ...paperValues,
      });
      session.markingScheme = buildMarkingScheme(paper);
      return { session, paper };
    },

    createEnrolment: values =>
      addRecord(state.enrolments, buildEnrolment(state, getNow(), values)),

    createNotice: values =>
      addRecord(state.notices, {
        id: createId(),
        kind: 'announcement',
        title: 'Exam day tips',
        body: 'Charge your phone the night before.',
        hindi: null,
        examId: null,
        exam: null,
        classLevel: null,
        attemptId: null,
        publishedAt: getNow(),
        ...values,
      }),

    createAttempt(values) {
      const attempt = buildAttempt(state, { startedAt: getNow(), ...values });
      const enrolment = state.enrolments.find(
        ({ id }) => id === attempt.enrolmentId,
      );
      if (enrolment) {
        enrolment.attemptId = attempt.id;
      }
      if (enrolment?.status === 'enrolled') {
        enrolment.status =
          attempt.status === 'inProgress' ? 'started' : 'submitted';
      }
      return addRecord(state.attempts, attempt);
    },
  };
  return fixtures;
}
