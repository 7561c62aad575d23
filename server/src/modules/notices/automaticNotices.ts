import { sql } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import { notices, type ResultVersionRow } from '../../db/schema/index.ts';
import { loadStaffExamSession } from '../exams/sessions.queries.ts';
import type { StaffExamSession } from '../exams/sessions.schemas.ts';
import { enqueuePushBatch } from '../push/push.jobs.ts';
import { buildAutomaticText, type AutomaticKind } from './automaticTexts.ts';

/** Returns the notice's id. */
async function publishNotice(
  transaction: Database,
  session: StaffExamSession,
  values: { kind: AutomaticKind; publishedAt: Date; resultVersionId?: string },
): Promise<string> {
  const rows = await transaction
    .insert(notices)
    .values({
      ...values,
      ...buildAutomaticText(values.kind, session),
      examId: session.examId,
      classLevel: session.classLevel,
      sessionId: session.id,
    })
    .returning({ id: notices.id });
  await enqueuePushBatch(transaction);
  return getFirstRow(rows).id;
}

/** The audience is the candidates whose result this version changed, which in version 1 is all of them. */
export async function announceResults(
  transaction: Database,
  sessionId: string,
  {
    id,
    version,
    changedCount,
  }: Pick<ResultVersionRow, 'id' | 'version' | 'changedCount'>,
  now: Date,
): Promise<void> {
  if (version > 1 && changedCount === 0) {
    return;
  }
  const session = await loadStaffExamSession(transaction, sessionId, now);
  await publishNotice(transaction, session, {
    kind: version === 1 ? 'resultPublished' : 'resultRevised',
    resultVersionId: id,
    publishedAt: now,
  });
}

/** The audience is copied from the enrolments, so a cancellation must call this before deleting them. */
export async function announceSessionChange(
  transaction: Database,
  session: StaffExamSession,
  kind: 'sessionRescheduled' | 'sessionCancelled',
  now: Date,
): Promise<void> {
  if (session.enrolmentCount === 0) {
    return;
  }
  const noticeId = await publishNotice(transaction, session, {
    kind,
    publishedAt: now,
  });
  await queryRows(
    transaction,
    sql`
      insert into notice_recipients (student_id, notice_id)
      select student_id, ${noticeId} from enrolments
      where session_id = ${session.id} and student_id is not null`,
  );
}
