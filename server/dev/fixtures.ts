import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { getFirstRow } from '../src/db/database.ts';
import {
  accounts,
  enrolments,
  exams,
  examSessions,
  notices,
  papers,
  paperSections,
  questions,
  staffMembers,
  students,
  type EnrolmentRow,
  type ExamRow,
  type ExamSessionRow,
  type NoticeRow,
  type PaperRow,
  type PaperSectionRow,
  type QuestionRow,
  type StaffMemberRow,
  type StudentRow,
} from '../src/db/schema/index.ts';
import type { Dependencies } from '../src/dependencies.ts';

/** The password of every account and staff member that the fixtures create. */
export const FIXTURE_PASSWORD = 'fixture-password';
/** With argon2's minimum cost, so that a test's sign-in is fast. */
const FIXTURE_PASSWORD_HASH =
  '$argon2id$v=19$m=8,t=1,p=1$yJDoRBkuYMnxGscBhMUyyg$WlpD+ZLZ6WN7Ti0380vIlI32QT9ntQQs65MtKgw/lHg';

export interface SectionFixture extends Partial<PaperSectionRow> {
  /** A count of default questions, whose key is option 0 of 4, or the values of each question. */
  questions: number | Partial<QuestionRow>[];
}

export type PaperFixture = PaperRow & { questions: QuestionRow[] };
export type PaperValues = Partial<PaperRow> & { sections?: SectionFixture[] };

/** Inserts rows directly. Every value has a default, and a missing parent row is created. */
export interface Fixtures {
  /** Class 6 by default. Pass `accountId` to add a sibling. */
  createStudent(
    values?: Partial<StudentRow> & { identifier?: string },
  ): Promise<StudentRow & { identifier: string }>;
  createStaff(values?: Partial<StaffMemberRow>): Promise<StaffMemberRow>;
  createExam(values?: Partial<ExamRow>): Promise<ExamRow>;
  /** By default unproctored, for Class 6, starting now, with a 15-minute window, 60 minutes long and results after 7 days. */
  createSession(values?: Partial<ExamSessionRow>): Promise<ExamSessionRow>;
  /** By default a published 30-minute Class 6 mock of 10 questions, marked +1 and 0. */
  createPaper(values?: PaperValues): Promise<PaperFixture>;
  /** A session with its published exam paper. */
  createScheduledExam(
    values?: Partial<ExamSessionRow> & { paper?: PaperValues },
  ): Promise<{ session: ExamSessionRow; paper: PaperFixture }>;
  createEnrolment(
    values: Partial<EnrolmentRow> & { studentId: string; sessionId: string },
  ): Promise<EnrolmentRow>;
  /** By default an announcement to all students, published now. */
  createNotice(values?: Partial<NoticeRow>): Promise<NoticeRow>;
}

export function createFixtures({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Fixtures {
  async function createSection(
    paperId: string,
    position: number,
    { questions: questionValues, ...values }: SectionFixture,
  ): Promise<QuestionRow[]> {
    const section = getFirstRow(
      await database
        .insert(paperSections)
        .values({
          paperId,
          position,
          name: `Section ${position + 1}`,
          ...values,
        })
        .returning(),
    );
    const overrides: Partial<QuestionRow>[] =
      typeof questionValues === 'number'
        ? Array(questionValues).fill({})
        : questionValues;
    const rows = overrides.map((override, index) => ({
      paperId,
      sectionId: section.id,
      position: index,
      text: `What is ${position * 100 + index + 1} + 10?`,
      options: [11, 12, 13, 14].map(offset =>
        String(position * 100 + index + offset),
      ),
      correctIndex: 0,
      explanation: 'Adding ten raises the tens digit by one.',
      topic: 'Addition',
      skill: 'application' as const,
      ...override,
    }));
    return database.insert(questions).values(rows).returning();
  }

  const fixtures: Fixtures = {
    async createStudent({
      identifier = `${randomUUID()}@example.com`,
      accountId = randomUUID(),
      ...values
    } = {}) {
      const createdAt = clock.getNow();
      const account = await database
        .insert(accounts)
        .values({
          id: accountId,
          identifier,
          passwordHash: FIXTURE_PASSWORD_HASH,
          createdAt,
        })
        .onConflictDoUpdate({ target: accounts.id, set: { id: accountId } })
        .returning()
        .then(getFirstRow);
      const defaults = {
        accountId,
        name: 'Ananya Rao',
        classLevel: 6,
        school: 'Green Valley School',
        state: 'Karnataka',
        city: 'Mysuru',
        dob: '2015-06-14',
        guardianName: 'Lakshmi Rao',
        consentVersion: '1',
        consentedAt: createdAt,
        createdAt,
      };
      const student = getFirstRow(
        await database
          .insert(students)
          .values({ ...defaults, ...values })
          .returning(),
      );
      return { ...student, identifier: account.identifier };
    },

    async createStaff(values) {
      const defaults = {
        email: `${randomUUID()}@example.com`,
        name: 'Kavita Menon',
        role: 'administrator' as const,
        passwordHash: FIXTURE_PASSWORD_HASH,
        createdAt: clock.getNow(),
      };
      return getFirstRow(
        await database
          .insert(staffMembers)
          .values({ ...defaults, ...values })
          .returning(),
      );
    },

    async createExam(values) {
      const defaults = {
        code: `X${randomUUID().slice(0, 8).toUpperCase()}`,
        title: 'Mathematics Olympiad',
        subject: 'Mathematics',
        minClass: 1,
        maxClass: 10,
        description: 'Numbers, shapes and reasoning.',
      };
      return getFirstRow(
        await database
          .insert(exams)
          .values({ ...defaults, ...values })
          .returning(),
      );
    },

    async createSession(values = {}) {
      const examId = values.examId ?? (await fixtures.createExam()).id;
      const startsAt = values.startsAt ?? clock.getNow();
      const defaults = {
        examId,
        classLevel: 6,
        startsAt,
        durationMinutes: 60,
        enrolmentClosesAt: startsAt,
        resultsAt: addDays(startsAt, 7),
        proctored: false,
      };
      return getFirstRow(
        await database
          .insert(examSessions)
          .values({ ...defaults, ...values })
          .returning(),
      );
    },

    async createPaper({ sections = [{ questions: 10 }], ...values } = {}) {
      const examId = values.examId ?? (await fixtures.createExam()).id;
      const createdAt = clock.getNow();
      const defaults = {
        examId,
        kind: 'mock' as const,
        classLevel: 6,
        title: 'Mock test 1',
        marksCorrect: 1,
        marksWrong: 0,
        durationMinutes: 30,
        publishedAt: createdAt,
        createdAt,
      };
      const paper = getFirstRow(
        await database
          .insert(papers)
          .values({ ...defaults, ...values })
          .returning(),
      );
      const questionsBySection = await Promise.all(
        sections.map((section, position) =>
          createSection(paper.id, position, section),
        ),
      );
      return { ...paper, questions: questionsBySection.flat() };
    },

    async createScheduledExam({ paper: paperValues, ...sessionValues } = {}) {
      const session = await fixtures.createSession(sessionValues);
      const { id: sessionId, examId, classLevel } = session;
      const paper = await fixtures.createPaper({
        kind: 'exam',
        title: 'Main paper',
        durationMinutes: null,
        sessionId,
        examId,
        classLevel,
        ...paperValues,
      });
      return { session, paper };
    },

    async createNotice(values) {
      const defaults = {
        title: 'Exam day tips',
        body: 'Charge your phone the night before.',
        publishedAt: clock.getNow(),
      };
      return getFirstRow(
        await database
          .insert(notices)
          .values({ ...defaults, ...values })
          .returning(),
      );
    },

    async createEnrolment(values) {
      return getFirstRow(
        await database
          .insert(enrolments)
          .values({ createdAt: clock.getNow(), ...values })
          .returning(),
      );
    },
  };
  return fixtures;
}
