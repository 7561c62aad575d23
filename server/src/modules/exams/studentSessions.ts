import { and, eq, gt, inArray } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import {
  enrolments,
  exams,
  examSessions,
  students,
  type ExamSessionRow,
} from '../../db/schema/index.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import { areSchedulesOverlapping, calculateWindowEnd } from './schedule.ts';
import { windowEndSql } from './sessions.queries.ts';
import type { ExamSession, MarkingScheme } from './sessions.schemas.ts';

const selectMarkingSchemes = definePreparedQuery<
  [sessionIds: string[]],
  MarkingScheme & { sessionId: string }
>(
  'select_marking_schemes',
  `select papers.session_id as "sessionId", papers.marks_correct as "marksCorrect", papers.marks_wrong as "marksWrong",
    sum(section."questionCount") as "questionCount",
    sum(section."questionCount" * section."marksCorrect") as "maxScore",
    json_agg(section order by section.position) as sections
  from papers
  cross join lateral (
    select name, position,
      coalesce(marks_correct, papers.marks_correct) as "marksCorrect",
      coalesce(marks_wrong, papers.marks_wrong) as "marksWrong",
      (select count(*) from questions where section_id = paper_sections.id) as "questionCount"
    from paper_sections
    where paper_id = papers.id
  ) as section
  where papers.session_id = any($1) and papers.published_at is not null
  group by papers.id`,
);

type UnfinishedEnrolment = ExamSession['overlaps'][number] & {
  session: ExamSessionRow;
};

function listUnfinishedEnrolments(
  database: Database,
  accountId: string,
): Promise<UnfinishedEnrolment[]> {
  return database
    .select({
      studentId: students.id,
      studentName: students.name,
      examTitle: exams.title,
      session: examSessions,
    })
    .from(enrolments)
    .innerJoin(students, eq(students.id, enrolments.studentId))
    .innerJoin(examSessions, eq(examSessions.id, enrolments.sessionId))
    .innerJoin(exams, eq(exams.id, examSessions.examId))
    .where(
      and(
        eq(students.accountId, accountId),
        inArray(enrolments.status, ['enrolled', 'started']),
      ),
    );
}

/** Replaces each row's `session` with the session as `student` sees it. */
export async function addSessionDetails<
  Row extends { session: ExamSessionRow },
>(
  database: Database,
  student: ActiveStudent,
  rows: Row[],
): Promise<(Row & { session: ExamSession })[]> {
  const markingSchemes = await selectMarkingSchemes(
    database,
    rows.map(({ session }) => session.id),
  );
  const unfinishedEnrolments = await listUnfinishedEnrolments(
    database,
    student.accountId,
  );
  return rows.map(row => {
    const { session } = row;
    const otherEnrolments = unfinishedEnrolments.filter(
      other =>
        other.studentId !== student.id || other.session.id !== session.id,
    );
    return {
      ...row,
      session: {
        ...session,
        windowEndsAt: calculateWindowEnd(session),
        markingScheme:
          markingSchemes.find(({ sessionId }) => sessionId === session.id) ??
          null,
        overlaps: otherEnrolments.filter(other =>
          areSchedulesOverlapping(session, other.session),
        ),
      },
    };
  });
}

export async function listUpcomingSessions(
  database: Database,
  student: ActiveStudent,
  examId: string | undefined,
  now: Date,
): Promise<ExamSession[]> {
  const rows = await database
    .select({ session: examSessions })
    .from(examSessions)
    .where(
      and(
        eq(examSessions.classLevel, student.classLevel),
        gt(windowEndSql, now),
        examId ? eq(examSessions.examId, examId) : undefined,
      ),
    )
    .orderBy(examSessions.startsAt, examSessions.id);
  const detailedRows = await addSessionDetails(database, student, rows);
  return detailedRows.map(({ session }) => session);
}
