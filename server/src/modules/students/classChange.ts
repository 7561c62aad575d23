import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { enrolments, students } from '../../db/schema/index.ts';

/** Sets the class and withdraws the unstarted enrolments, whose sessions are for the old class. Returns their count. */
export async function applyClassChange(
  transaction: Database,
  studentId: string,
  classLevel: number,
): Promise<number> {
  await transaction
    .update(students)
    .set({ classLevel })
    .where(eq(students.id, studentId));
  const withdrawnEnrolments = await transaction
    .delete(enrolments)
    .where(
      and(
        eq(enrolments.studentId, studentId),
        eq(enrolments.status, 'enrolled'),
      ),
    )
    .returning({ id: enrolments.id });
  return withdrawnEnrolments.length;
}
