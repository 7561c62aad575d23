import { eq } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../../db/database.ts';
import {
  examSessions,
  keyCorrections,
  resultRequests,
} from '../../../db/schema/index.ts';
import {
  ConflictError,
  NotFoundError,
  ValidationError,
} from '../../../http/errors.ts';
import { enqueueTask } from '../../../jobs/enqueueTask.ts';
import {
  recordAudit,
  type Actor,
  type AuditedChange,
} from '../../audit/recordAudit.ts';
import {
  loadStaffExamSession,
  lockExamSession,
} from '../../exams/sessions.queries.ts';
import type { StaffExamSession } from '../../exams/sessions.schemas.ts';
import { assertResultsUnpublished } from '../../exams/sessions.service.ts';
import { loadStoredPaper } from '../../papers/papers.queries.ts';
import {
  countPendingChanges,
  hasChanges,
} from '../publication/pendingChanges.ts';
import type {
  CorrectionInput,
  SessionResults,
} from '../results.admin.schemas.ts';
import { loadSessionResults } from './sessionResults.ts';

interface Administrator extends Actor {
  staff: { id: string };
}

/** Runs one change under the session's lock, which a publication in progress holds. `applyChange` returns the details to audit. */
async function changeResults(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
  action: AuditedChange['action'],
  applyChange: (
    transaction: Database,
    session: StaffExamSession,
  ) => Promise<AuditedChange['details']>,
): Promise<SessionResults> {
  await runTransaction(database, async transaction => {
    const session = await lockExamSession(transaction, sessionId, actor.now);
    const details = await applyChange(transaction, session);
    await recordAudit(transaction, actor, {
      action,
      targetId: sessionId,
      details: {
        title: session.exam.title,
        classLevel: session.classLevel,
        ...details,
      },
    });
  });
  return loadSessionResults(database, sessionId, actor.now);
}

/** Starts the work now. The periodic job would find it within a minute, and does after a crash. */
function enqueueCalculation(transaction: Database): Promise<void> {
  return enqueueTask(transaction, 'calculateRequestedResults', {});
}

async function requestCalculation(
  transaction: Database,
  { staff }: Administrator,
  session: StaffExamSession,
  request: Pick<typeof resultRequests.$inferInsert, 'kind' | 'reason'>,
): Promise<void> {
  if (!session.hasAttempts) {
    throw new ConflictError(
      'no_attempts',
      `session ${session.id} has no attempts`,
    );
  }
  await transaction
    .insert(resultRequests)
    .values({ ...request, sessionId: session.id, staffId: staff.id });
  await enqueueCalculation(transaction);
}

export async function requestPreview(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
): Promise<SessionResults> {
  const session = await loadStaffExamSession(database, sessionId, actor.now);
  await runTransaction(database, transaction =>
    requestCalculation(transaction, actor, session, { kind: 'preview' }),
  );
  return loadSessionResults(database, sessionId, actor.now);
}

export function requestRepublication(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
  reason: string,
): Promise<SessionResults> {
  return changeResults(
    database,
    actor,
    sessionId,
    'results.republicationRequested',
    async (transaction, session) => {
      if (!session.resultsPublishedAt) {
        throw new ConflictError(
          'results_not_published',
          `the results of session ${sessionId} are not published`,
        );
      }
      if (!hasChanges(await countPendingChanges(transaction, sessionId))) {
        throw new ConflictError(
          'no_pending_changes',
          `session ${sessionId} has no changes since its current version`,
        );
      }
      await requestCalculation(transaction, actor, session, {
        kind: 'republication',
        reason,
      });
      return { reason };
    },
  );
}

async function setResultsHeld(
  transaction: Database,
  session: StaffExamSession,
  resultsHeld: boolean,
): Promise<void> {
  assertResultsUnpublished(session);
  await transaction
    .update(examSessions)
    .set({ resultsHeld })
    .where(eq(examSessions.id, session.id));
}

export function holdResults(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
  reason: string,
): Promise<SessionResults> {
  return changeResults(
    database,
    actor,
    sessionId,
    'results.held',
    async (transaction, session) => {
      await setResultsHeld(transaction, session, true);
      return { reason };
    },
  );
}

export function releaseResults(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
): Promise<SessionResults> {
  return changeResults(
    database,
    actor,
    sessionId,
    'results.released',
    async (transaction, session) => {
      await setResultsHeld(transaction, session, false);
      await enqueueCalculation(transaction);
      return {};
    },
  );
}

async function locateQuestion(
  transaction: Database,
  { paper }: StaffExamSession,
  questionId: string,
): Promise<{ questionNumber: number; optionCount: number }> {
  const questions = paper
    ? (await loadStoredPaper(transaction, paper.id)).questions
    : [];
  const question = questions.find(({ id }) => id === questionId);
  if (!question) {
    throw new NotFoundError('question', questionId);
  }
  return {
    questionNumber: questions.indexOf(question) + 1,
    optionCount: question.options.length,
  };
}

export function correctKey(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
  questionId: string,
  input: CorrectionInput,
): Promise<SessionResults> {
  // Sorted and distinct, so that the same key always compares equal.
  const acceptedIndexes =
    input.rule === 'acceptOptions'
      ? [...new Set(input.acceptedIndexes)].sort(
          (first, second) => first - second,
        )
      : null;
  return changeResults(
    database,
    actor,
    sessionId,
    'results.keyCorrected',
    async (transaction, session) => {
      const { questionNumber, optionCount } = await locateQuestion(
        transaction,
        session,
        questionId,
      );
      if (acceptedIndexes?.some(index => index >= optionCount)) {
        throw new ValidationError([
          {
            field: 'acceptedIndexes',
            message: `expected indexes in 0..${optionCount - 1}`,
          },
        ]);
      }
      const values = {
        rule: input.rule,
        acceptedIndexes,
        reason: input.reason,
        correctedAt: actor.now,
      };
      await transaction
        .insert(keyCorrections)
        .values({ questionId, ...values })
        .onConflictDoUpdate({ target: keyCorrections.questionId, set: values });
      await requestCalculation(transaction, actor, session, {
        kind: 'preview',
      });
      return { questionNumber, ...input };
    },
  );
}

export function removeKeyCorrection(
  database: PooledDatabase,
  actor: Administrator,
  sessionId: string,
  questionId: string,
): Promise<SessionResults> {
  return changeResults(
    database,
    actor,
    sessionId,
    'results.keyCorrectionRemoved',
    async (transaction, session) => {
      const { questionNumber } = await locateQuestion(
        transaction,
        session,
        questionId,
      );
      await transaction
        .delete(keyCorrections)
        .where(eq(keyCorrections.questionId, questionId));
      await requestCalculation(transaction, actor, session, {
        kind: 'preview',
      });
      return { questionNumber };
    },
  );
}
