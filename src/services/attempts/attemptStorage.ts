import type { FileStorage } from '../../platform/FileStorage';
import type { Schemas } from '../api';
import type { RecordStorage } from '../storage/recordStorage';
import type { AttemptKey, LocalAttempt, QuestionResponse } from './types';

type AttemptListener = (
  attemptId: string,
  changes: Partial<LocalAttempt>,
) => void;

/** The device's copy of each attempt. A change writes one small record, whatever the paper's size. */
export interface AttemptStorage {
  listAttempts(studentId: string): Promise<LocalAttempt[]>;
  readAttempt(key: AttemptKey): Promise<LocalAttempt | undefined>;
  saveAttempt(studentId: string, attempt: LocalAttempt): void;
  /** An erased attempt is not stored again, but a player that has it open still gets the changes. */
  updateAttempt(key: AttemptKey, changes: Partial<LocalAttempt>): Promise<void>;
  removeAttempt(key: AttemptKey): Promise<void>;
  subscribeToAttempts(listener: AttemptListener): void;
  readResponses(key: AttemptKey): Promise<QuestionResponse[]>;
  saveResponse(key: AttemptKey, response: QuestionResponse): void;
  readCurrentIndex(key: AttemptKey): Promise<number>;
  saveCurrentIndex(key: AttemptKey, index: number): void;
  readPaper(key: AttemptKey): Promise<Schemas['Paper'] | null>;
  savePaper(key: AttemptKey, paper: Schemas['Paper']): Promise<void>;
}

function getRecordKey(
  recordType: 'attempt' | 'currentIndex' | 'response',
  { studentId, attemptId }: AttemptKey,
): string {
  return `${recordType}/${studentId}/${attemptId}`;
}

function getPaperFileName({ attemptId }: AttemptKey): string {
  return `paper-${attemptId}.json`;
}

export function createAttemptStorage(
  records: RecordStorage,
  fileStorage: FileStorage,
): AttemptStorage {
  const listeners = new Set<AttemptListener>();

  function readAttempt(key: AttemptKey): Promise<LocalAttempt | undefined> {
    return records.readRecord(getRecordKey('attempt', key));
  }

  function saveAttempt(studentId: string, attempt: LocalAttempt): void {
    const key = { studentId, attemptId: attempt.id };
    records.writeRecord(getRecordKey('attempt', key), attempt);
    listeners.forEach(listener => listener(attempt.id, attempt));
  }

  return {
    readAttempt,
    saveAttempt,
    listAttempts: studentId => records.readRecords(`attempt/${studentId}/`),

    async updateAttempt(key, changes) {
      const attempt = await readAttempt(key);
      if (attempt) {
        records.writeRecord(getRecordKey('attempt', key), {
          ...attempt,
          ...changes,
        });
      }
      listeners.forEach(listener => listener(key.attemptId, changes));
    },

    async removeAttempt(key) {
      await fileStorage.removeFile(getPaperFileName(key));
      records.removeRecords([
        getRecordKey('attempt', key),
        getRecordKey('currentIndex', key),
        ...(await records.listKeys(getRecordKey('response', key))),
      ]);
    },

    subscribeToAttempts(listener) {
      listeners.add(listener);
    },

    readResponses: key => records.readRecords(getRecordKey('response', key)),
    saveResponse: (key, response) =>
      records.writeRecord(
        `${getRecordKey('response', key)}/${response.questionId}`,
        response,
      ),

    readCurrentIndex: async key =>
      (await records.readRecord<number>(getRecordKey('currentIndex', key))) ??
      0,
    saveCurrentIndex: (key, index) =>
      records.writeRecord(getRecordKey('currentIndex', key), index),

    // A power cut can truncate the file, which then counts as missing.
    readPaper: key =>
      fileStorage
        .readText(getPaperFileName(key))
        .then(json => JSON.parse(json ?? 'null'))
        .catch(() => null),
    // A full disk must not stop the attempt: without the file, the paper is downloaded again.
    savePaper: (key, paper) =>
      fileStorage
        .writeFile(getPaperFileName(key), JSON.stringify(paper), 'utf8')
        .catch(error => console.warn('Could not store the paper', error)),
  };
}
