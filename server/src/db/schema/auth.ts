import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts.ts';
import { defineIdColumn, defineInstantColumn } from './columns.ts';

function defineAccountIdColumn() {
  return uuid().references(() => accounts.id, { onDelete: 'cascade' });
}

/** Personal data: `deviceId`. One row per sign-in. */
export const accountSessions = pgTable(
  'account_sessions',
  {
    id: defineIdColumn(),
    accountId: defineAccountIdColumn().notNull(),
    deviceId: text(),
    /** False for a browser without "Remember me". */
    isPersistent: boolean().notNull(),
    createdAt: defineInstantColumn().notNull(),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [
    index('account_sessions_account_index').on(table.accountId),
    index('account_sessions_expiry_index').on(table.expiresAt),
  ],
);

/** Personal data: no. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => accountSessions.id, { onDelete: 'cascade' }),
    /** The generation of the token that was exchanged for this one, plus 1. */
    generation: integer().notNull(),
    issuedAt: defineInstantColumn().notNull(),
    supersededAt: defineInstantColumn(),
  },
  table => [
    index('refresh_tokens_session_index').on(table.sessionId),
    index('refresh_tokens_superseded_index').on(table.supersededAt),
  ],
);

/** Personal data: `deviceId`. A device that has signed in has its own limit of wrong passwords. */
export const knownDevices = pgTable(
  'known_devices',
  {
    accountId: defineAccountIdColumn().notNull(),
    deviceId: text().notNull(),
    signedInAt: defineInstantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.accountId, table.deviceId] })],
);

export const codePurpose = pgEnum('code_purpose', [
  'signUp',
  'passwordReset',
  'identifierChange',
  'staffSignIn',
  'staffPasswordReset',
]);

export type CodePurpose = (typeof codePurpose.enumValues)[number];

/** Personal data: `identifier`. A one-time code, with the change that it authorizes. */
export const codeChallenges = pgTable(
  'code_challenges',
  {
    id: defineIdColumn(),
    purpose: codePurpose().notNull(),
    identifier: text().notNull(),
    /** Set for `identifierChange`. */
    accountId: defineAccountIdColumn(),
    /** Set for `signUp`. */
    passwordHash: text(),
    codeHash: text().notNull(),
    tryCount: integer().notNull(),
    sentAt: defineInstantColumn().notNull(),
  },
  table => [index('code_challenges_identifier_index').on(table.identifier)],
);

export type CodeChallengeRow = typeof codeChallenges.$inferSelect;

/** Personal data: no, `key` is a keyed hash. rate-limiter-flexible defines the columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
