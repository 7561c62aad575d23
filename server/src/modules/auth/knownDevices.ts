import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { accounts, knownDevices } from '../../db/schema/index.ts';

// Each known device has its own limit of wrong passwords, so their number is bounded.
const MAX_KNOWN_DEVICE_COUNT = 20;

export async function isKnownDevice(
  database: Database,
  identifier: string,
  deviceId: string,
): Promise<boolean> {
  const rows = await database
    .select({ deviceId: knownDevices.deviceId })
    .from(knownDevices)
    .innerJoin(accounts, eq(accounts.id, knownDevices.accountId))
    .where(
      and(
        eq(accounts.identifier, identifier),
        eq(knownDevices.deviceId, deviceId),
      ),
    );
  return rows.length > 0;
}

export async function recordKnownDevice(
  transaction: Database,
  accountId: string,
  deviceId: string,
  now: Date,
): Promise<void> {
  await transaction
    .insert(knownDevices)
    .values({ accountId, deviceId, signedInAt: now })
    .onConflictDoUpdate({
      target: [knownDevices.accountId, knownDevices.deviceId],
      set: { signedInAt: now },
    });
  const latestDeviceIds = transaction
    .select({ deviceId: knownDevices.deviceId })
    .from(knownDevices)
    .where(eq(knownDevices.accountId, accountId))
    .orderBy(desc(knownDevices.signedInAt))
    .limit(MAX_KNOWN_DEVICE_COUNT);
  await transaction
    .delete(knownDevices)
    .where(
      and(
        eq(knownDevices.accountId, accountId),
        notInArray(knownDevices.deviceId, latestDeviceIds),
      ),
    );
}
