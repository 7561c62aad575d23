import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { migrationsDirectory } from '../../src/db/migrate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { startProctoredCandidate } from './proctoringHelpers.ts';

const server = await setUpServer();
const { clock } = server;
const { $client: pool } = server.dependencies.database;
let candidate;
let reviewer;
let reviewPath;

beforeEach(async () => {
  candidate = await startProctoredCandidate(server);
  reviewer = await server.signInStaff('reviewer');
  reviewPath = `/admin/proctoring/attempts/${candidate.attemptId}`;
  clock.setTime('2027-01-17T09:00:00Z');
});

function clearAttempt() {
  return reviewer
    .put(`${reviewPath}/verdict`, { verdict: 'cleared', reason: 'Reviewed' })
    .expect(200);
}

/** Returns the tables to their first form, applies the migration to their rows, and reads the review. */
async function migrateAndGetReview() {
  await pool.query(`
    drop table review_views;
    alter table review_verdicts drop seen_flag_counts, drop seen_late_upload_at`);
  await pool.query(
    await readFile(
      path.join(migrationsDirectory, '0001_seen_flags.sql'),
      'utf8',
    ),
  );
  return (await reviewer.get(reviewPath).expect(200)).body;
}

const FLAG_SENDERS = [
  ['an event', () => candidate.sendEvents([{ type: 'multipleFaces' }])],
  ['a late upload', () => candidate.submitAttempt(4, '2027-01-17T05:20:00Z')],
];

it.each(FLAG_SENDERS)(
  'keeps a clearance that followed %s',
  async (_name, sendFlag) => {
    await sendFlag();
    await clearAttempt();

    expect(await migrateAndGetReview()).toMatchObject({
      reviewStatus: 'cleared',
      verdict: { reason: 'Reviewed' },
    });
  },
);

it.each(FLAG_SENDERS)(
  'keeps an attempt pending whose clearance preceded %s',
  async (_name, sendFlag) => {
    await clearAttempt();
    clock.advanceSeconds(1);
    await sendFlag();

    expect((await migrateAndGetReview()).reviewStatus).toBe('pending');
  },
);
