import type { QuestionResponse, ResponseMap } from './types';

export type AnswerChange = Partial<
  Pick<QuestionResponse, 'chosenIndex' | 'markedForReview'>
>;

export function createBlankResponse(
  questionId: string,
  startedAt: string,
): QuestionResponse {
  return {
    questionId,
    chosenIndex: null,
    markedForReview: false,
    timeSpentSec: 0,
    updatedAt: startedAt,
  };
}

/** The server keeps the newest `updatedAt`, so it must increase even if the clock went back. */
function createTimestamp(previous: QuestionResponse, nowMs: number): string {
  return new Date(
    Math.max(nowMs, Date.parse(previous.updatedAt) + 1),
  ).toISOString();
}

export function applyAnswer(
  previous: QuestionResponse,
  change: AnswerChange,
  elapsedSec: number,
  nowMs: number,
): QuestionResponse {
  return {
    ...previous,
    ...change,
    timeSpentSec: previous.timeSpentSec + elapsedSec,
    updatedAt: createTimestamp(previous, nowMs),
  };
}

/**
 * Uses the smallest possible timestamp. After a takeover, viewing a question must not
 * replace an answer that the first device has yet to upload.
 */
export function addTimeSpent(
  previous: QuestionResponse,
  elapsedSec: number,
): QuestionResponse {
  return applyAnswer(previous, {}, elapsedSec, 0);
}

export function isNewer(
  response: QuestionResponse,
  other: QuestionResponse | undefined,
): boolean {
  return !other || Date.parse(response.updatedAt) > Date.parse(other.updatedAt);
}

/** Returns the newest response of each question. */
export function selectNewest(
  responses: QuestionResponse[],
): QuestionResponse[] {
  const newest = new Map<string, QuestionResponse>();
  for (const response of responses) {
    if (isNewer(response, newest.get(response.questionId))) {
      newest.set(response.questionId, response);
    }
  }
  return [...newest.values()];
}

export function mapByQuestion(responses: QuestionResponse[]): ResponseMap {
  return Object.fromEntries(
    responses.map(response => [response.questionId, response]),
  );
}
