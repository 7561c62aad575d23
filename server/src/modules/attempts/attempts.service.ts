import { eq } from 'drizzle-orm';
import type { PooledDatabase } from '../../db/database.ts';
import { attempts } from '../../db/schema/index.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import {
  loadAttempt,
  selectAttemptPage,
  type StoredAttempt,
} from './attempts.queries.ts';
import type {
  Attempt,
  AttemptFilter,
  AttemptSummary,
} from './attempts.schemas.ts';
import { autoSubmitOverdueAttempts, isOverdue } from './autoSubmit.ts';

/** A read applies an auto-submit that is due, without waiting for the periodic job. */
export async function getAttempt(
  database: PooledDatabase,
  studentId: string,
  attemptId: string,
  now: Date,
): Promise<Attempt> {
  const attempt = await loadAttempt(database, studentId, attemptId, now);
  if (!isOverdue(attempt, now)) {
    return attempt;
  }
  await autoSubmitOverdueAttempts(database, now, eq(attempts.id, attemptId));
  return loadAttempt(database, studentId, attemptId, now);
}

export async function listAttempts(
  database: PooledDatabase,
  studentId: string,
  { kind, examId, ...page }: AttemptFilter,
  now: Date,
): Promise<Page<AttemptSummary>> {
  const loadAttemptPage = (): Promise<Page<StoredAttempt>> =>
    loadPage(page, (limit, offset) =>
      selectAttemptPage(
        database,
        studentId,
        kind ?? null,
        examId ?? null,
        limit,
        offset,
      ),
    );
  const attemptPage = await loadAttemptPage();
  if (!attemptPage.items.some(attempt => isOverdue(attempt, now))) {
    return attemptPage;
  }
  await autoSubmitOverdueAttempts(
    database,
    now,
    eq(attempts.studentId, studentId),
  );
  return loadAttemptPage();
}
