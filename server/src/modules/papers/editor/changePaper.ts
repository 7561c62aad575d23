import { eq, sql } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../../db/database.ts';
import { papers, type PaperRow } from '../../../db/schema/index.ts';
import { ConflictError } from '../../../http/errors.ts';
import {
  recordAudit,
  type Actor,
  type AuditedChange,
} from '../../audit/recordAudit.ts';
import { loadStoredPaper, type StoredPaper } from '../papers.queries.ts';
import { loadAdminPaper } from './editor.queries.ts';
import type { AdminPaper } from './editor.schemas.ts';

/** A staff route's context is one. */
export interface EditorContext extends Actor {
  dependencies: { database: PooledDatabase };
}

/** Increments the paper's version. The row lock serializes the transaction with other edits and with `freezePaper`. */
export async function lockPaper(
  transaction: Database,
  paperId: string,
): Promise<StoredPaper> {
  await transaction
    .update(papers)
    .set({ version: sql`${papers.version} + 1` })
    .where(eq(papers.id, paperId));
  return loadStoredPaper(transaction, paperId);
}

export function assertNotFrozen(paper: PaperRow): void {
  if (paper.frozenAt) {
    throw new ConflictError(
      'paper_frozen',
      `paper ${paper.id} has been attempted, so its questions and marks cannot change`,
    );
  }
}

export function assertPublishable(paper: AdminPaper): void {
  const errors = paper.problems.filter(({ severity }) => severity === 'error');
  if (errors.length > 0) {
    throw new ConflictError(
      'paper_not_publishable',
      errors.map(({ message }) => message).join(' '),
    );
  }
}

/** Runs one audited change under the paper's lock. A change that leaves a published paper invalid is rolled back. */
export function changePaper(
  context: EditorContext,
  paperId: string,
  auditedChange: Pick<AuditedChange, 'action' | 'details'>,
  applyChange: (transaction: Database, paper: StoredPaper) => Promise<void>,
): Promise<AdminPaper> {
  return runTransaction(context.dependencies.database, async transaction => {
    await applyChange(transaction, await lockPaper(transaction, paperId));
    const paper = await loadAdminPaper(transaction, paperId);
    if (paper.publishedAt) {
      assertPublishable(paper);
    }
    await recordAudit(transaction, context, {
      action: auditedChange.action,
      targetId: paperId,
      details: { title: paper.title, ...auditedChange.details },
    });
    return paper;
  });
}
