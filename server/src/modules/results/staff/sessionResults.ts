import { desc, eq, getTableColumns } from 'drizzle-orm';
import {
  runReadOnlyTransaction,
  type Database,
  type PooledDatabase,
} from '../../../db/database.ts';
import {
  exams,
  keyCorrections,
  papers,
  questions,
  resultRequests,
  resultVersions,
  staffMembers,
  type ResultVersionRow,
} from '../../../db/schema/index.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { loadStaffExamSession } from '../../exams/sessions.queries.ts';
import type { StaffExamSession } from '../../exams/sessions.schemas.ts';
import { countPendingChanges } from '../publication/pendingChanges.ts';
import { isPreviewStale } from '../publication/previewStaleness.ts';
import { isPublicationDue } from '../publication/publication.service.ts';
import type {
  ResultVersion,
  SessionResults,
} from '../results.admin.schemas.ts';
import { buildDistribution, summarizeScores } from '../scoreStatistics.ts';

export interface VersionWithPaper extends ResultVersionRow {
  paperId: string;
  examCode: string;
  examTitle: string;
  classLevel: number;
}

export async function loadVersion(
  database: Database,
  versionId: string,
): Promise<VersionWithPaper> {
  const [version] = await database
    .select({
      ...getTableColumns(resultVersions),
      paperId: papers.id,
      examCode: exams.code,
      examTitle: exams.title,
      classLevel: papers.classLevel,
    })
    .from(resultVersions)
    .innerJoin(papers, eq(papers.sessionId, resultVersions.sessionId))
    .innerJoin(exams, eq(exams.id, papers.examId))
    .where(eq(resultVersions.id, versionId));
  if (!version) {
    throw new NotFoundError('result version', versionId);
  }
  return version;
}

async function listVersions(
  database: Database,
  sessionId: string,
): Promise<ResultVersion[]> {
  const rows = await database
    .select({
      ...getTableColumns(resultVersions),
      publisherName: staffMembers.name,
    })
    .from(resultVersions)
    .leftJoin(staffMembers, eq(staffMembers.id, resultVersions.publisherId))
    .where(eq(resultVersions.sessionId, sessionId))
    .orderBy(desc(resultVersions.version));
  return rows.map(row => ({
    ...row,
    ...summarizeScores(row.scoreCounts),
    distribution: buildDistribution(row.scoreCounts, row.maxScore),
  }));
}

function listCorrections(
  database: Database,
  sessionId: string,
): Promise<SessionResults['corrections']> {
  return database
    .select(getTableColumns(keyCorrections))
    .from(keyCorrections)
    .innerJoin(questions, eq(questions.id, keyCorrections.questionId))
    .innerJoin(papers, eq(papers.id, questions.paperId))
    .where(eq(papers.sessionId, sessionId))
    .orderBy(keyCorrections.correctedAt);
}

async function getActivity(
  database: Database,
  session: StaffExamSession,
  now: Date,
): Promise<SessionResults['activity']> {
  const requests = await database
    .select()
    .from(resultRequests)
    .where(eq(resultRequests.sessionId, session.id));
  if (
    isPublicationDue(session, now) ||
    requests.some(({ kind }) => kind === 'republication')
  ) {
    return 'publishing';
  }
  return requests.length > 0 ? 'previewing' : 'idle';
}

/** One snapshot, so that `activity` is never `idle` beside the versions from before the calculation. */
export function loadSessionResults(
  database: PooledDatabase,
  sessionId: string,
  now: Date,
): Promise<SessionResults> {
  return runReadOnlyTransaction(database, async transaction => {
    const session = await loadStaffExamSession(transaction, sessionId, now);
    const versions = await listVersions(transaction, sessionId);
    const preview = versions.find(({ publishedAt }) => !publishedAt) ?? null;
    return {
      session,
      activity: await getActivity(transaction, session, now),
      versions: versions.filter(({ publishedAt }) => publishedAt),
      preview,
      isPreviewStale:
        preview !== null &&
        (await isPreviewStale(transaction, session, preview)),
      pendingChanges: await countPendingChanges(transaction, sessionId),
      corrections: await listCorrections(transaction, sessionId),
    };
  });
}
