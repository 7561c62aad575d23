import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.ts';
import { keyCorrections } from '../../src/db/schema/index.ts';
import { lockExamSession } from '../../src/modules/exams/sessions.queries.ts';
import { calculatePreview } from '../../src/modules/results/publication/calculatePreview.ts';
import { publishResults } from '../../src/modules/results/publication/publication.service.ts';
import { rescoreUnpublishedAttempts } from '../../src/modules/results/publication/rescoreAttempts.ts';
import { waitForBlockedConnections } from '../support/blockedConnections.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { sitExam } from './cohort.ts';

const server = await setUpServer();
const { database } = server.dependencies;

it('keeps the score of a publication that commits while a rescore waits', async () => {
  const { session, paper, candidates } = await sitExam(server, 1, {
    Asha: 'B',
  });
  const now = session.resultsAt;
  await database.insert(keyCorrections).values({
    questionId: paper.questions[0].id,
    rule: 'marksToAll',
    reason: 'A misprint',
    correctedAt: now,
  });
  await runTransaction(database, transaction =>
    calculatePreview(transaction, session.id, paper.id, now),
  );

  let pendingRescore;
  await runTransaction(database, async transaction => {
    await lockExamSession(transaction, session.id, now);
    pendingRescore = rescoreUnpublishedAttempts(database, session.id);
    await waitForBlockedConnections(database, 1);
    await publishResults(
      transaction,
      {
        sessionId: session.id,
        paperId: paper.id,
        title: 'Maths',
        classLevel: 5,
      },
      now,
    );
    // A rescore that ignored the publication would apply this later key.
    await transaction.delete(keyCorrections);
  });
  await pendingRescore;

  expect((await candidates.Asha.getAttemptRow()).score).toBe(1);
});
