import { and, asc, eq, isNotNull, ne } from 'drizzle-orm';
import {
  definePreparedQuery,
  runReadOnlyTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { papers } from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  ACTIVE_STUDENT_ID_SQL,
  requireStudentRow,
  type ActiveStudent,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import { toPaperSolutions } from './paperContent.ts';
import type { PaperVersion } from './paperDelivery.ts';
import { loadStoredPaper, paperSummaryColumns } from './papers.queries.ts';
import type {
  PaperKind,
  PaperSolutions,
  PaperSummary,
} from './papers.schemas.ts';

const selectPracticePaper = definePreparedQuery<
  [paperId: string, classLevel: number],
  PaperVersion & { kind: PaperKind }
>(
  'select_practice_paper',
  `select id, version, kind from papers
  where id = $1 and class_level = $2 and kind <> 'exam' and published_at is not null`,
);

const selectAttemptPaper = definePreparedQuery<
  [accountSessionId: string, studentId: string | null, attemptId: string],
  PaperVersion
>(
  'select_attempt_paper_version',
  `select papers.id, papers.version from attempts
  join papers on papers.id = attempts.paper_id
  where attempts.id = $3 and attempts.student_id = (${ACTIVE_STUDENT_ID_SQL})`,
);

const selectVisibleImage = definePreparedQuery<
  [paperId: string, classLevel: number, studentId: string, imageId: string],
  { id: string }
>(
  'select_visible_paper_image',
  `select id from papers
  where id = $1
    and (
      (class_level = $2 and kind <> 'exam' and published_at is not null)
      or id = any(array(select paper_id from attempts where student_id = $3))
    )
    and exists (
      select from questions
      where paper_id = $1
        and (image ->> 'id' = $4 or option_images @> jsonb_build_array(jsonb_build_object('id', $4::text)))
    )`,
);

export function listPracticePapers(
  database: Database,
  student: ActiveStudent,
  filter: { kind?: PaperKind; examId?: string },
): Promise<PaperSummary[]> {
  return database
    .select(paperSummaryColumns)
    .from(papers)
    .where(
      and(
        eq(papers.classLevel, student.classLevel),
        ne(papers.kind, 'exam'),
        isNotNull(papers.publishedAt),
        filter.kind ? eq(papers.kind, filter.kind) : undefined,
        filter.examId ? eq(papers.examId, filter.examId) : undefined,
      ),
    )
    .orderBy(asc(papers.kind), asc(papers.createdAt), asc(papers.title));
}

export async function authorizePracticePaper(
  database: Database,
  student: ActiveStudent,
  paperId: string,
): Promise<PaperVersion & { kind: PaperKind }> {
  const [paper] = await selectPracticePaper(
    database,
    paperId,
    student.classLevel,
  );
  if (!paper) {
    throw new NotFoundError('paper', paperId);
  }
  return paper;
}

export async function authorizeAttemptPaper(
  database: Database,
  requestedStudent: RequestedStudent,
  attemptId: string,
): Promise<PaperVersion> {
  const rows = await selectAttemptPaper(
    database,
    requestedStudent.accountSessionId,
    requestedStudent.studentId,
    attemptId,
  );
  return requireStudentRow(database, requestedStudent, rows, {
    name: 'attempt',
    id: attemptId,
  });
}

/** The image must belong to the paper, so that a practice paper's URL cannot serve an exam's image. */
export async function authorizePaperImage(
  database: Database,
  student: ActiveStudent,
  paperId: string,
  imageId: string,
): Promise<void> {
  const rows = await selectVisibleImage(
    database,
    paperId,
    student.classLevel,
    student.id,
    imageId,
  );
  if (rows.length === 0) {
    throw new NotFoundError('image', imageId);
  }
}

export function getSampleSolutions(
  database: PooledDatabase,
  student: ActiveStudent,
  paperId: string,
): Promise<PaperSolutions> {
  return runReadOnlyTransaction(database, async transaction => {
    const { kind } = await authorizePracticePaper(
      transaction,
      student,
      paperId,
    );
    if (kind !== 'sample') {
      throw new NotFoundError('sample paper', paperId);
    }
    return toPaperSolutions(await loadStoredPaper(transaction, paperId));
  });
}
