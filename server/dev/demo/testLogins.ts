import { eq } from 'drizzle-orm';
import {
  accounts,
  staffMembers,
  students,
  type StaffRole,
  type StudentRow,
} from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createFixtures } from '../fixtures.ts';
import logins from '../logins.json' with { type: 'json' };
import { createDemoId } from './demoId.ts';

const STAFF_NAMES: [StaffRole, string][] = [
  ['administrator', 'Kavita Menon'],
  ['author', 'Imran Sheikh'],
  ['reviewer', 'Deepa Nair'],
];

export async function createTestStaff({
  database,
  clock,
  passwordHasher,
}: Dependencies): Promise<void> {
  for (const [role, name] of STAFF_NAMES) {
    const { identifier, password } = logins[role];
    await database
      .insert(staffMembers)
      .values({
        email: identifier,
        name,
        role,
        passwordHash: await passwordHasher.hashPassword(password),
        createdAt: clock.getNow(),
      })
      .onConflictDoNothing();
  }
}

/** Returns the Class 6 test student, who is created on the first start and again after a completed deletion. */
export async function createTestStudent(
  dependencies: Dependencies,
): Promise<StudentRow> {
  const { database, clock, passwordHasher } = dependencies;
  const id = createDemoId('test student');
  const accountId = createDemoId('test account');
  const credentials = {
    identifier: logins.student.identifier,
    passwordHash: await passwordHasher.hashPassword(logins.student.password),
  };
  await database
    .insert(accounts)
    .values({ id: accountId, ...credentials, createdAt: clock.getNow() })
    .onConflictDoUpdate({ target: accounts.id, set: credentials });
  const [student] = await database
    .select()
    .from(students)
    .where(eq(students.id, id));
  return (
    student ?? createFixtures(dependencies).createStudent({ id, accountId })
  );
}
