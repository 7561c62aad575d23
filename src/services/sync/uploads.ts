import type { RequestBody } from '../api';
import { UPLOAD_KEY_PREFIX } from '../storage/localData';
import type {
  AttemptKey,
  QuestionResponse,
  SubmitReason,
} from '../attempts/types';

export type ProctorEvent = RequestBody<
  '/proctor-events',
  'post'
>['events'][number];

export type UploadPayload =
  | { kind: 'start'; paperId: string; startedAt: string }
  | { kind: 'answer'; response: QuestionResponse }
  /** A response in which only `timeSpentSec` changed. It causes no request of its own. */
  | { kind: 'timeSpent'; response: QuestionResponse }
  | { kind: 'submit'; submittedAt: string; reason: SubmitReason }
  | { kind: 'proctorEvent'; event: ProctorEvent; hasSnapshot: boolean }
  | { kind: 'snapshot'; event: ProctorEvent };

export type Upload = UploadPayload &
  AttemptKey & {
    /** Epoch milliseconds of server time. */
    queuedAt: number;
    refusal?: { code: string; isAcknowledged: boolean };
  };

export type UploadKind = Upload['kind'];

/** Each attempt has both channels, so that a slow snapshot never delays an answer. */
export type UploadChannel = 'answers' | 'proctoring';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function filterByKind<Kind extends UploadKind>(
  uploads: Upload[],
  ...kinds: Kind[]
): Extract<Upload, { kind: Kind }>[] {
  return uploads.filter((upload): upload is Extract<Upload, { kind: Kind }> =>
    kinds.includes(upload.kind as Kind),
  );
}

export function filterByAttempt(
  uploads: Upload[],
  attemptId: string | undefined,
): Upload[] {
  return uploads.filter(upload => upload.attemptId === attemptId);
}

export function listResponses(uploads: Upload[]): QuestionResponse[] {
  return filterByKind(uploads, 'answer', 'timeSpent').map(
    ({ response }) => response,
  );
}

/** Each change has its own key, so that acknowledging one never deletes a newer one. */
export function getUploadKey(upload: Upload): string {
  const prefix = `${UPLOAD_KEY_PREFIX}${upload.studentId}/${upload.attemptId}`;
  switch (upload.kind) {
    case 'start':
      return `${prefix}/start`;
    case 'answer':
    case 'timeSpent':
      return `${prefix}/response/${upload.response.questionId}/${upload.response.updatedAt}`;
    case 'submit':
      return `${prefix}/submit/${upload.submittedAt}`;
    case 'proctorEvent':
    case 'snapshot':
      return `${prefix}/${upload.kind}/${upload.event.id}`;
  }
}

export function hasUnsentAnswers(uploads: Upload[]): boolean {
  return filterByKind(uploads, 'start', 'answer', 'submit').some(
    upload => !upload.refusal,
  );
}

/** Unsent answers never expire. Refused ones and photos do not stay on the device forever. */
export function isExpired(upload: Upload, nowMs: number): boolean {
  return nowMs - upload.queuedAt > RETENTION_MS && !hasUnsentAnswers([upload]);
}

/**
 * Selects the uploads of one attempt that can share its next request.
 * The order is start, responses, submit, proctor events, snapshots.
 */
export function selectNextUploads(
  uploads: Upload[],
  channel: UploadChannel,
): Upload[] {
  const pending = uploads.filter(upload => !upload.refusal);

  if (channel === 'answers') {
    const starts = filterByKind(pending, 'start');
    return starts.length > 0
      ? starts
      : [
          ...filterByKind(pending, 'answer', 'timeSpent'),
          ...filterByKind(pending, 'submit').slice(0, 1),
        ];
  }

  if (hasUnsentAnswers(pending)) {
    return [];
  }
  const events = filterByKind(pending, 'proctorEvent');
  return events.length > 0
    ? events
    : filterByKind(pending, 'snapshot').slice(0, 1);
}
