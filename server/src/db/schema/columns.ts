import { numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export function defineIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

export function defineInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Marks are exact decimals, so that equal scores always tie. */
export function defineMarksColumn() {
  return numeric({ precision: 9, scale: 2, mode: 'number' });
}
