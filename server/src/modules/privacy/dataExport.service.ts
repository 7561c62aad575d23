import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { knownDevices, pushSubscriptions } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadAccountRow } from '../auth/account.queries.ts';
import { incrementCounters } from '../auth/rateLimits.ts';
import { listCertificates } from '../certificates/certificates.service.ts';
import { listResolvedMistakes } from '../results/mistakes.service.ts';
import {
  listAccountStudents,
  type LoadedStudent,
} from '../students/students.queries.ts';
import {
  selectExportedAnswers,
  selectExportedAttempts,
  selectExportedEnrolments,
  selectExportedNotices,
  selectExportedProctorEvents,
  selectExportedResults,
} from './dataExport.queries.ts';
import type { DataExport, ExportedStudent } from './dataExport.schemas.ts';

async function exportStudent(
  database: Database,
  student: LoadedStudent,
): Promise<ExportedStudent> {
  const attempts = await selectExportedAttempts(database, student.id);
  const results = await selectExportedResults(database, student.id);
  const answers = await selectExportedAnswers(database, student.id);
  const proctorEvents = await selectExportedProctorEvents(database, student.id);
  const certificates = await listCertificates(database, student.id);
  const resolvedMistakes = await listResolvedMistakes(database, student.id);
  return {
    ...student,
    enrolments: await selectExportedEnrolments(database, student.id),
    notices: await selectExportedNotices(database, student.id),
    attempts: attempts.map(attempt => {
      const belongsToAttempt = ({
        attemptId,
      }: {
        attemptId: string;
      }): boolean => attemptId === attempt.id;
      return {
        ...attempt,
        result: results.find(belongsToAttempt) ?? null,
        answers: answers.filter(belongsToAttempt),
        proctorEvents: proctorEvents.filter(belongsToAttempt),
        certificates: certificates.filter(belongsToAttempt),
        resolvedMistakes: resolvedMistakes.filter(belongsToAttempt),
      };
    }),
  };
}

export async function exportAccountData(
  dependencies: Dependencies,
  accountId: string,
  now: Date,
): Promise<DataExport> {
  const { database } = dependencies;
  await incrementCounters(dependencies, [['dataExports', accountId]]);
  const { identifier, createdAt } = await loadAccountRow(database, accountId);
  const devices = await database
    .select()
    .from(knownDevices)
    .where(eq(knownDevices.accountId, accountId));
  const subscriptions = await database
    .select()
    .from(pushSubscriptions)
    .where(eq(pushSubscriptions.accountId, accountId));
  const students = await listAccountStudents(database, accountId, now);
  return {
    exportedAt: now,
    account: {
      identifier,
      createdAt,
      devices,
      pushSubscriptions: subscriptions,
    },
    students: await Promise.all(
      students.map(student => exportStudent(database, student)),
    ),
  };
}
