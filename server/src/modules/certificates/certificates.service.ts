import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import {
  attempts,
  certificates,
  enrolments,
  exams,
  papers,
  publishedResults,
  students,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { incrementCounters } from '../auth/rateLimits.ts';
import { analyzeAttempt } from '../results/analysis/stats.service.ts';
import { getInitials } from '../results/studentNames.ts';
import {
  loadActiveStudent,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import type { CertificateVerification } from './certificates.schemas.ts';

const CODE_BYTE_COUNT = 16;

type CertificateRow = typeof certificates.$inferSelect;

/** Returns the existing certificate when this revision was already issued under this name. */
async function issueCertificate(
  database: Database,
  values: Omit<CertificateRow, 'code'>,
): Promise<CertificateRow> {
  const rows = await database
    .insert(certificates)
    .values({ ...values, code: randomBytes(CODE_BYTE_COUNT).toString('hex') })
    .onConflictDoUpdate({
      target: [
        certificates.attemptId,
        certificates.revision,
        certificates.studentName,
      ],
      set: { revision: values.revision },
    })
    .returning();
  return getFirstRow(rows);
}

/** The school under which the attempt was ranked, whatever the profile says now. */
async function loadRankedSchool(
  database: Database,
  attemptId: string,
): Promise<string> {
  const rows = await database
    .select({ school: enrolments.school, city: enrolments.city })
    .from(attempts)
    .innerJoin(enrolments, eq(enrolments.id, attempts.enrolmentId))
    .where(eq(attempts.id, attemptId));
  const { school, city } = getFirstRow(rows);
  return `${school}, ${city}`;
}

export async function createCertificatePdf(
  dependencies: Dependencies,
  requestedStudent: RequestedStudent,
  attemptId: string,
  now: Date,
): Promise<Buffer> {
  const { config, database } = dependencies;
  const student = await loadActiveStudent(database, requestedStudent);
  const { overview: stats } = await analyzeAttempt(
    database,
    requestedStudent,
    attemptId,
  );
  const { award, revision } = stats;
  if (!award) {
    throw new NotFoundError('certificate of attempt', attemptId);
  }
  await incrementCounters(dependencies, [['certificatesPerHour', student.id]]);
  const certificate = await issueCertificate(database, {
    studentId: student.id,
    studentName: student.name,
    attemptId,
    award,
    revision,
    issuedAt: now,
  });
  // pdfkit is slow to load, and only this route needs it.
  const { renderCertificate } = await import('./pdf/renderCertificate.ts');
  return renderCertificate({
    ...certificate,
    stats,
    school: await loadRankedSchool(database, attemptId),
    verificationUrl: new URL(`/verify/${certificate.code}`, config.PUBLIC_URL)
      .href,
  });
}

export function listCertificates(
  database: Database,
  studentId: string,
): Promise<CertificateRow[]> {
  return database
    .select()
    .from(certificates)
    .where(eq(certificates.studentId, studentId))
    .orderBy(certificates.issuedAt);
}

export async function verifyCertificate(
  database: Database,
  code: string,
): Promise<CertificateVerification> {
  const [row] = await database
    .select({
      certificate: certificates,
      currentRevision: publishedResults.revision,
      currentName: students.name,
      examTitle: exams.title,
      classLevel: papers.classLevel,
    })
    .from(certificates)
    .innerJoin(
      publishedResults,
      eq(publishedResults.attemptId, certificates.attemptId),
    )
    .innerJoin(students, eq(students.id, certificates.studentId))
    .innerJoin(attempts, eq(attempts.id, certificates.attemptId))
    .innerJoin(papers, eq(papers.id, attempts.paperId))
    .innerJoin(exams, eq(exams.id, papers.examId))
    .where(eq(certificates.code, code));
  if (!row) {
    throw new NotFoundError('certificate', code);
  }
  const { certificate, currentRevision, currentName, examTitle, classLevel } =
    row;
  const isCurrent =
    certificate.revision === currentRevision &&
    certificate.studentName === currentName;
  return {
    status: isCurrent ? 'valid' : 'superseded',
    initials: getInitials(certificate.studentName),
    examTitle,
    classLevel,
    award: certificate.award,
  };
}
