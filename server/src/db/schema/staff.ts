import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from './columns.ts';

export const staffRole = pgEnum('staff_role', [
  'administrator',
  'author',
  'reviewer',
]);

export type StaffRole = (typeof staffRole.enumValues)[number];

/** Personal data: of staff only. */
export const staffMembers = pgTable('staff_members', {
  id: defineIdColumn(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: staffRole().notNull(),
  /** Null until the invitation is accepted. */
  passwordHash: text(),
  invitationTokenHash: text().unique(),
  invitationExpiresAt: defineInstantColumn(),
  deactivatedAt: defineInstantColumn(),
  createdAt: defineInstantColumn().notNull(),
});

export type StaffMemberRow = typeof staffMembers.$inferSelect;

/** Personal data: no. */
export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  staffId: uuid()
    .notNull()
    .references(() => staffMembers.id, { onDelete: 'cascade' }),
  expiresAt: defineInstantColumn().notNull(),
});
