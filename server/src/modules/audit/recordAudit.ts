import type { Database } from '../../db/database.ts';
import { auditEntries } from '../../db/schema/index.ts';

/** Who made a change, and when. A staff route's context is one; jobs and CLI commands pass `staff: null`. */
export interface Actor {
  staff: { id: string } | null;
  now: Date;
}

export interface AuditedChange {
  /** The target's type and what happened to it: `session.rescheduled`. */
  action: `${string}.${string}`;
  targetId: string | null;
  /** Required when `details` concern one student, so that a completed deletion erases them. */
  studentId?: string | null;
  details?: Record<string, unknown>;
}

/** Call it in the change's own transaction, so that neither commits without the other. */
export async function recordAudit(
  transaction: Database,
  actor: Actor,
  change: AuditedChange,
): Promise<void> {
  await transaction
    .insert(auditEntries)
    .values({ at: actor.now, staffId: actor.staff?.id, ...change });
}
