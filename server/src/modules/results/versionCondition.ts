import { sql, type SQL } from 'drizzle-orm';

/**
 * Selects one version's rows of `attempt_results`. The subquery hides the id from the planner,
 * whose statistics would estimate one row for a version that was calculated just now.
 */
export function buildVersionCondition(versionId: string): SQL {
  return sql`version_id = (select ${versionId}::uuid)`;
}
