import type { Request, Response } from 'express';
import type { z } from 'zod';
import { formulasSchema, type Question } from '../../papers/papers.schemas.ts';
import {
  keyedQuestionSchema,
  resultOverviewSchema,
  reviewedAnswerSchema,
} from '../results.schemas.ts';
import type { AnswerKey, KeyedQuestion } from './answerKey.ts';
import type { ComparedAnswer } from './comparison.ts';
import {
  appendToPrefix,
  compressPrefix,
  type GzipPrefix,
} from './gzipPrefix.ts';
import { hasRightAnswer } from './markedAnswers.ts';
import type { AttemptAnalysis } from './stats.service.ts';

// Both kinds of key belong to one cached answer key, and are collected with it.
const prefixCache = new WeakMap<AnswerKey, GzipPrefix>();
const questionCache = new WeakMap<Question, Buffer>();

/** The JSON of an object, without its braces. Parsing strips every field that `schema` does not declare. */
function serializeFields<Schema extends z.ZodObject>(
  schema: Schema,
  value: z.input<Schema>,
): string {
  return JSON.stringify(schema.parse(value)).slice(1, -1);
}

/** Opens the response with its `formulas`. */
function encodePrefix(answerKey: AnswerKey): GzipPrefix {
  let prefix = prefixCache.get(answerKey);
  if (!prefix) {
    const formulasJson = JSON.stringify(
      formulasSchema.parse(answerKey.formulas),
    );
    prefix = compressPrefix(Buffer.from(`{"formulas":${formulasJson},`));
    prefixCache.set(answerKey, prefix);
  }
  return prefix;
}

/** Opens an entry of `questions` with the fields that are the same for every student. */
function encodeQuestion({
  question,
  explanation,
  marking,
}: KeyedQuestion): Buffer {
  let bytes = questionCache.get(question);
  if (!bytes) {
    const fields = serializeFields(keyedQuestionSchema, {
      ...question,
      correctIndex: Math.min(...marking.acceptedIndexes),
      correctIndexes: marking.acceptedIndexes,
      explanation,
      rule: marking.rule,
      correctionReason: marking.correctionReason,
    });
    bytes = Buffer.from(`{${fields},`);
    questionCache.set(question, bytes);
  }
  return bytes;
}

/** Closes the entry that `encodeQuestion` opened. */
function encodeAnswer(answer: ComparedAnswer, isLast: boolean): Buffer {
  const { averages } = answer;
  const fields = serializeFields(reviewedAnswerSchema, {
    chosenIndex: answer.chosenIndex,
    markedForReview: answer.markedForReview,
    timeSpentSec: answer.timeSpentSec,
    outcome: answer.outcome,
    marks: answer.marks,
    correctPercent:
      averages && hasRightAnswer(answer) ? averages.correctPercent : null,
    averageTimeSec: averages?.timeSec ?? null,
  });
  return Buffer.from(`${fields}}${isLast ? '' : ','}`);
}

/** Sends a `ResultStats`. Most of its bytes are the paper's questions and formulas, which are encoded once per answer key. */
export function sendResultStats(
  { overview, answerKey, shownAnswers }: AttemptAnalysis,
  { request, response }: { request: Request; response: Response },
): void {
  const prefix = encodePrefix(answerKey);
  const suffix = Buffer.concat([
    Buffer.from(
      `${serializeFields(resultOverviewSchema, overview)},"questions":[`,
    ),
    ...shownAnswers.flatMap((answer, index) => [
      encodeQuestion(answer),
      encodeAnswer(answer, index === shownAnswers.length - 1),
    ]),
    Buffer.from(']}'),
  ]);
  response.vary('Accept-Encoding').type('json');
  if (request.acceptsEncodings('gzip')) {
    response
      .set('Content-Encoding', 'gzip')
      .end(appendToPrefix(prefix, suffix));
  } else {
    response.end(Buffer.concat([prefix.bytes, suffix]));
  }
}
