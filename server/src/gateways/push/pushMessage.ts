/** It holds no name or score, because a lock screen shows it. */
export interface PushMessage {
  noticeId: string;
  /** The account's students who can open the notice. */
  studentIds: string[];
  title: string;
  body: string;
}

/** `gone` means that the subscription will never work again. A gateway rejects on any other failure. */
export type PushOutcome = 'accepted' | 'gone';

/** How long a push service keeps a message for a device that is offline. */
export const PUSH_TTL_SECONDS = 3 * 24 * 60 * 60;
export const PUSH_TIMEOUT_MS = 10_000;
