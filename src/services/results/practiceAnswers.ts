import type { ApiClient, Schemas } from '../api';
import type { RecordStorage } from '../storage/recordStorage';

type PracticeAnswer = Schemas['PracticeAnswer'];
type MistakeSet = Schemas['MistakeSet'];

const MAX_BATCH_SIZE = 500;

function getKeyPrefix(studentId: string): string {
  return `practiceAnswer/${studentId}/`;
}

function getKey(
  studentId: string,
  { attemptId, questionId }: PracticeAnswer,
): string {
  return `${getKeyPrefix(studentId)}${attemptId}/${questionId}`;
}

/** Keeps a correct answer on the device until `syncMistakes` has sent it. */
export function saveUnsentAnswer(
  records: RecordStorage,
  studentId: string,
  answer: PracticeAnswer,
): void {
  records.writeRecord(getKey(studentId, answer), answer);
}

export function readUnsentAnswers(
  records: RecordStorage,
  studentId: string,
): Promise<PracticeAnswer[]> {
  return records.readRecords<PracticeAnswer>(getKeyPrefix(studentId));
}

/** The answers are removed last: until the new list has arrived, they hide their questions in the cached one. */
export async function syncMistakes(
  api: ApiClient,
  records: RecordStorage,
  studentId: string,
): Promise<MistakeSet[]> {
  const answers = (await readUnsentAnswers(records, studentId)).slice(
    0,
    MAX_BATCH_SIZE,
  );
  if (answers.length > 0) {
    await api.post('/mistakes/answers', { body: { answers } });
  }
  const { items } = await api.get('/mistakes');
  records.removeRecords(answers.map(answer => getKey(studentId, answer)));
  return items;
}

export function removeAnsweredMistakes(
  mistakeSets: MistakeSet[],
  answers: PracticeAnswer[],
): MistakeSet[] {
  const answeredKeys = new Set(
    answers.map(({ attemptId, questionId }) => `${attemptId}/${questionId}`),
  );
  return mistakeSets
    .map(mistakeSet => ({
      ...mistakeSet,
      questionIds: mistakeSet.questionIds.filter(
        questionId =>
          !answeredKeys.has(`${mistakeSet.attemptId}/${questionId}`),
      ),
    }))
    .filter(({ questionIds }) => questionIds.length > 0);
}

export function countMistakes(mistakeSets: MistakeSet[]): number {
  return mistakeSets.reduce(
    (total, { questionIds }) => total + questionIds.length,
    0,
  );
}
