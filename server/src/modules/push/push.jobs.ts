import { and, inArray, isNull, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database, PooledDatabase } from '../../db/database.ts';
import {
  notices,
  pushDeliveries,
  pushSubscriptions,
  type NoticeRow,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PushOutcome } from '../../gateways/push/pushMessage.ts';
import { enqueueTask } from '../../jobs/enqueueTask.ts';
import {
  claimDeliveries,
  insertDeliveries,
  type Delivery,
} from './push.queries.ts';

// A batch in which every request times out still ends before its first retry is due.
const BATCH_SIZE = 250;
const CONCURRENT_REQUEST_COUNT = 50;
const MAX_TRY_COUNT = 8;
// Keeps a message in any script under the 4 KB limit of Web Push and APNs.
const MAX_EXCERPT_LENGTH = 200;

export function enqueuePushBatch(database: Database): Promise<void> {
  return enqueueTask(database, 'sendPushBatch', {});
}

function createExcerpt(body: string): string {
  const text = body.replace(/\s+/g, ' ');
  if (text.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  // Removes the word or the surrogate pair that the limit splits.
  return `${text.slice(0, MAX_EXCERPT_LENGTH).replace(/ \S*$|\p{Surrogate}$/u, '')}…`;
}

async function queuePublishedNotices(
  database: PooledDatabase,
  now: Date,
): Promise<void> {
  const dueNotices = await database
    .select({ id: notices.id })
    .from(notices)
    .where(and(isNull(notices.pushQueuedAt), lte(notices.publishedAt, now)))
    .orderBy(notices.sequenceNumber);
  for (const { id } of dueNotices) {
    await insertDeliveries(database, id, now);
  }
}

/** `obsolete` means that the notice, the subscription, its recipients or its gateway no longer exist. */
async function sendDelivery(
  { webPushGateway, apnsGateway }: Dependencies,
  { noticeId, target, studentIds }: Delivery,
  notice: NoticeRow | undefined,
): Promise<PushOutcome | 'obsolete'> {
  if (!notice || !target || studentIds.length === 0) {
    return 'obsolete';
  }
  const { token, keys, language } = target;
  const { title, body } = (language === 'hi' && notice.hindi) || notice;
  const message = { noticeId, studentIds, title, body: createExcerpt(body) };
  const outcome = keys
    ? await webPushGateway?.sendPush({ endpoint: token, keys }, message)
    : await apnsGateway?.sendPush(token, message);
  return outcome ?? 'obsolete';
}

async function sendDeliveries(
  dependencies: Dependencies,
  deliveries: Delivery[],
): Promise<void> {
  const { database, logger } = dependencies;
  const noticeIds = new Set(deliveries.map(({ noticeId }) => noticeId));
  const batchNotices = await database
    .select()
    .from(notices)
    .where(inArray(notices.id, [...noticeIds]));
  const finishedIds: number[] = [];
  const goneTokens: string[] = [];
  const errors: unknown[] = [];

  await pLimit(CONCURRENT_REQUEST_COUNT).map(deliveries, async delivery => {
    const notice = batchNotices.find(({ id }) => id === delivery.noticeId);
    try {
      const outcome = await sendDelivery(dependencies, delivery, notice);
      finishedIds.push(delivery.id);
      if (outcome === 'gone' && delivery.target) {
        goneTokens.push(delivery.target.token);
      }
    } catch (error) {
      errors.push(error);
      if (delivery.tryCount >= MAX_TRY_COUNT) {
        finishedIds.push(delivery.id);
      }
    }
  });

  await database
    .delete(pushDeliveries)
    .where(inArray(pushDeliveries.id, finishedIds));
  await database
    .delete(pushSubscriptions)
    .where(inArray(pushSubscriptions.token, goneTokens));
  if (errors.length > 0) {
    logger.warn(
      { err: errors[0], failureCount: errors.length },
      'push delivery failed',
    );
  }
}

/** Sends one batch. A full batch queues the next as its own task, so that other jobs run between them. */
export async function sendDuePushes(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const { database, clock } = dependencies;
  await queuePublishedNotices(database, now);
  // Retry times count from the claim, and the fan-out above can take seconds.
  const deliveries = await claimDeliveries(
    database,
    BATCH_SIZE,
    clock.getNow(),
  );
  const dueDeliveries = deliveries.filter(({ isPostponed }) => !isPostponed);
  if (dueDeliveries.length > 0) {
    await sendDeliveries(dependencies, dueDeliveries);
  }
  if (deliveries.length === BATCH_SIZE) {
    await enqueuePushBatch(database);
  }
}
