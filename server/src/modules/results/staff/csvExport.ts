import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'drizzle-orm';
import type { Response } from 'express';
import type { Database } from '../../../db/database.ts';
import { recordAudit, type Actor } from '../../audit/recordAudit.ts';
import type { CandidateResult } from '../results.admin.schemas.ts';
import { selectCandidateResults } from './candidates.queries.ts';
import { loadVersion, type VersionWithPaper } from './sessionResults.ts';

const BATCH_SIZE = 2000;

const COLUMNS: Partial<Record<keyof CandidateResult | 'maxScore', string>> = {
  rankNational: 'National rank',
  studentName: 'Student',
  school: 'School',
  city: 'City',
  state: 'State',
  score: 'Score',
  maxScore: 'Maximum score',
  correct: 'Correct',
  wrong: 'Wrong',
  percentile: 'Percentile',
  rankState: 'State rank',
  rankClass: 'Class rank',
  award: 'Award',
  status: 'Status',
  attemptId: 'Attempt ID',
};

/** Each batch is a query of its own, so a slow download holds no database connection. */
async function* generateCsv(
  database: Database,
  { id, maxScore, candidateCount, disqualifiedCount }: VersionWithPaper,
): AsyncGenerator<string> {
  // Without the byte order mark, Excel misreads names in Indian scripts.
  yield stringify([Object.values(COLUMNS)], { bom: true });
  for (
    let position = 0;
    position < candidateCount + disqualifiedCount;
    position += BATCH_SIZE
  ) {
    const rows = await selectCandidateResults(
      database,
      id,
      sql`position between ${position + 1} and ${position + BATCH_SIZE}`,
      BATCH_SIZE,
    );
    if (rows.length === 0) {
      throw new Error(
        `preview ${id} was replaced after ${position} rows were exported`,
      );
    }
    yield stringify(
      rows.map(row => ({ ...row, maxScore })),
      {
        columns: Object.keys(COLUMNS),
        escape_formulas: true,
        // Quoted text stays one cell in a spreadsheet that also splits on semicolons or tabs.
        quoted_string: true,
      },
    );
  }
}

export async function sendResultsCsv(
  database: Database,
  actor: Actor,
  versionId: string,
  response: Response,
): Promise<void> {
  const version = await loadVersion(database, versionId);
  const suffix = version.publishedAt ? `v${version.version}` : 'preview';
  const fileName = `padak-${version.examCode.toLowerCase()}-class-${version.classLevel}-results-${suffix}.csv`;
  await recordAudit(database, actor, {
    action: 'results.exported',
    targetId: version.sessionId,
    details: {
      title: version.examTitle,
      classLevel: version.classLevel,
      fileName,
    },
  });
  await pipeline(generateCsv(database, version), response.attachment(fileName));
}
