import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from './columns.ts';

/** Personal data: yes. */
export const accounts = pgTable('accounts', {
  id: defineIdColumn(),
  /** An E.164 mobile number or a lower-case email address. */
  identifier: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: defineInstantColumn().notNull(),
});

export type AccountRow = typeof accounts.$inferSelect;
