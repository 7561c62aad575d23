import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts.ts';
import { defineIdColumn, defineInstantColumn } from './columns.ts';

export const deletionScope = pgEnum('deletion_scope', ['student', 'account']);
export const deletionStatus = pgEnum('deletion_status', [
  'pending',
  'completed',
  'withdrawn',
]);

/** Personal data: `accountId` and `studentId`, which are null once the request is completed or withdrawn. */
export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: defineIdColumn(),
    scope: deletionScope().notNull(),
    status: deletionStatus().notNull().default('pending'),
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    // No foreign key: `students` references this table.
    studentId: uuid(),
    receiptCode: text().notNull().unique(),
    requestedAt: defineInstantColumn().notNull(),
    dueAt: defineInstantColumn().notNull(),
    /** The instant of completion or withdrawal. */
    closedAt: defineInstantColumn(),
  },
  table => [
    index('deletion_requests_account_index').on(table.accountId),
    index('deletion_requests_status_index').on(table.status, table.dueAt),
  ],
);

export type DeletionRequestRow = typeof deletionRequests.$inferSelect;
