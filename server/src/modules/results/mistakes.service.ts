import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { resolvedMistakes } from '../../db/schema/index.ts';
import { loadAnswerKey } from './analysis/answerKey.ts';
import {
  getQuestionIds,
  isMissed,
  loadMarkedAnswers,
  type MarkedAnswer,
} from './analysis/markedAnswers.ts';
import {
  selectLatestResultsPerPaper,
  type ReleasedResult,
} from './releasedResults.queries.ts';
import type { MistakeSet, PracticeAnswer } from './mistakes.schemas.ts';

/** The app keeps these papers on the device. */
const MAX_PAPER_COUNT = 40;

/** Only the latest attempt at a paper counts, so a retake clears what it gets right and brings back what it misses. */
async function listMistakeSources(
  database: Database,
  studentId: string,
): Promise<ReleasedResult[]> {
  return (await selectLatestResultsPerPaper(database, studentId, 1)).slice(
    0,
    MAX_PAPER_COUNT,
  );
}

async function loadMissedAnswers(
  database: Database,
  result: ReleasedResult,
): Promise<MarkedAnswer[]> {
  const answerKey = await loadAnswerKey(database, result);
  return (
    await loadMarkedAnswers(
      database,
      answerKey,
      result.attemptId,
      result.lateAnswers,
    )
  ).filter(isMissed);
}

export function listResolvedMistakes(
  database: Database,
  studentId: string,
): Promise<{ attemptId: string; questionId: string }[]> {
  const { attemptId, questionId } = resolvedMistakes;
  return database
    .select({ attemptId, questionId })
    .from(resolvedMistakes)
    .where(eq(resolvedMistakes.studentId, studentId));
}

export async function listMistakes(
  database: Database,
  studentId: string,
): Promise<MistakeSet[]> {
  const resolvedKeys = new Set(
    (await listResolvedMistakes(database, studentId)).map(
      ({ attemptId, questionId }) => `${attemptId}:${questionId}`,
    ),
  );
  const mistakeSets: MistakeSet[] = [];
  for (const result of await listMistakeSources(database, studentId)) {
    const missedIds = getQuestionIds(await loadMissedAnswers(database, result));
    mistakeSets.push({
      ...result,
      questionIds: missedIds.filter(
        questionId => !resolvedKeys.has(`${result.attemptId}:${questionId}`),
      ),
    });
  }
  return mistakeSets.filter(({ questionIds }) => questionIds.length > 0);
}

/** Idempotent, because the app sends answers made offline again until it gets a reply. */
export async function resolveMistakes(
  database: Database,
  studentId: string,
  practiceAnswers: PracticeAnswer[],
): Promise<void> {
  for (const result of await listMistakeSources(database, studentId)) {
    const attemptAnswers = practiceAnswers.filter(
      ({ attemptId }) => attemptId === result.attemptId,
    );
    const missedAnswers =
      attemptAnswers.length > 0
        ? await loadMissedAnswers(database, result)
        : [];
    const correctAnswers = attemptAnswers.filter(
      ({ questionId, chosenIndex }) =>
        missedAnswers.some(
          ({ marking }) =>
            marking.questionId === questionId &&
            marking.acceptedIndexes.includes(chosenIndex),
        ),
    );
    if (correctAnswers.length > 0) {
      await database
        .insert(resolvedMistakes)
        .values(correctAnswers.map(answer => ({ ...answer, studentId })))
        .onConflictDoNothing();
    }
  }
}
