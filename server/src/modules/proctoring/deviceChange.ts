import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { proctorCounters, proctorEvents } from '../../db/schema/index.ts';

interface DeviceChange {
  attemptId: string;
  /** The model of the device that takes over. */
  deviceModel?: string | null;
  at: Date;
}

/** Logs a takeover, in the takeover's own transaction. */
export async function recordDeviceChange(
  transaction: Database,
  change: DeviceChange,
): Promise<void> {
  await transaction
    .insert(proctorEvents)
    .values({ id: randomUUID(), type: 'deviceChanged', ...change });
  await transaction
    .insert(proctorCounters)
    .values({
      attemptId: change.attemptId,
      lastFlaggedAt: change.at,
      deviceChangedCount: 1,
    })
    .onConflictDoUpdate({
      target: proctorCounters.attemptId,
      set: {
        lastFlaggedAt: change.at,
        deviceChangedCount: sql`${proctorCounters.deviceChangedCount} + 1`,
      },
    });
}
