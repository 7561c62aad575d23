import { eq } from 'drizzle-orm';
import {
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { exams, notices, type NoticeRow } from '../../db/schema/index.ts';
import {
  ConflictError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import { assertExamHasClass } from '../exams/exams.service.ts';
import { enqueuePushBatch } from '../push/push.jobs.ts';
import { loadStaffNotice } from './notices.admin.queries.ts';
import type {
  Audience,
  NoticeChanges,
  NoticeInput,
  StaffNotice,
} from './notices.schemas.ts';

const FIELDS_FIXED_BY_PUBLICATION = [
  'examId',
  'classLevel',
  'publishedAt',
] as const;

async function assertAudienceExists(
  database: Database,
  { examId, classLevel }: Audience,
): Promise<void> {
  if (!examId) {
    return;
  }
  const [exam] = await database
    .select()
    .from(exams)
    .where(eq(exams.id, examId));
  if (!exam) {
    throw new ValidationError([
      { field: 'examId', message: `exam ${examId} was not found` },
    ]);
  }
  if (classLevel) {
    assertExamHasClass(exam, classLevel, 'classLevel');
  }
}

/** A past instant is refused, so that a mistyped date does not push a notice at once. */
function resolvePublishedAt(
  publishedAt: Date | null | undefined,
  now: Date,
): Date {
  if (publishedAt && publishedAt < now) {
    const message = `expected null or an instant after ${now.toISOString()}`;
    throw new ValidationError(
      [{ field: 'publishedAt', message }],
      'publication_in_past',
    );
  }
  return publishedAt ?? now;
}

function assertOnlyTextChanges(
  notice: NoticeRow,
  changes: NoticeChanges,
): void {
  const fixedField = FIELDS_FIXED_BY_PUBLICATION.find(
    field =>
      changes[field] !== undefined &&
      changes[field]?.valueOf() !== notice[field]?.valueOf(),
  );
  if (fixedField) {
    throw new ConflictError(
      'notice_published',
      `${fixedField} cannot change: notice ${notice.id} is published`,
    );
  }
}

async function lockNotice(
  transaction: Database,
  noticeId: string,
): Promise<NoticeRow> {
  const [notice] = await transaction
    .select()
    .from(notices)
    .where(eq(notices.id, noticeId))
    .for('no key update');
  if (!notice) {
    throw new NotFoundError('notice', noticeId);
  }
  return notice;
}

export function createNotice(
  database: PooledDatabase,
  actor: Actor,
  input: NoticeInput,
): Promise<StaffNotice> {
  return runTransaction(database, async transaction => {
    const publishedAt = resolvePublishedAt(input.publishedAt, actor.now);
    await assertAudienceExists(transaction, input);
    const values = { ...input, publishedAt };
    const { id } = getFirstRow(
      await transaction.insert(notices).values(values).returning(),
    );
    await recordAudit(transaction, actor, {
      action: publishedAt > actor.now ? 'notice.scheduled' : 'notice.published',
      targetId: id,
      details: values,
    });
    await enqueuePushBatch(transaction);
    return loadStaffNotice(transaction, id, actor.now);
  });
}

/** A published notice keeps its audience, time and read state, and is not pushed again. */
export function updateNotice(
  database: PooledDatabase,
  actor: Actor,
  noticeId: string,
  changes: NoticeChanges,
): Promise<StaffNotice> {
  return runTransaction(database, async transaction => {
    const previous = await lockNotice(transaction, noticeId);
    const next = { ...previous, ...changes };
    let { publishedAt } = previous;
    if (publishedAt <= actor.now) {
      assertOnlyTextChanges(previous, changes);
    } else {
      publishedAt = resolvePublishedAt(next.publishedAt, actor.now);
      await assertAudienceExists(transaction, next);
      await enqueuePushBatch(transaction);
    }
    await transaction
      .update(notices)
      .set({ ...changes, publishedAt })
      .where(eq(notices.id, noticeId));
    await recordAudit(transaction, actor, {
      action: 'notice.updated',
      targetId: noticeId,
      details: { title: next.title, ...changes, publishedAt },
    });
    return loadStaffNotice(transaction, noticeId, actor.now);
  });
}

/** Pushes that have not been sent yet are dropped. */
export function deleteNotice(
  database: PooledDatabase,
  actor: Actor,
  noticeId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const { title, publishedAt } = await lockNotice(transaction, noticeId);
    await transaction.delete(notices).where(eq(notices.id, noticeId));
    await recordAudit(transaction, actor, {
      action: 'notice.deleted',
      targetId: noticeId,
      details: { title, publishedAt },
    });
  });
}
