import type { Database } from '../../db/database.ts';
import { listPendingDeletions } from '../privacy/deletion.queries.ts';
import { listAccountStudents } from '../students/students.queries.ts';
import { loadAccountRow } from './account.queries.ts';
import type { Account } from './account.schemas.ts';

export async function loadAccount(
  database: Database,
  accountId: string,
  now: Date,
): Promise<Account> {
  const { id, identifier } = await loadAccountRow(database, accountId);
  const pendingDeletions = await listPendingDeletions(database, accountId);
  return {
    id,
    identifier,
    students: await listAccountStudents(database, accountId, now),
    pendingDeletion:
      pendingDeletions.find(request => request.scope === 'account') ?? null,
  };
}
