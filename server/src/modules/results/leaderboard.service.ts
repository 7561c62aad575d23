import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import { LAST_LEADERBOARD_RANK } from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadPage } from '../../http/pagination.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import type {
  Leaderboard,
  LeaderboardEntry,
  LeaderboardQuery,
} from './leaderboard.schemas.ts';
import { abbreviateName } from './studentNames.ts';
import { buildVersionCondition } from './versionCondition.ts';

const TOPPER_COUNT = 3;

interface PublishedSession extends Pick<
  Leaderboard,
  | 'sessionId'
  | 'examId'
  | 'examCode'
  | 'examTitle'
  | 'classLevel'
  | 'state'
  | 'maxScore'
> {
  versionId: string;
  candidateCount: number;
  ownAttemptId: string | null;
}

/** The most recently published session that matches. A candidate's `state` is the one in which they were ranked. */
async function findPublishedSession(
  database: Database,
  student: ActiveStudent,
  sessionFilter: SQL,
): Promise<PublishedSession | undefined> {
  const [session] = await queryRows<PublishedSession>(
    database,
    sql`
      select exam_sessions.id as "sessionId", exam_sessions.class_level as "classLevel",
        exams.id as "examId", exams.code as "examCode", exams.title as "examTitle",
        result_versions.id as "versionId", max_score as "maxScore", candidate_count as "candidateCount",
        coalesce(enrolments.state, ${student.state}) as state, attempts.id as "ownAttemptId"
      from result_versions
      join exam_sessions on exam_sessions.id = result_versions.session_id
      join exams on exams.id = exam_sessions.exam_id
      left join enrolments on enrolments.session_id = exam_sessions.id and enrolments.student_id = ${student.id}
      left join attempts on attempts.enrolment_id = enrolments.id
      where is_current and ${sessionFilter}
      order by results_published_at desc, results_at desc, exams.display_order
      limit 1`,
  );
  return session;
}

/** `rows` selects from `attempt_results`. Names are read now, so that withdrawing consent hides one at once. */
async function loadEntries(
  database: Database,
  rows: SQL,
  ownAttemptId: string | null,
): Promise<LeaderboardEntry[]> {
  const entries = await queryRows<LeaderboardEntry>(
    database,
    sql`
      select position, rank, listed.state, listed.score, attempt_id is not distinct from ${ownAttemptId} as "isOwn",
        (
          select students.name
          from attempts
          join students on students.id = attempts.student_id
          where attempts.id = listed.attempt_id and show_name_on_leaderboard and deletion_request_id is null
        )
      from (${rows}) as listed
      order by position`,
  );
  return entries.map(entry => ({
    ...entry,
    name: entry.name && abbreviateName(entry.name),
  }));
}

async function buildLeaderboard(
  database: Database,
  session: PublishedSession,
  { scope, ...page }: LeaderboardQuery,
): Promise<Leaderboard> {
  const { versionId, state, ownAttemptId } = session;
  const { rank, cohortSize, isInScope } =
    scope === 'state'
      ? {
          rank: sql`rank_state`,
          cohortSize: sql`coalesce(max(cohort_size_state), 0)`,
          isInScope: sql`state = ${state}`,
        }
      : {
          rank: sql`rank_national`,
          cohortSize: sql`${session.candidateCount}::integer`,
          isInScope: sql`true`,
        };
  const rankedRows = sql`select *, ${rank} as rank from attempt_results where ${buildVersionCondition(versionId)} and ${isInScope}`;
  const listedRows = sql`${rankedRows} and not is_under_review`;

  const counts = await queryRows<
    Pick<Leaderboard, 'cohortSize' | 'firstRankCount'>
  >(
    database,
    sql`
      select ${cohortSize} as "cohortSize", count(*) filter (where not is_under_review) as "firstRankCount"
      from (${rankedRows} and ${rank} = 1) as first_ranked`,
  );
  const [ownEntry = null] = await loadEntries(
    database,
    sql`${listedRows} and attempt_id = ${ownAttemptId}`,
    ownAttemptId,
  );
  const entryPage = await loadPage(page, (limit, offset) =>
    loadEntries(
      database,
      sql`${listedRows} and ${rank} <= ${LAST_LEADERBOARD_RANK} order by ${rank}, position limit ${limit} offset ${offset}`,
      ownAttemptId,
    ),
  );
  return { ...session, ...getFirstRow(counts), ownEntry, ...entryPage };
}

export async function getLeaderboard(
  database: Database,
  student: ActiveStudent,
  sessionId: string,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const session = await findPublishedSession(
    database,
    student,
    sql`exam_sessions.id = ${sessionId}`,
  );
  if (!session) {
    throw new NotFoundError('published session', sessionId);
  }
  return buildLeaderboard(database, session, query);
}

export async function findLatestToppers(
  database: Database,
  student: ActiveStudent,
): Promise<Leaderboard | null> {
  const session = await findPublishedSession(
    database,
    student,
    sql`exam_sessions.class_level = ${student.classLevel} and candidate_count > 0`,
  );
  return session
    ? buildLeaderboard(database, session, {
        scope: 'national',
        cursor: 0,
        limit: TOPPER_COUNT,
      })
    : null;
}
