import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { enrolments, examSessions } from '../../db/schema/index.ts';
import { windowEndSql } from '../exams/sessions.queries.ts';

/** Marks the enrolments that were not started by the end of their window. `scope` narrows which are examined. */
export async function markAbsentEnrolments(
  database: Database,
  now: Date,
  scope?: SQL,
): Promise<void> {
  await database
    .update(enrolments)
    .set({ status: 'absent' })
    .from(examSessions)
    .where(
      and(
        eq(examSessions.id, enrolments.sessionId),
        eq(enrolments.status, 'enrolled'),
        lte(windowEndSql, now),
        scope,
      ),
    );
}
