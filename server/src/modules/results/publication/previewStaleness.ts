import { sql } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../../db/database.ts';
import type { ResultVersionRow } from '../../../db/schema/index.ts';
import type { StaffExamSession } from '../../exams/sessions.schemas.ts';
import {
  buildLatestMarkingsSql,
  buildVersionMarkingsSql,
} from '../markings.ts';
import { hasChangesSinceVersion } from './pendingChanges.ts';

type Preview = Pick<
  ResultVersionRow,
  'id' | 'calculatedAt' | 'candidateCount' | 'disqualifiedCount'
>;

/** Includes a change of only a correction's reason, which is not a pending change but which students read. */
async function haveMarkingsChanged(
  database: Database,
  session: StaffExamSession,
  preview: Preview,
): Promise<boolean> {
  const changedMarkings = await queryRows(
    database,
    sql`${buildLatestMarkingsSql(sql`${session.paper?.id}`)} except ${buildVersionMarkingsSql(preview.id)}`,
  );
  return changedMarkings.length > 0;
}

/** Before publication, attempts can still close, reopen and receive late answers. */
async function haveAttemptsChanged(
  database: Database,
  session: StaffExamSession,
  preview: Preview,
): Promise<boolean> {
  const rows = await queryRows<{ hasChanged: boolean }>(
    database,
    sql`
      select count(*) <> ${preview.candidateCount + preview.disqualifiedCount}
        or count(*) filter (where greatest(finalized_at, late_upload_at) > ${preview.calculatedAt}) > 0 as "hasChanged"
      from attempts
      where paper_id = ${session.paper?.id} and status <> 'inProgress'`,
  );
  return getFirstRow(rows).hasChanged;
}

/** True when a key, a verdict or an answer differs from what `preview` was calculated with. */
export async function isPreviewStale(
  database: Database,
  session: StaffExamSession,
  preview: Preview,
): Promise<boolean> {
  return (
    (await haveMarkingsChanged(database, session, preview)) ||
    (await hasChangesSinceVersion(database, preview.id)) ||
    (!session.resultsPublishedAt &&
      (await haveAttemptsChanged(database, session, preview)))
  );
}
