import type { Schemas } from '../api';

export interface AttemptKey {
  studentId: string;
  attemptId: string;
}

/** What the device last learned of an attempt. Its responses are stored one by one. */
export type LocalAttempt = Omit<
  Schemas['Attempt'],
  'responses' | 'serverTime' | 'studentId' | 'examTitle'
>;

export type QuestionResponse = Required<Schemas['ResponseInput']>;

export type ResponseMap = Record<string, QuestionResponse | undefined>;

export type SubmitReason = Schemas['SubmitReason'];
