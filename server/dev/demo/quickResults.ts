import { and, eq, inArray, sql } from 'drizzle-orm';
import { enrolments, examSessions } from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { runJobsOnce } from '../../src/jobs/worker.ts';
import type { DemoData } from './demoData.ts';
import { renewDemoSession } from './demoSessions.ts';
import { simulateExamAttempts } from './simulatedAttempts.ts';

const CLASSMATE_COUNT = 300;

/**
 * Lets a developer read the result of an exam without waiting for its results date. Once a quick session has been
 * submitted and nobody is still sitting it, simulated classmates join it, it is published, and a new one opens.
 */
export async function publishQuickResults(
  dependencies: Dependencies,
  { quickSessions, simulatedStudentIds }: DemoData,
): Promise<void> {
  const { database, clock } = dependencies;
  const finishedSessions = await database
    .select({ session: examSessions })
    .from(examSessions)
    .innerJoin(enrolments, eq(enrolments.sessionId, examSessions.id))
    .where(
      and(
        inArray(examSessions.id, [...quickSessions.keys()]),
        inArray(enrolments.status, ['started', 'submitted']),
      ),
    )
    .groupBy(examSessions.id)
    .having(sql`every(${enrolments.status} = 'submitted')`);

  for (const { session } of finishedSessions) {
    const demoSession = quickSessions.get(session.id);
    if (demoSession) {
      quickSessions.delete(session.id);
      quickSessions.set(
        await renewDemoSession(dependencies, demoSession),
        demoSession,
      );
      await simulateExamAttempts(
        database,
        session.id,
        simulatedStudentIds.slice(0, CLASSMATE_COUNT),
      );
      await database
        .update(examSessions)
        .set({ resultsAt: clock.getNow() })
        .where(eq(examSessions.id, session.id));
      await runJobsOnce(dependencies);
    }
  }
}
