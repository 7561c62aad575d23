import { pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from './columns.ts';

export const deletionStatus = pgEnum('deletion_status', [
  'pending',
  'completed',
]);

/** Personal data: no. The students that a pending request covers reference it. */
export const deletionRequests = pgTable('deletion_requests', {
  id: defineIdColumn(),
  status: deletionStatus().notNull().default('pending'),
  requestedAt: defineInstantColumn().notNull(),
});
