import {
  bigint,
  index,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts.ts';
import { accountSessions } from './auth.ts';
import { defineInstantColumn } from './columns.ts';

export const pushChannel = pgEnum('push_channel', ['webPush', 'apns']);
export const pushLanguage = pgEnum('push_language', ['en', 'hi']);

/** A subscription's encryption keys (RFC 8291), in base64url. */
export interface WebPushKeys {
  p256dh: string;
  auth: string;
}

/** Personal data: yes. Deleted with its sign-in session, however that ends. */
export const pushSubscriptions = pgTable(
  'push_subscriptions',
  {
    accountSessionId: uuid()
      .primaryKey()
      .references(() => accountSessions.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    channel: pushChannel().notNull(),
    /** A Web Push endpoint or an APNs device token. */
    token: text().notNull().unique(),
    /** Null for APNs. */
    keys: jsonb().$type<WebPushKeys>(),
    language: pushLanguage().notNull(),
    registeredAt: defineInstantColumn().notNull(),
  },
  table => [index('push_subscriptions_account_index').on(table.accountId)],
);

/** Personal data: no. A notice that is still to be sent to one device. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    // No foreign keys: one concurrent sign-out would abort a whole fan-out. The sender deletes orphaned rows.
    noticeId: uuid().notNull(),
    accountSessionId: uuid().notNull(),
    dueAt: defineInstantColumn().notNull(),
    tryCount: smallint().notNull().default(0),
  },
  table => [index('push_deliveries_due_index').on(table.dueAt)],
);

export type PushSubscriptionRow = typeof pushSubscriptions.$inferSelect;
