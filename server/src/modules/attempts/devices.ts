import { and, eq } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { attempts, replacedDevices } from '../../db/schema/index.ts';
import { recordDeviceChange } from '../proctoring/deviceChange.ts';
import type { LockedAttempt } from './attempts.queries.ts';
import type { StartInput } from './attempts.schemas.ts';

/** One device holds an exam attempt. Any of the student's devices can continue a mock. */
export function isHeldByDevice(
  attempt: Pick<LockedAttempt, 'kind' | 'deviceId'>,
  deviceId: string,
): boolean {
  return attempt.kind === 'mock' || attempt.deviceId === deviceId;
}

/** The instant at which `deviceId` lost the attempt; undefined when it never held it. */
export async function findReplacedAt(
  database: Database,
  attemptId: string,
  deviceId: string,
): Promise<Date | undefined> {
  const [device] = await database
    .select()
    .from(replacedDevices)
    .where(
      and(
        eq(replacedDevices.attemptId, attemptId),
        eq(replacedDevices.deviceId, deviceId),
      ),
    );
  return device?.replacedAt;
}

/** Moves a locked exam attempt to the requesting device. */
export async function takeOverAttempt(
  transaction: Database,
  attempt: LockedAttempt,
  input: StartInput,
  now: Date,
): Promise<void> {
  const isThisAttempt = eq(attempts.id, attempt.id);
  const replacedDevice = getFirstRow(
    await transaction
      .select({ deviceModel: attempts.deviceModel })
      .from(attempts)
      .where(isThisAttempt),
  );
  await transaction
    .insert(replacedDevices)
    .values({
      ...replacedDevice,
      attemptId: attempt.id,
      deviceId: attempt.deviceId,
      replacedAt: now,
    })
    .onConflictDoUpdate({
      target: [replacedDevices.attemptId, replacedDevices.deviceId],
      set: { replacedAt: now },
    });
  const deviceModel = input.deviceModel ?? null;
  await transaction
    .update(attempts)
    .set({ deviceId: input.deviceId, deviceModel, lastSeenAt: now })
    .where(isThisAttempt);
  await recordDeviceChange(transaction, {
    attemptId: attempt.id,
    deviceModel,
    at: now,
  });
}
